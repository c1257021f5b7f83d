from uuid import uuid4

import pytest
from sqlmodel import select

from kithline.bulk.models import BulkBatch
from kithline.messages.models import Message
from tests.bulk.batches import list_statuses, post_batch
from tests.support.responses import get_json


async def get_page(account, **query):
    return get_json(await account.http.get("/bulk", params=query))


async def test_batches_are_listed_newest_first(ana, ben, clock):
    await post_batch(ana, ben, body="First")
    clock.advance(seconds=1)
    await post_batch(ana, ben, body="Second")

    page = await get_page(ana)

    assert [item["body"] for item in page["items"]] == ["Second", "First"]


async def test_pages_of_batches_with_one_timestamp_are_distinct(ana, ben):
    batch_ids = {(await post_batch(ana, ben))["id"] for _ in range(3)}

    first_page = await get_page(ana, limit=2)
    second_page = await get_page(ana, limit=2, cursor=first_page["next_cursor"])

    assert {item["id"] for item in first_page["items"] + second_page["items"]} == batch_ids
    assert second_page["next_cursor"] is None


async def test_recipient_cannot_list_the_batch(ana, ben):
    await post_batch(ana, ben)

    assert (await get_page(ben))["items"] == []


async def test_recipient_cannot_fetch_the_batch(ana, ben):
    batch = await post_batch(ana, ben)

    response = await ben.http.get(f"/bulk/{batch['id']}")

    assert response.status_code == 404


async def test_another_senders_client_id_does_not_return_their_batch(ana, ben, cleo):
    client_id = str(uuid4())
    await post_batch(ana, cleo, client_id=client_id, body="Private")

    batch = await post_batch(ben, cleo, client_id=client_id, body="Mine")

    assert batch["body"] == "Mine"


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/bulk"), ("GET", "/bulk"), ("GET", "/bulk/{batch_id}")]
)
async def test_routes_require_authentication(http, method, path):
    response = await http.request(method, path.format(batch_id=uuid4()))

    assert response.status_code == 401


async def test_deleting_the_sender_erases_the_text(ana, ben, session):
    await post_batch(ana, ben)

    (await ana.http.delete("/account")).raise_for_status()

    assert (await session.exec(select(BulkBatch))).all() == []
    assert (await session.exec(select(Message.body))).all() == [""]


async def test_deleted_recipient_leaves_the_batch(ana, ben, cleo):
    batch = await post_batch(ana, ben, cleo)

    (await ben.http.delete("/account")).raise_for_status()

    assert await list_statuses(ana, batch) == ["sent"]
