import asyncio
from uuid import uuid4

import pytest

from tests.calendar.factories import (
    create_item,
    delete_card,
    list_march_items,
    post_item,
    put_response,
    send_response,
    share_meeting,
    update_item,
)
from tests.support.chats import (
    add_member,
    block_user,
    create_direct_chat,
    get_message_page,
    leave_group,
    list_bodies,
    remove_member,
)
from tests.support.responses import get_error, get_json


@pytest.fixture
async def meeting(ana, group):
    return await share_meeting(ana, group, notes="Ask for a raise", remind_minutes=60)


async def get_responses(account, meeting):
    attendees = get_json(await account.http.get(f"/meetings/{meeting['id']}/attendees"))["items"]
    return {attendee["profile"]["display_name"]: attendee["response"] for attendee in attendees}


async def assert_no_access(account, meeting):
    responses = [
        await account.http.get(f"/meetings/{meeting['id']}"),
        await account.http.get(f"/meetings/{meeting['id']}/attendees"),
        await put_response(account, meeting),
    ]
    assert [get_error(response) for response in responses] == [(404, "not_found")] * 3
    assert await list_march_items(account) == []


async def test_sharing_posts_a_card(ben, group, meeting):
    card = (await get_message_page(ben, group))["items"][0]

    assert (card["kind"], card["meeting_id"]) == ("meeting", meeting["id"])


async def test_concurrent_shared_creates_post_one_card(ana, group):
    meeting_id = str(uuid4())

    await asyncio.gather(*(share_meeting(ana, group, id=meeting_id) for _ in range(3)))

    assert await list_bodies(ana, group) == ["Launch review"]


async def test_sharing_a_stored_meeting_twice_posts_one_card(ana, group):
    meeting = await create_item(ana, "/meetings", conversation_id=group["id"])

    for _ in range(2):
        await update_item(ana, "/meetings", meeting, shared=True)

    assert await list_bodies(ana, group) == ["Launch review"]


async def test_sharing_requires_a_linked_chat(ana):
    assert get_error(await post_item(ana, "/meetings", shared=True)) == (422, "invalid_input")


async def test_refused_card_stores_no_meeting(ana, ben):
    chat = await create_direct_chat(ana, ben)
    await block_user(ana, ben)

    response = await post_item(ana, "/meetings", conversation_id=chat["id"], shared=True)

    assert get_error(response) == (409, "recipient_blocked")
    assert await list_march_items(ana) == []


@pytest.mark.parametrize("changes", [{"shared": False}, {"conversation_id": None}])
async def test_shared_meeting_keeps_its_chat(ana, meeting, changes):
    response = await ana.http.patch(f"/meetings/{meeting['id']}", json=changes)

    assert get_error(response) == (409, "meeting_shared")


async def test_invitee_sees_neither_the_notes_nor_the_alert_of_the_owner(ben, meeting):
    seen = get_json(await ben.http.get(f"/meetings/{meeting['id']}"))

    assert seen == meeting | {"notes": None, "remind_minutes": None, "response": None}


async def test_going_puts_the_meeting_in_the_calendar_with_an_own_alert(ben, meeting):
    await send_response(ben, meeting, remind_minutes=5)

    assert await list_march_items(ben) == [meeting | {"notes": None, "remind_minutes": 5}]


async def test_unanswered_invitation_is_not_in_the_calendar(ben, cleo, meeting):
    await send_response(cleo, meeting)

    assert await list_march_items(ben) == []


async def test_declining_takes_the_meeting_out_of_the_calendar(ben, meeting):
    await send_response(ben, meeting)

    await send_response(ben, meeting, "declined")

    assert await list_march_items(ben) == []


async def test_attendees_list_every_member_with_their_answer(ben, cleo, meeting):
    await send_response(ben, meeting, "declined")

    assert await get_responses(cleo, meeting) == {"Ana": "going", "Ben": "declined", "Cleo": None}


async def test_response_is_emitted_to_the_members_alone(ana, ben, outsider, meeting):
    owner_phone, outsider_phone = await ana.connect(), await outsider.connect()

    await send_response(ben, meeting)

    assert await owner_phone.drain("calendar:changed") == [{"item_id": meeting["id"]}]
    assert await outsider_phone.drain("calendar:changed") == []


async def test_owner_cannot_respond(ana, meeting):
    assert get_error(await put_response(ana, meeting, "declined")) == (409, "meeting_owner")


async def test_attendee_cannot_change_or_cancel(ben, meeting):
    await send_response(ben, meeting)
    url = f"/meetings/{meeting['id']}"

    responses = [await ben.http.patch(url, json={"title": "Edited"}), await ben.http.delete(url)]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 2


async def test_outsider_has_no_access(outsider, meeting):
    await assert_no_access(outsider, meeting)


async def test_member_has_no_access_to_a_private_linked_meeting(ana, ben, group):
    await assert_no_access(ben, await create_item(ana, "/meetings", conversation_id=group["id"]))


async def test_later_member_has_no_access(ana, outsider, group, meeting):
    await add_member(ana, group, outsider)

    await assert_no_access(outsider, meeting)


async def test_leaving_the_chat_ends_access(ben, group, meeting):
    await send_response(ben, meeting)

    await leave_group(ben, group)

    await assert_no_access(ben, meeting)


async def test_rejoining_does_not_restore_access(ana, ben, group, meeting):
    await send_response(ben, meeting)
    await remove_member(ana, group, ben)

    await add_member(ana, group, ben)

    await assert_no_access(ben, meeting)


async def test_removed_member_leaves_the_attendees(ana, ben, group, meeting):
    await send_response(ben, meeting)

    await remove_member(ana, group, ben)

    assert await get_responses(ana, meeting) == {"Ana": "going", "Cleo": None}


async def test_departure_of_the_owner_ends_access(ana, ben, group):
    meeting = await share_meeting(ben, group)
    await send_response(ana, meeting)

    await leave_group(ben, group)

    await assert_no_access(ana, meeting)


async def test_meeting_turns_private_when_its_owner_leaves(ben, group):
    meeting = await share_meeting(ben, group)

    await leave_group(ben, group)

    assert await list_march_items(ben) == [meeting | {"shared": False}]
    assert await get_responses(ben, meeting) == {}


async def test_deleting_the_card_ends_access(ana, ben, group, meeting):
    await send_response(ben, meeting)

    await delete_card(ana, group, meeting)

    await assert_no_access(ben, meeting)


async def test_deleting_the_card_leaves_the_owner_a_private_meeting(ana, group, meeting):
    await delete_card(ana, group, meeting)

    assert await list_march_items(ana) == [meeting | {"shared": False}]


async def test_deleting_the_card_is_emitted_to_the_owner(ana, group, meeting):
    socket = await ana.connect()

    await delete_card(ana, group, meeting)

    assert await socket.drain("calendar:changed") == [{"item_id": meeting["id"]}]


async def test_deleting_a_card_keeps_the_other_meetings_of_the_chat(ana, ben, group, meeting):
    await delete_card(ana, group, await share_meeting(ana, group))

    assert (await ben.http.get(f"/meetings/{meeting['id']}")).status_code == 200


async def test_meeting_can_be_shared_again_after_its_card_is_deleted(ana, ben, group, meeting):
    await send_response(ben, meeting)
    await delete_card(ana, group, meeting)

    await update_item(ana, "/meetings", meeting, shared=True)

    assert await get_responses(ben, meeting) == {"Ana": "going", "Ben": None, "Cleo": None}
