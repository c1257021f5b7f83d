"""Reads every kind of item at once, as the app's screens need them."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.meeting_access import list_attended_meetings
from kithline.calendar.models import Meeting, Reminder, Todo
from kithline.calendar.rows import read_rows
from kithline.calendar.schemas import MeetingPublic, ReminderPublic, TodoPublic
from kithline.errors import InvalidInputError
from kithline.follow_ups.models import FollowUp
from kithline.follow_ups.queries import list_follow_ups
from kithline.follow_ups.schemas import FollowUpPublic

MAX_RANGE = timedelta(days=93)
MAX_UPCOMING_COUNT = 100

CalendarItem = Annotated[
    MeetingPublic | ReminderPublic | TodoPublic | FollowUpPublic, Field(discriminator="kind")
]


async def list_items_in_range(
    session: AsyncSession, *, user_id: UUID, start: datetime, end: datetime
) -> list[CalendarItem]:
    """`end` is exclusive. A to-do is in the range if its due date or its completion is."""
    if not timedelta(0) < end - start <= MAX_RANGE:
        raise InvalidInputError(
            f"end must be after start by at most {MAX_RANGE.days} days", field="end"
        )
    meetings = await list_attended_meetings(
        session,
        col(Meeting.ends_at) > start,
        col(Meeting.starts_at) < end,
        viewer_id=user_id,
        limit=None,
    )
    reminders = await read_rows(
        session,
        ReminderPublic,
        select(Reminder).where(
            Reminder.owner_id == user_id, Reminder.remind_at >= start, Reminder.remind_at < end
        ),
    )
    todos = await read_rows(
        session,
        TodoPublic,
        select(Todo).where(
            Todo.owner_id == user_id,
            or_(
                col(Todo.due_date).between(start.date(), (end - timedelta.resolution).date()),
                and_(col(Todo.done_at) >= start, col(Todo.done_at) < end),
            ),
        ),
    )
    follow_ups = await list_follow_ups(
        session,
        col(FollowUp.owner_id) == user_id,
        col(FollowUp.due_at) >= start,
        col(FollowUp.due_at) < end,
    )
    return [*meetings, *reminders, *todos, *follow_ups]


async def list_pending_items(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[CalendarItem]:
    """Return what is still to come, and the open to-dos that Today can show."""
    meetings = await list_attended_meetings(
        session, col(Meeting.ends_at) > now, viewer_id=user_id, limit=MAX_UPCOMING_COUNT
    )
    reminders = await read_rows(
        session,
        ReminderPublic,
        select(Reminder)
        .where(Reminder.owner_id == user_id, Reminder.remind_at > now)
        .order_by(col(Reminder.remind_at))
        .limit(MAX_UPCOMING_COUNT),
    )
    todos = await read_rows(
        session,
        TodoPublic,
        select(Todo).where(
            Todo.owner_id == user_id,
            col(Todo.done_at).is_(None),
            or_(col(Todo.due_date).is_(None), col(Todo.due_date) <= now.date()),
        ),
    )
    follow_ups = await list_follow_ups(
        session, col(FollowUp.owner_id) == user_id, col(FollowUp.due_at) > now
    )
    return [*meetings, *reminders, *todos, *follow_ups]
