from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calls.models import ParticipantState
from kithline.calls.schemas import CallParticipantPublic, CallPublic
from kithline.calls.state_machine import CallStateMachine
from kithline.conversations.models import Conversation
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic


def convert_to_milliseconds(duration: timedelta) -> int:
    return max(0, duration // timedelta(milliseconds=1))


async def serialize_call(session: AsyncSession, machine: CallStateMachine) -> CallPublic:
    call, now = machine.call, machine.now
    conversation = await session.get_one(Conversation, call.conversation_id)
    joined = machine.list_joined()
    profile_ids = [call.started_by, *(participant.user_id for participant in joined)]
    profiles = await session.exec(select(Profile).where(col(Profile.id).in_(profile_ids)))
    ringing = machine.list_participants(ParticipantState.RINGING, ParticipantState.HIDDEN)
    return CallPublic(
        id=call.id,
        conversation_id=call.conversation_id,
        group_title=conversation.title,
        started_by=call.started_by,
        media=call.media,
        state=call.state,
        room_name=call.room_name,
        revision=call.revision,
        started_at=call.started_at,
        ended_at=call.ended_at,
        ring_remaining_ms=convert_to_milliseconds((call.ring_expires_at or now) - now),
        duration_ms=(
            convert_to_milliseconds((call.ended_at or now) - call.answered_at)
            if call.answered_at
            else None
        ),
        is_callee_busy=not machine.is_group
        and bool(machine.list_participants(ParticipantState.BUSY)),
        ringing_user_ids=[
            each.user_id for each in ringing if each.user_id and call.ring_expires_at
        ],
        participants=[
            CallParticipantPublic(
                user_id=participant.user_id,
                peer_id=participant.peer_id,
                has_video_slot=machine.has_video_slot(participant),
                is_muted=participant.is_muted,
                is_camera_on=participant.is_camera_on,
            )
            for participant in joined
        ],
        profiles=[ProfilePublic.model_validate(profile) for profile in profiles],
    )
