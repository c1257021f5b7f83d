from uuid import UUID

import pytest

from kithline.messages.system_lines import add_missed_call_line
from tests.support.chats import create_group_chat, post_message, post_photo, update_preferences


async def test_direct_push_names_the_sender_and_counts_unread(ana, ben, chat, get_pushes):
    token = await ben.enable_push()

    message = await post_message(ana, chat, "hi")

    [push] = await get_pushes(token)
    assert (push.title, push.body, push.badge) == ("Ana", "hi", 1)
    assert push.data["message_id"] == message["id"]


async def test_group_push_isolates_a_right_to_left_name(create_account, ana, ben, get_pushes):
    noor = await create_account("نور")
    token = await ben.enable_push()

    await post_message(noor, await create_group_chat(ana, ben, noor), "ok!")

    [push] = await get_pushes(token)
    assert (push.title, push.body) == ("Launch team", "\u2068نور\u2069: ok!")


async def test_photo_push_shows_the_caption(ana, ben, chat, get_pushes):
    await ben.enable_push()

    await post_photo(ana, chat, "Sunset")

    assert [push.body for push in await get_pushes()] == ["Photo: Sunset"]


@pytest.mark.parametrize("post", [post_message, post_photo])
async def test_sender_and_muted_member_get_no_push(ana, ben, cleo, group, get_pushes, post):
    *_, unmuted_token = [await account.enable_push() for account in (ana, ben, cleo)]
    await update_preferences(ben, group, muted=True)

    await post(ana, group)

    assert [push.token for push in await get_pushes()] == [unmuted_token]


async def test_badge_leaves_out_muted_chats(ana, ben, chat, group, get_pushes):
    await ben.enable_push()
    await update_preferences(ben, group, muted=True)
    await post_message(ana, group)

    await post_message(ana, chat)

    assert [push.badge for push in await get_pushes()] == [1]


async def test_missed_call_is_pushed_as_unread(ana, ben, chat, context, session, get_pushes):
    await ben.enable_push()

    await add_missed_call_line(
        context, session, conversation_id=UUID(chat["id"]), caller_id=ana.id, media="audio"
    )
    await session.commit()

    assert [(push.body, push.badge) for push in await get_pushes()] == [("Missed audio call", 1)]
