import asyncio
from contextlib import suppress
from uuid import UUID, uuid4

from sqlalchemy import text

from kithline.conversations.access import ConversationNotFoundError, lock_conversation
from kithline.messages.drafts import MessageDraft
from kithline.messages.sending import add_bulk_messages, add_message, send_message
from tests.support.chats import (
    add_member,
    block_user,
    create_direct_chat,
    get_conversation,
    get_message,
    get_message_page,
    list_bodies,
    record_statements,
    remove_member,
    update_preferences,
)


def build_draft(sender, conversation, **fields):
    values = {"client_id": uuid4(), "body": "Hello"} | fields
    return MessageDraft(conversation_id=UUID(conversation["id"]), sender_id=sender.id, **values)


async def test_plain_send_is_one_statement(ana, ben, chat, context):
    # Muting keeps the push dispatcher's background query out of the count.
    await update_preferences(ben, chat, muted=True)

    async with record_statements(context) as statements:
        await send_message(context, build_draft(ana, chat))

    assert len(statements) == 1


async def test_concurrent_sends_share_one_statement(ana, chat, group, context):
    drafts = [build_draft(ana, chat), build_draft(ana, group)]

    async with record_statements(context) as statements:
        results = await asyncio.gather(*map(context.message_writer.try_write, drafts))

    assert all(results)
    assert len(statements) == 1


async def test_writer_and_transaction_store_the_same_fields(ana, chat, context, session):
    await send_message(context, build_draft(ana, chat))
    await add_message(context, session, build_draft(ana, chat))
    await session.commit()

    statement = text(
        "SELECT to_jsonb(message) - '{id,client_id,sequence,revision}'::text[] FROM message"
    )
    first_row, second_row = (await session.exec(statement)).all()
    assert first_row == second_row


async def test_refused_draft_does_not_affect_its_batch(ana, chat, group, outsider, context):
    drafts = [build_draft(outsider, group), build_draft(ana, chat)]

    refused, written = await asyncio.gather(*map(context.message_writer.try_write, drafts))

    assert refused is None
    assert written.message.sequence == 1


async def test_locked_conversation_does_not_stall_its_batch(ana, chat, group, context, session):
    await lock_conversation(session, UUID(group["id"]))
    drafts = [build_draft(ana, group), build_draft(ana, chat)]

    deferred, written = await asyncio.gather(*map(context.message_writer.try_write, drafts))

    assert deferred is None
    assert written.message.sequence == 1


async def test_concurrent_duplicates_leave_no_gap_in_sequence(ana, ben, chat, context):
    async def send_in_transaction(draft):
        async with context.database.open_session() as session:
            await add_message(context, session, draft)
            await session.commit()

    drafts = [build_draft(ana, chat) for _ in range(20)]

    await asyncio.gather(
        *(send_message(context, draft) for draft in drafts), *map(send_in_transaction, drafts)
    )

    page = await get_message_page(ben, chat)
    assert [message["sequence"] for message in page["items"]] == list(range(20, 0, -1))


async def test_no_message_follows_the_removal_of_its_sender(ana, ben, group, context):
    async def send_until_refused():
        with suppress(ConversationNotFoundError):
            while True:
                await send_message(context, build_draft(ben, group))

    for _ in range(10):
        await asyncio.gather(send_until_refused(), remove_member(ana, group, ben))

        last_message = (await get_conversation(ana, group))["last_message"]
        assert last_message["system_event"]["type"] == "member_removed"
        await add_member(ana, group, ben)


async def test_send_succeeds_after_the_writer_loses_its_connection(ana, chat, context, session):
    await send_message(context, build_draft(ana, chat))
    await session.exec(
        text(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'WITH accepted%'"
        )
    )

    await send_message(context, build_draft(ana, chat))

    assert (await context.message_writer.try_write(build_draft(ana, chat))).message.sequence == 3


async def test_bulk_batch_id_is_shown_to_the_sender_only(ana, ben, chat, context):
    sender, recipient = await ana.connect(), await ben.connect()
    batch_id = uuid4()

    await send_message(context, build_draft(ana, chat, bulk_batch_id=batch_id))

    received = await recipient.receive("message:new")
    assert (await sender.receive("message:new"))["bulk_batch_id"] == str(batch_id)
    assert received["bulk_batch_id"] is None
    assert await get_message(ben, received) == received


async def test_bulk_messages_follow_the_block_rules(ana, ben, cleo, outsider, context, session):
    chats = [await create_direct_chat(ana, peer) for peer in (ben, cleo, outsider)]
    await block_user(cleo, ana)
    await block_user(ana, outsider)

    count = await add_bulk_messages(context, session, [build_draft(ana, chat) for chat in chats])
    await session.commit()

    assert count == 2
    assert [await list_bodies(*pair) for pair in zip((ben, cleo), chats[:2], strict=True)] == [
        ["Hello"],
        [],
    ]
