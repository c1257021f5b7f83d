import pytest
from sqlmodel import select

from kithline.follow_ups.models import FollowUp
from tests.bulk.batches import post_batch
from tests.calendar.factories import format_instant, list_march_items
from tests.follow_ups.factories import create_follow_up, post_follow_up
from tests.support.chats import leave_group, post_message
from tests.support.responses import get_error


@pytest.fixture
async def message(ben, group):
    return await post_message(ben, group, "Who has\nthe keys?")


async def test_follow_up_is_in_the_calendar_of_its_owner_alone(ana, ben, message):
    follow_up = await create_follow_up(ben, message_id=message["id"])

    assert await list_march_items(ben) == [follow_up]
    assert await list_march_items(ana) == []


async def test_title_is_the_message_on_one_line(ben, message):
    assert (await create_follow_up(ben, message_id=message["id"]))["title"] == "Who has the keys?"


async def test_message_of_another_user_is_refused(ana, outsider, message, session):
    for account in (ana, outsider):
        response = await post_follow_up(account, message_id=message["id"])
        assert get_error(response) == (404, "not_found")
    assert (await session.exec(select(FollowUp))).all() == []


async def test_batch_of_another_user_is_refused(ana, ben):
    batch = await post_batch(ana, ben)

    assert get_error(await post_follow_up(ben, bulk_batch_id=batch["id"])) == (404, "not_found")


async def test_another_user_cannot_read_change_or_delete_it(ana, ben, message):
    url = f"/follow-ups/{(await create_follow_up(ben, message_id=message['id']))['id']}"

    responses = [
        await ana.http.get(url),
        await ana.http.patch(url, json={"due_at": format_instant("20:00")}),
        await ana.http.delete(url),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 3


async def test_former_member_learns_nothing_about_later_replies(ana, ben, group, message):
    follow_up = await create_follow_up(ben, message_id=message["id"])
    await leave_group(ben, group)

    await post_message(ana, group)

    assert get_error(await ben.http.get(f"/follow-ups/{follow_up['id']}")) == (404, "not_found")
    assert await list_march_items(ben) == []


async def test_exactly_one_target_is_required(ben, message):
    for target in ({}, {"message_id": message["id"], "bulk_batch_id": message["id"]}):
        assert get_error(await post_follow_up(ben, **target)) == (422, "invalid_input")


async def test_time_in_the_past_is_refused(ben, message):
    response = await post_follow_up(ben, message_id=message["id"], due_at=format_instant("08:00"))

    assert get_error(response) == (422, "time_in_past")


async def test_repeated_id_returns_the_stored_follow_up(ben, message):
    follow_up = await create_follow_up(ben, message_id=message["id"])

    assert await create_follow_up(ben, id=follow_up["id"], message_id=message["id"]) == follow_up


async def test_second_follow_up_on_a_message_replaces_the_first(ben, message):
    await create_follow_up(ben, message_id=message["id"])

    second = await create_follow_up(ben, message_id=message["id"], due_at=format_instant("20:00"))

    assert await list_march_items(ben) == [second]


async def test_account_deletion_erases_a_bulk_follow_up(ana, ben, session):
    await create_follow_up(ana, bulk_batch_id=(await post_batch(ana, ben))["id"])

    (await ana.http.delete("/account")).raise_for_status()

    assert (await session.exec(select(FollowUp))).all() == []
