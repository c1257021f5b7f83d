import base64
import hmac

import pytest

from tests.calls.support import leave_call, start_call
from tests.support.chats import remove_member

OFFER = {"type": "offer", "negotiation": 1, "sdp": "v=0"}


async def send_signal(account, call, peer_id, signal=OFFER):
    message = {"room_name": call["room_name"], "peer_id": peer_id, "signal": signal}
    return await (await account.connect()).call("call:signal", message)


def get_peer_id(call, account):
    return next(p["peer_id"] for p in call["participants"] if p["user_id"] == str(account.id))


async def test_signal_reaches_its_recipient_with_the_sender_peer_id(ana, ben, group_call):
    socket = await ben.connect()

    await send_signal(ana, group_call, get_peer_id(group_call, ben))

    message = await socket.receive("call:signal")
    assert (message["peer_id"], message["signal"]) == (get_peer_id(group_call, ana), OFFER)


async def test_signal_skips_the_other_phones_of_the_recipient(ana, ben, group_call):
    other_socket = await (await ben.add_device()).connect()

    await send_signal(ana, group_call, get_peer_id(group_call, ben))

    assert await other_socket.drain("call:signal") == []


async def test_signal_from_a_member_who_has_not_joined_is_refused(ben, cleo, group_call):
    response = await send_signal(cleo, group_call, get_peer_id(group_call, ben))

    assert response["error"]["code"] == "not_in_call"


async def test_signal_to_a_participant_who_left_is_refused(ana, ben, group_call):
    await leave_call(ben, group_call)

    response = await send_signal(ana, group_call, get_peer_id(group_call, ben))

    assert response["error"]["code"] == "not_in_call"


async def test_signal_from_a_removed_member_is_refused_at_once(ana, ben, group, group_call):
    await remove_member(ana, group, ben)

    response = await send_signal(ben, group_call, get_peer_id(group_call, ana))

    assert response["error"]["code"] == "not_in_call"


@pytest.mark.parametrize(
    "signal",
    [{"type": "other"}, {**OFFER, "sdp": "a" * 70_000}, {**OFFER, "negotiation": 2**70}, "offer"],
    ids=["unknown type", "long sdp", "huge negotiation", "not an object"],
)
async def test_malformed_signal_is_refused(ana, ben, group_call, signal):
    response = await send_signal(ana, group_call, get_peer_id(group_call, ben), signal)

    assert response["error"]["field"].startswith("signal")


@pytest.mark.settings(turn_urls="stun:turn.test, turn:turn.test", turn_secret="shared-secret")
async def test_join_issues_a_short_lived_coturn_credential(ana, chat, clock):
    [server] = (await start_call(ana, chat))["ice_servers"]

    username = f"{int(clock.now().timestamp()) + 4 * 3600}:{ana.id}"
    digest = hmac.digest(b"shared-secret", username.encode(), "sha1")
    assert server == {
        "urls": ["stun:turn.test", "turn:turn.test"],
        "username": username,
        "credential": base64.b64encode(digest).decode(),
    }


async def test_join_issues_no_ice_servers_without_turn_settings(ringing_call):
    assert ringing_call["ice_servers"] == []
