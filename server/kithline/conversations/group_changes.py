"""What every change to a group starts and ends with."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation, lock_conversation
from kithline.conversations.events import CONVERSATION_CHANGED, emit_after_commit
from kithline.conversations.models import ConversationKind, MemberRole
from kithline.errors import ConflictError, ForbiddenError
from kithline.messages.schemas import SystemEvent
from kithline.messages.system_lines import append_system_line


async def lock_group(
    session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> LockedConversation:
    group = await lock_conversation(session, conversation_id)
    group.get_membership(user_id)
    if group.conversation.kind is not ConversationKind.GROUP:
        raise ConflictError(f"conversation {conversation_id} is not a group", code="group_required")
    return group


async def lock_group_as_admin(
    session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> LockedConversation:
    group = await lock_group(session, conversation_id=conversation_id, user_id=user_id)
    if group.get_membership(user_id).role is not MemberRole.ADMIN:
        raise ForbiddenError(f"user {user_id} is not an admin of the group", code="admin_required")
    return group


def record_group_change(
    context: Context, session: AsyncSession, group: LockedConversation, event: SystemEvent
) -> None:
    """Every change of members must call this: MessageWriter detects it by the new revision."""
    emit_after_commit(
        context,
        session,
        CONVERSATION_CHANGED,
        conversation_id=group.conversation.id,
        user_ids=group.memberships,
    )
    append_system_line(context, session, group, event)
