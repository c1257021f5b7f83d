"""Who may see a meeting, and what of it."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.models import Invitation, Meeting, MeetingResponse, ResponseStatus
from kithline.calendar.rows import read_rows
from kithline.calendar.schemas import MeetingPublic
from kithline.conversations.models import Membership
from kithline.errors import NotFoundError

# Like the messages around the card, an invitation is hidden from those who joined after it.
IS_INVITED = and_(
    Membership.conversation_id == Invitation.conversation_id,
    Membership.joined_sequence < Invitation.card_sequence,
)


def select_meetings(viewer_id: UUID, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select the fields of MeetingPublic, as `viewer_id` may see them."""
    is_owner = col(Meeting.owner_id) == viewer_id
    own_response = and_(
        MeetingResponse.meeting_id == Meeting.id, MeetingResponse.user_id == viewer_id
    )
    return (
        Select(
            col(Meeting.id),
            col(Meeting.owner_id),
            col(Meeting.title),
            col(Meeting.starts_at),
            col(Meeting.ends_at),
            col(Meeting.location),
            col(Meeting.conversation_id),
            col(Invitation.meeting_id).is_not(None).label("shared"),
            case((is_owner, Meeting.notes)).label("notes"),
            case((is_owner, Meeting.remind_minutes), else_=MeetingResponse.remind_minutes).label(
                "remind_minutes"
            ),
            case((is_owner, ResponseStatus.GOING.value), else_=MeetingResponse.status).label(
                "response"
            ),
        )
        .select_from(Meeting)
        .outerjoin(Invitation, col(Invitation.meeting_id) == Meeting.id)
        .outerjoin(MeetingResponse, own_response)
        .where(*conditions)
    )


async def get_visible_meeting(
    session: AsyncSession, *, meeting_id: UUID, viewer_id: UUID
) -> MeetingPublic:
    is_invited = exists().where(IS_INVITED, col(Membership.user_id) == viewer_id)
    statement = select_meetings(
        viewer_id, col(Meeting.id) == meeting_id, or_(Meeting.owner_id == viewer_id, is_invited)
    )
    meetings = await read_rows(session, MeetingPublic, statement)
    if not meetings:
        raise NotFoundError(f"Meeting {meeting_id} does not exist")
    return meetings[0]


async def list_attended_meetings(
    session: AsyncSession, *conditions: ColumnElement[bool], viewer_id: UUID, limit: int | None
) -> list[MeetingPublic]:
    """Return the earliest meetings that the viewer owns or goes to."""
    meetings: list[MeetingPublic] = []
    # Two statements use an index each, where one with OR would read every user's meetings.
    for is_attended in (
        col(Meeting.owner_id) == viewer_id,
        col(MeetingResponse.status) == ResponseStatus.GOING,
    ):
        statement = (
            select_meetings(viewer_id, is_attended, *conditions)
            .order_by(col(Meeting.starts_at), col(Meeting.id))
            .limit(limit)
        )
        meetings += await read_rows(session, MeetingPublic, statement)
    return sorted(meetings, key=lambda meeting: (meeting.starts_at, meeting.id))[:limit]


async def list_invitees(
    session: AsyncSession, meeting_id: UUID
) -> Sequence[tuple[Membership, MeetingResponse | None]]:
    """Return the invited members, the owner among them. A private meeting has none."""
    statement = (
        select(Membership, MeetingResponse)
        .select_from(Invitation)
        .join(Membership, IS_INVITED)
        .outerjoin(
            MeetingResponse,
            and_(
                MeetingResponse.meeting_id == Invitation.meeting_id,
                MeetingResponse.user_id == Membership.user_id,
            ),
        )
        .where(Invitation.meeting_id == meeting_id)
    )
    return (await session.exec(statement)).all()
