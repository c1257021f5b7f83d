from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kithline.calls.models import Call, CallParticipant, ParticipantState
from kithline.calls.state_machine import CallStateMachine
from kithline.context import Context
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.errors import NotFoundError


def select_visible_calls(user_id: UUID) -> SelectOfScalar[Call]:
    """The calls of the user's conversations since they joined, except those of a blocked caller."""
    is_hidden = (
        select(CallParticipant.id)
        .where(
            CallParticipant.call_id == Call.id,
            CallParticipant.user_id == user_id,
            CallParticipant.state == ParticipantState.HIDDEN,
        )
        .correlate(Call)
        .exists()
    )
    return (
        select(Call)
        .join(Membership, col(Membership.conversation_id) == Call.conversation_id)
        .where(
            Membership.user_id == user_id,
            col(Call.ended_at).is_(None) | (col(Call.ended_at) >= Membership.joined_at),
            ~is_hidden,
        )
    )


async def get_visible_call(session: AsyncSession, *, call_id: UUID, user_id: UUID) -> Call:
    call = (await session.exec(select_visible_calls(user_id).where(Call.id == call_id))).first()
    if call is None:
        raise NotFoundError(f"call_id {call_id} was not found")
    return call


async def find_live_call(session: AsyncSession, conversation_id: UUID) -> Call | None:
    statement = (
        select(Call)
        .where(Call.conversation_id == conversation_id, col(Call.ended_at).is_(None))
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).first()


async def list_busy_user_ids(session: AsyncSession, user_ids: Collection[UUID]) -> list[UUID]:
    """Those who are in a call or being rung."""
    statement = select(CallParticipant.user_id).where(
        col(CallParticipant.user_id).in_(user_ids),
        col(CallParticipant.state).in_([ParticipantState.JOINED, ParticipantState.RINGING]),
    )
    return [user_id for user_id in await session.exec(statement) if user_id]


async def load_state_machine(
    context: Context, session: AsyncSession, call: Call
) -> CallStateMachine:
    conversation = await session.get_one(Conversation, call.conversation_id)
    participants = await session.exec(
        select(CallParticipant)
        .where(CallParticipant.call_id == call.id)
        .execution_options(populate_existing=True)
    )
    member_ids = await session.exec(
        select(Membership.user_id).where(Membership.conversation_id == call.conversation_id)
    )
    return CallStateMachine(
        call=call,
        participants=list(participants),
        member_ids=set(member_ids),
        is_group=conversation.kind is ConversationKind.GROUP,
        now=context.clock.now(),
    )
