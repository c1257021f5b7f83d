from uuid import UUID

from sqlmodel import col, select, update

from kithline.calls.errors import NotInCallError
from kithline.calls.events import CALL_SIGNAL
from kithline.calls.models import Call, CallParticipant, ParticipantState
from kithline.calls.schemas import CallSignal
from kithline.context import Context
from kithline.conversations.models import Membership


async def relay_signal(context: Context, *, device_id: UUID, message: CallSignal) -> None:
    """Forward `message` when its sender and its recipient are both in the call now."""
    statement = (
        select(CallParticipant.peer_id, CallParticipant.device_id)
        .join(Call, col(Call.id) == CallParticipant.call_id)
        .join(
            Membership,
            (col(Membership.conversation_id) == Call.conversation_id)
            & (col(Membership.user_id) == CallParticipant.user_id),
        )
        .where(
            Call.room_name == message.room_name,
            col(Call.ended_at).is_(None),
            CallParticipant.state == ParticipantState.JOINED,
        )
    )
    async with context.database.connect_autocommit() as connection:
        rows = (await connection.execute(statement)).all()
    sender = next((row for row in rows if row.device_id == device_id), None)
    recipient = next((row for row in rows if row.peer_id == message.peer_id), None)
    if sender is None or recipient is None:
        raise NotInCallError(f"device {device_id} and peer_id {message.peer_id} share no call")
    relayed = message.model_copy(update={"peer_id": sender.peer_id})
    await context.realtime.emit_to_devices(CALL_SIGNAL, relayed, [recipient.device_id])


async def record_pong(context: Context, *, device_id: UUID, call_id: UUID) -> None:
    statement = (
        update(CallParticipant)
        .where(
            col(CallParticipant.call_id) == call_id,
            col(CallParticipant.device_id) == device_id,
            col(CallParticipant.state) == ParticipantState.JOINED,
        )
        .values(unanswered_ping_count=0)
    )
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(statement)
    if result.rowcount == 0:
        raise NotInCallError(f"device {device_id} is not in call {call_id}")
