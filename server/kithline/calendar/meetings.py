from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar import items
from kithline.calendar.announcements import announce_cancellation, announce_change
from kithline.calendar.attendee_alerts import reschedule_attendee_alerts
from kithline.calendar.invitations import invite_conversation
from kithline.calendar.models import Invitation, Meeting
from kithline.calendar.schemas import MeetingCreate, MeetingUpdate
from kithline.context import Context
from kithline.conversations.access import get_membership
from kithline.errors import ConflictError, InvalidInputError


async def create_meeting(
    context: Context, session: AsyncSession, *, owner_id: UUID, draft: MeetingCreate
) -> None:
    if await items.find_owned_item(session, Meeting, item_id=draft.id, owner_id=owner_id):
        return
    meeting = Meeting.model_validate(draft, update={"owner_id": owner_id})
    check_time_range(meeting)
    await check_link(session, meeting)
    meeting = await items.insert_item(session, meeting)
    if draft.shared:
        await invite_conversation(context, session, meeting)
    await items.commit_change(context, session, meeting)


async def update_meeting(
    context: Context, session: AsyncSession, meeting: Meeting, changes: MeetingUpdate
) -> None:
    previous = Meeting.model_validate(meeting.model_dump())
    is_shared = await session.get(Invitation, meeting.id) is not None
    fields = changes.model_dump(exclude_unset=True, exclude={"shared"})
    candidate = Meeting.model_validate(previous.model_dump() | fields)
    is_relinked = candidate.conversation_id != previous.conversation_id
    if is_shared and (is_relinked or changes.shared is False):
        raise ConflictError(
            f"conversation_id and shared of meeting {meeting.id} are fixed once it is shared",
            code="meeting_shared",
        )
    check_time_range(candidate)
    if is_relinked:
        await check_link(session, candidate)
    meeting.sqlmodel_update(fields)
    if meeting.starts_at != previous.starts_at:
        await reschedule_attendee_alerts(session, meeting, now=context.clock.now())
    await announce_change(context, session, meeting, previous=previous)
    if changes.shared:
        await invite_conversation(context, session, meeting)
    await items.commit_change(context, session, meeting)


async def delete_meeting(context: Context, session: AsyncSession, meeting: Meeting) -> None:
    await announce_cancellation(context, session, meeting)
    await items.delete_item(context, session, meeting)


def check_time_range(meeting: Meeting) -> None:
    if meeting.ends_at <= meeting.starts_at:
        raise InvalidInputError(
            f"ends_at {meeting.ends_at.isoformat()} is not after"
            f" starts_at {meeting.starts_at.isoformat()}",
            code="end_not_after_start",
            field="ends_at",
        )


async def check_link(session: AsyncSession, meeting: Meeting) -> None:
    if meeting.conversation_id:
        await get_membership(
            session, conversation_id=meeting.conversation_id, user_id=meeting.owner_id
        )
