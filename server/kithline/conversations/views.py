"""Reads conversations as one member sees them, in a fixed number of queries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.access import ConversationNotFoundError, list_memberships
from kithline.conversations.schemas import ConversationDetail, MemberPublic
from kithline.conversations.users import load_profile_fields, load_profiles
from kithline.conversations.view_statement import (
    CONVERSATION_COLUMNS,
    LAST_MESSAGE_COLUMNS,
    SELECT_CONVERSATION,
    SELECT_CONVERSATIONS,
)
from kithline.messages.rendering import Fields
from kithline.messages.schemas import SystemEvent

ConversationRow = Sequence[Any]


async def list_conversations(session: AsyncSession, user_id: UUID) -> list[Fields]:
    """Return the fields of each ConversationPublic, which cost far less than the models."""
    connection = await session.connection()
    rows = await connection.execute(SELECT_CONVERSATIONS, {"user_id": user_id})
    return await _render_conversations(session, rows.all())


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
    return ConversationDetail(**conversation, members=members)


async def _render_conversations(
    session: AsyncSession, rows: Sequence[ConversationRow]
) -> list[Fields]:
    conversations = [_render_conversation(row) for row in rows]
    user_id_sets = [_get_shown_user_ids(conversation) for conversation in conversations]
    profiles = await load_profile_fields(session, set().union(*user_id_sets))
    for conversation, user_ids in zip(conversations, user_id_sets, strict=True):
        conversation["profiles"] = [
            profiles[user_id] for user_id in user_ids if user_id in profiles
        ]
    return conversations


def _render_conversation(row: ConversationRow) -> Fields:
    column_count = len(CONVERSATION_COLUMNS)
    conversation = dict(zip(CONVERSATION_COLUMNS, row[:column_count], strict=True))
    message = dict(zip(LAST_MESSAGE_COLUMNS, row[column_count:], strict=True))
    conversation["last_message"] = None if message["sequence"] is None else message
    return conversation


def _get_shown_user_ids(conversation: Fields) -> set[UUID]:
    user_ids = [conversation["peer_id"]]
    if message := conversation["last_message"]:
        user_ids.append(message["sender_id"])
        if message["system_event"]:
            event = SystemEvent.model_validate(message["system_event"])
            user_ids += [event.actor_id, *event.user_ids]
    return {user_id for user_id in user_ids if user_id}
