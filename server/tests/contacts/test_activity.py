from datetime import datetime

import pytest

from tests.calls.support import accept_call, decline_call, leave_call, start_call
from tests.support.chats import block_user, post_message
from tests.support.responses import get_json


async def get_last_talked_times(account):
    items = get_json(await account.http.get("/contacts/activity"))["items"]
    return {item["user_id"]: datetime.fromisoformat(item["last_talked_at"]) for item in items}


@pytest.fixture
async def first_message_at(ana, chat, clock):
    await post_message(ana, chat)
    sent_at = clock.now()
    clock.advance(weeks=5)
    return sent_at


async def test_latest_message_counts_for_both_people(ana, ben, chat, first_message_at, clock):
    await post_message(ben, chat)

    assert await get_last_talked_times(ana) == {str(ben.id): clock.now()}
    assert await get_last_talked_times(ben) == {str(ana.id): clock.now()}


async def test_answered_call_counts(ana, ben, chat, first_message_at, clock):
    await accept_call(ben, await start_call(ana, chat))

    assert await get_last_talked_times(ana) == {str(ben.id): clock.now()}


async def test_declined_call_does_not_count(ana, ben, chat, first_message_at):
    await decline_call(ben, await start_call(ana, chat))

    assert await get_last_talked_times(ana) == {str(ben.id): first_message_at}


async def test_missed_call_does_not_count(ana, ben, chat, first_message_at):
    await leave_call(ben, await start_call(ben, chat))

    assert await get_last_talked_times(ana) == {str(ben.id): first_message_at}


async def test_message_of_a_blocked_person_does_not_count(ana, ben, chat, first_message_at):
    await block_user(ana, ben)

    await post_message(ben, chat)

    assert await get_last_talked_times(ana) == {str(ben.id): first_message_at}


async def test_group_message_does_not_count(ana, ben, chat, group):
    await post_message(ben, group)

    assert await get_last_talked_times(ana) == {}


async def test_outsider_sees_no_activity_of_others(first_message_at, outsider):
    assert await get_last_talked_times(outsider) == {}


async def test_activity_requires_authentication(http):
    assert (await http.get("/contacts/activity")).status_code == 401
