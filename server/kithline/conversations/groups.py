"""Creates a group, and changes its title and photo."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation
from kithline.conversations.group_changes import lock_group_as_admin, record_group_change
from kithline.conversations.members import create_memberships
from kithline.conversations.models import Conversation, ConversationKind, MemberRole, Membership
from kithline.conversations.schemas import MIN_GROUP_SIZE
from kithline.errors import InvalidInputError
from kithline.messages.models import SystemEventType
from kithline.messages.photos import discard_images_on_refusal
from kithline.messages.schemas import SystemEvent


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
    await create_memberships(context, session, group, actor_id=user_id, user_ids=member_ids)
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
