"""Who may see a meeting, and what of it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, case
from sqlalchemy import select as select_columns
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import UserIdExpression, has_blocked
from kithline.calendar.models import Invitation, Meeting, MeetingResponse, ResponseStatus
from kithline.calendar.rows import read_rows
from kithline.calendar.schemas import MeetingPublic
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.errors import NotFoundError
from kithline.messages.models import Message

# Like the messages around the card, an invitation is hidden from those who joined after it.
IS_INVITED = and_(
    Membership.conversation_id == Invitation.conversation_id,
    Membership.joined_sequence < Invitation.card_sequence,
)


# In a direct chat, the meeting is hidden from an invitee who blocks its owner, or did so when the
# card was posted. The owner still sees them among the attendees, which keeps the block private.
IS_HIDDEN_BY_BLOCK = (
    exists()
    .where(
        col(Conversation.id) == Invitation.conversation_id,
        col(Conversation.kind) == ConversationKind.DIRECT,
        col(Message.conversation_id) == Conversation.id,
        col(Message.sequence) == Invitation.card_sequence,
        col(Message.withheld) | has_blocked(Membership.user_id, Invitation.owner_id),
    )
    .correlate_except(Conversation, Message)
)


def has_invitee_access(user_id: UserIdExpression) -> ColumnElement[bool]:
    """Correlates with an Invitation row."""
    return (
        exists()
        .where(IS_INVITED, col(Membership.user_id) == user_id, ~IS_HIDDEN_BY_BLOCK)
        .correlate_except(Membership)
    )


VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_OWNER = col(Meeting.owner_id) == VIEWER_ID

# The fields of MeetingPublic, as the viewer may see them.
SELECT_MEETINGS = (
    select_columns(
        col(Meeting.id),
        col(Meeting.owner_id),
        col(Meeting.title),
        col(Meeting.starts_at),
        col(Meeting.ends_at),
        col(Meeting.location),
        col(Meeting.conversation_id),
        col(Invitation.meeting_id).is_not(None).label("shared"),
        case((IS_OWNER, Meeting.notes)).label("notes"),
        case((IS_OWNER, Meeting.remind_minutes), else_=MeetingResponse.remind_minutes).label(
            "remind_minutes"
        ),
        case((IS_OWNER, ResponseStatus.GOING.value), else_=MeetingResponse.status).label(
            "response"
        ),
    )
    .select_from(Meeting)
    .outerjoin(Invitation, col(Invitation.meeting_id) == Meeting.id)
    .outerjoin(
        MeetingResponse,
        and_(MeetingResponse.meeting_id == Meeting.id, MeetingResponse.user_id == VIEWER_ID),
    )
)


async def get_visible_meeting(
    session: AsyncSession, *, meeting_id: UUID, viewer_id: UUID
) -> MeetingPublic:
    is_visible = or_(IS_OWNER, has_invitee_access(VIEWER_ID))
    statement = SELECT_MEETINGS.where(col(Meeting.id) == meeting_id, is_visible)
    meetings = await read_rows(session, MeetingPublic, statement, viewer_id=viewer_id)
    if not meetings:
        raise NotFoundError(f"Meeting {meeting_id} does not exist")
    return meetings[0]


async def list_attended_meetings(
    session: AsyncSession, *conditions: ColumnElement[bool], viewer_id: UUID, limit: int | None
) -> list[MeetingPublic]:
    """Return the earliest meetings that the viewer owns or goes to."""
    meetings: list[MeetingPublic] = []
    is_going = and_(MeetingResponse.status == ResponseStatus.GOING, has_invitee_access(VIEWER_ID))
    # Two statements use an index each, where one with OR would read every user's meetings.
    for is_attended in (IS_OWNER, is_going):
        statement = (
            SELECT_MEETINGS.where(is_attended, *conditions)
            .order_by(col(Meeting.starts_at), col(Meeting.id))
            .limit(limit)
        )
        meetings += await read_rows(session, MeetingPublic, statement, viewer_id=viewer_id)
    return sorted(meetings, key=lambda meeting: (meeting.starts_at, meeting.id))[:limit]


async def list_invitees(
    session: AsyncSession, meeting_id: UUID, *conditions: ColumnElement[bool]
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
        .where(Invitation.meeting_id == meeting_id, *conditions)
    )
    return (await session.exec(statement)).all()
