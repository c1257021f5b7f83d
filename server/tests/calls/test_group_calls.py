from tests.calls.support import (
    accept_call,
    decline_call,
    get_call,
    get_state,
    leave_call,
    list_joined_ids,
    post_call,
    send_event,
    start_call,
)
from tests.support.chats import create_group_chat, remove_member, update_preferences


async def test_one_decline_keeps_a_group_call_ringing(ana, ben, cleo, group):
    call = await start_call(ana, group)

    await decline_call(ben, call)

    assert (await get_call(ana, call))["ringing_user_ids"] == [str(cleo.id)]


async def test_group_call_is_declined_when_every_callee_declines(ana, ben, cleo, group):
    call = await start_call(ana, group)

    await decline_call(ben, call)
    await decline_call(cleo, call)

    assert await get_state(ana, call) == "declined"


async def test_group_call_stays_active_while_one_participant_remains(ana, ben, group_call):
    await leave_call(ana, group_call)

    assert await get_state(ben, group_call) == "active"


async def test_group_call_ends_when_the_last_participant_leaves(ana, ben, group_call):
    await leave_call(ana, group_call)
    await leave_call(ben, group_call)

    assert await get_state(ben, group_call) == "ended"


async def test_member_who_declined_can_join_later(cleo, group, group_call):
    await decline_call(cleo, group_call)

    call = await start_call(cleo, group)

    assert (call["id"], len(call["participants"])) == (group_call["id"], 3)


async def test_muted_group_announces_the_call_without_ringing(ana, cleo, group):
    await update_preferences(cleo, group, muted=True)
    socket = await cleo.connect()

    await start_call(ana, group)

    assert str(cleo.id) not in (await socket.receive("call:state"))["ringing_user_ids"]
    assert await socket.drain("call:ring") == []


async def test_live_calls_list_the_call_in_progress(cleo, group_call):
    response = await cleo.http.get("/calls/live")

    assert [call["id"] for call in response.json()["items"]] == [group_call["id"]]


async def test_mute_reaches_the_participants_only(ana, ben, cleo, group_call):
    ana_socket, cleo_socket = await ana.connect(), await cleo.connect()

    await send_event(ben, "call:media", group_call, is_muted=True, is_camera_on=False)

    participants = (await ana_socket.receive("call:state"))["participants"]
    assert [each["is_muted"] for each in participants] == [False, True]
    assert await cleo_socket.drain("call:state") == []


async def test_seventeenth_joiner_is_told_that_the_call_is_full(ana, create_account):
    *joiners, last = [await create_account() for _ in range(16)]
    group = await create_group_chat(ana, *joiners, last)
    for account in (ana, *joiners):
        await start_call(account, group, "video")

    response = await post_call(last, group, "video")

    assert (response.status_code, response.json()["code"]) == (409, "call_full")


async def test_removed_member_is_dropped_from_the_call(
    ana, ben, group, group_call, advance_and_sweep
):
    await remove_member(ana, group, ben)
    socket = await ben.connect()

    await advance_and_sweep(seconds=0)

    assert await list_joined_ids(ana, group_call) == [str(ana.id)]
    assert await socket.drain("call:state") == []


async def test_member_who_left_the_group_cannot_accept(cleo, group, group_call):
    await cleo.http.post(f"/conversations/{group['id']}/leave")

    assert (await accept_call(cleo, group_call))["error"]["code"] == "not_found"


async def test_sign_out_drops_the_phone_from_the_call(ana, ben, group_call, advance_and_sweep):
    (await ben.http.post("/auth/logout")).raise_for_status()

    await advance_and_sweep(seconds=0)

    assert await list_joined_ids(ana, group_call) == [str(ana.id)]


async def test_account_deletion_ends_a_direct_call(ana, ben, active_call, advance_and_sweep):
    socket = await ben.connect()
    (await ana.http.delete("/account")).raise_for_status()

    await advance_and_sweep(seconds=0)

    event = await socket.receive("call:state")
    assert (event["state"], event["started_by"], event["profiles"]) == ("ended", None, [])


async def test_account_deletion_of_the_caller_stops_the_ringing(
    ana, ben, ringing_call, advance_and_sweep
):
    (await ana.http.delete("/account")).raise_for_status()

    await advance_and_sweep(seconds=0)

    assert await get_state(ben, ringing_call) == "missed"


async def test_call_to_a_deleted_account_is_refused(ana, ben, chat):
    (await ben.http.delete("/account")).raise_for_status()

    assert (await post_call(ana, chat)).json()["code"] == "conversation_read_only"
