"""Reads conversations as one member sees them, in a fixed number of queries."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, case, exists, func, select, true
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import has_blocked
from kithline.conversations.access import ConversationNotFoundError, list_memberships
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.conversations.people import load_profiles
from kithline.conversations.schemas import ConversationDetail, ConversationPublic, MemberPublic
from kithline.messages.models import Message
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER, load_details_by_id
from kithline.messages.rendering import get_referenced_user_ids
from kithline.messages.schemas import MessagePublic
from kithline.messages.unread import UNREAD_COUNT
from kithline.profiles.schemas import ProfilePublic


def _build_select_conversations() -> Select[*tuple[Any, ...]]:
    other = aliased(Membership)
    is_direct = col(Conversation.kind) == ConversationKind.DIRECT
    others = (
        select(
            (func.count() + 1).label("member_count"),
            func.array_agg(other.user_id).filter(is_direct)[1].label("peer_id"),
            func.coalesce(func.min(other.last_delivered_sequence), 0).label("delivered_sequence"),
            func.coalesce(func.min(other.last_read_sequence), 0).label("read_sequence"),
        )
        .where(
            col(other.conversation_id) == Membership.conversation_id,
            col(other.user_id) != Membership.user_id,
        )
        .correlate(Membership, Conversation)
        .lateral()
    )
    last_message = (
        select(col(Message.id), col(Message.created_at))
        .where(IS_VISIBLE_TO_MEMBER)
        .order_by(col(Message.sequence).desc())
        .limit(1)
        .correlate(Membership)
        .lateral()
    )
    has_written = exists().where(
        col(Message.sender_id) == Membership.user_id,
        col(Message.conversation_id) == Membership.conversation_id,
    )
    is_stranger = case(
        (others.c.peer_id.is_(None) | last_message.c.id.is_(None), False), else_=~has_written
    )
    last_message_at = func.coalesce(last_message.c.created_at, Conversation.created_at)
    return (
        select(
            col(Conversation.id),
            col(Conversation.kind),
            col(Conversation.title),
            col(Conversation.avatar_path),
            col(Conversation.created_by),
            col(Conversation.created_at),
            col(Conversation.last_sequence),
            col(Conversation.revision),
            col(Conversation.read_only),
            col(Membership.user_id),
            col(Membership.role),
            col(Membership.joined_sequence),
            col(Membership.last_read_sequence),
            col(Membership.muted),
            col(Membership.pinned_at),
            col(Membership.archived),
            others,
            last_message.c.id.label("last_message_id"),
            last_message_at.label("last_message_at"),
            UNREAD_COUNT.label("unread_count"),
            has_blocked(Membership.user_id, others.c.peer_id).label("blocked"),
            is_stranger.label("stranger"),
        )
        .join_from(Membership, Conversation)
        .join(others, true())
        .outerjoin(last_message, true())
        .where(col(Membership.user_id) == bindparam("user_id"))
        .order_by(last_message_at.desc(), col(Conversation.id))
    )


SELECT_CONVERSATIONS = _build_select_conversations()
SELECT_CONVERSATION = SELECT_CONVERSATIONS.where(
    col(Membership.conversation_id) == bindparam("conversation_id")
)


async def list_conversations(session: AsyncSession, user_id: UUID) -> list[ConversationPublic]:
    connection = await session.connection()
    rows = await connection.execute(SELECT_CONVERSATIONS, {"user_id": user_id})
    return await _render_conversations(session, [row for row in rows if not _is_unsolicited(row)])


async def get_conversation(
    session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> ConversationDetail:
    connection = await session.connection()
    parameters = {"user_id": user_id, "conversation_id": conversation_id}
    row = (await connection.execute(SELECT_CONVERSATION, parameters)).one_or_none()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    [conversation] = await _render_conversations(session, [row])
    memberships = await list_memberships(session, conversation_id)
    profiles = await load_profiles(session, (member.user_id for member in memberships))
    members = [
        MemberPublic(profile=profiles[member.user_id], role=member.role, joined_at=member.joined_at)
        for member in memberships
        if member.user_id in profiles
    ]
    return ConversationDetail(**dict(conversation), members=members)


def _is_unsolicited(row: Row[*tuple[Any, ...]]) -> bool:
    """A blocked user opened the conversation, and nothing in it is visible."""
    return bool(row.blocked and row.last_message_id is None and row.created_by != row.user_id)


async def _render_conversations(
    session: AsyncSession, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[ConversationPublic]:
    details = await load_details_by_id(session, (row.last_message_id for row in rows))
    last_messages = {
        row.id: details[row.last_message_id].render(row)
        for row in rows
        if row.last_message_id in details
    }
    user_ids = {row.id: _get_shown_user_ids(row, last_messages) for row in rows}
    profiles = await load_profiles(session, set().union(*user_ids.values()))
    return [
        ConversationPublic(
            **row._mapping,
            last_message=last_messages.get(row.id),
            profiles=_pick_profiles(profiles, user_ids[row.id]),
        )
        for row in rows
    ]


def _get_shown_user_ids(
    row: Row[*tuple[Any, ...]], last_messages: Mapping[UUID, MessagePublic]
) -> set[UUID]:
    user_ids = get_referenced_user_ids([last_messages[row.id]] if row.id in last_messages else [])
    return user_ids | {row.peer_id} if row.peer_id else user_ids


def _pick_profiles(
    profiles: Mapping[UUID, ProfilePublic], user_ids: set[UUID]
) -> list[ProfilePublic]:
    return [profiles[user_id] for user_id in sorted(user_ids) if user_id in profiles]
