from uuid import uuid4

import pytest

from tests.support.chats import (
    add_member,
    delete_message,
    edit_message,
    get_message,
    post_message,
    set_reaction,
)
from tests.support.responses import get_error, get_json

MESSAGE_REQUESTS = [
    ("GET", "", None),
    ("PATCH", "", {"body": "Edited"}),
    ("DELETE", "", None),
    ("PUT", "/reaction", {"emoji": "👍"}),
    ("DELETE", "/reaction", None),
    ("POST", "/forward", {"client_id": str(uuid4()), "conversation_ids": [str(uuid4())]}),
    ("GET", "/receipts", None),
]
OWN_MESSAGE_REQUESTS = [("PATCH", {"body": "Edited"}), ("DELETE", None)]


@pytest.fixture
async def message(ana, group):
    return await post_message(ana, group)


@pytest.mark.parametrize(("method", "path", "body"), MESSAGE_REQUESTS)
async def test_outsider_cannot_access_a_message(message, outsider, method, path, body):
    response = await outsider.http.request(method, f"/messages/{message['id']}{path}", json=body)

    assert (response.status_code, response.json()["field"]) == (404, "message_id")


async def test_later_member_cannot_access_an_earlier_message(ana, group, message, outsider):
    await add_member(ana, group, outsider)

    assert get_error(await outsider.http.get(f"/messages/{message['id']}")) == (404, "not_found")


@pytest.mark.parametrize(("method", "body"), OWN_MESSAGE_REQUESTS)
async def test_only_the_sender_can_change_a_message(ben, message, method, body):
    response = await ben.http.request(method, f"/messages/{message['id']}", json=body)

    assert get_error(response) == (403, "not_message_sender")


@pytest.mark.parametrize(("method", "body"), OWN_MESSAGE_REQUESTS)
async def test_message_cannot_change_after_24_hours(ana, message, clock, method, body):
    clock.advance(hours=24, seconds=1)

    response = await ana.http.request(method, f"/messages/{message['id']}", json=body)

    assert get_error(response) == (403, "message_window_expired")


async def test_edit_reaches_members_marked_as_edited(ana, ben, message, clock):
    socket = await ben.connect()
    clock.advance(hours=24)

    await edit_message(ana, message, "Edited")

    update = await socket.receive("message:update")
    assert (update["body"], update["revision"]) == ("Edited", message["revision"] + 1)
    assert update["edited_at"] is not None


async def test_edit_of_an_earlier_message_skips_a_later_member(ana, group, message, outsider):
    await add_member(ana, group, outsider)
    socket = await outsider.connect()

    await edit_message(ana, message, "Edited")

    assert await socket.drain("message:update") == []


async def test_edit_to_the_same_text_changes_nothing(ana, message):
    assert await edit_message(ana, message, message["body"]) == message


async def test_text_cannot_be_edited_to_blank(ana, message):
    response = await ana.http.patch(f"/messages/{message['id']}", json={"body": " "})

    assert get_error(response) == (422, "invalid_input")


async def test_deletion_erases_text_and_reactions(ana, ben, message):
    await set_reaction(ben, message, "👍")

    await delete_message(ana, message)

    deleted = await get_message(ben, message)
    assert (deleted["deleted"], deleted["body"], deleted["reactions"]) == (True, "", [])


async def test_repeated_deletion_succeeds_without_a_new_revision(ana, message):
    assert await delete_message(ana, message) == await delete_message(ana, message)


async def test_deleted_message_takes_no_reaction(ana, ben, message):
    await delete_message(ana, message)

    response = await ben.http.put(f"/messages/{message['id']}/reaction", json={"emoji": "👍"})

    assert get_error(response) == (409, "message_deleted")


async def test_reactions_list_who_reacted(ana, ben, cleo, message, clock):
    for account, emoji in [(ben, "👍"), (ana, "🎉"), (cleo, "👍")]:
        clock.advance(seconds=1)
        await set_reaction(account, message, emoji)

    assert (await get_message(ana, message))["reactions"] == [
        {"emoji": "👍", "user_ids": [str(ben.id), str(cleo.id)]},
        {"emoji": "🎉", "user_ids": [str(ana.id)]},
    ]


@pytest.mark.parametrize("emoji", ["❤️", "👩🏽‍🚀", "🇮🇹", "1️⃣", "ℹ️"])
async def test_new_reaction_replaces_the_previous_one(ben, message, emoji):
    await set_reaction(ben, message, "👍")

    reacted = await set_reaction(ben, message, emoji)

    assert reacted["reactions"] == [{"emoji": emoji, "user_ids": [str(ben.id)]}]


async def test_reaction_can_be_removed(ben, message):
    await set_reaction(ben, message, "👍")

    response = await ben.http.delete(f"/messages/{message['id']}/reaction")

    assert get_json(response)["reactions"] == []


@pytest.mark.parametrize("emoji", ["", "ok", "да", "👍 👍", "👍" * 13, "\u200b", "\ufe0f"])
async def test_text_is_not_a_reaction(ben, message, emoji):
    response = await ben.http.put(f"/messages/{message['id']}/reaction", json={"emoji": emoji})

    assert (response.status_code, response.json()["field"]) == (422, "emoji")
