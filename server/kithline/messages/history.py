from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, UnaryExpression, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kithline.conversations.access import ConversationNotFoundError, get_membership
from kithline.conversations.models import Conversation, Membership
from kithline.conversations.users import load_profiles
from kithline.messages.models import Message
from kithline.messages.queries import get_visible_message, load_details, select_visible_messages
from kithline.messages.rendering import get_referenced_user_ids
from kithline.messages.schemas import MessagePage, MessagePublic, MessageQuery

SEQUENCE = col(Message.sequence)
REVISION = col(Message.revision)


@dataclass(frozen=True)
class Window:
    messages: list[Message]
    next_cursor: int | None
    has_older: bool = False
    has_newer: bool = False


@dataclass(frozen=True)
class HistoryReader:
    session: AsyncSession
    statement: SelectOfScalar[Message]

    async def read_window(self, query: MessageQuery) -> Window:
        if query.changed_after is not None:
            return await self._read_changes(query.changed_after, query.limit)
        if query.after is not None:
            return await self._read_after(query.after, query.limit)
        if query.around is not None:
            return await self._read_around(query.around, query.limit, newer_limit=query.limit // 2)
        if query.before is not None:
            return await self._read_around(query.before - 1, query.limit, newer_limit=0)
        older, has_older = await self._read(true(), SEQUENCE.desc(), query.limit)
        return Window(older, older[-1].sequence if has_older else None, has_older)

    async def _read_changes(self, revision: int, limit: int) -> Window:
        changed, has_more = await self._read(revision < REVISION, REVISION.asc(), limit)
        return Window(changed, changed[-1].revision if has_more else None)

    async def _read_after(self, sequence: int, limit: int) -> Window:
        newer, has_newer = await self._read(sequence < SEQUENCE, SEQUENCE.asc(), limit)
        _, has_older = await self._read(sequence >= SEQUENCE, SEQUENCE.desc(), 0)
        return Window(newer, newer[-1].sequence if has_newer else None, has_older, has_newer)

    async def _read_around(self, sequence: int, limit: int, *, newer_limit: int) -> Window:
        newer, has_newer = await self._read(sequence < SEQUENCE, SEQUENCE.asc(), newer_limit)
        older, has_older = await self._read(
            sequence >= SEQUENCE, SEQUENCE.desc(), limit - len(newer)
        )
        next_cursor = older[-1].sequence if has_older else None
        return Window([*reversed(newer), *older], next_cursor, has_older, has_newer)

    async def _read(
        self, condition: ColumnElement[bool], order: UnaryExpression[Any], limit: int
    ) -> tuple[list[Message], bool]:
        """Return up to limit messages, and whether more follow."""
        statement = self.statement.where(condition).order_by(order).limit(limit + 1)
        messages = list(await self.session.exec(statement))
        return messages[:limit], len(messages) > limit


async def list_messages(
    session: AsyncSession, *, conversation_id: UUID, user_id: UUID, query: MessageQuery
) -> MessagePage:
    # The revision is read first, so that the messages are at least as recent as it.
    statement = (
        select(Membership, Conversation.revision)
        .join(Conversation)
        .where(Membership.conversation_id == conversation_id, Membership.user_id == user_id)
    )
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    viewer, revision = row
    visible = select_visible_messages(user_id).where(Message.conversation_id == conversation_id)
    window = await HistoryReader(session, visible).read_window(query)
    if query.changed_after is not None and window.next_cursor is not None:
        revision = window.next_cursor
    items = [
        details.render_fields(viewer) for details in await load_details(session, window.messages)
    ]
    profiles = await load_profiles(session, get_referenced_user_ids(items))
    return MessagePage(
        items=[MessagePublic.model_validate(item) for item in items],
        next_cursor=window.next_cursor,
        profiles=list(profiles.values()),
        revision=revision,
        joined_sequence=viewer.joined_sequence,
        has_older=window.has_older,
        has_newer=window.has_newer,
    )


async def get_message(session: AsyncSession, *, message_id: UUID, user_id: UUID) -> MessagePublic:
    message = await get_visible_message(session, message_id=message_id, user_id=user_id)
    viewer = await get_membership(session, conversation_id=message.conversation_id, user_id=user_id)
    [details] = await load_details(session, [message])
    return details.render(viewer)
