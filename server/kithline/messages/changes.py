"""Edits, deletions and reactions."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.invitations import withdraw_invitation
from kithline.context import Context
from kithline.conversations.access import LockedConversation, lock_conversation
from kithline.errors import ConflictError, ForbiddenError, InvalidInputError
from kithline.messages.models import Message, MessageKind, Reaction
from kithline.messages.queries import get_visible_message, load_details
from kithline.messages.rendering import get_body
from kithline.messages.revisions import revise_message
from kithline.messages.schemas import MessagePublic
from kithline.messages.sending import check_write_access
from kithline.search.index import build_search_vector

CHANGE_WINDOW = timedelta(hours=24)

# The row stays as a tombstone, so that offline phones learn of the deletion.
DELETED_MESSAGE_VALUES: dict[str, Any] = {
    "deleted": True,
    "body": "",
    "search_vector": None,
    "edited_at": None,
    "forwarded": False,
    "reply_to_id": None,
    "photo_path": None,
    "photo_width": None,
    "photo_height": None,
    "meeting_id": None,
    "withheld_body": None,
    "withheld_edited_at": None,
}


async def edit_message(
    context: Context, session: AsyncSession, *, message_id: UUID, user_id: UUID, body: str
) -> MessagePublic:
    locked, message = await _lock_message(session, message_id, user_id)
    require_sender(message, user_id)
    require_content(message)
    _require_change_window(context, message)
    if message.kind is MessageKind.MEETING or message.forwarded:
        detail = f"message {message_id} is a meeting card or a forwarded copy"
        raise ConflictError(detail, code="message_not_editable")
    if message.kind is MessageKind.TEXT and not body.strip():
        raise InvalidInputError("body must not be blank", field="body")
    withheld = await check_write_access(session, locked, user_id)
    if body == get_body(message, locked.get_membership(user_id)):
        return await _render_unchanged(session, locked, message, user_id)
    if withheld and not message.withheld:
        message.withheld_body, message.withheld_edited_at = body, context.clock.now()
    else:
        message.withheld_body, message.withheld_edited_at = None, None
        message.body, message.edited_at = body, context.clock.now()
        message.search_vector = build_search_vector(message.conversation_id, body)
    return await _commit_change(context, session, locked, message, user_id, include_replies=True)


async def delete_message(
    context: Context, session: AsyncSession, *, message_id: UUID, user_id: UUID
) -> MessagePublic:
    locked, message = await _lock_message(session, message_id, user_id)
    require_sender(message, user_id)
    if message.deleted:
        return await _render_unchanged(session, locked, message, user_id)
    _require_change_window(context, message)
    if message.kind is MessageKind.MEETING:
        await withdraw_invitation(context, session, message)
    context.media.schedule_deletion(session, [message.photo_path])
    message.sqlmodel_update(DELETED_MESSAGE_VALUES)
    await session.exec(delete(Reaction).where(col(Reaction.message_id) == message_id))
    return await _commit_change(context, session, locked, message, user_id, include_replies=True)


async def set_reaction(
    context: Context, session: AsyncSession, *, message_id: UUID, user_id: UUID, emoji: str
) -> MessagePublic:
    """A user has one reaction per message, which a new one replaces."""
    locked, message = await _lock_message(session, message_id, user_id)
    require_content(message)
    withheld = await check_write_access(session, locked, user_id)
    previous = await session.get(Reaction, (message_id, user_id))
    if previous and previous.emoji == emoji:
        return await _render_unchanged(session, locked, message, user_id)
    now = context.clock.now()
    await session.merge(
        Reaction(
            message_id=message_id, user_id=user_id, emoji=emoji, created_at=now, withheld=withheld
        )
    )
    return await _commit_change(context, session, locked, message, user_id, include_replies=False)


async def remove_reaction(
    context: Context, session: AsyncSession, *, message_id: UUID, user_id: UUID
) -> MessagePublic:
    locked, message = await _lock_message(session, message_id, user_id)
    reaction = await session.get(Reaction, (message_id, user_id))
    if reaction is None:
        return await _render_unchanged(session, locked, message, user_id)
    await session.delete(reaction)
    return await _commit_change(context, session, locked, message, user_id, include_replies=False)


def require_sender(message: Message, user_id: UUID) -> None:
    if message.sender_id != user_id or message.kind is MessageKind.SYSTEM:
        detail = f"user {user_id} did not send message {message.id}"
        raise ForbiddenError(detail, code="not_message_sender")


def require_content(message: Message) -> None:
    if message.deleted:
        raise ConflictError(f"message {message.id} is deleted", code="message_deleted")
    if message.kind is MessageKind.SYSTEM:
        raise ConflictError(f"message {message.id} is a system line", code="message_not_editable")


def _require_change_window(context: Context, message: Message) -> None:
    if context.clock.now() - message.created_at > CHANGE_WINDOW:
        detail = f"message {message.id} is older than CHANGE_WINDOW {CHANGE_WINDOW}"
        raise ForbiddenError(detail, code="message_window_expired")


async def _lock_message(
    session: AsyncSession, message_id: UUID, user_id: UUID
) -> tuple[LockedConversation, Message]:
    message = await get_visible_message(session, message_id=message_id, user_id=user_id)
    locked = await lock_conversation(session, message.conversation_id)
    # The message or the membership may have changed while this transaction waited for the lock.
    return locked, await get_visible_message(session, message_id=message_id, user_id=user_id)


async def _render_unchanged(
    session: AsyncSession, locked: LockedConversation, message: Message, user_id: UUID
) -> MessagePublic:
    [details] = await load_details(session, [message])
    return details.render(locked.get_membership(user_id))


async def _commit_change(
    context: Context,
    session: AsyncSession,
    locked: LockedConversation,
    message: Message,
    user_id: UUID,
    *,
    include_replies: bool,
) -> MessagePublic:
    details = await revise_message(
        context, session, locked, message, include_replies=include_replies
    )
    await session.commit()
    return details.render(locked.get_membership(user_id))
