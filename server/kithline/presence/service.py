from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, exists, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.presence.audience import SELECT_VISIBLE_PRESENCE, list_viewer_ids
from kithline.presence.events import PRESENCE
from kithline.presence.models import Heartbeat, Presence
from kithline.presence.schemas import PresencePublic
from kithline.realtime.connection import Connection

HEARTBEAT_INTERVAL = timedelta(seconds=20)
HEARTBEAT_LIFETIME = 3 * HEARTBEAT_INTERVAL


async def list_visible_presence(session: AsyncSession, user_id: UUID) -> list[PresencePublic]:
    connection = await session.connection()
    rows = await connection.execute(SELECT_VISIBLE_PRESENCE, {"user_id": user_id})
    return [PresencePublic.model_validate(row) for row in rows]


async def record_connect(context: Context, connection: Connection) -> None:
    now = context.clock.now()
    async with context.database.open_session() as session:
        await session.exec(
            insert(Presence)
            .values(user_id=connection.user_id, online=False, last_seen_at=now)
            .on_conflict_do_nothing()
        )
        await session.exec(
            insert(Heartbeat)
            .values(
                socket_id=connection.socket_id,
                user_id=connection.user_id,
                expires_at=now + HEARTBEAT_LIFETIME,
            )
            .on_conflict_do_nothing()
        )
        await _commit_presence(context, session, connection.user_id, seen_at=now)


async def record_disconnect(context: Context, connection: Connection) -> None:
    async with context.database.open_session() as session:
        await session.exec(
            delete(Heartbeat).where(col(Heartbeat.socket_id) == connection.socket_id)
        )
        await _commit_presence(context, session, connection.user_id, seen_at=context.clock.now())


async def record_activity(context: Context, connection: Connection, *, is_active: bool) -> None:
    async with context.database.open_session() as session:
        await session.exec(
            update(Heartbeat)
            .where(col(Heartbeat.socket_id) == connection.socket_id)
            .values(is_active=is_active)
        )
        await _commit_presence(context, session, connection.user_id, seen_at=context.clock.now())


async def renew_heartbeats(context: Context) -> None:
    """Renew this process's sockets, and restore the rows that a database outage let lapse."""
    connections = dict(context.realtime.connections)
    statement = (
        update(Heartbeat)
        .where(col(Heartbeat.socket_id) == any_(literal(list(connections), ARRAY(Text))))
        .values(expires_at=context.clock.now() + HEARTBEAT_LIFETIME)
        .returning(col(Heartbeat.socket_id))
    )
    async with context.database.connect_autocommit() as database_connection:
        renewed_ids = set(await database_connection.scalars(statement))
    for socket_id in connections.keys() - renewed_ids:
        if socket_id in context.realtime.connections:
            await record_connect(context, connections[socket_id])


async def expire_heartbeats(context: Context) -> None:
    """Take the users of a crashed process offline."""
    statement = (
        select(Heartbeat)
        .where(Heartbeat.expires_at <= context.clock.now())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with context.database.open_session() as session:
        while heartbeat := (await session.exec(statement)).first():
            await session.delete(heartbeat)
            seen_at = heartbeat.expires_at - HEARTBEAT_LIFETIME
            await _commit_presence(context, session, heartbeat.user_id, seen_at=seen_at)


async def _commit_presence(
    context: Context, session: AsyncSession, user_id: UUID, *, seen_at: datetime
) -> None:
    """Derive the user's state from their heartbeats, commit, and announce it if it changed."""
    presence = await session.get(Presence, user_id, with_for_update=True, populate_existing=True)
    is_active = exists().where(col(Heartbeat.user_id) == user_id, col(Heartbeat.is_active))
    online = (await session.exec(select(is_active))).one()
    if presence is None or presence.online == online:
        await session.commit()
        return
    presence.online = online
    presence.last_seen_at = max(presence.last_seen_at, seen_at)
    viewer_ids = await list_viewer_ids(session, user_id)
    await session.commit()
    await context.realtime.emit_to_users(
        PRESENCE, PresencePublic.model_validate(presence), viewer_ids
    )
