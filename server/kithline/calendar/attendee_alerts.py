"""An attendee's alert is a push, decided when it is due.

A local notification would outlive a move or a cancellation while the attendee's app is closed.
"""

from datetime import datetime, timedelta
from functools import partial

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.meeting_access import has_invitee_access
from kithline.calendar.models import Invitation, Meeting, MeetingResponse, ResponseStatus
from kithline.calendar.notifications import create_item_notification, format_time
from kithline.context import Context
from kithline.devices.models import Device
from kithline.push.notification import Notification

BATCH_SIZE = 1000


def get_alert_time(
    response: MeetingResponse, starts_at: datetime, *, now: datetime
) -> datetime | None:
    if response.status is not ResponseStatus.GOING or response.remind_minutes is None:
        return None
    alert_at = starts_at - timedelta(minutes=response.remind_minutes)
    return alert_at if alert_at > now else None


async def reschedule_attendee_alerts(
    session: AsyncSession, meeting: Meeting, *, now: datetime
) -> None:
    statement = select(MeetingResponse).where(MeetingResponse.meeting_id == meeting.id)
    for response in await session.exec(statement.with_for_update()):
        response.alert_at = get_alert_time(response, meeting.starts_at, now=now)


def create_alert_notification(meeting: Meeting, device: Device) -> Notification:
    parts = [f"Starts at {format_time(meeting.starts_at, device)}", meeting.location]
    return create_item_notification(
        "meeting",
        meeting.id,
        title=meeting.title,
        body=" · ".join(part for part in parts if part),
        private_body="A meeting starts soon",
        expires_at=meeting.starts_at,
    )


async def send_attendee_alerts(context: Context) -> None:
    now = context.clock.now()
    statement = (
        select(MeetingResponse, Meeting, has_invitee_access(MeetingResponse.user_id))
        .select_from(MeetingResponse)
        .join(Invitation, col(Invitation.meeting_id) == MeetingResponse.meeting_id)
        .join(Meeting, col(Meeting.id) == MeetingResponse.meeting_id)
        .where(col(MeetingResponse.alert_at) <= now)
        .limit(BATCH_SIZE)
        .with_for_update(of=MeetingResponse, skip_locked=True)
    )
    async with context.database.open_session() as session:
        due_alerts = (await session.exec(statement)).all()
        for response, _, _ in due_alerts:
            response.alert_at = None
        await session.commit()
    for response, meeting, has_access in due_alerts:
        if has_access:
            context.push.enqueue([response.user_id], partial(create_alert_notification, meeting))
