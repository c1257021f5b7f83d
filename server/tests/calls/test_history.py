from uuid import uuid4

from tests.calls.support import accept_call, decline_call, leave_call, list_history, start_call


async def list_outcomes(account, **params):
    entries = await list_history(account, **params)
    return [(entry["outcome"], entry["duration_seconds"]) for entry in entries]


async def test_answered_call_has_a_direction_and_a_duration(ana, ben, active_call, clock):
    clock.advance(seconds=30)
    await leave_call(ana, active_call)

    assert await list_outcomes(ana) == [("outgoing", 30)]
    assert await list_outcomes(ben) == [("incoming", 30)]


async def test_declined_call_is_not_marked_missed(ben, ringing_call):
    await decline_call(ben, ringing_call)

    assert await list_outcomes(ben) == [("declined", None)]


async def test_group_call_is_missed_for_a_member_who_did_not_answer(ana, ben, cleo, group_call):
    await leave_call(ana, group_call)
    await leave_call(ben, group_call)

    assert await list_outcomes(cleo) == [("missed", None)]


async def test_missed_filter_leaves_out_answered_calls(ana, ben, chat):
    await leave_call(ana, await start_call(ana, chat))
    await leave_call(ana, await accept_call(ben, await start_call(ana, chat)))

    assert await list_outcomes(ben, missed=True) == [("missed", None)]


async def test_history_lists_the_newest_call_first(ana, chat, ringing_call, clock):
    await leave_call(ana, ringing_call)
    clock.advance(minutes=1)
    newest = await start_call(ana, chat)
    await leave_call(ana, newest)

    assert [entry["id"] for entry in await list_history(ana)] == [newest["id"], ringing_call["id"]]


async def test_pages_of_calls_with_one_timestamp_are_distinct(ana, chat):
    for _ in range(3):
        await leave_call(ana, await start_call(ana, chat))

    first = (await ana.http.get("/calls", params={"limit": 2})).json()
    second = await list_history(ana, limit=2, cursor=first["next_cursor"])

    assert len({entry["id"] for entry in first["items"] + second}) == 3
    assert len(second) == 1


async def test_unknown_cursor_is_refused(ana):
    response = await ana.http.get("/calls", params={"cursor": str(uuid4())})

    assert (response.status_code, response.json()["field"]) == (422, "cursor")
