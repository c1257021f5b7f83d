import pytest

from tests.bulk.batches import list_statuses, post_batch
from tests.support.chats import block_user, post_message, send_receipt, unblock_user


@pytest.mark.parametrize("status", ["delivered", "read"])
async def test_receipt_changes_only_that_recipients_status(ana, ben, cleo, status):
    socket = await ben.connect()
    batch = await post_batch(ana, ben, cleo)

    await send_receipt(socket, f"receipt:{status}", await socket.receive("message:new"))

    assert await list_statuses(ana, batch) == [status, "sent"]


async def test_later_message_of_the_recipient_is_a_reply(ana, ben, chat):
    batch = await post_batch(ana, ben)

    await post_message(ben, chat)

    assert await list_statuses(ana, batch) == ["replied"]


async def test_earlier_message_of_the_recipient_is_not_a_reply(ana, ben, chat):
    await post_message(ben, chat)

    batch = await post_batch(ana, ben)

    assert await list_statuses(ana, batch) == ["sent"]


async def test_later_message_of_the_sender_is_not_a_reply(ana, ben, chat):
    batch = await post_batch(ana, ben)

    await post_message(ana, chat)

    assert await list_statuses(ana, batch) == ["sent"]


async def test_message_that_the_sender_cannot_see_is_not_a_reply(ana, ben, chat):
    batch = await post_batch(ana, ben)
    await block_user(ana, ben)

    await post_message(ben, chat)

    assert await list_statuses(ana, batch) == ["sent"]


async def test_blocked_sender_sees_the_message_as_sent(ana, ben):
    await block_user(ben, ana)

    batch = await post_batch(ana, ben)

    assert (batch["sent_count"], await list_statuses(ana, batch)) == (1, ["sent"])


async def test_withheld_message_stays_sent_when_a_later_one_is_read(ana, ben, chat):
    await block_user(ben, ana)
    batch = await post_batch(ana, ben)
    await unblock_user(ben, ana)

    await send_receipt(await ben.connect(), "receipt:read", await post_message(ana, chat))

    assert await list_statuses(ana, batch) == ["sent"]
