"""Who may see whose presence."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import has_block_between
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.messages.models import Message
from kithline.presence.models import Presence

subject = aliased(Membership, name="subject")
viewer = aliased(Membership, name="viewer")

_SELECT_PAIRS: Select[*tuple[Any, ...]] = (
    select()
    .select_from(subject)
    .join(viewer, col(viewer.conversation_id) == subject.conversation_id)
    .where(col(viewer.user_id) != subject.user_id)
)
_IS_GROUP = col(Conversation.kind) == ConversationKind.GROUP
_SUBJECT_HAS_WRITTEN = exists().where(
    col(Message.sender_id) == subject.user_id,
    col(Message.conversation_id) == subject.conversation_id,
)
_SELECT_PERMITTED_PAIRS = _SELECT_PAIRS.join(
    Conversation, col(Conversation.id) == subject.conversation_id
).where(or_(_IS_GROUP, _SUBJECT_HAS_WRITTEN), ~has_block_between(subject.user_id, viewer.user_id))

_IS_SUBJECT = col(subject.user_id) == bindparam("user_id")
SELECT_RELATED_IDS = _SELECT_PAIRS.add_columns(col(viewer.user_id)).where(_IS_SUBJECT).distinct()
SELECT_VIEWER_IDS = (
    _SELECT_PERMITTED_PAIRS.add_columns(col(viewer.user_id)).where(_IS_SUBJECT).distinct()
)
# Offline members of groups are left out: no screen shows when they were last seen.
SELECT_VISIBLE_PRESENCE = (
    _SELECT_PERMITTED_PAIRS.join(Presence, col(Presence.user_id) == subject.user_id)
    .add_columns(col(Presence.user_id), col(Presence.online), col(Presence.last_seen_at))
    .where(col(viewer.user_id) == bindparam("user_id"), or_(col(Presence.online), ~_IS_GROUP))
    .distinct()
)


async def list_related_user_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Everyone who shares a conversation with the user."""
    connection = await session.connection()
    return list(await connection.scalars(SELECT_RELATED_IDS, {"user_id": user_id}))


async def list_viewer_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Everyone that the user shares a group with or has written to, unless either blocks."""
    connection = await session.connection()
    return list(await connection.scalars(SELECT_VIEWER_IDS, {"user_id": user_id}))
