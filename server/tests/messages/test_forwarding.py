from uuid import uuid4

from tests.support.chats import (
    create_direct_chat,
    delete_message,
    leave_group,
    list_bodies,
    list_stored_images,
    post_message,
    post_photo,
)
from tests.support.responses import get_error, get_json


async def request_forward(account, message, conversations, client_id=None):
    body = {
        "client_id": client_id or str(uuid4()),
        "conversation_ids": [conversation["id"] for conversation in conversations],
    }
    return await account.http.post(f"/messages/{message['id']}/forward", json=body)


async def test_forward_sends_a_marked_copy_to_each_chat(ana, ben, chat, group):
    source = await post_message(ben, chat, "News")

    copies = get_json(await request_forward(ana, source, [chat, group]))["items"]

    assert {copy["conversation_id"] for copy in copies} == {chat["id"], group["id"]}
    assert {(copy["body"], copy["forwarded"], copy["sender_id"]) for copy in copies} == {
        ("News", True, str(ana.id))
    }


async def test_repeated_forward_sends_nothing_twice(ana, chat, group):
    source = await post_message(ana, chat, "News")
    client_id = str(uuid4())

    await request_forward(ana, source, [group], client_id)
    await request_forward(ana, source, [group], client_id)

    assert await list_bodies(ana, group) == ["News"]


async def test_forward_with_one_foreign_chat_sends_nothing(ana, ben, cleo, chat, group):
    source = await post_message(ana, chat)

    response = await request_forward(ana, source, [group, await create_direct_chat(ben, cleo)])

    assert get_error(response) == (404, "not_found")
    assert await list_bodies(ana, group) == []


async def test_forward_to_six_chats_is_refused(ana, chat):
    response = await request_forward(ana, await post_message(ana, chat), [chat] * 6)

    assert (response.status_code, response.json()["field"]) == (422, "conversation_ids")


async def test_deleted_message_cannot_be_forwarded(ana, chat, group):
    source = await delete_message(ana, await post_message(ana, chat))

    assert get_error(await request_forward(ana, source, [group])) == (409, "message_deleted")


async def test_forwarded_photo_outlives_its_source(ana, cleo, chat, group, context):
    source = await post_photo(ana, chat)
    [copy] = get_json(await request_forward(ana, source, [group]))["items"]

    await delete_message(ana, source)

    assert len(await list_stored_images(context)) == 1
    assert (await cleo.http.get(f"/media/{copy['photo']['path']}")).status_code == 200


async def test_forward_retried_after_its_source_was_deleted_returns_the_copy(ana, chat, group):
    source = await post_message(ana, chat)
    client_id = str(uuid4())
    first = get_json(await request_forward(ana, source, [group], client_id))
    await delete_message(ana, source)

    assert get_json(await request_forward(ana, source, [group], client_id)) == first


async def test_forward_retried_after_leaving_the_source_chat_returns_the_copy(ben, chat, group):
    source = await post_message(ben, group)
    client_id = str(uuid4())
    first = get_json(await request_forward(ben, source, [chat], client_id))
    await leave_group(ben, group)

    assert get_json(await request_forward(ben, source, [chat], client_id)) == first


async def test_forwarded_copy_cannot_be_edited(ana, ben, chat, group):
    source = await post_message(ben, chat)
    [copy] = get_json(await request_forward(ana, source, [group]))["items"]

    response = await ana.http.patch(f"/messages/{copy['id']}", json={"body": "Edited"})

    assert get_error(response) == (409, "message_not_editable")
