from collections.abc import Iterable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import list_blocker_ids
from kithline.calendar.announcements import announce_owner_departure
from kithline.context import Context
from kithline.conversations.access import LockedConversation
from kithline.conversations.deletion import delete_conversation
from kithline.conversations.events import CONVERSATION_REMOVED, emit_after_commit
from kithline.conversations.group_changes import (
    lock_group,
    lock_group_as_admin,
    record_group_change,
)
from kithline.conversations.models import MemberRole, Membership
from kithline.conversations.schemas import MAX_GROUP_SIZE
from kithline.conversations.users import require_users
from kithline.errors import ConflictError, NotFoundError
from kithline.messages.models import SystemEventType
from kithline.messages.schemas import SystemEvent


async def create_memberships(
    context: Context,
    session: AsyncSession,
    group: LockedConversation,
    *,
    actor_id: UUID,
    user_ids: Iterable[UUID],
) -> list[UUID]:
    """Add the users who are not members and have not blocked actor_id, and return their ids."""
    new_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in group.memberships]
    await require_users(session, new_ids, field="member_ids")
    blocker_ids = await list_blocker_ids(session, blocked_id=actor_id, among=new_ids)
    added_ids = [user_id for user_id in new_ids if user_id not in blocker_ids]
    last_sequence = group.conversation.last_sequence
    for user_id in added_ids:
        group.memberships[user_id] = Membership(
            conversation_id=group.conversation.id,
            user_id=user_id,
            joined_at=context.clock.now(),
            joined_sequence=last_sequence,
            last_delivered_sequence=last_sequence,
            last_read_sequence=last_sequence,
        )
    session.add_all(group.memberships.values())
    return added_ids


async def add_members(
    context: Context,
    session: AsyncSession,
    *,
    conversation_id: UUID,
    user_id: UUID,
    member_ids: list[UUID],
) -> None:
    group = await lock_group_as_admin(session, conversation_id=conversation_id, user_id=user_id)
    member_count = len({*group.memberships, *member_ids})
    if member_count > MAX_GROUP_SIZE:
        detail = f"member_count {member_count} exceeds MAX_GROUP_SIZE {MAX_GROUP_SIZE}"
        raise ConflictError(detail, code="group_full", field="member_ids")
    added_ids = await create_memberships(
        context, session, group, actor_id=user_id, user_ids=member_ids
    )
    if added_ids:
        event = SystemEvent(
            type=SystemEventType.MEMBERS_ADDED, actor_id=user_id, user_ids=added_ids
        )
        record_group_change(context, session, group, event)
    await session.commit()


async def set_member_role(
    context: Context,
    session: AsyncSession,
    *,
    conversation_id: UUID,
    user_id: UUID,
    member_id: UUID,
    role: MemberRole,
) -> None:
    group = await lock_group_as_admin(session, conversation_id=conversation_id, user_id=user_id)
    membership = _get_target_membership(group, member_id)
    if membership.role is not role:
        _require_other_admin(group, member_id)
        membership.role = role
        event_type = (
            SystemEventType.ADMIN_GRANTED
            if role is MemberRole.ADMIN
            else SystemEventType.ADMIN_REVOKED
        )
        event = SystemEvent(type=event_type, actor_id=user_id, user_ids=[member_id])
        record_group_change(context, session, group, event)
    await session.commit()


async def remove_member(
    context: Context,
    session: AsyncSession,
    *,
    conversation_id: UUID,
    user_id: UUID,
    member_id: UUID,
) -> None:
    group = await lock_group_as_admin(session, conversation_id=conversation_id, user_id=user_id)
    if member_id == user_id:
        raise ConflictError("user_id is the caller's own; leave the group instead", field="user_id")
    await _delete_membership(context, session, group, _get_target_membership(group, member_id))
    event = SystemEvent(type=SystemEventType.MEMBER_REMOVED, actor_id=user_id, user_ids=[member_id])
    record_group_change(context, session, group, event)
    await session.commit()


async def leave_group(
    context: Context, session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> None:
    group = await lock_group(session, conversation_id=conversation_id, user_id=user_id)
    await _delete_membership(context, session, group, group.get_membership(user_id))
    if group.memberships:
        _require_other_admin(group, user_id)
        event = SystemEvent(type=SystemEventType.MEMBER_LEFT, actor_id=user_id)
        record_group_change(context, session, group, event)
    else:
        await delete_conversation(context, session, group.conversation)
    await session.commit()


def has_admin_besides(group: LockedConversation, user_id: UUID) -> bool:
    return any(
        membership.role is MemberRole.ADMIN and membership.user_id != user_id
        for membership in group.memberships.values()
    )


def _require_other_admin(group: LockedConversation, user_id: UUID) -> None:
    if not has_admin_besides(group, user_id):
        raise ConflictError(f"user {user_id} is the group's only admin", code="last_admin")


def _get_target_membership(group: LockedConversation, member_id: UUID) -> Membership:
    if member_id not in group.memberships:
        raise NotFoundError(f"user {member_id} is not a member of the group", field="user_id")
    return group.memberships[member_id]


async def _delete_membership(
    context: Context, session: AsyncSession, group: LockedConversation, membership: Membership
) -> None:
    await announce_owner_departure(context, session, membership.user_id, membership.conversation_id)
    del group.memberships[membership.user_id]
    await session.delete(membership)
    emit_after_commit(
        context,
        session,
        CONVERSATION_REMOVED,
        conversation_id=membership.conversation_id,
        user_ids=[membership.user_id],
    )
