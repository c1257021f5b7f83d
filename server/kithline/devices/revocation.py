from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.database import run_after_commit
from kithline.devices.models import Device
from kithline.sql import is_any_of


async def revoke_devices(
    context: Context, session: AsyncSession, condition: ColumnElement[bool]
) -> list[UUID]:
    """Delete the matching devices, close their sockets after commit, and return their ids."""
    statement = delete(Device).where(condition).returning(col(Device.id), col(Device.socket_id))
    rows = (await session.exec(statement)).all()
    device_ids = [device_id for device_id, _ in rows]
    socket_ids = {socket_id for _, socket_id in rows if socket_id}
    socket_ids.update(context.realtime.list_local_socket_ids(device_ids))
    run_after_commit(session, partial(context.realtime.disconnect, socket_ids))
    return device_ids


async def disconnect_unauthorized_sockets(context: Context) -> None:
    """Close this process's sockets whose token expired, or whose revocation Redis dropped."""
    connections = list(context.realtime.connections.values())
    if not connections:
        return
    device_ids = {connection.device_id for connection in connections}
    async with context.database.open_session() as session:
        live_ids = set(
            await session.exec(select(Device.id).where(is_any_of(Device.id, device_ids)))
        )
    now = context.clock.now()
    await context.realtime.disconnect(
        connection.socket_id
        for connection in connections
        if connection.token_expires_at <= now or connection.device_id not in live_ids
    )


async def delete_expired_devices(context: Context) -> None:
    """A device whose refresh token has expired must stop receiving pushes."""
    lifetime = timedelta(seconds=context.settings.refresh_token_lifetime_seconds)
    async with context.database.open_session() as session:
        is_expired = col(Device.last_active_at) <= context.clock.now() - lifetime
        await revoke_devices(context, session, is_expired)
        await session.commit()
