from datetime import timedelta

from dev.seed.people import People
from kithline.calls.models import Call, CallMedia, CallParticipant, CallState, ParticipantState
from kithline.context import Context
from kithline.conversations.direct import get_or_create_direct_conversations

CALLEE_STATES = {
    CallState.ENDED: ParticipantState.LEFT,
    CallState.MISSED: ParticipantState.MISSED,
    CallState.DECLINED: ParticipantState.DECLINED,
}
RING_DURATION = timedelta(seconds=8)


async def seed_calls(context: Context, people: People) -> None:
    audio, video = CallMedia.AUDIO, CallMedia.VIDEO
    # Caller, callee, media, outcome, hours ago, seconds of conversation.
    history = [
        (people.ana, people.daniel, video, CallState.ENDED, 3, 728),
        (people.sofia, people.ana, audio, CallState.MISSED, 22, 0),
        (people.carmen, people.ana, video, CallState.ENDED, 50, 2467),
        (people.ana, people.james, audio, CallState.MISSED, 75, 0),
        (people.daniel, people.ana, audio, CallState.DECLINED, 98, 0),
        (people.james, people.ana, audio, CallState.ENDED, 220, 194),
    ]
    async with context.database.open_session() as session:
        for caller, callee, media, state, hours_ago, duration_seconds in history:
            conversation_ids = await get_or_create_direct_conversations(
                context, session, user_id=caller.id, peer_ids=[callee.id]
            )
            started_at = context.clock.now() - timedelta(hours=hours_ago)
            answered_at = started_at + RING_DURATION if state is CallState.ENDED else None
            call = Call(
                conversation_id=conversation_ids[callee.id],
                started_by=caller.id,
                media=media,
                state=state,
                started_at=started_at,
                answered_at=answered_at,
                ended_at=started_at + RING_DURATION + timedelta(seconds=duration_seconds),
                ring_expires_at=None,
                ping_due_at=started_at,
            )
            session.add(call)
            await session.flush()
            for profile, participant_state, joined_at in (
                (caller, ParticipantState.LEFT, started_at),
                (callee, CALLEE_STATES[state], answered_at),
            ):
                session.add(
                    CallParticipant(
                        call_id=call.id,
                        user_id=profile.id,
                        state=participant_state,
                        joined_at=joined_at,
                    )
                )
        await session.commit()
