"""Ana blocks Ben, and no response tells him."""

import pytest

from tests.calls.support import leave_call, start_call
from tests.follow_ups.factories import create_follow_up
from tests.support.chats import (
    block_user,
    edit_message,
    get_conversation,
    get_message_page,
    post_message,
    search_bodies,
    unblock_user,
)


async def test_missed_call_line_does_not_reveal_the_block(ana, ben, chat):
    await block_user(ana, ben)

    await leave_call(ben, await start_call(ben, chat))

    [line] = (await get_message_page(ben, chat))["items"]
    assert line["receipts_excluded"] is False


async def test_follow_up_shows_its_owner_the_withheld_edit(ben, withheld_edit):
    follow_up = await create_follow_up(ben, message_id=withheld_edit["id"])

    assert follow_up["title"] == "Dinner?"


async def test_unblocking_changes_nothing_that_the_sender_can_fetch(ana, ben, chat):
    await block_user(ana, ben)
    await post_message(ben, chat)
    expected = await get_conversation(ben, chat)

    await unblock_user(ana, ben)

    assert await get_conversation(ben, chat) == expected


@pytest.fixture
async def withheld_edit(ana, ben, chat):
    message = await post_message(ben, chat, "Lunch?")
    await block_user(ana, ben)
    return await edit_message(ben, message, "Dinner?")


@pytest.mark.parametrize(("query", "expected"), [("din", ["Dinner?"]), ("lunch", [])])
async def test_search_of_the_sender_matches_the_withheld_edit(ben, withheld_edit, query, expected):
    assert await search_bodies(ben, query) == expected


@pytest.mark.parametrize(("query", "expected"), [("din", []), ("lunch", ["Lunch?"])])
async def test_search_of_the_blocker_ignores_the_withheld_edit(ana, withheld_edit, query, expected):
    assert await search_bodies(ana, query) == expected


async def test_search_pages_a_withheld_edit_among_other_matches(ben, group, withheld_edit, clock):
    clock.advance(seconds=1)
    newer = await post_message(ben, group, "Dinner at six")

    assert await search_bodies(ben, "dinner", limit=1) == ["Dinner at six"]
    assert await search_bodies(ben, "dinner", cursor=newer["id"]) == ["Dinner?"]
    assert await search_bodies(ben, "dinner", cursor=withheld_edit["id"]) == []


async def test_search_of_another_chat_omits_the_withheld_edit(ben, group, withheld_edit):
    assert await search_bodies(ben, "dinner", conversation_id=group["id"]) == []
