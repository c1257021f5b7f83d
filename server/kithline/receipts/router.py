from uuid import UUID

from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.dependencies import SessionDep
from kithline.receipts import message_info
from kithline.receipts.schemas import MessageReceipt
from kithline.schemas import Page

router = APIRouter(tags=["messages"])


@router.get("/messages/{message_id}/receipts")
async def list_message_receipts(
    session: SessionDep, user_id: CurrentUserId, message_id: UUID
) -> Page[MessageReceipt]:
    receipts = await message_info.list_message_receipts(
        session, message_id=message_id, user_id=user_id
    )
    return Page(items=receipts)
