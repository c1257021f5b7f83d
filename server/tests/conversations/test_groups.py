import asyncio
from uuid import UUID

from kithline.conversations.models import Conversation
from tests.support.chats import (
    add_member,
    build_image_upload,
    get_conversation,
    leave_group,
    list_bodies,
    list_stored_images,
    post_message,
    post_photo,
    remove_member,
    set_role,
)
from tests.support.responses import get_error, get_json


def get_last_event(conversation):
    return conversation["last_message"]["system_event"]


async def test_rename_adds_a_system_line(ana, group):
    response = await ana.http.patch(f"/conversations/{group['id']}", json={"title": " Beta "})

    renamed = get_json(response)
    assert renamed["title"] == "Beta"
    assert get_last_event(renamed).items() >= {"type": "group_renamed", "title": "Beta"}.items()


async def test_new_photo_replaces_the_stored_file(ana, group, context):
    url = f"/conversations/{group['id']}/avatar"
    await ana.http.put(url, files=build_image_upload())

    updated = get_json(await ana.http.put(url, files=build_image_upload()))

    [image] = await list_stored_images(context)
    assert str(image).endswith(updated["avatar_path"])


async def test_refused_photo_leaves_no_file(ben, group, context):
    await ben.http.put(f"/conversations/{group['id']}/avatar", files=build_image_upload())

    assert await list_stored_images(context) == []


async def test_new_member_sees_messages_from_joining_onward(ana, group, outsider):
    await post_message(ana, group, "Before")
    await add_member(ana, group, outsider)
    await post_message(ana, group, "After")

    assert await list_bodies(outsider, group) == ["After"]


async def test_new_member_has_no_unread_messages_from_before_joining(ana, group, outsider):
    await post_message(ana, group)

    await add_member(ana, group, outsider)

    assert (await get_conversation(outsider, group))["unread_count"] == 0


async def test_system_line_stores_user_ids(ana, group, outsider):
    event = get_last_event(await add_member(ana, group, outsider))

    assert (event["actor_id"], event["user_ids"]) == (str(ana.id), [str(outsider.id)])


async def test_adding_a_current_member_changes_nothing(ana, ben, group):
    assert (await add_member(ana, group, ben))["revision"] == group["revision"]


async def test_readded_member_does_not_see_earlier_messages(ana, ben, group):
    await post_message(ana, group, "While a member")
    await remove_member(ana, group, ben)
    await post_message(ana, group, "While away")
    await add_member(ana, group, ben)

    assert await list_bodies(ben, group) == []


async def test_removed_member_gets_the_removal_event(ana, ben, group):
    socket = await ben.connect()

    await remove_member(ana, group, ben)

    assert await socket.drain("conversation:removed") == [{"conversation_id": group["id"]}]


async def test_removed_member_gets_no_further_messages(ana, ben, group):
    socket = await ben.connect()
    await remove_member(ana, group, ben)

    await post_message(ana, group)

    assert await socket.drain("message:new") == []


async def test_removed_member_gets_no_further_pushes(ana, ben, group, get_pushes):
    token = await ben.enable_push()
    await remove_member(ana, group, ben)

    await post_message(ana, group)

    assert await get_pushes(token) == []


async def test_removed_member_cannot_read_the_history(ana, ben, group):
    await remove_member(ana, group, ben)

    response = await ben.http.get(f"/conversations/{group['id']}/messages")

    assert get_error(response) == (404, "not_found")


async def test_last_admin_cannot_leave(ana, group):
    response = await ana.http.post(f"/conversations/{group['id']}/leave")

    assert get_error(response) == (409, "last_admin")
    assert (await get_conversation(ana, group))["member_count"] == 3


async def test_last_admin_cannot_demote_themselves(ana, group):
    url = f"/conversations/{group['id']}/members/{ana.id}"

    assert get_error(await ana.http.patch(url, json={"role": "member"})) == (409, "last_admin")


async def test_admin_leaves_after_promoting_a_member(ana, ben, group):
    await set_role(ana, group, ben, "admin")

    await leave_group(ana, group)

    assert get_last_event(await get_conversation(ben, group))["type"] == "member_left"


async def test_two_admins_leaving_at_once_keep_one(ana, ben, group):
    await set_role(ana, group, ben, "admin")
    url = f"/conversations/{group['id']}/leave"

    responses = await asyncio.gather(ana.http.post(url), ben.http.post(url))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_only_member_leaving_deletes_group_and_photos(
    ana, ben, cleo, group, context, session
):
    await post_photo(ana, group)
    await leave_group(ben, group)
    await leave_group(cleo, group)

    await leave_group(ana, group)

    assert await session.get(Conversation, UUID(group["id"])) is None
    assert await list_stored_images(context) == []
