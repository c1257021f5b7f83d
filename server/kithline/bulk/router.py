from uuid import UUID

from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.bulk.history import describe_batch, get_batch, list_batches
from kithline.bulk.schemas import BulkBatchCreate, BulkBatchDetail, BulkBatchPublic
from kithline.bulk.sending import send_batch
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import Page, PageSize

router = APIRouter(prefix="/bulk", tags=["bulk"])


@router.post("")
async def send_bulk_batch(
    body: BulkBatchCreate, context: ContextDep, session: SessionDep, user_id: CurrentUserId
) -> BulkBatchDetail:
    batch = await send_batch(context, session, sender_id=user_id, request=body)
    return await describe_batch(session, batch)


@router.get("")
async def list_bulk_batches(
    session: SessionDep, user_id: CurrentUserId, cursor: UUID | None = None, limit: PageSize = 30
) -> Page[BulkBatchPublic]:
    return await list_batches(session, sender_id=user_id, cursor=cursor, limit=limit)


@router.get("/{batch_id}")
async def get_bulk_batch(
    batch_id: UUID, session: SessionDep, user_id: CurrentUserId
) -> BulkBatchDetail:
    batch = await get_batch(session, batch_id=batch_id, sender_id=user_id)
    return await describe_batch(session, batch)
