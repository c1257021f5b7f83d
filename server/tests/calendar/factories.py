"""The clock of these tests starts at 09:00 UTC on Tuesday 2037-03-24."""

from tests.support.chats import delete_message, get_message_page
from tests.support.responses import get_json

MARCH = {"start": "2037-03-01T00:00:00Z", "end": "2037-04-01T00:00:00Z"}


def format_instant(clock_time, *, day="2037-03-24"):
    return f"{day}T{clock_time}:00Z"


DRAFTS = {
    "/meetings": {
        "title": "Launch review",
        "starts_at": format_instant("12:00"),
        "ends_at": format_instant("13:00"),
    },
    "/reminders": {"title": "Call Mom", "remind_at": format_instant("18:00")},
    "/todos": {"title": "Renew passport", "due_date": "2037-03-24"},
}


async def post_item(account, path, **fields):
    return await account.http.post(path, json=DRAFTS[path] | fields)


async def create_item(account, path, **fields):
    return get_json(await post_item(account, path, **fields))


async def update_item(account, path, item, **changes):
    return get_json(await account.http.patch(f"{path}/{item['id']}", json=changes))


async def share_meeting(owner, conversation, **fields):
    return await create_item(
        owner, "/meetings", conversation_id=conversation["id"], shared=True, **fields
    )


async def delete_card(owner, conversation, meeting):
    messages = (await get_message_page(owner, conversation))["items"]
    [card] = [message for message in messages if message["meeting_id"] == meeting["id"]]
    await delete_message(owner, card)


async def put_response(account, meeting, response="going", **fields):
    body = {"response": response} | fields
    return await account.http.put(f"/meetings/{meeting['id']}/response", json=body)


async def send_response(account, meeting, response="going", **fields):
    return get_json(await put_response(account, meeting, response, **fields))


async def move_meeting(owner, meeting, start="15:00", end="16:00"):
    times = {"starts_at": format_instant(start), "ends_at": format_instant(end)}
    return await update_item(owner, "/meetings", meeting, **times)


async def list_march_items(account):
    return get_json(await account.http.get("/calendar", params=MARCH))["items"]


async def list_pending_items(account):
    return get_json(await account.http.get("/calendar/pending"))["items"]


def get_calendar_pushes(pushes):
    return [push for push in pushes if push.data["type"] == "calendar"]
