import re
from uuid import uuid4

import pytest
from sqlalchemy import text

from kithline.body_limit import MAX_BODY_BYTES
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
PUBLIC_PATHS = {
    "/health",
    "/auth/code/request",
    "/auth/code/verify",
    "/auth/signup",
    "/auth/login",
    "/auth/password/reset",
    "/auth/refresh",
}


async def test_every_other_route_refuses_a_request_without_a_token(app, http):
    statuses = {
        (method, path): (
            await http.request(method, re.sub("{.+?}", str(uuid4()), path))
        ).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }

    assert statuses == dict.fromkeys(statuses, 401)


async def test_unknown_path_has_an_error_body(http):
    assert get_error(await http.get("/missing")) == (404, "not_found")


@pytest.mark.parametrize(
    ("content", "expected_field"),
    [
        (b"{", "body"),
        (b"[]", "body"),
        (rb'{"email": "ana@example.com", "password": "\ud800"}', "password"),
        (rb'{"email": "\ud800@example.com", "password": ""}', "email"),
    ],
)
async def test_malformed_body_names_the_field(http, content, expected_field):
    response = await http.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_deeply_nested_body_is_refused(http):
    response = await http.post("/auth/login", content=b"[" * 100_000, headers=JSON_HEADERS)

    assert response.is_client_error


async def test_validation_error_does_not_echo_the_input(http):
    response = await http.post("/auth/signup", json={"password": "secret"})

    assert "secret" not in response.text


async def test_oversized_body_is_refused(http):
    response = await http.post("/auth/login", json={"email": "x" * MAX_BODY_BYTES})

    assert get_error(response) == (413, "body_too_large")


async def test_oversized_body_without_a_length_is_refused(http):
    async def stream_body():
        yield b" " * (MAX_BODY_BYTES + 1)

    response = await http.post("/auth/login", content=stream_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_lost_database_connection_is_a_503_and_then_recovers(create_account, session):
    ana = await create_account()
    await session.exec(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    responses = [await ana.http.get("/health") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]
