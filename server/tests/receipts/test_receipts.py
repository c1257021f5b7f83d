import asyncio
from datetime import datetime

from sqlmodel import func, select

from kithline.receipts.models import Receipt
from tests.support.chats import add_member, get_conversation, post_message, send_receipt
from tests.support.responses import get_error, get_json


def get_watermarks(item):
    return item["delivered_sequence"], item["read_sequence"]


async def list_receipt_times(account, message):
    items = get_json(await account.http.get(f"/messages/{message['id']}/receipts"))["items"]
    return {
        item["profile"]["display_name"]: tuple(
            item[field] and datetime.fromisoformat(item[field])
            for field in ("delivered_at", "read_at")
        )
        for item in items
    }


async def test_ticks_move_from_delivered_to_read(ana, ben, chat):
    sender, recipient = await ana.connect(), await ben.connect()
    message = await post_message(ana, chat)

    await send_receipt(recipient, "receipt:delivered", message)
    await send_receipt(recipient, "receipt:read", message)

    assert [get_watermarks(item) for item in await sender.drain("receipt:update")] == [
        (1, 0),
        (1, 1),
    ]


async def test_read_implies_delivered(ana, ben, chat):
    await send_receipt(await ben.connect(), "receipt:read", await post_message(ana, chat))

    assert get_watermarks(await get_conversation(ana, chat)) == (1, 1)


async def test_group_ticks_wait_for_every_other_member(ana, ben, cleo, group):
    sender = await ana.connect()
    message = await post_message(ana, group)

    await send_receipt(await ben.connect(), "receipt:read", message)
    assert await sender.drain("receipt:update") == []
    await send_receipt(await cleo.connect(), "receipt:read", message)

    assert (await sender.receive("receipt:update"))["read_sequence"] == message["sequence"]


async def test_simultaneous_last_receipts_complete_the_ticks(ana, ben, cleo, group):
    sender, *readers = [await account.connect() for account in (ana, ben, cleo)]
    message = await post_message(ana, group)

    await asyncio.gather(*(send_receipt(reader, "receipt:read", message) for reader in readers))

    assert (await sender.receive("receipt:update"))["read_sequence"] == message["sequence"]


async def test_later_member_does_not_lower_the_read_watermark(ana, ben, cleo, group, outsider):
    message = await post_message(ana, group)
    for reader in (ben, cleo):
        await send_receipt(await reader.connect(), "receipt:read", message)

    conversation = await add_member(ana, group, outsider)

    assert conversation["read_sequence"] == message["sequence"]


async def test_reading_updates_the_badge_on_the_other_phone(ana, ben, chat):
    phone, other_phone = await ben.connect(), await (await ben.add_device()).connect()
    first = await post_message(ana, chat)
    await post_message(ana, chat)

    await send_receipt(phone, "receipt:read", first)

    expected = {"conversation_id": chat["id"], "last_read_sequence": 1, "unread_count": 1}
    assert await other_phone.receive("conversation:read") == expected


async def test_watermark_never_moves_back(ana, ben, chat):
    socket = await ben.connect()
    first, second = await post_message(ana, chat), await post_message(ana, chat)
    await send_receipt(socket, "receipt:read", second)

    await send_receipt(socket, "receipt:read", first)

    assert get_watermarks(await get_conversation(ana, chat)) == (2, 2)


async def test_receipt_does_not_cover_future_messages(ana, ben, chat):
    message = await post_message(ana, chat)
    await send_receipt(await ben.connect(), "receipt:read", message | {"sequence": 1000})

    await post_message(ana, chat)

    assert (await get_conversation(ben, chat))["unread_count"] == 1


async def test_reading_many_messages_writes_one_row(ana, ben, chat, session):
    messages = [await post_message(ana, chat) for _ in range(5)]

    await send_receipt(await ben.connect(), "receipt:read", messages[-1])

    assert await session.scalar(select(func.count()).select_from(Receipt)) == 1


async def test_message_info_shows_the_first_receipts_that_cover_it(ana, ben, group, clock):
    socket = await ben.connect()
    first, second = await post_message(ana, group), await post_message(ana, group)
    delivered_at = clock.now()
    await send_receipt(socket, "receipt:delivered", second)
    clock.advance(minutes=1)
    read_at = clock.now()
    await send_receipt(socket, "receipt:read", first)
    clock.advance(minutes=1)
    await send_receipt(socket, "receipt:read", second)

    times = await list_receipt_times(ana, first)

    assert times == {"Ben": (delivered_at, read_at), "Cleo": (None, None)}


async def test_message_info_omits_later_members(ana, group, outsider):
    message = await post_message(ana, group)
    await add_member(ana, group, outsider)

    assert list(await list_receipt_times(ana, message)) == ["Ben", "Cleo"]


async def test_message_info_is_for_the_sender_only(ana, ben, group):
    message = await post_message(ana, group)

    response = await ben.http.get(f"/messages/{message['id']}/receipts")

    assert get_error(response) == (403, "not_message_sender")
