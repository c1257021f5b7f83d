from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.calendar import agenda
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import BoundedDatetime, Schema

router = APIRouter(prefix="/calendar", tags=["calendar"])


class CalendarItemList(Schema):
    items: list[agenda.CalendarItem]
    next_cursor: None = None


@router.get("")
async def list_calendar_items(
    session: SessionDep, user_id: CurrentUserId, start: BoundedDatetime, end: BoundedDatetime
) -> CalendarItemList:
    items = await agenda.list_items_in_range(session, user_id=user_id, start=start, end=end)
    return CalendarItemList(items=items)


@router.get("/pending")
async def list_pending_calendar_items(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId
) -> CalendarItemList:
    items = await agenda.list_pending_items(session, user_id=user_id, now=context.clock.now())
    return CalendarItemList(items=items)
