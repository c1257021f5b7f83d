from datetime import datetime

import pytest

from tests.calls.support import accept_call, decline_call, leave_call, start_call
from tests.support.chats import (
    block_user,
    create_direct_chat,
    create_group_chat,
    get_json,
    post_message,
)


async def get_last_talked_times(account):
    items = get_json(await account.http.get("/contacts/activity"))["items"]
    return {item["user_id"]: datetime.fromisoformat(item["last_talked_at"]) for item in items}


@pytest.fixture
async def ana(create_account):
    return await create_account("Ana")


@pytest.fixture
async def sofia(create_account):
    return await create_account("Sofia")


@pytest.fixture
async def chat(ana, sofia):
    return await create_direct_chat(ana, sofia)


@pytest.fixture
async def first_message_at(ana, chat, clock):
    await post_message(ana, chat)
    sent_at = clock.now()
    clock.advance(weeks=5)
    return sent_at


async def test_latest_message_counts_for_both_people(ana, sofia, chat, first_message_at, clock):
    await post_message(sofia, chat)

    assert await get_last_talked_times(ana) == {str(sofia.id): clock.now()}
    assert await get_last_talked_times(sofia) == {str(ana.id): clock.now()}


async def test_answered_call_counts(ana, sofia, chat, first_message_at, clock):
    await accept_call(sofia, await start_call(ana, chat))

    assert await get_last_talked_times(ana) == {str(sofia.id): clock.now()}


async def test_declined_call_does_not_count(ana, sofia, chat, first_message_at):
    await decline_call(sofia, await start_call(ana, chat))

    assert await get_last_talked_times(ana) == {str(sofia.id): first_message_at}


async def test_missed_call_does_not_count(ana, sofia, chat, first_message_at):
    await leave_call(sofia, await start_call(sofia, chat))

    assert await get_last_talked_times(ana) == {str(sofia.id): first_message_at}


async def test_message_of_a_blocked_person_does_not_count(ana, sofia, chat, first_message_at):
    await block_user(ana, sofia)

    await post_message(sofia, chat)

    assert await get_last_talked_times(ana) == {str(sofia.id): first_message_at}


async def test_group_message_does_not_count(ana, sofia, chat, create_account):
    await post_message(sofia, await create_group_chat(ana, sofia, await create_account()))

    assert await get_last_talked_times(ana) == {}


async def test_outsider_sees_no_activity_of_others(first_message_at, create_account):
    assert await get_last_talked_times(await create_account()) == {}


async def test_activity_requires_authentication(http):
    assert (await http.get("/contacts/activity")).status_code == 401
