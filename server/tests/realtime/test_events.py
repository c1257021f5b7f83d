from unittest.mock import patch

import pytest

from kithline.profiles.events import PROFILE_UPDATED
from kithline.profiles.schemas import ProfilePublic
from kithline.realtime.hub import MAX_EVENT_BYTES


@pytest.fixture
def payload(ana):
    return ProfilePublic(id=ana.id, display_name="Ana", avatar_path=None, masked_email="")


async def test_emit_to_no_users_reaches_nobody(context, ana, payload):
    socket = await ana.connect()

    await context.realtime.emit_to_users(PROFILE_UPDATED, payload, [])

    assert await socket.drain("profile:updated") == []


async def test_emit_to_a_device_skips_the_users_other_devices(context, ana, payload):
    sockets = [await ana.connect(), await (await ana.add_device()).connect()]

    await context.realtime.emit_to_devices(PROFILE_UPDATED, payload, [ana.device_id])

    assert [len(await socket.drain("profile:updated")) for socket in sockets] == [1, 0]


async def test_invalid_payload_is_acknowledged_with_the_field(ana):
    socket = await ana.connect()

    error = (await socket.call("connection:renew", {"token": 7}))["error"]

    assert (error["status"], error["code"], error["field"]) == (422, "invalid_input", "token")


@pytest.mark.parametrize(("exception", "expected_status"), [(OSError, 503), (KeyError, 500)])
async def test_failing_handler_is_acknowledged_with_a_status(ana, exception, expected_status):
    socket = await ana.connect()

    with patch("kithline.auth.handlers.authenticate_access_token", side_effect=exception):
        acknowledgement = await socket.call("connection:renew", {"token": ""})

    assert acknowledgement["error"]["status"] == expected_status


@pytest.mark.settings(socket_event_burst=2, socket_events_per_second=1)
async def test_events_past_the_burst_are_refused_until_tokens_return(ana, clock):
    socket = await ana.connect()
    acknowledgements = [await socket.call("connection:ping", {}) for _ in range(3)]
    clock.advance(seconds=1)
    acknowledgements.append(await socket.call("connection:ping", {}))

    codes = [item.get("error", {}).get("code") for item in acknowledgements]

    assert codes == [None, None, "rate_limited", None]


async def test_oversized_event_closes_the_socket(ana):
    socket = await ana.connect()

    await socket.emit("connection:ping", {"padding": "x" * MAX_EVENT_BYTES})

    assert await socket.receive("disconnect")


async def test_http_long_polling_is_not_served(http):
    response = await http.get("/socket.io/", params={"EIO": 4, "transport": "polling"})

    assert response.status_code == 404
