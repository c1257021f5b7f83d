import pytest

from tests.calls.support import (
    accept_call,
    get_state,
    list_history,
    list_missed_call_lines,
    post_call,
    start_call,
)
from tests.support.chats import block_user, create_direct_chat, unblock_user


@pytest.fixture(autouse=True)
async def block_ana(ana, ben, chat, group):
    await block_user(ben, ana)


async def test_blocked_caller_sees_an_ordinary_ringing_call(ana, ben, chat):
    call = await start_call(ana, chat)

    assert (call["state"], call["ringing_user_ids"]) == ("ringing", [str(ben.id)])


async def test_blocked_call_times_out(ana, chat, advance_and_sweep):
    call = await start_call(ana, chat)

    await advance_and_sweep(seconds=45)

    assert await get_state(ana, call) == "missed"
    assert len(await list_missed_call_lines(ana, chat)) == 1


async def test_blocked_call_sends_the_blocker_no_event_or_push(
    ana, ben, chat, advance_and_sweep, get_pushes
):
    token = await ben.enable_push()
    socket = await ben.connect()

    await start_call(ana, chat)
    await advance_and_sweep(seconds=45)

    for name in ("call:ring", "call:state", "message:new"):
        assert await socket.drain(name) == []
    assert await get_pushes(token) == []


async def test_blocked_call_stays_hidden_after_unblocking(ana, ben, chat, advance_and_sweep):
    await start_call(ana, chat)

    await unblock_user(ben, ana)
    await advance_and_sweep(seconds=45)

    assert await list_history(ben) == []
    assert await list_missed_call_lines(ben, chat) == []


async def test_block_during_the_ringing_withholds_the_missed_call_line(
    ana, ben, chat, advance_and_sweep
):
    await unblock_user(ben, ana)
    await start_call(ana, chat)

    await block_user(ben, ana)
    await advance_and_sweep(seconds=45)

    assert await list_missed_call_lines(ben, chat) == []


async def test_blocked_call_is_not_among_the_live_calls(ana, ben, chat):
    await start_call(ana, chat)

    assert (await ben.http.get("/calls/live")).json()["items"] == []


async def test_blocked_call_cannot_be_accepted(ana, ben, chat):
    call = await start_call(ana, chat)

    assert (await accept_call(ben, call))["error"]["code"] == "not_found"


async def test_blocked_caller_does_not_learn_that_the_blocker_is_busy(ana, ben, cleo, chat):
    await start_call(ben, await create_direct_chat(ben, cleo))

    call = await start_call(ana, chat)

    assert (call["state"], call["is_callee_busy"]) == ("ringing", False)


async def test_blocked_call_does_not_make_the_blocker_busy(ana, ben, cleo, chat):
    await start_call(ana, chat)

    call = await start_call(cleo, await create_direct_chat(cleo, ben))

    assert call["state"] == "ringing"


async def test_calling_a_person_one_has_blocked_is_refused(ben, chat):
    assert (await post_call(ben, chat)).json()["code"] == "recipient_blocked"


async def test_block_does_not_affect_a_shared_group(ana, ben, group):
    socket = await ben.connect()

    call = await start_call(ana, group)

    assert (await socket.receive("call:ring"))["id"] == call["id"]
