from uuid import uuid4

from tests.support.chats import list_bodies, list_conversations
from tests.support.responses import get_json


def build_batch(*recipients, **fields):
    recipient_ids = [str(recipient.id) for recipient in recipients]
    return {
        "client_id": str(uuid4()),
        "recipient_ids": recipient_ids,
        "body": "Meeting moved",
    } | fields


async def post_batch(sender, *recipients, **fields):
    return get_json(await sender.http.post("/bulk", json=build_batch(*recipients, **fields)))


async def list_statuses(sender, batch):
    detail = get_json(await sender.http.get(f"/bulk/{batch['id']}"))
    return [recipient["status"] for recipient in detail["recipients"]]


async def list_received_bodies(account):
    return [
        body
        for conversation in await list_conversations(account)
        for body in await list_bodies(account, conversation)
    ]
