import asyncio

from kithline.calls.service import JOIN_LIMIT
from tests.calls.support import (
    accept_call,
    decline_call,
    get_call,
    get_state,
    leave_call,
    list_history,
    list_joined_ids,
    list_missed_call_lines,
    post_call,
    start_call,
)
from tests.support.chats import create_direct_chat


async def test_start_call_rings_the_callee(ana, ben, chat):
    socket = await ben.connect()

    call = await start_call(ana, chat, "video")

    ring = await socket.receive("call:ring")
    assert (ring["id"], ring["state"], ring["media"]) == (call["id"], "ringing", "video")
    assert ring["ringing_user_ids"] == [str(ben.id)]
    assert ring["ring_remaining_ms"] == 45_000


async def test_accept_tells_the_caller_that_the_call_is_active(ana, ben, ringing_call):
    socket = await ana.connect()

    await accept_call(ben, ringing_call)

    event = await socket.receive("call:state")
    assert event["state"] == "active"
    assert [each["user_id"] for each in event["participants"]] == [str(ana.id), str(ben.id)]
    assert event["revision"] > ringing_call["revision"]


async def test_decline_tells_the_caller_that_the_call_is_declined(ana, ben, ringing_call):
    socket = await ana.connect()

    await decline_call(ben, ringing_call)

    assert (await socket.receive("call:state"))["state"] == "declined"


async def test_decline_adds_no_missed_call_line(ben, chat, ringing_call):
    await decline_call(ben, ringing_call)

    assert await list_missed_call_lines(ben, chat) == []


async def test_cancel_is_a_missed_call_for_the_callee(ana, ben, chat, ringing_call):
    await leave_call(ana, ringing_call)

    assert await get_state(ben, ringing_call) == "missed"
    assert len(await list_missed_call_lines(ben, chat)) == 1


async def test_repeated_cancel_adds_one_missed_call_line(ana, chat, ringing_call):
    await leave_call(ana, ringing_call)
    await leave_call(ana, ringing_call)

    assert len(await list_missed_call_lines(ana, chat)) == 1


async def test_hang_up_ends_a_direct_call_for_both(ana, ben, active_call, clock):
    clock.advance(seconds=7)

    await leave_call(ben, active_call)

    call = await get_call(ana, active_call)
    assert (call["state"], call["participants"], call["duration_ms"]) == ("ended", [], 7_000)


async def test_accept_after_cancel_is_refused(ana, ben, ringing_call):
    await leave_call(ana, ringing_call)

    assert (await accept_call(ben, ringing_call))["error"]["code"] == "call_ended"


async def test_calling_each_other_at_the_same_moment_makes_one_call(ana, ben, chat):
    first, second = await asyncio.gather(start_call(ana, chat), start_call(ben, chat))

    assert first["id"] == second["id"]
    assert await get_state(ana, first) == "active"


async def test_accept_on_one_phone_stops_the_other_ringing(ben, ringing_call):
    other_socket = await (await ben.add_device()).connect()

    await accept_call(ben, ringing_call)

    assert (await other_socket.receive("call:state"))["ringing_user_ids"] == []


async def test_accept_on_a_second_phone_is_refused(ben, active_call):
    response = await accept_call(await ben.add_device(), active_call)

    assert response["error"]["code"] == "in_call_elsewhere"


async def test_decline_on_a_second_phone_keeps_the_call_active(ben, active_call):
    await decline_call(await ben.add_device(), active_call)

    assert await get_state(ben, active_call) == "active"


async def test_leave_on_a_second_phone_keeps_the_call_active(ben, active_call):
    await leave_call(await ben.add_device(), active_call)

    assert await get_state(ben, active_call) == "active"


async def test_rejoin_from_the_same_phone_gets_a_new_peer_id(ana, ben, active_call):
    rejoined = await accept_call(ben, active_call)

    assert rejoined["peer_id"] != active_call["peer_id"]
    assert await list_joined_ids(ana, active_call) == [str(ana.id), str(ben.id)]


async def test_call_to_a_busy_callee_is_missed_at_once(ben, cleo, active_call):
    call = await start_call(cleo, await create_direct_chat(cleo, ben))

    assert (call["state"], call["is_callee_busy"]) == ("missed", True)


async def test_busy_callee_is_not_rung(ben, cleo, active_call):
    socket = await ben.connect()

    await start_call(cleo, await create_direct_chat(cleo, ben))

    assert await socket.drain("call:ring") == []


async def test_history_of_a_busy_callee_has_the_missed_call(ben, cleo, active_call):
    await start_call(cleo, await create_direct_chat(cleo, ben))

    assert [entry["outcome"] for entry in await list_history(ben)] == ["missed"]


async def test_start_call_while_another_phone_is_in_a_call_is_refused(ana, cleo, active_call):
    response = await post_call(await ana.add_device(), await create_direct_chat(ana, cleo))

    assert response.json()["code"] == "in_call_elsewhere"


async def test_start_call_leaves_the_previous_call_of_the_same_phone(ana, cleo, active_call):
    call = await start_call(ana, await create_direct_chat(ana, cleo))

    assert call["state"] == "ringing"
    assert await get_state(ana, active_call) == "ended"


async def test_start_call_over_the_limit_is_refused(ana, chat):
    for _ in range(JOIN_LIMIT.max_count):
        await start_call(ana, chat)

    assert (await post_call(ana, chat)).status_code == 429
