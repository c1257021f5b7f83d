import pytest

from tests.support.chats import (
    add_member,
    build_message,
    delete_message,
    edit_message,
    get_message,
    post_message,
)
from tests.support.responses import get_error


@pytest.fixture
async def original(ana, group):
    return await post_message(ana, group, "Question")


async def test_reply_quotes_the_original(ana, ben, group, original):
    reply = await post_message(ben, group, reply_to_id=original["id"])

    fields = ("id", "sequence", "sender_id", "kind", "body")
    assert reply["quote"] == {field: original[field] for field in fields}


async def test_editing_the_original_revises_the_reply(ana, ben, group, original):
    reply = await post_message(ben, group, reply_to_id=original["id"])
    socket = await ben.connect()

    await edit_message(ana, original, "Better question")

    _, updated_reply = await socket.drain("message:update")
    assert updated_reply["quote"]["body"] == "Better question"
    assert updated_reply["revision"] == reply["revision"] + 2


async def test_quote_does_not_reveal_a_deleted_message(ana, ben, group, original):
    reply = await post_message(ben, group, reply_to_id=original["id"])

    await delete_message(ana, original)

    assert (await get_message(ben, reply))["quote"] is None


async def test_reply_to_a_deleted_message_is_sent_without_a_quote(ana, ben, group, original):
    await delete_message(ana, original)

    assert (await post_message(ben, group, reply_to_id=original["id"]))["quote"] is None


async def test_quote_does_not_reveal_a_message_from_before_joining(
    ana, ben, group, original, outsider
):
    await add_member(ana, group, outsider)
    earlier_member, later_member = await ana.connect(), await outsider.connect()

    reply = await post_message(ben, group, reply_to_id=original["id"])

    assert (await earlier_member.receive("message:new"))["quote"] is not None
    assert (await later_member.receive("message:new"))["quote"] is None
    assert (await get_message(outsider, reply))["quote"] is None


async def test_later_member_cannot_quote_an_earlier_message(ana, group, original, outsider):
    await add_member(ana, group, outsider)

    payload = build_message(group, reply_to_id=original["id"])

    assert get_error(await outsider.http.post("/messages", json=payload)) == (404, "not_found")


async def test_reply_cannot_quote_another_conversation(ana, chat, original):
    response = await ana.http.post(
        "/messages", json=build_message(chat, reply_to_id=original["id"])
    )

    assert (response.status_code, response.json()["field"]) == (404, "reply_to_id")
