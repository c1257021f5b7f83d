"""Applies the deadlines of calls. They are rows, so they survive a restart."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calls.events import CALL_PING
from kithline.calls.models import Call, CallParticipant, ParticipantState
from kithline.calls.schemas import CallPing
from kithline.calls.transition import change_call
from kithline.context import Context
from kithline.conversations.models import Conversation, Membership
from kithline.database import run_after_commit


async def list_due_call_ids(session: AsyncSession, now: datetime) -> list[UUID]:
    is_member = (
        select(Membership.user_id)
        .where(
            Membership.conversation_id == Call.conversation_id,
            Membership.user_id == CallParticipant.user_id,
        )
        .correlate(Call, CallParticipant)
        .exists()
    )
    is_joined = col(CallParticipant.state) == ParticipantState.JOINED
    is_ringing = col(CallParticipant.state) == ParticipantState.RINGING
    has_departed_participant = (
        select(CallParticipant.id)
        .where(
            CallParticipant.call_id == Call.id,
            or_(
                (is_joined | is_ringing) & ~is_member,
                is_joined & col(CallParticipant.device_id).is_(None),
            ),
        )
        .exists()
    )
    statement = select(Call.id).where(
        col(Call.ended_at).is_(None),
        or_(col(Call.ring_expires_at) <= now, Call.ping_due_at <= now, has_departed_participant),
    )
    return list(await session.exec(statement))


async def sweep_call(context: Context, session: AsyncSession, call_id: UUID) -> None:
    claim = (
        select(Call)
        .join(Conversation, col(Conversation.id) == Call.conversation_id)
        .where(Call.id == call_id)
        .with_for_update(of=Conversation, skip_locked=True, key_share=True)
    )
    call = (await session.exec(claim)).first()
    if call is None:
        return
    async with change_call(context, session, call) as machine:
        device_ids = machine.start_ping()
    # The server asks, because a backgrounded app can answer an event while its timers are paused.
    ping = CallPing(call_id=call.id, revision=call.revision)
    run_after_commit(session, lambda: context.realtime.emit_to_devices(CALL_PING, ping, device_ids))
    await session.commit()


async def sweep_calls(context: Context) -> None:
    async with context.database.open_session() as session:
        call_ids = await list_due_call_ids(session, context.clock.now())
    for call_id in call_ids:
        async with context.database.open_session() as session:
            await sweep_call(context, session, call_id)
