"""Shorthands that drive calls through the public API."""


async def create_direct_chat(caller, callee):
    body = {"kind": "direct", "member_ids": [str(callee.id)]}
    return (await caller.http.post("/conversations", json=body)).raise_for_status().json()["id"]


async def create_group_chat(admin, *members):
    body = {"kind": "group", "title": "Launch team", "member_ids": [str(m.id) for m in members]}
    return (await admin.http.post("/conversations", json=body)).raise_for_status().json()["id"]


async def post_call(account, conversation_id, media="audio"):
    body = {"conversation_id": conversation_id, "media": media}
    return await account.http.post("/calls", json=body)


async def start_call(account, conversation_id, media="audio"):
    return (await post_call(account, conversation_id, media)).raise_for_status().json()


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


async def list_missed_call_lines(account, conversation_id):
    response = await account.http.get(f"/conversations/{conversation_id}/messages")
    events = [message["system_event"] for message in response.json()["items"]]
    return [event for event in events if event and event["type"] == "call_missed"]


async def mute_chat(account, conversation_id):
    path = f"/conversations/{conversation_id}/preferences"
    (await account.http.patch(path, json={"muted": True})).raise_for_status()
