from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from kithline.calls.models import Call, CallMedia, CallParticipant, CallState, ParticipantState
from kithline.calls.state_machine import CallStateMachine
from kithline.errors import DomainError

NOW = datetime(2027, 1, 12, tzinfo=UTC)
NEXT_STATES = {
    CallState.RINGING: {CallState.ACTIVE, CallState.MISSED, CallState.DECLINED},
    CallState.ACTIVE: {CallState.ENDED},
}


def join_call(machine, index):
    """Member `index` uses that number as both user id and device id."""
    machine.call.revision += 1
    return machine.join(user_id=UUID(int=index), device_id=UUID(int=index))


def create_machine(*, member_count):
    call = Call(
        conversation_id=uuid4(),
        started_by=UUID(int=0),
        media=CallMedia.VIDEO,
        started_at=NOW,
        ring_expires_at=NOW + timedelta(seconds=45),
        ping_due_at=NOW,
    )
    machine = CallStateMachine(
        call=call,
        participants=[
            CallParticipant(call_id=call.id, user_id=UUID(int=i), state=ParticipantState.RINGING)
            for i in range(1, member_count)
        ],
        member_ids={UUID(int=index) for index in range(member_count)},
        is_group=member_count > 2,
        now=NOW,
    )
    join_call(machine, 0)
    return machine


def create_full_machine(*, member_count):
    machine = create_machine(member_count=member_count)
    for index in range(1, member_count):
        join_call(machine, index)
    return machine


def test_joiners_after_the_eighth_are_audio_only():
    machine = create_full_machine(member_count=10)

    slots = [machine.has_video_slot(each) for each in machine.list_joined()]

    assert slots == [True] * 8 + [False] * 2


def test_freed_video_slot_passes_to_the_earliest_audio_only_participant():
    machine = create_full_machine(member_count=10)

    machine.leave(device_id=UUID(int=3))

    assert machine.has_video_slot(machine.find_participant(UUID(int=8)))
    assert not machine.has_video_slot(machine.find_participant(UUID(int=9)))


def test_audio_only_participant_cannot_turn_the_camera_on():
    machine = create_full_machine(member_count=9)

    machine.set_media(device_id=UUID(int=8), is_muted=False, is_camera_on=True)

    assert not machine.find_participant(UUID(int=8)).is_camera_on


def apply_step(machine, action, index):
    if action == "wait":
        machine.now += timedelta(seconds=15)
        machine.expire()
        machine.start_ping()
    elif action == "decline":
        machine.decline(user_id=UUID(int=index))
    elif action == "leave":
        machine.leave(device_id=UUID(int=index))
    else:
        with suppress(DomainError):
            join_call(machine, index)


@settings(derandomize=True, deadline=None, max_examples=200)
@given(
    member_count=st.integers(2, 4),
    steps=st.lists(
        st.tuples(st.sampled_from(["join", "decline", "leave", "wait"]), st.integers(0, 3))
    ),
)
def test_any_sequence_of_actions_follows_the_specified_transitions(member_count, steps):
    machine = create_machine(member_count=member_count)

    for action, index in steps:
        previous = machine.call.state
        apply_step(machine, action, index)

        assert machine.call.state in {previous, *NEXT_STATES.get(previous, ())}
        assert machine.is_live == (machine.call.state in NEXT_STATES)
        assert machine.is_live == bool(machine.list_joined())
        assert machine.is_live or not machine.list_participants(ParticipantState.RINGING)
