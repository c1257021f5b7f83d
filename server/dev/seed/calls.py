from datetime import timedelta
from uuid import UUID

from dev.seed.chat_builder import create_past_context, open_direct_chat
from dev.seed.people import People
from kithline.calls.models import Call, CallMedia, CallParticipant, CallState, ParticipantState
from kithline.context import Context
from kithline.conversations.models import Conversation
from kithline.messages.system_lines import add_missed_call_line
from kithline.profiles.models import Profile
from kithline.receipts.schemas import ReceiptCreate
from kithline.receipts.service import record_receipt

CALLEE_STATES = {
    CallState.ENDED: ParticipantState.LEFT,
    CallState.MISSED: ParticipantState.MISSED,
    CallState.DECLINED: ParticipantState.DECLINED,
}


async def add_past_call(
    context: Context,
    caller: Profile,
    callee: Profile,
    media: CallMedia,
    state: CallState,
    duration: timedelta,
) -> UUID:
    """Store a call that started at the time of `context`, and return its conversation's id."""
    chat = await open_direct_chat(context, caller, callee)
    started_at = context.clock.now()
    call = Call(
        conversation_id=chat.id,
        started_by=caller.id,
        media=media,
        state=state,
        started_at=started_at,
        answered_at=started_at if state is CallState.ENDED else None,
        ended_at=started_at + duration,
        ring_expires_at=None,
        ping_due_at=started_at,
    )
    async with context.database.open_session() as session:
        session.add(call)
        await session.flush()
        session.add_all(
            CallParticipant(call_id=call.id, user_id=person.id, state=outcome, joined_at=joined_at)
            for person, outcome, joined_at in (
                (caller, ParticipantState.LEFT, started_at),
                (callee, CALLEE_STATES[state], call.answered_at),
            )
        )
        await session.commit()
    return chat.id


async def add_read_missed_call(context: Context, caller: Profile, callee: Profile) -> None:
    conversation_id = await add_past_call(
        context, caller, callee, CallMedia.AUDIO, CallState.MISSED, timedelta(seconds=45)
    )
    async with context.database.open_session() as session:
        await add_missed_call_line(
            context, session, conversation_id=conversation_id, caller_id=caller.id, media="audio"
        )
        await session.commit()
        sequence = (await session.get_one(Conversation, conversation_id)).last_sequence
    receipt = ReceiptCreate(conversation_id=conversation_id, sequence=sequence)
    await record_receipt(context, receipt, user_id=callee.id, is_read=True)


async def seed_calls(context: Context, people: People) -> None:
    ana = people.ana
    await add_read_missed_call(create_past_context(context, timedelta(hours=24)), people.sofia, ana)
    for hours_ago, caller, callee, media, state, minutes in (
        (3, ana, people.daniel, CallMedia.VIDEO, CallState.ENDED, 12),
        (50, people.carmen, ana, CallMedia.VIDEO, CallState.ENDED, 41),
        (75, ana, people.james, CallMedia.AUDIO, CallState.DECLINED, 0),
        (98, people.daniel, ana, CallMedia.AUDIO, CallState.DECLINED, 0),
        (220, people.james, ana, CallMedia.AUDIO, CallState.ENDED, 3),
    ):
        past_context = create_past_context(context, timedelta(hours=hours_ago))
        await add_past_call(past_context, caller, callee, media, state, timedelta(minutes=minutes))
