import pytest

from tests.bulk.batches import list_statuses, post_batch
from tests.support.chats import (
    block_user,
    create_direct_chat,
    post_message,
    send_receipt,
    unblock_user,
)


@pytest.fixture
async def chat(ana, daniel):
    return await create_direct_chat(ana, daniel)


@pytest.mark.parametrize("status", ["delivered", "read"])
async def test_receipt_changes_only_that_recipients_status(ana, daniel, james, status):
    socket = await daniel.connect()
    batch = await post_batch(ana, daniel, james)

    await send_receipt(socket, f"receipt:{status}", await socket.receive("message:new"))

    assert await list_statuses(ana, batch) == [status, "sent"]


async def test_later_message_of_the_recipient_is_a_reply(ana, daniel, chat):
    batch = await post_batch(ana, daniel)

    await post_message(daniel, chat)

    assert await list_statuses(ana, batch) == ["replied"]


async def test_earlier_message_of_the_recipient_is_not_a_reply(ana, daniel, chat):
    await post_message(daniel, chat)

    batch = await post_batch(ana, daniel)

    assert await list_statuses(ana, batch) == ["sent"]


async def test_later_message_of_the_sender_is_not_a_reply(ana, daniel, chat):
    batch = await post_batch(ana, daniel)

    await post_message(ana, chat)

    assert await list_statuses(ana, batch) == ["sent"]


async def test_message_that_the_sender_cannot_see_is_not_a_reply(ana, daniel, chat):
    batch = await post_batch(ana, daniel)
    await block_user(ana, daniel)

    await post_message(daniel, chat)

    assert await list_statuses(ana, batch) == ["sent"]


async def test_blocked_sender_sees_the_message_as_sent(ana, daniel):
    await block_user(daniel, ana)

    batch = await post_batch(ana, daniel)

    assert (batch["sent_count"], await list_statuses(ana, batch)) == (1, ["sent"])


async def test_withheld_message_stays_sent_when_a_later_one_is_read(ana, daniel, chat):
    await block_user(daniel, ana)
    batch = await post_batch(ana, daniel)
    await unblock_user(daniel, ana)

    await send_receipt(await daniel.connect(), "receipt:read", await post_message(ana, chat))

    assert await list_statuses(ana, batch) == ["sent"]
