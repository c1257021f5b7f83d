"""Creates a call, and decides whose phones ring."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import list_blocker_ids
from kithline.calls.events import CALL_RING
from kithline.calls.models import Call, CallMedia, CallParticipant, ParticipantState
from kithline.calls.queries import list_busy_user_ids
from kithline.calls.schemas import CallPublic, CallPushData
from kithline.calls.serialization import serialize_call
from kithline.calls.state_machine import PING_INTERVAL, CallStateMachine
from kithline.calls.transition import list_user_ids, publish_change
from kithline.context import Context
from kithline.conversations.access import LockedConversation
from kithline.conversations.models import ConversationKind, Membership
from kithline.database import run_after_commit
from kithline.devices.models import Device
from kithline.push.notification import Channel, Notification
from kithline.push.rendering import PRIVATE_TITLE


async def get_callee_states(
    session: AsyncSession, callees: list[Membership], *, caller_id: UUID, is_group: bool
) -> dict[UUID, ParticipantState]:
    """Members who muted a group are left out: they are not called, and can still join."""
    callee_ids = [callee.user_id for callee in callees if not (is_group and callee.muted)]
    states = dict.fromkeys(callee_ids, ParticipantState.RINGING)
    states |= dict.fromkeys(await list_busy_user_ids(session, callee_ids), ParticipantState.BUSY)
    if not is_group:
        blocker_ids = await list_blocker_ids(session, blocked_id=caller_id, among=callee_ids)
        states |= dict.fromkeys(blocker_ids, ParticipantState.HIDDEN)
    return states


def build_notification(call: Call, payload: CallPublic, device: Device) -> Notification:
    caller = next(profile for profile in payload.profiles if profile.id == call.started_by)
    title = PRIVATE_TITLE if device.hide_previews else payload.group_title or caller.display_name
    body = f"Incoming {call.media} call"
    return Notification(
        title=title,
        body=body,
        private_body=body,
        data=CallPushData(call_id=call.id, media=call.media, title=title),
        channel=Channel.CALLS,
        expires_at=call.ring_expires_at,
        is_incoming_call=True,
    )


async def create_call(
    context: Context,
    session: AsyncSession,
    locked: LockedConversation,
    *,
    user_id: UUID,
    device_id: UUID,
    media: CallMedia,
) -> tuple[CallStateMachine, CallParticipant]:
    """The caller commits."""
    now = context.clock.now()
    call = Call(
        conversation_id=locked.conversation.id,
        started_by=user_id,
        media=media,
        started_at=now,
        ring_expires_at=now + timedelta(seconds=context.settings.call_ring_timeout_seconds),
        ping_due_at=now + PING_INTERVAL,
    )
    session.add(call)
    await session.flush()

    callees = [member for member in locked.memberships.values() if member.user_id != user_id]
    is_group = locked.conversation.kind is ConversationKind.GROUP
    states = await get_callee_states(session, callees, caller_id=user_id, is_group=is_group)
    machine = CallStateMachine(
        call=call,
        participants=[
            CallParticipant(call_id=call.id, user_id=callee_id, state=state)
            for callee_id, state in states.items()
        ],
        member_ids=set(locked.memberships),
        is_group=is_group,
        now=now,
    )
    caller = machine.join(user_id=user_id, device_id=device_id)
    ringing_ids = list_user_ids(machine, ParticipantState.RINGING)
    await publish_change(context, session, machine, recipient_ids=machine.member_ids - ringing_ids)
    payload = await serialize_call(session, machine)

    async def ring_callees() -> None:
        unmuted_ids = ringing_ids - {callee.user_id for callee in callees if callee.muted}
        context.push.enqueue(unmuted_ids, lambda device: build_notification(call, payload, device))
        await context.realtime.emit_to_users(CALL_RING, payload, ringing_ids)

    run_after_commit(session, ring_callees)
    return machine, caller
