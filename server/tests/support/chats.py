"""Factories that go through the HTTP API. Each returns the response's JSON."""

import asyncio
from contextlib import asynccontextmanager
from pathlib import Path
from unittest.mock import patch
from urllib.parse import unquote, urlsplit
from uuid import uuid4

from sqlalchemy import event

from kithline.driver_statement import DriverStatement
from kithline.media.jobs import delete_scheduled_media
from tests.support.images import encode_image
from tests.support.responses import get_json


async def create_direct_chat(account, peer):
    body = {"kind": "direct", "member_ids": [str(peer.id)]}
    return get_json(await account.http.post("/conversations", json=body))


async def create_group_chat(admin, *members, title="Launch team"):
    body = {"kind": "group", "title": title, "member_ids": [str(member.id) for member in members]}
    return get_json(await admin.http.post("/conversations", json=body))


async def add_member(admin, conversation, account):
    url = f"/conversations/{conversation['id']}/members"
    return get_json(await admin.http.post(url, json={"member_ids": [str(account.id)]}))


async def remove_member(admin, conversation, account):
    url = f"/conversations/{conversation['id']}/members/{account.id}"
    return get_json(await admin.http.delete(url))


async def get_conversation(account, conversation):
    return get_json(await account.http.get(f"/conversations/{conversation['id']}"))


async def list_conversations(account):
    return get_json(await account.http.get("/conversations"))["items"]


async def update_preferences(account, conversation, **preferences):
    url = f"/conversations/{conversation['id']}/preferences"
    return get_json(await account.http.patch(url, json=preferences))


def build_message(conversation, body="Hello", **fields):
    return {"conversation_id": conversation["id"], "client_id": str(uuid4()), "body": body} | fields


async def post_message(account, conversation, body="Hello", **fields):
    payload = build_message(conversation, body, **fields)
    return get_json(await account.http.post("/messages", json=payload))


def build_image_upload(*, size=(40, 30), **save_options):
    return {"file": ("photo.jpg", encode_image(size, **save_options), "image/jpeg")}


async def post_photo(account, conversation, body="", *, files=None, **fields):
    form = build_message(conversation, body, **fields)
    files = files or build_image_upload()
    return get_json(await account.http.post("/messages/photo", data=form, files=files))


async def edit_message(account, message, body):
    return get_json(await account.http.patch(f"/messages/{message['id']}", json={"body": body}))


async def delete_message(account, message):
    return get_json(await account.http.delete(f"/messages/{message['id']}"))


async def set_reaction(account, message, emoji):
    url = f"/messages/{message['id']}/reaction"
    return get_json(await account.http.put(url, json={"emoji": emoji}))


async def get_message(account, message):
    return get_json(await account.http.get(f"/messages/{message['id']}"))


async def get_message_page(account, conversation, **query):
    url = f"/conversations/{conversation['id']}/messages"
    return get_json(await account.http.get(url, params=query))


async def list_bodies(account, conversation):
    """Return the bodies of the visible messages that are not system lines, oldest first."""
    page = await get_message_page(account, conversation, limit=200)
    return [item["body"] for item in reversed(page["items"]) if item["kind"] != "system"]


async def send_receipt(socket, event_name, message):
    payload = {"conversation_id": message["conversation_id"], "sequence": message["sequence"]}
    assert await socket.call(event_name, payload) == {}


async def block_user(account, other):
    (await account.http.put(f"/blocks/{other.id}")).raise_for_status()


async def unblock_user(account, other):
    (await account.http.delete(f"/blocks/{other.id}")).raise_for_status()


async def leave_group(account, conversation):
    (await account.http.post(f"/conversations/{conversation['id']}/leave")).raise_for_status()


async def set_role(admin, conversation, account, role):
    url = f"/conversations/{conversation['id']}/members/{account.id}"
    return get_json(await admin.http.patch(url, json={"role": role}))


async def search_bodies(account, query, **parameters):
    response = await account.http.get("/search/messages", params={"q": query, **parameters})
    return [item["message"]["body"] for item in get_json(response)["items"]]


async def list_stored_images(context):
    """Run the pending deletions, and return the files that remain in the media store."""
    await delete_scheduled_media(context)
    directory = Path(unquote(urlsplit(context.settings.media_store_url).path))
    return await asyncio.to_thread(lambda: list(directory.rglob("*.jpg")))


@asynccontextmanager
async def record_statements(context):
    await context.push.flush()
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    def record_driver_statement(statement, *arguments, fetch_rows=DriverStatement.fetch_rows):
        statements.append(statement.sql)
        return fetch_rows(statement, *arguments)

    engines = [context.database.engine.sync_engine, context.database.autocommit_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    with patch.object(DriverStatement, "fetch_rows", record_driver_statement):
        yield statements
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)
