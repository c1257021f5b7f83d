"""Creation, name and photo of a group, and what every change to a group has in common."""

from collections.abc import Iterable
from uuid import UUID, uuid4, uuid5

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import list_blocker_ids
from kithline.context import Context
from kithline.conversations.access import LockedConversation, lock_conversation
from kithline.conversations.events import CONVERSATION_CHANGED, emit_after_commit
from kithline.conversations.models import Conversation, ConversationKind, MemberRole, Membership
from kithline.conversations.people import require_users
from kithline.conversations.schemas import MIN_GROUP_SIZE
from kithline.errors import ConflictError, ForbiddenError, InvalidInputError
from kithline.messages.models import Message, SystemEventType
from kithline.messages.photos import discard_images_on_refusal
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


async def admit_members(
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
    admitted_ids = [user_id for user_id in new_ids if user_id not in blocker_ids]
    last_sequence = group.conversation.last_sequence
    for user_id in admitted_ids:
        group.memberships[user_id] = Membership(
            conversation_id=group.conversation.id,
            user_id=user_id,
            joined_at=context.clock.now(),
            joined_sequence=last_sequence,
            last_delivered_sequence=last_sequence,
            last_read_sequence=last_sequence,
        )
    session.add_all(group.memberships.values())
    return admitted_ids


async def create_group(
    context: Context,
    session: AsyncSession,
    *,
    user_id: UUID,
    title: str,
    member_ids: list[UUID],
    client_id: UUID | None = None,
) -> UUID:
    member_count = len({user_id, *member_ids})
    if member_count < MIN_GROUP_SIZE:
        detail = f"member_count {member_count} is below MIN_GROUP_SIZE {MIN_GROUP_SIZE}"
        raise InvalidInputError(detail, code="group_too_small", field="member_ids")
    now = context.clock.now()
    conversation_id = uuid5(user_id, str(client_id or uuid4()))
    conversation = Conversation(
        id=conversation_id,
        kind=ConversationKind.GROUP,
        title=title,
        created_by=user_id,
        created_at=now,
        last_message_at=now,
    )
    session.add(conversation)
    try:
        await session.flush()
    except IntegrityError:
        # The id follows from the creator and client_id, so this request is a retry.
        await session.rollback()
        return conversation_id
    admin = Membership(
        conversation_id=conversation.id, user_id=user_id, role=MemberRole.ADMIN, joined_at=now
    )
    group = LockedConversation(conversation, {user_id: admin})
    await admit_members(context, session, group, actor_id=user_id, user_ids=member_ids)
    event = SystemEvent(type=SystemEventType.GROUP_CREATED, actor_id=user_id, title=title)
    record_group_change(context, session, group, event)
    await session.commit()
    return conversation.id


async def rename_group(
    context: Context, session: AsyncSession, *, conversation_id: UUID, user_id: UUID, title: str
) -> None:
    group = await lock_group_as_admin(session, conversation_id=conversation_id, user_id=user_id)
    if group.conversation.title != title:
        group.conversation.title = title
        event = SystemEvent(type=SystemEventType.GROUP_RENAMED, actor_id=user_id, title=title)
        record_group_change(context, session, group, event)
    await session.commit()


async def replace_group_photo(
    context: Context,
    session: AsyncSession,
    *,
    conversation_id: UUID,
    user_id: UUID,
    content: bytes | None,
) -> None:
    """Remove the photo when content is None."""
    avatar_path = None if content is None else await context.media.store_avatar(content)
    async with discard_images_on_refusal(context, [avatar_path]):
        group = await lock_group_as_admin(session, conversation_id=conversation_id, user_id=user_id)
    if group.conversation.avatar_path != avatar_path:
        context.media.schedule_deletion(session, [group.conversation.avatar_path])
        group.conversation.avatar_path = avatar_path
        event_type = (
            SystemEventType.GROUP_PHOTO_CHANGED
            if avatar_path
            else SystemEventType.GROUP_PHOTO_REMOVED
        )
        record_group_change(context, session, group, SystemEvent(type=event_type, actor_id=user_id))
    await session.commit()


async def delete_conversation(
    context: Context, session: AsyncSession, conversation: Conversation
) -> None:
    photo_paths = await session.exec(
        select(Message.photo_path).where(
            Message.conversation_id == conversation.id, col(Message.photo_path).is_not(None)
        )
    )
    context.media.schedule_deletion(session, [conversation.avatar_path, *photo_paths])
    await session.delete(conversation)
