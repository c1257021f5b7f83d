from unittest.mock import ANY

import pytest

from tests.support.chats import (
    block_user,
    create_group_chat,
    delete_message,
    edit_message,
    get_conversation,
    list_conversations,
    post_message,
    post_photo,
    record_statements,
    set_reaction,
)


async def test_list_is_sorted_by_last_message_time(ana, chat, group, clock):
    clock.advance(minutes=1)
    await post_message(ana, group)
    clock.advance(minutes=1)
    await post_message(ana, chat)

    assert [item["id"] for item in await list_conversations(ana)] == [chat["id"], group["id"]]


async def test_unread_count_excludes_own_messages_and_system_lines(ana, ben, group):
    await post_message(ana, group)
    await post_message(ben, group)

    assert (await get_conversation(ben, group))["unread_count"] == 1


async def test_deleting_last_unread_message_updates_badge_and_preview(ana, ben, chat):
    await post_message(ana, chat, "First")
    await delete_message(ana, await post_message(ana, chat, "Second"))

    [conversation] = await list_conversations(ben)

    assert conversation["unread_count"] == 1
    assert conversation["last_message"].items() >= {"deleted": True, "body": ""}.items()


async def test_group_row_carries_only_the_profile_that_its_preview_needs(ana, ben, group):
    await post_message(ben, group)

    [conversation] = await list_conversations(ana)

    assert [profile["display_name"] for profile in conversation["profiles"]] == ["Ben"]


async def test_last_message_repeats_the_fields_of_the_message(ana, ben, chat):
    message = await post_message(ana, chat)

    [conversation] = await list_conversations(ben)

    assert conversation["last_message"].items() <= message.items()


@pytest.mark.parametrize(("viewer_name", "expected_body"), [("ana", "Sent"), ("ben", "Edited")])
async def test_last_message_shows_a_withheld_edit_to_its_sender_only(
    ana, ben, chat, viewer_name, expected_body
):
    message = await post_message(ben, chat, "Sent")
    await block_user(ana, ben)
    await edit_message(ben, message, "Edited")

    [conversation] = await list_conversations({"ana": ana, "ben": ben}[viewer_name])

    assert conversation["last_message"]["body"] == expected_body


async def test_list_equals_the_validated_details(ana, ben, chat, group, clock):
    clock.advance(microseconds=1000)
    original = await post_message(ana, chat)
    await set_reaction(ana, await post_photo(ben, chat, reply_to_id=original["id"]), "👍")

    items = await list_conversations(ana)

    details = [await get_conversation(ana, conversation) for conversation in (chat, group)]
    assert [item | {"members": ANY} for item in items] == details


async def test_query_count_does_not_grow_with_the_list(ana, ben, cleo, chat, context):
    await post_message(ben, chat)
    async with record_statements(context) as short_list_statements:
        await list_conversations(ana)
    for _ in range(5):
        group = await create_group_chat(ana, ben, cleo)
        reply_to_id = (await post_message(ben, group))["id"]
        await set_reaction(ana, await post_message(cleo, group, reply_to_id=reply_to_id), "👍")

    async with record_statements(context) as long_list_statements:
        await list_conversations(ana)

    assert len(long_list_statements) == len(short_list_statements) == 3


async def test_peer_who_writes_first_is_a_stranger(ana, ben, chat):
    await post_message(ana, chat)

    assert (await get_conversation(ben, chat))["stranger"]


async def test_peer_is_no_stranger_once_the_viewer_has_written(ana, ben, chat):
    await post_message(ben, chat)

    await post_message(ana, chat)

    assert not (await get_conversation(ben, chat))["stranger"]
