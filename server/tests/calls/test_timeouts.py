import asyncio

import pytest

from kithline.app import create_app
from kithline.calls.sweep import sweep_calls
from tests.calls.support import (
    accept_call,
    get_call,
    get_state,
    list_joined_ids,
    list_missed_call_lines,
    start_call,
)
from tests.support.server import serve_app


@pytest.mark.parametrize(("seconds", "expected"), [(44, "ringing"), (45, "missed")])
async def test_call_rings_for_45_seconds(ana, ringing_call, advance_and_sweep, seconds, expected):
    await advance_and_sweep(seconds=seconds)

    assert await get_state(ana, ringing_call) == expected


async def test_timeout_adds_a_line_to_both_chats(ana, ben, chat, ringing_call, advance_and_sweep):
    await advance_and_sweep(seconds=45)

    for account in (ana, ben):
        [line] = await list_missed_call_lines(account, chat)
        assert (line["actor_id"], line["call_media"]) == (str(ana.id), "audio")


async def test_timeout_stops_the_callee_ringing(ben, ringing_call, advance_and_sweep):
    socket = await ben.connect()

    await advance_and_sweep(seconds=45)

    assert (await socket.receive("call:state"))["ringing_user_ids"] == []


async def test_call_that_rang_across_a_restart_is_missed_with_one_line(
    ana, chat, ringing_call, context, settings, mail_sender, push_sender, clock
):
    new_app = create_app(settings, mail_sender, push_sender, clock=clock)
    clock.advance(seconds=45)

    async with serve_app(new_app):
        await asyncio.gather(sweep_calls(new_app.state.context), sweep_calls(context))

    assert await get_state(ana, ringing_call) == "missed"
    assert len(await list_missed_call_lines(ana, chat)) == 1


async def test_accept_after_the_deadline_is_refused_before_the_sweep(ben, ringing_call, clock):
    clock.advance(seconds=45)

    assert (await accept_call(ben, ringing_call))["error"]["code"] == "call_ended"


async def test_start_call_after_the_deadline_creates_a_new_call(ben, chat, ringing_call, clock):
    clock.advance(seconds=45)

    call = await start_call(ben, chat)

    assert call["state"] == "ringing"
    assert await get_state(ben, ringing_call) == "missed"


async def test_timeout_of_an_active_group_call_only_stops_the_ringing(
    ana, group, group_call, advance_and_sweep
):
    await advance_and_sweep(seconds=45)

    call = await get_call(ana, group_call)
    assert (call["state"], call["ringing_user_ids"]) == ("active", [])
    assert await list_missed_call_lines(ana, group) == []


async def test_participant_who_answers_no_pings_is_removed(ana, group_call, advance_and_sweep):
    socket = await ana.connect()

    for _ in range(5):
        await advance_and_sweep(seconds=10)
        ping = await socket.receive("call:ping")
        await socket.call("call:pong", {"call_id": ping["call_id"]})

    assert await list_joined_ids(ana, group_call) == [str(ana.id)]


async def test_call_ends_when_nobody_answers_pings(ana, group_call, advance_and_sweep):
    for _ in range(5):
        await advance_and_sweep(seconds=10)

    assert await get_state(ana, group_call) == "ended"


async def test_server_downtime_removes_nobody(ana, active_call, advance_and_sweep):
    await advance_and_sweep(seconds=600)

    assert await get_state(ana, active_call) == "active"
