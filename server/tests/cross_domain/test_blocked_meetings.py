"""Ben owns each meeting, and Ana blocks him."""

import pytest

from kithline.calendar.attendee_alerts import send_attendee_alerts
from tests.calendar.factories import (
    get_calendar_pushes,
    list_march_items,
    move_meeting,
    put_response,
    send_response,
    share_meeting,
)
from tests.support.chats import block_user, unblock_user
from tests.support.responses import get_json


@pytest.fixture
async def withheld_meeting(ana, ben, chat):
    """Shared in the direct chat during a block that has since ended."""
    await block_user(ana, ben)
    meeting = await share_meeting(ben, chat)
    await unblock_user(ana, ben)
    return meeting


@pytest.fixture
async def accepted_meeting(ana, ben, chat):
    """Shared in the direct chat and accepted before the block."""
    meeting = await share_meeting(ben, chat)
    await send_response(ana, meeting)
    await block_user(ana, ben)
    return meeting


async def test_withheld_meeting_cannot_be_read_or_answered(ana, withheld_meeting):
    assert (await ana.http.get(f"/meetings/{withheld_meeting['id']}")).status_code == 404
    assert (await put_response(ana, withheld_meeting)).status_code == 404


async def test_moving_a_withheld_meeting_sends_the_blocker_no_event_or_push(
    ana, ben, withheld_meeting, get_pushes
):
    token = await ana.enable_push()
    socket = await ana.connect()

    await move_meeting(ben, withheld_meeting)

    assert await get_pushes(token) == []
    assert await socket.drain("calendar:changed") == []


async def test_owner_sees_the_blocker_as_not_having_answered(ana, ben, withheld_meeting):
    page = get_json(await ben.http.get(f"/meetings/{withheld_meeting['id']}/attendees"))

    responses = {item["profile"]["id"]: item["response"] for item in page["items"]}
    assert responses == {str(ana.id): None, str(ben.id): "going"}


async def test_block_hides_an_accepted_meeting_of_the_direct_chat(ana, accepted_meeting):
    assert await list_march_items(ana) == []
    assert (await ana.http.get(f"/meetings/{accepted_meeting['id']}")).status_code == 404


async def test_hidden_meeting_sends_no_alert(ana, accepted_meeting, context, clock, get_pushes):
    token = await ana.enable_push()
    clock.advance(hours=2, minutes=45)

    await send_attendee_alerts(context)

    assert get_calendar_pushes(await get_pushes(token)) == []


async def test_unblocking_restores_an_accepted_meeting(ana, ben, accepted_meeting):
    await unblock_user(ana, ben)

    assert [item["id"] for item in await list_march_items(ana)] == [accepted_meeting["id"]]


async def test_block_does_not_affect_a_meeting_of_a_shared_group(ana, ben, group, get_pushes):
    meeting = await share_meeting(ben, group)
    await send_response(ana, meeting)
    await block_user(ana, ben)
    token = await ana.enable_push()

    await move_meeting(ben, meeting)

    assert len(get_calendar_pushes(await get_pushes(token))) == 1
