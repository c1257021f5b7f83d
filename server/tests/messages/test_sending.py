import pytest

from kithline.messages.router import SEND_LIMIT
from tests.support.chats import build_message, get_message, list_bodies, post_message
from tests.support.responses import get_error


async def test_recipient_gets_the_acknowledged_message(ana, ben, chat):
    sender, recipient = await ana.connect(), await ben.connect()

    await sender.emit("message:send", build_message(chat, "hi"))

    ack = await sender.receive("message:ack")
    assert await recipient.receive("message:new") == ack["message"]
    assert await get_message(ben, ack["message"]) == ack["message"]


async def test_other_phone_of_the_sender_gets_the_message(ana, chat):
    sender, other_phone = await ana.connect(), await (await ana.add_device()).connect()

    await sender.call("message:send", build_message(chat))

    assert len(await other_phone.drain("message:new")) == 1
    assert await sender.drain("message:new") == []


async def test_pipelined_messages_keep_their_order(ana, ben, chat):
    socket = await ana.connect()
    bodies = [str(index) for index in range(50)]

    for body in bodies:
        await socket.emit("message:send", build_message(chat, body))
    await socket.drain("message:ack")

    assert await list_bodies(ben, chat) == bodies


async def test_repeated_client_id_returns_the_stored_message(ana, ben, chat):
    first = await post_message(ana, chat)

    second = await post_message(ana, chat, client_id=first["client_id"])

    assert second == first
    assert await list_bodies(ben, chat) == ["Hello"]


async def test_repeated_client_id_is_pushed_once(ana, ben, chat, get_pushes):
    token = await ben.enable_push()
    first = await post_message(ana, chat)

    await post_message(ana, chat, client_id=first["client_id"])

    assert len(await get_pushes(token)) == 1


async def test_client_id_of_another_sender_is_not_a_duplicate(ana, ben, chat):
    first = await post_message(ana, chat, "Ana's")

    await post_message(ben, chat, "Ben's", client_id=first["client_id"])

    assert await list_bodies(ben, chat) == ["Ana's", "Ben's"]


@pytest.mark.parametrize("body", ["😀" * 4000, "100% _sure_ it's <b>bold</b> \\ ", "語" * 4000])
async def test_body_is_stored_unchanged(ana, ben, chat, body):
    await post_message(ana, chat, body)

    assert await list_bodies(ben, chat) == [body]


@pytest.mark.parametrize("body", ["😀" * 4001, "", " \n\t\u3000", "a\x00b", "\ud83d", 7, None])
async def test_invalid_body_is_acknowledged_with_an_error(ana, chat, body):
    socket = await ana.connect()
    payload = build_message(chat, body)

    await socket.emit("message:send", payload)

    ack = await socket.receive("message:ack")
    assert (ack["client_id"], ack["error"]["field"]) == (payload["client_id"], "body")


async def test_outsider_cannot_post(chat, outsider):
    response = await outsider.http.post("/messages", json=build_message(chat))

    assert get_error(response) == (404, "not_found")


async def test_http_sends_are_rate_limited(ana, chat, context, session):
    await context.rate_limiter.consume_bucket(session, SEND_LIMIT, ana.id, cost=SEND_LIMIT.capacity)
    await session.commit()

    response = await ana.http.post("/messages", json=build_message(chat))

    assert get_error(response) == (429, "rate_limited")
