from collections.abc import Collection
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.database import run_after_commit
from kithline.realtime.router import EventRouter
from kithline.schemas import Schema

events = EventRouter()


class CalendarChange(Schema):
    item_id: UUID


CALENDAR_CHANGED = events.declare("calendar:changed", CalendarChange)


def emit_change_after_commit(
    context: Context, session: AsyncSession, *, item_id: UUID, user_ids: Collection[UUID]
) -> None:
    change = CalendarChange(item_id=item_id)
    run_after_commit(
        session, lambda: context.realtime.emit_to_users(CALENDAR_CHANGED, change, user_ids)
    )
