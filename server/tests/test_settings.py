import pytest

from kithline.settings import Settings, load_settings
from tests.support.processes import SECRET_KEY


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://db/kithline")
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)
    monkeypatch.setenv("MEDIA_STORE_URL", "s3://media")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("DATABASE_URL", "mysql://user:hunter2@db/kithline"),
        ("MEDIA_STORE_URL", "/var/media"),
        ("TURN_URLS", "turn:turn.example.com"),
        ("TURN_SECRET", "hunter2"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as failure:
        load_settings(Settings)

    assert value not in str(failure.value)
