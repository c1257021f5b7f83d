import pytest

from tests.calendar.factories import (
    create_item,
    format_instant,
    list_march_items,
    post_item,
    update_item,
)
from tests.support.chats import add_member, delete_message, post_message
from tests.support.responses import get_error

each_sourced_kind = pytest.mark.parametrize("path", ["/reminders", "/todos"])


async def test_reminder_in_the_past_is_refused(ana):
    response = await post_item(ana, "/reminders", remind_at=format_instant("08:59"))

    assert get_error(response) == (422, "time_in_past")


async def test_reminder_cannot_be_moved_into_the_past(ana):
    reminder = await create_item(ana, "/reminders")

    changes = {"remind_at": format_instant("08:59")}
    response = await ana.http.patch(f"/reminders/{reminder['id']}", json=changes)

    assert get_error(response) == (422, "time_in_past")


async def test_reminder_saved_offline_is_accepted_after_its_time(ana):
    times = {"saved_at": format_instant("07:00"), "remind_at": format_instant("08:00")}

    assert (await create_item(ana, "/reminders", **times))["remind_at"] == times["remind_at"]


async def test_past_reminder_can_be_renamed(ana, clock):
    reminder = await create_item(ana, "/reminders")
    clock.advance(days=1)

    changes = {"title": "Edited", "remind_at": reminder["remind_at"]}

    assert (await update_item(ana, "/reminders", reminder, **changes))["title"] == "Edited"


async def test_reminder_is_fired_when_a_phone_reports_it(ana):
    reminder = await create_item(ana, "/reminders")

    report = {"fired": True, "saved_at": reminder["remind_at"]}

    assert (await update_item(ana, "/reminders", reminder, **report))["fired"] is True


async def test_moving_a_reminder_resets_fired(ana):
    reminder = await create_item(ana, "/reminders")
    await update_item(ana, "/reminders", reminder, fired=True)

    moved = await update_item(ana, "/reminders", reminder, remind_at=format_instant("20:00"))

    assert moved["fired"] is False


async def test_report_of_an_alert_from_before_a_postponement_is_ignored(ana):
    reminder = await create_item(ana, "/reminders")
    await update_item(ana, "/reminders", reminder, remind_at=format_instant("20:00"))

    report = {"fired": True, "saved_at": reminder["remind_at"]}

    assert (await update_item(ana, "/reminders", reminder, **report))["fired"] is False


@pytest.mark.parametrize(
    ("saved_at", "done_at"), [("08:00", "08:00"), ("23:00", "09:00")], ids=["offline", "future"]
)
async def test_done_at_is_the_save_time_up_to_now(ana, saved_at, done_at):
    todo = await create_item(ana, "/todos")

    done = await update_item(ana, "/todos", todo, done=True, saved_at=format_instant(saved_at))

    assert done["done_at"] == format_instant(done_at)


async def test_repeated_completion_keeps_done_at(ana, clock):
    todo = await create_item(ana, "/todos", done=True)
    clock.advance(hours=1)

    assert (await update_item(ana, "/todos", todo, done=True))["done_at"] == todo["done_at"]


async def test_reopening_clears_done_at(ana):
    todo = await create_item(ana, "/todos", done=True)

    assert (await update_item(ana, "/todos", todo, done=False))["done_at"] is None


@each_sourced_kind
async def test_item_records_where_its_source_message_is(ana, ben, group, path):
    message = await post_message(ben, group)

    item = await create_item(ana, path, source_message_id=message["id"])

    assert item["source_conversation_id"] == group["id"]
    assert item["source_sequence"] == message["sequence"]


@each_sourced_kind
async def test_item_survives_the_deletion_of_its_source(ana, ben, group, path):
    message = await post_message(ben, group)
    item = await create_item(ana, path, source_message_id=message["id"])

    await delete_message(ben, message)

    assert await list_march_items(ana) == [item]


@each_sourced_kind
async def test_item_queued_offline_accepts_a_source_deleted_since(ana, ben, group, path):
    message = await post_message(ben, group)
    await delete_message(ben, message)

    assert (await post_item(ana, path, source_message_id=message["id"])).is_success


@each_sourced_kind
async def test_source_in_a_chat_of_others_is_refused(ana, outsider, group, path):
    message = await post_message(ana, group)

    response = await post_item(outsider, path, source_message_id=message["id"])

    assert get_error(response) == (404, "not_found")


async def test_source_from_before_the_user_joined_is_refused(ana, outsider, group):
    message = await post_message(ana, group)
    await add_member(ana, group, outsider)

    response = await post_item(outsider, "/todos", source_message_id=message["id"])

    assert get_error(response) == (404, "not_found")
