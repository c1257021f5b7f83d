"""Shorthands that drive calls through the public API."""

from tests.support.chats import get_message_page


async def post_call(account, conversation, media="audio"):
    body = {"conversation_id": conversation["id"], "media": media}
    return await account.http.post("/calls", json=body)


async def start_call(account, conversation, media="audio"):
    return (await post_call(account, conversation, media)).raise_for_status().json()


async def send_event(account, name, call, **fields):
    """Emit a call event from a new socket and return its acknowledgement."""
    socket = await account.connect()
    return await socket.call(name, {"call_id": call["id"], **fields})


async def accept_call(account, call):
    return await send_event(account, "call:accept", call)


async def decline_call(account, call):
    return await send_event(account, "call:decline", call)


async def leave_call(account, call):
    (await account.http.post(f"/calls/{call['id']}/leave")).raise_for_status()


async def get_call(account, call):
    return (await account.http.get(f"/calls/{call['id']}")).raise_for_status().json()


async def get_state(account, call):
    return (await get_call(account, call))["state"]


async def list_joined_ids(account, call):
    return [each["user_id"] for each in (await get_call(account, call))["participants"]]


async def list_history(account, **params):
    return (await account.http.get("/calls", params=params)).raise_for_status().json()["items"]


async def list_missed_call_lines(account, conversation):
    page = await get_message_page(account, conversation)
    events = [message["system_event"] for message in page["items"]]
    return [event for event in events if event and event["type"] == "call_missed"]
