from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ScalarSelect, tuple_
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calls.models import Call, CallParticipant, ParticipantState
from kithline.calls.schemas import CallHistoryEntry
from kithline.conversations.models import Membership
from kithline.errors import InvalidInputError
from kithline.schemas import Page

MISSED_STATES = (ParticipantState.MISSED, ParticipantState.BUSY)


def select_last_answered_at(conversation_id: Mapped[UUID]) -> ScalarSelect[datetime | None]:
    """A correlated subquery: when a call of the conversation was last answered, or null."""
    return (
        select(func.max(Call.answered_at))
        .where(col(Call.conversation_id) == conversation_id)
        .scalar_subquery()
    )


def get_outcome(
    call: Call, participant: CallParticipant
) -> Literal["outgoing", "incoming", "missed", "declined"]:
    if call.started_by == participant.user_id:
        return "outgoing"
    if participant.state in MISSED_STATES:
        return "missed"
    return "declined" if participant.state is ParticipantState.DECLINED else "incoming"


def serialize_entry(call: Call, participant: CallParticipant) -> CallHistoryEntry:
    duration_seconds = None
    if participant.joined_at and call.answered_at and call.ended_at:
        duration_seconds = round((call.ended_at - call.answered_at).total_seconds())
    return CallHistoryEntry(
        id=call.id,
        conversation_id=call.conversation_id,
        media=call.media,
        outcome=get_outcome(call, participant),
        started_at=call.started_at,
        duration_seconds=duration_seconds,
    )


async def list_history(
    session: AsyncSession, *, user_id: UUID, is_missed_only: bool, cursor: UUID | None, limit: int
) -> Page[CallHistoryEntry]:
    """The user's finished calls, newest first. `cursor` is the id of the previous page's last."""
    statement = (
        select(Call, CallParticipant)
        .join(CallParticipant, col(CallParticipant.call_id) == Call.id)
        .join(Membership, col(Membership.conversation_id) == Call.conversation_id)
        .where(
            Membership.user_id == user_id,
            CallParticipant.user_id == user_id,
            CallParticipant.state != ParticipantState.HIDDEN,
            col(Call.ended_at).is_not(None),
        )
    )
    if cursor:
        previous = (await session.exec(statement.where(Call.id == cursor))).first()
        if previous is None:
            raise InvalidInputError(f"cursor {cursor} is not in the history", field="cursor")
        position = tuple_(col(Call.started_at), col(Call.id))
        statement = statement.where(position < (previous[0].started_at, cursor))
    if is_missed_only:
        statement = statement.where(col(CallParticipant.state).in_(MISSED_STATES))
    statement = statement.order_by(col(Call.started_at).desc(), col(Call.id).desc())
    rows = (await session.exec(statement.limit(limit + 1))).all()
    items = [serialize_entry(call, participant) for call, participant in rows[:limit]]
    return Page(items=items, next_cursor=str(items[-1].id) if len(rows) > limit else None)
