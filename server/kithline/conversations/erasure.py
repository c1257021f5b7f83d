from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation, lock_conversation
from kithline.conversations.deletion import delete_conversation
from kithline.conversations.events import CONVERSATION_CHANGED, emit_after_commit
from kithline.conversations.group_changes import record_group_change
from kithline.conversations.members import has_admin_besides
from kithline.conversations.models import ConversationKind, MemberRole, Membership
from kithline.messages.erasure import DELETED_USER_ID
from kithline.messages.models import SystemEventType
from kithline.messages.schemas import SystemEvent
from kithline.messages.system_lines import append_system_line


async def erase_memberships(context: Context, session: AsyncSession, user_id: UUID) -> None:
    """Remove a deleted account from its conversations. The caller commits."""
    conversation_ids = await session.exec(
        select(Membership.conversation_id)
        .where(Membership.user_id == user_id)
        .order_by(col(Membership.conversation_id))
    )
    for conversation_id in conversation_ids.all():
        locked = await lock_conversation(session, conversation_id)
        await session.delete(locked.memberships.pop(user_id))
        if not locked.memberships:
            await delete_conversation(context, session, locked.conversation)
        elif locked.conversation.kind is ConversationKind.GROUP:
            _record_departure(context, session, locked, user_id)
        else:
            _close_direct_conversation(context, session, locked)
    await session.flush()


def _record_departure(
    context: Context, session: AsyncSession, group: LockedConversation, user_id: UUID
) -> None:
    event = SystemEvent(type=SystemEventType.MEMBER_LEFT, actor_id=DELETED_USER_ID)
    record_group_change(context, session, group, event)
    if not has_admin_besides(group, user_id):
        successor = min(group.memberships.values(), key=lambda member: member.joined_at)
        successor.role = MemberRole.ADMIN
        event = SystemEvent(type=SystemEventType.ADMIN_GRANTED, user_ids=[successor.user_id])
        append_system_line(context, session, group, event)


def _close_direct_conversation(
    context: Context, session: AsyncSession, locked: LockedConversation
) -> None:
    locked.conversation.read_only = True
    locked.conversation.direct_key = None
    locked.advance_revision()
    emit_after_commit(
        context,
        session,
        CONVERSATION_CHANGED,
        conversation_id=locked.conversation.id,
        user_ids=locked.memberships,
    )
