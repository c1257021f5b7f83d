"""Each test gets a real server, an empty database, a stopped clock and recording senders."""

from contextlib import AsyncExitStack

import pytest
from argon2 import PasswordHasher, profiles

from kithline.app import create_app
from kithline.auth import passwords
from kithline.settings import Settings
from tests.support.accounts import AccountFactory, create_http_client
from tests.support.databases import create_test_database, delete_all_rows
from tests.support.fakes import ManualClock, RecordingMailSender, RecordingPushSender
from tests.support.processes import SECRET_KEY
from tests.support.server import serve_app
from tests.support.sign_in import AuthClient

pytest_plugins = ["tests.support.chat_fixtures"]

# Tokens outlive any jump of the clock, except in the tests that override this.
TOKEN_LIFETIME_SECONDS = 100 * 365 * 24 * 60 * 60


def pytest_configure(config):
    config.addinivalue_line("markers", "settings(**fields): override fields of Settings")


@pytest.fixture(scope="session")
def database_url():
    with create_test_database() as url:
        yield url


@pytest.fixture
def settings(request, database_url, tmp_path):
    fields = {
        "database_url": database_url,
        "database_pool_size": 5,
        "secret_key": SECRET_KEY,
        "media_store_url": (tmp_path / "media").as_uri(),
        "redis_url": None,
        "run_background_jobs": False,
        "access_token_lifetime_seconds": TOKEN_LIFETIME_SECONDS,
    }
    for marker in reversed(list(request.node.iter_markers("settings"))):
        fields |= marker.kwargs
    return Settings(**fields)


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
async def app(settings, mail_sender, push_sender, clock):
    app = create_app(settings, mail_sender, push_sender, clock=clock)
    await delete_all_rows(app.state.context.database)
    return app


@pytest.fixture
async def base_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
def context(app, base_url):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.database.open_session() as session:
        yield session


@pytest.fixture
async def http(base_url):
    """A client that is not signed in."""
    async with create_http_client(base_url) as client:
        yield client


@pytest.fixture
async def create_account(context, base_url):
    async with AsyncExitStack() as exit_stack:
        yield AccountFactory(context, base_url, exit_stack)


@pytest.fixture
def auth(http, context, mail_sender, monkeypatch):
    monkeypatch.setattr(passwords, "hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))
    return AuthClient(http, context, mail_sender)


@pytest.fixture
def get_pushes(context, push_sender):
    async def get_pushes(token=None):
        await context.push.flush()
        return [push for push in push_sender.pushes if token in (None, push.token)]

    return get_pushes
