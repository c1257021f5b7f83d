import socket

from dev.database import replace_database_name
from kithline.app import create_app
from tests.support.accounts import create_http_client
from tests.support.responses import get_error
from tests.support.server import serve_app


async def test_health_is_ok_when_the_database_answers(http):
    response = await http.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_is_unavailable_when_the_database_is_down(settings, mail_sender):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/none"
        app = create_app(settings, mail_sender, None)

        async with serve_app(app) as base_url, create_http_client(base_url) as http:
            response = await http.get("/health")

    assert get_error(response) == (503, "unavailable")


async def test_health_is_unavailable_when_the_database_refuses_connections(settings, mail_sender):
    settings.database_url = replace_database_name(settings.database_url, "kithline_test_missing")
    app = create_app(settings, mail_sender, None)

    async with serve_app(app) as base_url, create_http_client(base_url) as http:
        response = await http.get("/health")

    assert get_error(response) == (503, "unavailable")
