import asyncio

import pytest

from kithline.calendar.attendee_alerts import send_attendee_alerts
from tests.calendar.factories import (
    delete_card,
    get_calendar_pushes,
    move_meeting,
    send_response,
    share_meeting,
    update_item,
)
from tests.support.chats import block_user, leave_group, update_preferences


@pytest.fixture
async def meeting(ana, ben, group):
    """Runs from 12:00 to 13:00 UTC. Ben is going, with an alert at 11:45."""
    meeting = await share_meeting(ana, group)
    await send_response(ben, meeting, remind_minutes=15)
    return meeting


@pytest.fixture
def get_bodies(get_pushes):
    async def get_bodies(token):
        return [push.body for push in get_calendar_pushes(await get_pushes(token))]

    return get_bodies


async def test_move_is_pushed_in_the_zone_of_each_phone(ana, ben, cleo, meeting, get_bodies):
    new_york = await ben.enable_push(time_zone="America/New_York")
    tokyo = await cleo.enable_push(time_zone="Asia/Tokyo", uses_24_hour_clock=True)

    await move_meeting(ana, meeting)

    assert await get_bodies(new_york) == ["Moved to Tue, Mar 24, 11:00 AM"]
    assert await get_bodies(tokyo) == ["Moved to Wed, Mar 25, 0:00"]


async def test_repeated_move_is_pushed_once(ana, ben, meeting, get_bodies):
    token = await ben.enable_push()

    for _ in range(2):
        await move_meeting(ana, meeting)

    assert len(await get_bodies(token)) == 1


async def test_move_is_emitted_to_the_invitees(ana, cleo, meeting):
    phone = await cleo.connect()

    await move_meeting(ana, meeting)

    assert await phone.drain("calendar:changed") == [{"item_id": meeting["id"]}]


async def test_new_location_is_pushed(ana, ben, meeting, get_bodies):
    token = await ben.enable_push()

    await update_item(ana, "/meetings", meeting, location="Room 4")

    assert await get_bodies(token) == ["Updated · Tue, Mar 24, 12:00 PM · Room 4"]


async def test_change_of_notes_reaches_nobody(ana, ben, meeting, get_bodies):
    token, phone = await ben.enable_push(), await ben.connect()

    await update_item(ana, "/meetings", meeting, notes="Ask for a raise")

    assert await get_bodies(token) == []
    assert await phone.drain("calendar:changed") == []


async def test_owner_outsider_and_former_member_get_no_push(
    ana, cleo, outsider, group, meeting, get_bodies
):
    for account in (ana, cleo, outsider):
        await account.enable_push()
    await leave_group(cleo, group)

    await move_meeting(ana, meeting)

    assert await get_bodies(None) == []


async def test_muted_member_gets_the_push_only_if_going(ana, ben, cleo, group, meeting, get_bodies):
    tokens = [await ben.enable_push(), await cleo.enable_push()]
    for account in (ben, cleo):
        await update_preferences(account, group, muted=True)

    await move_meeting(ana, meeting)

    assert [len(await get_bodies(token)) for token in tokens] == [1, 0]


async def test_member_who_blocked_the_owner_gets_no_push(ana, cleo, meeting, get_bodies):
    token = await cleo.enable_push()
    await block_user(cleo, ana)

    await move_meeting(ana, meeting)

    assert await get_bodies(token) == []


async def test_locked_phone_gets_no_title_or_time(ana, ben, meeting, get_pushes):
    token = await ben.enable_push(hide_previews=True)

    await move_meeting(ana, meeting)

    (push,) = get_calendar_pushes(await get_pushes(token))
    assert (push.title, push.body) == ("Kithline", "A meeting changed")


async def test_cancellation_is_pushed(ana, ben, meeting, get_bodies):
    token = await ben.enable_push()

    await ana.http.delete(f"/meetings/{meeting['id']}")

    assert await get_bodies(token) == ["Cancelled · was Tue, Mar 24, 12:00 PM"]


async def test_deleting_a_past_meeting_is_not_pushed(ana, ben, meeting, clock, get_bodies):
    token = await ben.enable_push()
    clock.advance(days=1)

    await ana.http.delete(f"/meetings/{meeting['id']}")

    assert await get_bodies(token) == []


async def test_account_deletion_of_the_owner_is_a_cancellation(ana, ben, meeting, get_bodies):
    token = await ben.enable_push()

    await ana.http.delete("/account")

    assert await get_bodies(token) == ["Cancelled · was Tue, Mar 24, 12:00 PM"]


async def test_departure_of_the_owner_is_a_cancellation(ana, ben, group, get_bodies):
    await share_meeting(ben, group)
    token = await ana.enable_push()

    await leave_group(ben, group)

    assert await get_bodies(token) == ["Cancelled · was Tue, Mar 24, 12:00 PM"]


async def test_deletion_of_the_card_is_a_cancellation(ana, ben, group, meeting, get_bodies):
    token = await ben.enable_push()

    await delete_card(ana, group, meeting)

    assert await get_bodies(token) == ["Cancelled · was Tue, Mar 24, 12:00 PM"]


async def test_alert_is_not_pushed_early(ben, meeting, context, clock, get_bodies):
    token = await ben.enable_push()
    clock.advance(hours=2, minutes=44)

    await send_attendee_alerts(context)

    assert await get_bodies(token) == []


async def test_due_alert_is_pushed_once(ben, meeting, context, clock, get_bodies):
    token = await ben.enable_push(time_zone="Europe/Berlin")
    clock.advance(hours=2, minutes=45)

    await asyncio.gather(send_attendee_alerts(context), send_attendee_alerts(context))
    await send_attendee_alerts(context)

    assert await get_bodies(token) == ["Starts at 1:00 PM"]


async def test_alert_follows_a_move(ana, ben, meeting, context, clock, get_bodies):
    await move_meeting(ana, meeting)
    token = await ben.enable_push()

    clock.advance(hours=2, minutes=45)
    await send_attendee_alerts(context)
    assert await get_bodies(token) == []

    clock.advance(hours=3)
    await send_attendee_alerts(context)
    assert await get_bodies(token) == ["Starts at 3:00 PM"]


@pytest.mark.parametrize("event", ["cancelled", "declined", "left", "started"])
async def test_no_alert_is_pushed_after_the_event(
    ana, ben, group, meeting, context, clock, get_bodies, event
):
    match event:
        case "cancelled":
            await ana.http.delete(f"/meetings/{meeting['id']}")
        case "declined":
            await send_response(ben, meeting, "declined")
        case "left":
            await leave_group(ben, group)
        case "started":
            clock.advance(minutes=15)
    token = await ben.enable_push()
    clock.advance(hours=2, minutes=45)

    await send_attendee_alerts(context)

    assert await get_bodies(token) == []
