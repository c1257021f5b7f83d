"""Stores what the state machine changed, and announces it after the commit."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import list_blocker_ids
from kithline.calls.events import CALL_STATE
from kithline.calls.models import Call, CallState, ParticipantState
from kithline.calls.queries import load_state_machine
from kithline.calls.serialization import serialize_call
from kithline.calls.state_machine import CallStateMachine
from kithline.context import Context
from kithline.conversations.access import lock_conversation
from kithline.database import run_after_commit
from kithline.errors import NotFoundError
from kithline.messages.system_lines import add_missed_call_line


def get_participant_snapshot(machine: CallStateMachine) -> dict[UUID | None, object]:
    return {
        each.user_id or each.id: (each.state, each.peer_id, each.is_muted, each.is_camera_on)
        for each in machine.participants
    }


def get_summary(machine: CallStateMachine) -> object:
    """What members outside the call see of it."""
    return machine.call.state, [participant.id for participant in machine.list_joined()]


def list_user_ids(machine: CallStateMachine, state: ParticipantState) -> set[UUID]:
    return {each.user_id for each in machine.list_participants(state) if each.user_id}


@asynccontextmanager
async def change_call(
    context: Context, session: AsyncSession, call: Call
) -> AsyncIterator[CallStateMachine]:
    """Yield the call's state machine under the conversation's row lock. The caller commits."""
    # The system line of a missed call needs this lock anyway, and one lock cannot deadlock.
    await lock_conversation(session, call.conversation_id)
    if await session.get(Call, call.id, populate_existing=True) is None:
        raise NotFoundError(f"call_id {call.id} was not found")
    machine = await load_state_machine(context, session, call)
    was_live, old_summary, old_snapshot = (
        machine.is_live,
        get_summary(machine),
        get_participant_snapshot(machine),
    )
    machine.expire()

    yield machine

    changed_ids = {
        key
        for key, value in get_participant_snapshot(machine).items()
        if old_snapshot.get(key) != value
    }
    if not changed_ids:
        return
    is_summary_changed = get_summary(machine) != old_summary
    # A mute or a decline in a group of 256 concerns only the participants and that member.
    affected_ids = changed_ids | list_user_ids(machine, ParticipantState.JOINED)
    recipient_ids = machine.member_ids if is_summary_changed else machine.member_ids & affected_ids
    await publish_change(context, session, machine, recipient_ids=recipient_ids, was_live=was_live)


async def publish_change(
    context: Context,
    session: AsyncSession,
    machine: CallStateMachine,
    *,
    recipient_ids: set[UUID],
    was_live: bool = True,
) -> None:
    call = machine.call
    call.revision += 1
    session.add_all(machine.participants)
    hidden_ids = list_user_ids(machine, ParticipantState.HIDDEN)
    payload = await serialize_call(session, machine)
    run_after_commit(
        session,
        lambda: context.realtime.emit_to_users(CALL_STATE, payload, recipient_ids - hidden_ids),
    )
    if was_live and call.state is CallState.MISSED:
        await add_missed_call_line(
            context,
            session,
            conversation_id=call.conversation_id,
            caller_id=call.started_by,
            media=call.media.value,
            withheld=bool(hidden_ids) or await is_caller_blocked(session, machine),
        )


async def is_caller_blocked(session: AsyncSession, machine: CallStateMachine) -> bool:
    """The callee of a direct call can block the caller after the ringing has started."""
    caller_id = machine.call.started_by
    if machine.is_group or caller_id is None:
        return False
    return bool(await list_blocker_ids(session, blocked_id=caller_id, among=machine.member_ids))
