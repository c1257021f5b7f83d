"""Who may see a meeting, and what of it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from kithline.calendar.models import Invitation, Meeting, MeetingResponse, ResponseStatus
from kithline.calendar.schemas import MeetingPublic
from kithline.conversations.models import Membership
from kithline.errors import NotFoundError

MeetingRow = tuple[Meeting, UUID | None, MeetingResponse | None]

# Like the messages around the card, an invitation is hidden from those who joined after it.
IS_INVITED = and_(
    Membership.conversation_id == Invitation.conversation_id,
    Membership.joined_sequence < Invitation.card_sequence,
)


def select_meeting_rows(viewer_id: UUID, condition: ColumnElement[bool]) -> Select[*MeetingRow]:
    return (
        select(Meeting, Invitation.meeting_id, MeetingResponse)
        .select_from(Meeting)
        .outerjoin(Invitation, col(Invitation.meeting_id) == Meeting.id)
        .outerjoin(
            MeetingResponse,
            and_(MeetingResponse.meeting_id == Meeting.id, MeetingResponse.user_id == viewer_id),
        )
        .where(condition)
    )


def present_meeting(row: MeetingRow, viewer_id: UUID) -> MeetingPublic:
    meeting, invited_meeting_id, response = row
    fields = meeting.model_dump() | {"shared": invited_meeting_id is not None}
    if meeting.owner_id == viewer_id:
        fields["response"] = ResponseStatus.GOING
    else:
        fields["notes"] = None
        fields["response"] = response and response.status
        fields["remind_minutes"] = response and response.remind_minutes
    return MeetingPublic.model_validate(fields)


async def get_visible_meeting(
    session: AsyncSession, *, meeting_id: UUID, viewer_id: UUID
) -> MeetingPublic:
    is_visible = or_(
        Meeting.owner_id == viewer_id,
        exists().where(IS_INVITED, col(Membership.user_id) == viewer_id),
    )
    statement = select_meeting_rows(viewer_id, is_visible).where(Meeting.id == meeting_id)
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"Meeting {meeting_id} does not exist")
    return present_meeting(row, viewer_id)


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
            select_meeting_rows(viewer_id, is_attended)
            .where(*conditions)
            .order_by(col(Meeting.starts_at), col(Meeting.id))
            .limit(limit)
        )
        meetings += [present_meeting(row, viewer_id) for row in await session.exec(statement)]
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
