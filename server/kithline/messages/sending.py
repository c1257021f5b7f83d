from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import is_blocked
from kithline.context import Context
from kithline.conversations.access import LockedConversation, lock_conversation, lock_conversations
from kithline.conversations.models import Membership
from kithline.database import run_after_commit
from kithline.errors import ConflictError
from kithline.messages.drafts import MessageDraft
from kithline.messages.events import MESSAGE_NEW, emit_message_after_commit
from kithline.messages.insert_statement import INSERT_MESSAGES
from kithline.messages.models import Message, MessageKind
from kithline.messages.notifications import enqueue_push, push_after_commit
from kithline.messages.queries import SELECT_MESSAGES, MessageNotFoundError, load_details
from kithline.messages.rendering import MessageDetails, is_visible
from kithline.messages.revisions import allocate_position
from kithline.messages.schemas import MessagePublic
from kithline.messages.writer import WrittenMessage, insert_messages
from kithline.search.index import build_search_vector


async def send_message(
    context: Context, draft: MessageDraft, *, skip_socket_id: str | None = None
) -> MessagePublic:
    """Store, emit and push a message. A repeated draft returns the stored message instead."""
    if written := await context.message_writer.try_write(draft):
        await _publish_written_message(context, written, skip_socket_id=skip_socket_id)
        return written.message
    async with context.database.open_session() as session:
        message = await add_message(context, session, draft, skip_socket_id=skip_socket_id)
        await session.commit()
    return message


async def add_message(
    context: Context,
    session: AsyncSession,
    draft: MessageDraft,
    *,
    skip_socket_id: str | None = None,
) -> MessagePublic:
    """Do the work of send_message inside the caller's transaction. The caller commits."""
    locked = await lock_conversation(session, draft.conversation_id)
    sender = locked.get_membership(draft.sender_id)
    if stored := await _find_stored_message(session, draft):
        return stored.render(sender)
    withheld = await check_write_access(session, locked, draft.sender_id)
    original = await _get_original(session, draft.reply_to_id, sender)
    message = Message(
        **allocate_position(locked, context.clock.now()),
        sender_id=draft.sender_id,
        client_id=draft.client_id,
        kind=draft.kind,
        body=draft.body,
        search_vector=build_search_vector(draft.conversation_id, draft.body),
        forwarded=draft.forwarded,
        reply_to_id=draft.reply_to_id,
        photo_path=draft.photo.path if draft.photo else None,
        photo_width=draft.photo.width if draft.photo else None,
        photo_height=draft.photo.height if draft.photo else None,
        meeting_id=draft.meeting_id,
        bulk_batch_id=draft.bulk_batch_id,
        withheld=withheld,
    )
    session.add(message)
    details = MessageDetails(message, original)
    emit_message_after_commit(
        context, session, MESSAGE_NEW, locked, details, skip_socket_id=skip_socket_id
    )
    rendered = details.render(sender)
    if not withheld:
        await push_after_commit(context, session, locked, rendered)
    return rendered


async def add_bulk_messages(
    context: Context, session: AsyncSession, drafts: Sequence[MessageDraft]
) -> int:
    """Add plain text drafts for distinct conversations, and return how many were accepted.

    A draft to a read-only conversation, or to a peer that the sender blocks, is left out.
    """
    await lock_conversations(session, (draft.conversation_id for draft in drafts))
    execute = partial((await session.connection()).execute, INSERT_MESSAGES)
    results = await insert_messages(execute, drafts, context.clock.now())
    accepted_count = len(drafts)
    for draft, written in zip(drafts, results, strict=True):
        if written:
            run_after_commit(session, partial(_publish_written_message, context, written))
            continue
        try:
            await add_message(context, session, draft)
        except ConflictError:
            accepted_count -= 1
    return accepted_count


async def check_write_access(
    session: AsyncSession, locked: LockedConversation, user_id: UUID
) -> bool:
    """Raise if user_id may not write. Return whether to withhold the write from the peer."""
    if locked.conversation.read_only:
        detail = f"conversation {locked.conversation.id} is read-only"
        raise ConflictError(detail, code="conversation_read_only")
    peer_id = locked.get_peer_id(user_id)
    if peer_id is None:
        return False
    if await is_blocked(session, blocker_id=user_id, blocked_id=peer_id):
        raise ConflictError(f"the caller has blocked user {peer_id}", code="recipient_blocked")
    return await is_blocked(session, blocker_id=peer_id, blocked_id=user_id)


async def _publish_written_message(
    context: Context, written: WrittenMessage, *, skip_socket_id: str | None = None
) -> None:
    message = written.message
    enqueue_push(
        context,
        message,
        unmuted_member_ids=written.unmuted_member_ids,
        sender_name=written.sender_name,
        group_title=written.group_title,
    )
    emit = partial(context.realtime.emit_to_users, MESSAGE_NEW, skip_socket_id=skip_socket_id)
    if message.bulk_batch_id is None:
        await emit(message, written.member_ids)
        return
    own_ids = {user_id for user_id in written.member_ids if user_id == message.sender_id}
    await emit(message, own_ids)
    await emit(
        message.model_copy(update={"bulk_batch_id": None}), set(written.member_ids) - own_ids
    )


async def _find_stored_message(session: AsyncSession, draft: MessageDraft) -> MessageDetails | None:
    statement = SELECT_MESSAGES.where(
        Message.sender_id == draft.sender_id,
        Message.conversation_id == draft.conversation_id,
        Message.client_id == draft.client_id,
    )
    messages = (await session.exec(statement)).all()
    return (await load_details(session, messages))[0] if messages else None


async def _get_original(
    session: AsyncSession, reply_to_id: UUID | None, sender: Membership
) -> Message | None:
    """A deleted original is accepted, since a reply may wait in an outbox past the deletion."""
    if reply_to_id is None:
        return None
    statement = SELECT_MESSAGES.where(
        Message.id == reply_to_id,
        Message.conversation_id == sender.conversation_id,
        Message.kind != MessageKind.SYSTEM,
    )
    original = (await session.exec(statement)).one_or_none()
    if original is None or not is_visible(original, sender):
        raise MessageNotFoundError(reply_to_id, field="reply_to_id")
    return original
