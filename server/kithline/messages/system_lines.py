from typing import Literal
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation, lock_conversation
from kithline.messages.events import MESSAGE_NEW, emit_message_after_commit
from kithline.messages.models import Message, MessageKind, SystemEventType
from kithline.messages.notifications import push_after_commit
from kithline.messages.rendering import MessageDetails
from kithline.messages.revisions import allocate_position
from kithline.messages.schemas import SystemEvent


def append_system_line(
    context: Context,
    session: AsyncSession,
    locked: LockedConversation,
    event: SystemEvent,
    *,
    sender_id: UUID | None = None,
    withheld: bool = False,
) -> MessageDetails:
    """The caller commits. A line counts as unread only when it has a sender_id."""
    message = Message(
        **allocate_position(locked, context.clock.now()),
        sender_id=sender_id,
        client_id=uuid4(),
        kind=MessageKind.SYSTEM,
        system_event=event.model_dump(mode="json"),
        withheld=withheld,
    )
    session.add(message)
    details = MessageDetails(message)
    emit_message_after_commit(context, session, MESSAGE_NEW, locked, details)
    return details


async def add_missed_call_line(
    context: Context,
    session: AsyncSession,
    *,
    conversation_id: UUID,
    caller_id: UUID | None,
    media: Literal["audio", "video"],
    withheld: bool = False,
) -> None:
    """The caller commits. A withheld line is for a blocked caller, and only they see it."""
    locked = await lock_conversation(session, conversation_id)
    event = SystemEvent(type=SystemEventType.CALL_MISSED, actor_id=caller_id, call_media=media)
    details = append_system_line(
        context, session, locked, event, sender_id=caller_id, withheld=withheld
    )
    if caller_id in locked.memberships and not withheld:
        message = details.render(locked.memberships[caller_id])
        await push_after_commit(context, session, locked, message)
