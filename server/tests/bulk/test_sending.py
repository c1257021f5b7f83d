import asyncio
from uuid import uuid4

import pytest

from kithline.errors import UnavailableError
from kithline.messages.sending import add_bulk_messages
from tests.bulk.batches import build_batch, list_received_bodies, post_batch
from tests.support.chats import block_user, create_direct_chat, get_message_page, list_conversations
from tests.support.responses import get_error


async def test_each_recipient_gets_one_direct_message(ana, ben, cleo):
    batch = await post_batch(ana, ben, cleo)

    assert (batch["sent_count"], batch["recipient_count"]) == (2, 2)
    assert await list_received_bodies(ben) == ["Meeting moved"]
    assert await list_received_bodies(cleo) == ["Meeting moved"]


async def test_recipient_sees_neither_the_batch_nor_the_other_recipients(ana, ben, cleo):
    batch = await post_batch(ana, ben, cleo)

    [conversation] = await list_conversations(ben)
    visible_data = str([conversation, await get_message_page(ben, conversation)])
    assert batch["id"] not in visible_data
    assert str(cleo.id) not in visible_data


async def test_recipient_gets_a_push(ana, ben, get_pushes):
    token = await ben.enable_push()

    await post_batch(ana, ben)

    assert len(await get_pushes(token)) == 1


async def test_existing_direct_chat_is_reused(ana, ben):
    conversation = await create_direct_chat(ben, ana)

    batch = await post_batch(ana, ben)

    assert batch["recipients"][0]["conversation_id"] == conversation["id"]


async def test_repeated_recipient_and_sender_are_not_counted(ana, ben):
    batch = await post_batch(ana, ben, ben, ana)

    assert (batch["sent_count"], batch["recipient_count"]) == (1, 1)


async def test_unknown_recipient_is_counted_as_not_sent(ana, ben):
    batch = await post_batch(ana, recipient_ids=[str(ben.id), str(uuid4())])

    assert (batch["sent_count"], batch["recipient_count"]) == (1, 2)


async def test_batch_without_another_account_is_refused(ana):
    response = await ana.http.post("/bulk", json=build_batch(ana))

    assert get_error(response) == (422, "no_recipients")


async def test_concurrent_retries_send_nothing_twice(ana, ben):
    client_id = str(uuid4())

    batches = await asyncio.gather(*(post_batch(ana, ben, client_id=client_id) for _ in range(8)))

    assert {(batch["id"], batch["sent_count"]) for batch in batches} == {(batches[0]["id"], 1)}
    assert await list_received_bodies(ben) == ["Meeting moved"]


async def test_failure_before_the_commit_sends_nothing(ana, ben, cleo, monkeypatch):
    async def add_messages_and_fail(*arguments):
        await add_bulk_messages(*arguments)
        raise UnavailableError("the database is unavailable")

    monkeypatch.setattr("kithline.bulk.sending.add_bulk_messages", add_messages_and_fail)

    response = await ana.http.post("/bulk", json=build_batch(ben, cleo))

    assert response.status_code == 503
    assert await list_received_bodies(ben) + await list_received_bodies(cleo) == []


async def test_users_can_send_batches_to_each_other_concurrently(ana, ben, cleo):
    accounts = [ana, ben, cleo]

    batches = await asyncio.gather(*(post_batch(sender, *accounts) for sender in accounts * 2))

    assert [batch["sent_count"] for batch in batches] == [2] * 6


async def test_recipient_who_blocked_the_sender_gets_nothing(ana, ben, get_pushes):
    token = await ben.enable_push()
    await block_user(ben, ana)

    await post_batch(ana, ben)

    assert await list_received_bodies(ben) == []
    assert await get_pushes(token) == []


async def test_recipient_whom_the_sender_blocked_is_skipped(ana, ben, cleo):
    await block_user(ana, ben)

    batch = await post_batch(ana, ben, cleo)

    assert [recipient["status"] for recipient in batch["recipients"]] == ["failed", "sent"]
    assert batch["sent_count"] == 1


async def test_batch_of_50_recipients_and_1000_code_points_is_accepted(ana, create_account):
    recipients = [await create_account() for _ in range(50)]

    batch = await post_batch(ana, *recipients, body="😀" * 1_000)

    assert batch["sent_count"] == 50


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("body", " \n "),
        ("body", "😀" * 1_001),
        ("body", "a\x00b"),
        ("recipient_ids", []),
        ("recipient_ids", [str(uuid4()) for _ in range(51)]),
    ],
    ids=["blank", "too long", "NUL", "no recipients", "51 recipients"],
)
async def test_invalid_input_names_the_field(ana, ben, field, value):
    response = await ana.http.post("/bulk", json=build_batch(ben, **{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)
