from kithline.calls import service
from kithline.calls.schemas import CallMediaUpdate, CallReference, CallSignal, JoinedCall
from kithline.calls.signalling import record_pong, relay_signal
from kithline.context import Context
from kithline.realtime.connection import Connection
from kithline.realtime.router import EventRouter

handlers = EventRouter()


@handlers.on("call:accept", CallReference)
async def handle_accept(
    context: Context, connection: Connection, payload: CallReference
) -> JoinedCall:
    async with context.database.open_session() as session:
        return await service.accept_call(
            context,
            session,
            user_id=connection.user_id,
            device_id=connection.device_id,
            call_id=payload.call_id,
        )


@handlers.on("call:decline", CallReference)
async def handle_decline(context: Context, connection: Connection, payload: CallReference) -> None:
    async with context.database.open_session() as session:
        await service.decline_call(
            context, session, user_id=connection.user_id, call_id=payload.call_id
        )


@handlers.on("call:media", CallMediaUpdate)
async def handle_media(context: Context, connection: Connection, payload: CallMediaUpdate) -> None:
    async with context.database.open_session() as session:
        await service.update_media(
            context,
            session,
            user_id=connection.user_id,
            device_id=connection.device_id,
            update=payload,
        )


@handlers.on("call:signal", CallSignal)
async def handle_signal(context: Context, connection: Connection, payload: CallSignal) -> None:
    await relay_signal(context, device_id=connection.device_id, message=payload)


@handlers.on("call:pong", CallReference)
async def handle_pong(context: Context, connection: Connection, payload: CallReference) -> None:
    await record_pong(context, device_id=connection.device_id, call_id=payload.call_id)
