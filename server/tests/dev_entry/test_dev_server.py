import os
import subprocess
import sys

import httpx
import pytest

from dev.database import SERVER_DIRECTORY
from dev.seed.people import DEMO_PASSWORD
from tests.support.databases import reserve_database_url
from tests.support.processes import find_free_port, run_server, wait_until


@pytest.fixture(scope="module")
def dev_server(tmp_path_factory):
    directory = tmp_path_factory.mktemp("dev")
    (directory / "index.html").write_text("preview")
    arguments = ["dev", "--preview-directory", str(directory)]
    with (
        reserve_database_url() as url,
        run_server(arguments, directory=directory, environment={"DATABASE_URL": url}) as server,
    ):
        yield server


@pytest.fixture
def client(dev_server):
    with httpx.Client(base_url=dev_server.base_url, timeout=30, trust_env=False) as client:
        yield client


def list_mails(client, email):
    return client.get("/dev/mail", params={"email": email}).json()["items"]


def test_new_database_is_created_and_seeded(client):
    credentials = {"email": "ana@example.com", "password": DEMO_PASSWORD}

    response = client.post("/auth/login", json=credentials)

    assert response.json()["profile"]["display_name"] == "Ana Rivera"


def test_code_is_printed_and_served(client, dev_server):
    client.post("/auth/code/request", json={"email": "new@example.com"})

    wait_until(lambda: list_mails(client, "new@example.com"))

    [mail] = list_mails(client, "new@example.com")

    assert f"new@example.com: {mail['code']}" in dev_server.log_path.read_text()


def test_preview_directory_is_served(client):
    assert client.get("/").text == "preview"


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8082", True), ("http://example.com", False)]
)
def test_only_the_previews_origin_is_allowed(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_unreachable_database_says_what_to_do():
    url = f"postgresql://kithline:hunter2@127.0.0.1:{find_free_port()}/kithline"

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": url},
        capture_output=True,
        text=True,
    )

    assert "Start your PostgreSQL server" in result.stderr
    assert "hunter2" not in result.stderr
