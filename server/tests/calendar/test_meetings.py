import pytest

from tests.calendar.factories import create_item, format_instant, post_item, update_item
from tests.support.chats import leave_group, list_bodies
from tests.support.responses import get_error


@pytest.mark.parametrize("end", ["11:00", "12:00"])
async def test_end_must_be_after_the_start(ana, end):
    response = await post_item(ana, "/meetings", ends_at=format_instant(end))

    assert get_error(response) == (422, "end_not_after_start")


async def test_update_of_the_start_is_checked_against_the_stored_end(ana):
    meeting = await create_item(ana, "/meetings")

    changes = {"starts_at": format_instant("14:00")}
    response = await ana.http.patch(f"/meetings/{meeting['id']}", json=changes)

    assert get_error(response) == (422, "end_not_after_start")


async def test_meeting_sooner_than_its_alert_is_saved(ana):
    fields = {"starts_at": format_instant("09:20"), "remind_minutes": 60}

    assert (await create_item(ana, "/meetings", **fields))["remind_minutes"] == 60


async def test_null_clears_an_optional_field(ana):
    meeting = await create_item(ana, "/meetings", location="Room 4")

    assert (await update_item(ana, "/meetings", meeting, location=None))["location"] is None


async def test_create_cannot_link_a_chat_of_others(outsider, group):
    response = await post_item(outsider, "/meetings", conversation_id=group["id"])

    assert get_error(response) == (404, "not_found")


async def test_update_cannot_link_a_chat_of_others(outsider, group):
    meeting = await create_item(outsider, "/meetings")

    changes = {"conversation_id": group["id"]}
    response = await outsider.http.patch(f"/meetings/{meeting['id']}", json=changes)

    assert get_error(response) == (404, "not_found")


async def test_meeting_stays_editable_after_its_owner_left_the_linked_chat(ben, group):
    meeting = await create_item(ben, "/meetings", conversation_id=group["id"])
    await leave_group(ben, group)

    assert (await update_item(ben, "/meetings", meeting, title="Edited"))["title"] == "Edited"


async def test_linked_meeting_is_private(ana, ben, group):
    meeting = await create_item(ana, "/meetings", conversation_id=group["id"])

    assert get_error(await ben.http.get(f"/meetings/{meeting['id']}")) == (404, "not_found")
    assert await list_bodies(ben, group) == []
