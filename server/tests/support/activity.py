"""Uses every feature once, so that a test can start from an account with every kind of data."""

from datetime import timedelta
from uuid import uuid4

from tests.support.chats import (
    block_user,
    create_direct_chat,
    create_group_chat,
    post_message,
    post_photo,
    send_receipt,
    set_reaction,
)
from tests.support.images import upload_avatar
from tests.support.responses import get_json


async def post_item(account, path, **body):
    return get_json(await account.http.post(path, json=body))


async def create_activity(account, create_account, *, text, now):
    """Write `text` wherever `account` can, and return the ids by the API's parameter names."""
    peer, member, blocked = [await create_account("Someone") for _ in range(3)]
    chat = await create_direct_chat(account, peer)
    group = await create_group_chat(account, peer, member)
    message = await post_message(account, group, text)
    reply = await post_message(peer, group, "A reply", reply_to_id=message["id"])
    await post_photo(account, chat, text)
    await set_reaction(account, reply, "👍")
    await send_receipt(await account.connect(), "receipt:read", reply)
    await block_user(account, blocked)
    await upload_avatar(account)
    await account.http.put("/devices/current", json={"platform": "ios", "name": text})
    await account.http.delete(f"/devices/{(await account.add_device()).device_id}")
    batch = await post_item(
        account, "/bulk", client_id=str(uuid4()), recipient_ids=[str(peer.id)], body=text
    )
    call = await post_item(account, "/calls", conversation_id=group["id"], media="video")
    return {
        "conversation_id": group["id"],
        "message_id": message["id"],
        "user_id": str(peer.id),
        "batch_id": batch["id"],
        "call_id": call["id"],
        "peer_id": call["peer_id"],
        **await create_calendar_items(account, peer, group, batch, text=text, now=now),
    }


async def create_calendar_items(account, attendee, group, batch, *, text, now):
    start, end = [(now + timedelta(hours=hour_count)).isoformat() for hour_count in (1, 2)]
    details = {"title": text, "location": text, "notes": text, "starts_at": start, "ends_at": end}
    meeting = await post_item(
        account, "/meetings", **details, conversation_id=group["id"], shared=True
    )
    get_json(
        await attendee.http.put(f"/meetings/{meeting['id']}/response", json={"response": "going"})
    )
    reminder = await post_item(account, "/reminders", title=text, remind_at=start)
    todo = await post_item(account, "/todos", title=text)
    follow_up = await post_item(account, "/follow-ups", bulk_batch_id=batch["id"], due_at=start)
    return {
        "meeting_id": meeting["id"],
        "reminder_id": reminder["id"],
        "todo_id": todo["id"],
        "follow_up_id": follow_up["id"],
    }
