"""Reads conversations as one member sees them, in a fixed number of queries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.access import ConversationNotFoundError, list_memberships
from kithline.conversations.people import load_profile_fields, load_profiles
from kithline.conversations.schemas import ConversationDetail, MemberPublic
from kithline.conversations.view_statement import SELECT_CONVERSATION, SELECT_CONVERSATIONS
from kithline.messages.queries import load_details_by_id
from kithline.messages.rendering import Fields, MessageDetails, get_referenced_user_ids

ConversationRow = Row[*tuple[Any, ...]]
COLUMN_NAMES = [str(column.key) for column in SELECT_CONVERSATIONS.selected_columns]


async def list_conversations(session: AsyncSession, user_id: UUID) -> list[Fields]:
    """Return the fields of each ConversationPublic: building 1,500 models would triple the time."""
    connection = await session.connection()
    rows = await connection.execute(SELECT_CONVERSATIONS, {"user_id": user_id})
    return await _render_conversations(
        session, [row for row in rows.all() if not _is_unsolicited(row)]
    )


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


def _is_unsolicited(row: ConversationRow) -> bool:
    """A blocked user opened the conversation, and nothing in it is visible."""
    return bool(row.blocked and row.last_message_id is None and row.created_by != row.user_id)


async def _render_conversations(
    session: AsyncSession, rows: Sequence[ConversationRow]
) -> list[Fields]:
    details = await load_details_by_id(session, (row.last_message_id for row in rows))
    conversations = [_render_conversation(row, details.get(row.last_message_id)) for row in rows]
    user_id_sets = [_get_shown_user_ids(conversation) for conversation in conversations]
    profiles = await load_profile_fields(session, set().union(*user_id_sets))
    for conversation, user_ids in zip(conversations, user_id_sets, strict=True):
        conversation["profiles"] = [
            profiles[user_id] for user_id in user_ids if user_id in profiles
        ]
    return conversations


def _render_conversation(row: ConversationRow, last_message: MessageDetails | None) -> Fields:
    fields = dict(zip(COLUMN_NAMES, row, strict=True))
    del fields["user_id"], fields["last_message_id"]
    fields["last_message"] = last_message.render_fields(row) if last_message else None
    return fields


def _get_shown_user_ids(conversation: Fields) -> set[UUID]:
    last_message, peer_id = conversation["last_message"], conversation["peer_id"]
    user_ids = get_referenced_user_ids([last_message] if last_message else [])
    return user_ids | {peer_id} if peer_id else user_ids
