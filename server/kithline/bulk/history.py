from uuid import UUID

from sqlalchemy import literal, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.bulk.models import BulkBatch
from kithline.bulk.schemas import BulkBatchDetail, BulkBatchPublic
from kithline.bulk.status import list_recipient_statuses
from kithline.errors import NotFoundError
from kithline.schemas import Page


async def get_batch(session: AsyncSession, *, batch_id: UUID, sender_id: UUID) -> BulkBatch:
    batch = await session.get(BulkBatch, batch_id)
    if batch is None or batch.sender_id != sender_id:
        raise NotFoundError(f"batch_id {batch_id} not found")
    return batch


async def describe_batch(session: AsyncSession, batch: BulkBatch) -> BulkBatchDetail:
    recipients = await list_recipient_statuses(session, batch_id=batch.id)
    return BulkBatchDetail(**dict(BulkBatchPublic.model_validate(batch)), recipients=recipients)


async def list_batches(
    session: AsyncSession, *, sender_id: UUID, cursor: UUID | None, limit: int
) -> Page[BulkBatchPublic]:
    """Newest first. `cursor` is the id of the previous page's last batch."""
    statement = (
        select(BulkBatch)
        .where(BulkBatch.sender_id == sender_id)
        .order_by(col(BulkBatch.created_at).desc(), col(BulkBatch.id).desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        last_batch = await get_batch(session, batch_id=cursor, sender_id=sender_id)
        statement = statement.where(
            tuple_(col(BulkBatch.created_at), col(BulkBatch.id))
            < tuple_(literal(last_batch.created_at), literal(last_batch.id))
        )
    batches = (await session.exec(statement)).all()
    items = [BulkBatchPublic.model_validate(batch) for batch in batches[:limit]]
    return Page(items=items, next_cursor=str(items[-1].id) if len(batches) > limit else None)
