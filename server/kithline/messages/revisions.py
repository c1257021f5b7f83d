"""Every change to a message takes the next revision of its locked conversation."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation
from kithline.conversations.models import Conversation
from kithline.messages.events import MESSAGE_UPDATE, emit_message_after_commit
from kithline.messages.models import Message, generate_message_id
from kithline.messages.queries import SELECT_MESSAGES, load_details
from kithline.messages.rendering import MessageDetails


def allocate_position(locked: LockedConversation, now: datetime) -> dict[str, Any]:
    """Advance the counters, and return the fields that place a new message at the end."""
    conversation = locked.conversation
    conversation.last_sequence += 1
    conversation.last_message_at = now
    return {
        "id": generate_message_id(now),
        "conversation_id": conversation.id,
        "sequence": conversation.last_sequence,
        "revision": locked.advance_revision(),
        "created_at": now,
    }


async def revise_message(
    context: Context,
    session: AsyncSession,
    locked: LockedConversation,
    message: Message,
    *,
    include_replies: bool,
) -> MessageDetails:
    """Record a change and emit it after commit. Include the replies when their quote changed."""
    messages = [message]
    if include_replies:
        statement = SELECT_MESSAGES.where(Message.reply_to_id == message.id)
        messages += await session.exec(statement.order_by(col(Message.sequence)))
    return (await revise_and_emit_messages(context, session, locked, messages))[0]


async def revise_and_emit_messages(
    context: Context, session: AsyncSession, locked: LockedConversation, messages: Sequence[Message]
) -> list[MessageDetails]:
    for message in messages:
        message.revision = locked.advance_revision()
    all_details = await load_details(session, messages)
    for details in all_details:
        emit_message_after_commit(context, session, MESSAGE_UPDATE, locked, details)
    return all_details


async def revise_messages(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Give any number of messages new revisions without events: phones catch up on the gap."""
    offset = func.row_number().over(
        partition_by=col(Message.conversation_id), order_by=col(Message.sequence)
    )
    numbered = (
        select(Message.id, (col(Conversation.revision) + offset).label("revision"))
        .join(Conversation)
        .where(condition)
        .subquery()
    )
    revised = (
        update(Message)
        .where(col(Message.id) == numbered.c.id)
        .values(revision=numbered.c.revision)
        .returning(col(Message.conversation_id), col(Message.revision))
        .cte()
    )
    latest = (
        select(revised.c.conversation_id, func.max(revised.c.revision).label("revision"))
        .group_by(revised.c.conversation_id)
        .subquery()
    )
    await session.exec(
        update(Conversation)
        .where(col(Conversation.id) == latest.c.conversation_id)
        .values(revision=latest.c.revision)
        .execution_options(synchronize_session=False)
    )
