from uuid import UUID

from kithline.conversations.models import Conversation
from kithline.messages.erasure import DELETED_USER_ID
from tests.support.chats import (
    add_member,
    build_message,
    get_conversation,
    get_message_page,
    leave_group,
    list_bodies,
    list_stored_images,
    post_message,
    post_photo,
    remove_member,
    set_reaction,
)
from tests.support.responses import get_error


async def delete_account(account):
    (await account.http.delete("/account")).raise_for_status()


async def test_direct_chat_becomes_read_only(ana, ben, chat):
    await delete_account(ana)

    conversation = await get_conversation(ben, chat)

    assert (conversation["read_only"], conversation["peer_id"]) == (True, None)


async def test_message_to_a_deleted_account_is_refused(ana, ben, chat):
    await delete_account(ana)

    response = await ben.http.post("/messages", json=build_message(chat))

    assert get_error(response) == (409, "conversation_read_only")


async def test_changed_after_returns_every_message_that_the_erasure_changed(ana, ben, chat):
    original = await post_message(ana, chat, "Private")
    await post_message(ben, chat, "Reply", reply_to_id=original["id"])
    reacted = await set_reaction(ana, await post_message(ben, chat, "Reacted"), "👍")

    await delete_account(ana)

    page = await get_message_page(ben, chat, changed_after=reacted["revision"])
    erased, reply, unreacted = page["items"]
    assert (erased["deleted"], erased["body"], erased["sender_id"]) == (True, "", None)
    assert reply["quote"] is None
    assert unreacted["reactions"] == []


async def test_messages_in_a_group_that_was_left_are_erased(ana, ben, group):
    await post_message(ben, group, "Private")
    await leave_group(ben, group)

    await delete_account(ben)

    assert await list_bodies(ana, group) == [""]


async def test_system_lines_no_longer_name_the_account(ana, ben, group):
    await delete_account(ana)

    page = await get_message_page(ben, group, changed_after=group["revision"])

    assert page["items"][0]["system_event"]["actor_id"] == str(DELETED_USER_ID)


async def test_earliest_member_is_promoted_when_the_last_admin_is_deleted(
    ana, ben, cleo, group, outsider, clock
):
    await remove_member(ana, group, ben)
    clock.advance(minutes=1)
    await add_member(ana, group, outsider)

    await delete_account(ana)

    assert (await get_conversation(cleo, group))["role"] == "admin"
    assert (await get_conversation(outsider, group))["role"] == "member"


async def test_conversation_without_members_is_deleted(ana, ben, chat, session):
    await delete_account(ana)
    await delete_account(ben)

    assert await session.get(Conversation, UUID(chat["id"])) is None


async def test_photos_are_deleted(ana, chat, context):
    await post_photo(ana, chat)

    await delete_account(ana)

    assert await list_stored_images(context) == []
