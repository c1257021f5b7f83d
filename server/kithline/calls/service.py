from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calls.errors import InCallElsewhereError
from kithline.calls.models import Call, CallMedia, CallParticipant, ParticipantState
from kithline.calls.queries import (
    find_live_call,
    get_visible_call,
    load_state_machine,
    select_visible_calls,
)
from kithline.calls.ringing import create_call
from kithline.calls.schemas import CallMediaUpdate, CallPublic, JoinedCall
from kithline.calls.serialization import serialize_call
from kithline.calls.state_machine import CallStateMachine
from kithline.calls.transition import change_call
from kithline.calls.turn import create_ice_servers
from kithline.context import Context
from kithline.conversations.access import get_membership, lock_conversation
from kithline.messages.sending import check_write_access
from kithline.rate_limits.limiter import WindowLimit

JOIN_LIMIT = WindowLimit(name="call_joins", max_count=60, period=timedelta(minutes=10))


async def start_call(
    context: Context,
    session: AsyncSession,
    *,
    user_id: UUID,
    device_id: UUID,
    conversation_id: UUID,
    media: CallMedia,
) -> JoinedCall:
    """Join the conversation's live call if it has one, so that crossed calls become one."""
    await get_membership(session, conversation_id=conversation_id, user_id=user_id)
    await prepare_to_join(
        context, session, user_id=user_id, device_id=device_id, conversation_id=conversation_id
    )
    locked = await lock_conversation(session, conversation_id)
    await check_write_access(session, locked, user_id)
    participant = None
    if call := await find_live_call(session, conversation_id):
        async with change_call(context, session, call) as machine:
            if machine.is_live:
                participant = machine.join(user_id=user_id, device_id=device_id)
    if participant is None:
        machine, participant = await create_call(
            context, session, locked, user_id=user_id, device_id=device_id, media=media
        )
    return await commit_join(context, session, machine, user_id, participant.peer_id)


async def accept_call(
    context: Context, session: AsyncSession, *, user_id: UUID, device_id: UUID, call_id: UUID
) -> JoinedCall:
    call = await get_visible_call(session, call_id=call_id, user_id=user_id)
    await prepare_to_join(
        context, session, user_id=user_id, device_id=device_id, conversation_id=call.conversation_id
    )
    async with change_call(context, session, call) as machine:
        participant = machine.join(user_id=user_id, device_id=device_id)
    return await commit_join(context, session, machine, user_id, participant.peer_id)


async def decline_call(
    context: Context, session: AsyncSession, *, user_id: UUID, call_id: UUID
) -> None:
    call = await get_visible_call(session, call_id=call_id, user_id=user_id)
    async with change_call(context, session, call) as machine:
        machine.decline(user_id=user_id)
    await session.commit()


async def leave_call(
    context: Context, session: AsyncSession, *, user_id: UUID, device_id: UUID, call_id: UUID
) -> None:
    call = await get_visible_call(session, call_id=call_id, user_id=user_id)
    async with change_call(context, session, call) as machine:
        machine.leave(device_id=device_id)
    await session.commit()


async def update_media(
    context: Context,
    session: AsyncSession,
    *,
    user_id: UUID,
    device_id: UUID,
    update: CallMediaUpdate,
) -> None:
    call = await get_visible_call(session, call_id=update.call_id, user_id=user_id)
    async with change_call(context, session, call) as machine:
        machine.set_media(
            device_id=device_id, is_muted=update.is_muted, is_camera_on=update.is_camera_on
        )
    await session.commit()


async def get_call(
    context: Context, session: AsyncSession, *, user_id: UUID, call_id: UUID
) -> CallPublic:
    call = await get_visible_call(session, call_id=call_id, user_id=user_id)
    return await serialize_call(session, await load_state_machine(context, session, call))


async def list_live_calls(
    context: Context, session: AsyncSession, *, user_id: UUID
) -> list[CallPublic]:
    calls = await session.exec(select_visible_calls(user_id).where(col(Call.ended_at).is_(None)))
    return [
        await serialize_call(session, await load_state_machine(context, session, call))
        for call in calls.all()
    ]


async def prepare_to_join(
    context: Context,
    session: AsyncSession,
    *,
    user_id: UUID,
    device_id: UUID,
    conversation_id: UUID,
) -> None:
    """Keep a user in one call at a time."""
    select_other_call = (
        select(Call.id, CallParticipant.device_id)
        .join(CallParticipant, col(CallParticipant.call_id) == Call.id)
        .where(
            CallParticipant.user_id == user_id,
            CallParticipant.state == ParticipantState.JOINED,
            Call.conversation_id != conversation_id,
        )
    )
    for call_id, joined_device_id in (await session.exec(select_other_call)).all():
        # This device is no longer in that call: it crashed, or hung up while offline.
        if joined_device_id == device_id:
            async with change_call(context, session, await session.get_one(Call, call_id)) as other:
                other.leave(device_id=device_id)
            await session.commit()
    # The limiter locks the user until the commit, so two devices cannot both pass the check below.
    await context.rate_limiter.consume_window(session, JOIN_LIMIT, user_id)
    if (await session.exec(select_other_call)).first():
        raise InCallElsewhereError(f"user_id {user_id} is in a call on another device")


async def commit_join(
    context: Context, session: AsyncSession, machine: CallStateMachine, user_id: UUID, peer_id: UUID
) -> JoinedCall:
    call = await serialize_call(session, machine)
    await session.commit()
    ice_servers = create_ice_servers(context.settings, user_id=user_id, now=machine.now)
    return JoinedCall(**dict(call), peer_id=peer_id, ice_servers=ice_servers)
