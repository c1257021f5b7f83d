import pytest

from tests.calls.support import leave_call, list_history, post_call, send_event


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/calls"),
        ("POST", "/calls"),
        ("GET", "/calls/live"),
        ("GET", "/calls/{id}"),
        ("POST", "/calls/{id}/leave"),
    ],
)
async def test_endpoint_requires_sign_in(http, ringing_call, method, path):
    assert (await http.request(method, path.format(**ringing_call))).status_code == 401


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/calls/{id}"), ("POST", "/calls/{id}/leave")]
)
async def test_outsider_gets_404_for_a_call(outsider, ringing_call, method, path):
    assert (await outsider.http.request(method, path.format(**ringing_call))).status_code == 404


async def test_outsider_cannot_start_a_call(outsider, chat):
    assert (await post_call(outsider, chat)).status_code == 404


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("call:accept", "not_found"),
        ("call:decline", "not_found"),
        ("call:media", "not_found"),
        ("call:pong", "not_in_call"),
    ],
)
async def test_outsider_event_is_refused(outsider, ringing_call, name, expected):
    response = await send_event(outsider, name, ringing_call, is_muted=True, is_camera_on=True)

    assert response["error"]["code"] == expected


async def test_outsider_lists_no_live_calls(outsider, ringing_call):
    assert (await outsider.http.get("/calls/live")).json()["items"] == []


async def test_outsider_lists_no_history(ana, outsider, ringing_call):
    await leave_call(ana, ringing_call)

    assert await list_history(outsider) == []


async def test_unknown_media_is_refused(ana, chat):
    response = await post_call(ana, chat, "hologram")

    assert response.status_code == 422
    assert "media" in response.json()["field"]
