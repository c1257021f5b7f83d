from collections.abc import Sequence
from dataclasses import dataclass, field
from operator import attrgetter
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from kithline.batching import Batcher
from kithline.clock import Clock
from kithline.database import Database
from kithline.receipts.schemas import ConversationRead, ReceiptUpdate
from kithline.receipts.statements import ADVANCE_WATERMARKS, SELECT_EFFECTS

MAX_BATCH_SIZE = 100

MembershipKey = tuple[UUID, UUID]


@dataclass(frozen=True, kw_only=True, slots=True)
class ReceiptDraft:
    conversation_id: UUID
    user_id: UUID
    sequence: int
    is_read: bool

    @property
    def key(self) -> MembershipKey:
        return self.conversation_id, self.user_id


@dataclass(kw_only=True, slots=True)
class WrittenReceipt:
    draft: ReceiptDraft
    previous_sequence: int
    sequence: int
    # Nothing was stored: the receipt would pass a withheld message that is not yet excluded.
    is_deferred: bool
    # The events to emit: to each sender whose ticks changed, and to the reader's own phones.
    updates_by_sender: dict[UUID, ReceiptUpdate] = field(default_factory=dict)
    read_state: ConversationRead | None = None


class ReceiptWriter:
    """Commits the receipts that wait in this process together. They outnumber messages."""

    def __init__(self, *, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        self._batcher = Batcher(
            self._write_batch, get_key=attrgetter("key"), max_batch_size=MAX_BATCH_SIZE
        )

    async def write(self, draft: ReceiptDraft) -> WrittenReceipt | None:
        """Return None when the user is not a member."""
        return await self._batcher.submit(draft)

    async def _write_batch(self, drafts: Sequence[ReceiptDraft]) -> list[WrittenReceipt | None]:
        async with self._database.connect_autocommit() as connection:
            written = await self._advance_watermarks(connection, drafts)
            # A second statement sees the commit, so the later of two concurrent receipts sees both.
            await self._load_effects(connection, written)
        return [written.get(draft.key) for draft in drafts]

    async def _advance_watermarks(
        self, connection: AsyncConnection, drafts: Sequence[ReceiptDraft]
    ) -> dict[MembershipKey, WrittenReceipt]:
        # Every process locks the memberships in this order, which prevents deadlocks.
        ordered = sorted(drafts, key=attrgetter("key"))
        parameters = {
            "request_conversation_id": [draft.conversation_id for draft in ordered],
            "request_user_id": [draft.user_id for draft in ordered],
            "request_sequence": [draft.sequence for draft in ordered],
            "request_is_read": [draft.is_read for draft in ordered],
            "now": self._clock.now(),
        }
        rows = await connection.execute(ADVANCE_WATERMARKS, parameters)
        drafts_by_key = {draft.key: draft for draft in drafts}
        return {
            (conversation_id, user_id): WrittenReceipt(
                draft=drafts_by_key[conversation_id, user_id],
                previous_sequence=previous_sequence,
                sequence=sequence,
                is_deferred=is_deferred,
            )
            for conversation_id, user_id, previous_sequence, sequence, is_deferred in rows
        }

    async def _load_effects(
        self, connection: AsyncConnection, written: dict[MembershipKey, WrittenReceipt]
    ) -> None:
        advanced = [
            item
            for item in written.values()
            if item.sequence > item.previous_sequence and not item.is_deferred
        ]
        if not advanced:
            return
        parameters = {
            "advance_conversation_id": [item.draft.conversation_id for item in advanced],
            "advance_user_id": [item.draft.user_id for item in advanced],
            "advance_previous_sequence": [item.previous_sequence for item in advanced],
            "advance_sequence": [item.sequence for item in advanced],
            "advance_is_read": [item.draft.is_read for item in advanced],
        }
        for row in await connection.execute(SELECT_EFFECTS, parameters):
            receipt = written[row.conversation_id, row.user_id]
            if row.affected_id == row.user_id:
                receipt.read_state = ConversationRead.model_validate(row)
            # In a group, the ticks stay as they are until the slowest member has the message.
            elif row.delivered_sequence > receipt.previous_sequence:
                receipt.updates_by_sender[row.affected_id] = ReceiptUpdate.model_validate(row)
