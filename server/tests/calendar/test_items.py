"""Rules that meetings, reminders and to-dos share."""

import asyncio
import json
from uuid import uuid4

import pytest
from sqlmodel import select

from kithline.calendar.models import Meeting, Reminder, Todo
from tests.calendar.factories import (
    DRAFTS,
    MARCH,
    create_item,
    list_march_items,
    list_pending_items,
    post_item,
    update_item,
)
from tests.support.responses import get_error, get_json

each_kind = pytest.mark.parametrize("path", DRAFTS)


@each_kind
async def test_created_item_is_read_back(ana, path):
    item = await create_item(ana, path)

    assert DRAFTS[path].items() <= item.items()
    assert get_json(await ana.http.get(f"{path}/{item['id']}")) == item


@each_kind
async def test_concurrent_creates_with_one_id_store_one_item(ana, path):
    item_id = str(uuid4())

    await asyncio.gather(*(create_item(ana, path, id=item_id) for _ in range(3)))

    assert [item["id"] for item in await list_march_items(ana)] == [item_id]


@each_kind
async def test_repeated_create_keeps_a_later_edit(ana, path):
    item = await create_item(ana, path)
    await update_item(ana, path, item, title="Edited")

    assert (await create_item(ana, path, id=item["id"]))["title"] == "Edited"


@each_kind
async def test_update_changes_only_the_given_fields(ana, path):
    item = await create_item(ana, path)

    assert await update_item(ana, path, item, title=" Edited ") == item | {"title": "Edited"}


@each_kind
async def test_deleted_item_leaves_the_calendar(ana, path):
    item = await create_item(ana, path)

    response = await ana.http.delete(f"{path}/{item['id']}")

    assert response.status_code == 204
    assert await list_march_items(ana) == []


@each_kind
async def test_outsider_cannot_read_change_or_delete_an_item(ana, outsider, path):
    url = f"{path}/{(await create_item(ana, path))['id']}"

    responses = [
        await outsider.http.get(url),
        await outsider.http.patch(url, json={"title": "Edited"}),
        await outsider.http.delete(url),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 3


@each_kind
async def test_outsider_cannot_create_with_the_id_of_an_item(ana, outsider, path):
    item = await create_item(ana, path)

    assert get_error(await post_item(outsider, path, id=item["id"])) == (404, "not_found")


@each_kind
async def test_lists_omit_the_items_of_others(ana, outsider, path):
    await create_item(ana, path)

    assert get_json(await outsider.http.get(path))["items"] == []
    assert await list_march_items(outsider) == []
    assert await list_pending_items(outsider) == []


async def test_lists_require_a_token(http):
    paths = [*DRAFTS, "/calendar", "/calendar/pending"]

    assert {(await http.get(path, params=MARCH)).status_code for path in paths} == {401}


@each_kind
async def test_list_pages_are_distinct_and_complete(ana, path):
    item_ids = {(await create_item(ana, path))["id"] for _ in range(3)}

    first = get_json(await ana.http.get(path, params={"limit": 2}))
    second = get_json(await ana.http.get(path, params={"limit": 2, "cursor": first["next_cursor"]}))

    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(item_ids)
    assert second["next_cursor"] is None


@each_kind
async def test_change_is_emitted_to_its_owner_alone(ana, outsider, path):
    second_phone = await (await ana.add_device()).connect()
    outsider_phone = await outsider.connect()

    item = await create_item(ana, path)

    assert await second_phone.drain("calendar:changed") == [{"item_id": item["id"]}]
    assert await outsider_phone.drain("calendar:changed") == []


@each_kind
async def test_title_length_counts_code_points(ana, path):
    assert (await create_item(ana, path, title="😀" * 100))["title"] == "😀" * 100


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/meetings", "title", "  \n"),
        ("/meetings", "title", None),
        ("/meetings", "location", "x" * 201),
        ("/meetings", "notes", "a\x00b"),
        ("/meetings", "remind_minutes", 10),
        ("/meetings", "starts_at", "2037-03-24T12:00:00"),
        ("/meetings", "ends_at", "9999-12-31T23:59:59-12:00"),
        ("/reminders", "title", "😀" * 101),
        ("/reminders", "remind_at", None),
        ("/todos", "title", "\ud83d"),
        ("/todos", "due_date", "0001-01-01"),
        ("/todos", "done", None),
    ],
    ids=lambda value: ascii(value)[:24],
)
async def test_invalid_field_is_refused_by_name(ana, path, field, value):
    item = await create_item(ana, path)
    request = {
        "content": json.dumps(DRAFTS[path] | {field: value}),
        "headers": {"Content-Type": "application/json"},
    }

    responses = [
        await ana.http.post(path, **request),
        await ana.http.patch(f"{path}/{item['id']}", **request),
    ]

    assert [(each.status_code, each.json()["field"]) for each in responses] == [(422, field)] * 2


async def test_account_deletion_erases_every_item(ana, session):
    for path in DRAFTS:
        await create_item(ana, path)

    (await ana.http.delete("/account")).raise_for_status()

    for model in (Meeting, Reminder, Todo):
        assert (await session.exec(select(model))).all() == []
