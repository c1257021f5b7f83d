import logging
from collections.abc import Awaitable, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncConnection

from kithline.batching import Batcher
from kithline.clock import Clock
from kithline.database import Database
from kithline.driver_statement import DRIVER_ERRORS, DriverStatement
from kithline.messages.drafts import MessageDraft
from kithline.messages.insert_statement import INSERT_MESSAGES
from kithline.messages.models import MessageKind, generate_message_id
from kithline.messages.schemas import MessagePublic
from kithline.search.index import build_search_vector

MAX_BATCH_SIZE = 100
# SQLAlchemy's work for each execution would add a fifth to a single message's latency.
DRIVER_INSERT_MESSAGES = DriverStatement(INSERT_MESSAGES)

ExecuteInsert = Callable[[dict[str, object]], Awaitable[Iterable[Any]]]

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True, slots=True)
class WrittenMessage:
    message: MessagePublic
    member_ids: list[UUID]
    unmuted_member_ids: list[UUID]
    sender_name: str
    group_title: str | None


def is_plain_text(draft: MessageDraft) -> bool:
    return draft.kind is MessageKind.TEXT and not draft.reply_to_id and not draft.forwarded


async def insert_messages(
    execute: ExecuteInsert, drafts: Sequence[MessageDraft], now: datetime
) -> list[WrittenMessage | None]:
    """Store plain text drafts for distinct conversations. None marks a draft that was skipped.

    `execute` runs INSERT_MESSAGES with the given parameters.
    """
    drafts_by_id = {generate_message_id(now): draft for draft in drafts}
    parameters: dict[str, object] = {
        "draft_id": list(drafts_by_id),
        "draft_conversation_id": [draft.conversation_id for draft in drafts],
        "draft_sender_id": [draft.sender_id for draft in drafts],
        "draft_client_id": [draft.client_id for draft in drafts],
        "draft_body": [draft.body for draft in drafts],
        "draft_search_vector": [
            build_search_vector(draft.conversation_id, draft.body) for draft in drafts
        ],
        "draft_bulk_batch_id": [draft.bulk_batch_id for draft in drafts],
        "now": now,
    }
    results: dict[UUID, WrittenMessage | None] = dict.fromkeys(drafts_by_id)
    rows = await execute(parameters)
    for message_id, sequence, revision, member_ids, unmuted_ids, title, sender_name in rows:
        draft = drafts_by_id[message_id]
        message = MessagePublic(
            id=message_id,
            conversation_id=draft.conversation_id,
            sender_id=draft.sender_id,
            client_id=draft.client_id,
            sequence=sequence,
            revision=revision,
            kind=MessageKind.TEXT,
            body=draft.body,
            created_at=now,
            bulk_batch_id=draft.bulk_batch_id,
        )
        results[message_id] = WrittenMessage(
            message=message,
            member_ids=member_ids,
            unmuted_member_ids=unmuted_ids or [],
            sender_name=sender_name,
            group_title=title,
        )
    return list(results.values())


class MessageWriter:
    """Commits the plain text messages that wait in this process with one statement."""

    def __init__(self, *, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        # Kept between batches: a pool checkout would add about a tenth to a message's latency.
        self._connection: AsyncConnection | None = None
        self._batcher = Batcher(
            self._write_batch, get_key=attrgetter("conversation_id"), max_batch_size=MAX_BATCH_SIZE
        )

    async def try_write(self, draft: MessageDraft) -> WrittenMessage | None:
        """Return None when the draft needs a transaction of its own, which applies every rule."""
        return await self._batcher.submit(draft) if is_plain_text(draft) else None

    async def release_connection(self) -> None:
        connection, self._connection = self._connection, None
        if connection:
            await connection.close()

    async def _write_batch(self, drafts: Sequence[MessageDraft]) -> list[WrittenMessage | None]:
        try:
            self._connection = self._connection or await self._database.connect_autocommit()
            execute = partial(DRIVER_INSERT_MESSAGES.fetch_rows, self._connection)
            return await insert_messages(execute, drafts, self._clock.now())
        except (*DRIVER_ERRORS, SQLAlchemyError, OSError) as error:
            # One draft, such as that of an account being deleted, must not fail the others.
            logger.warning("Batch of %d messages failed: %s", len(drafts), type(error).__name__)
            if self._connection:
                await self._connection.invalidate()
            await self.release_connection()
            return [None] * len(drafts)
