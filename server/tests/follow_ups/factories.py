from tests.calendar.factories import format_instant
from tests.support.responses import get_json

DUE_AT = format_instant("10:00")


async def post_follow_up(account, **fields):
    return await account.http.post("/follow-ups", json={"due_at": DUE_AT} | fields)


async def create_follow_up(account, **fields):
    return get_json(await post_follow_up(account, **fields))


async def list_replied_flags(account, follow_up):
    threads = get_json(await account.http.get(f"/follow-ups/{follow_up['id']}"))["threads"]
    return sorted(thread["replied"] for thread in threads)
