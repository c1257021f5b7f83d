import logging
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

import socketio
from pydantic import BaseModel

from kithline.realtime.connection import Connection
from kithline.realtime.local_manager import LocalManager
from kithline.realtime.packets import ModelPacket
from kithline.realtime.redis_manager import BufferedRedisManager

MAX_EVENT_BYTES = 128 * 1024
# The app opens one. The others are those that a change of network left half-open.
MAX_SOCKETS_PER_DEVICE = 5

# Below this level, python-socketio logs the contents of packets.
library_logger = logging.getLogger("socketio")
library_logger.setLevel(logging.WARNING)

PayloadT = TypeVar("PayloadT", bound=BaseModel)


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    """An event that the server emits. Create it with `EventRouter.declare`."""

    name: str
    payload_model: type[PayloadT]


class RealtimeHub:
    """Emits events to sockets, in any process when Redis is configured."""

    def __init__(self, *, redis_url: str | None) -> None:
        self._redis_manager = BufferedRedisManager(redis_url) if redis_url else None
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # Concurrent handlers would store one client's messages out of order.
            async_handlers=False,
            max_http_buffer_size=MAX_EVENT_BYTES,
            # Sockets authenticate with a token and not a cookie, so the origin grants nothing.
            cors_allowed_origins="*",
            logger=library_logger,
            engineio_logger=library_logger,
            serializer=ModelPacket,
            client_manager=self._redis_manager or LocalManager(),
        )
        # The sockets of this process only, by socket id.
        self.connections: dict[str, Connection] = {}

    async def close(self) -> None:
        await self.server.shutdown()
        if self._redis_manager:
            await self._redis_manager.close()

    async def add_connection(self, connection: Connection) -> None:
        """Also close the device's oldest sockets on this process, past MAX_SOCKETS_PER_DEVICE."""
        self.connections[connection.socket_id] = connection
        await self.server.enter_room(connection.socket_id, f"user:{connection.user_id}")
        await self.server.enter_room(connection.socket_id, f"device:{connection.device_id}")
        socket_ids = self.list_local_socket_ids([connection.device_id])
        await self.disconnect(socket_ids[:-MAX_SOCKETS_PER_DEVICE])

    def list_local_socket_ids(self, device_ids: Iterable[UUID]) -> list[str]:
        """Each device's sockets are listed oldest first."""
        return [
            socket_id
            for device_id in device_ids
            for socket_id, _ in self.server.manager.get_participants("/", f"device:{device_id}")
        ]

    async def disconnect(self, socket_ids: Iterable[str]) -> None:
        for socket_id in socket_ids:
            await self.server.disconnect(socket_id)

    async def emit_to_users(
        self,
        event: ServerEvent[PayloadT],
        payload: PayloadT,
        user_ids: Iterable[UUID],
        *,
        skip_socket_id: str | None = None,
    ) -> None:
        rooms = [f"user:{user_id}" for user_id in user_ids]
        await self._emit(event, payload, rooms, skip_sid=skip_socket_id)

    async def emit_to_devices(
        self, event: ServerEvent[PayloadT], payload: PayloadT, device_ids: Iterable[UUID]
    ) -> None:
        await self._emit(event, payload, [f"device:{device_id}" for device_id in device_ids])

    async def emit_to_connection(
        self, event: ServerEvent[PayloadT], payload: PayloadT, connection: Connection
    ) -> None:
        await self._emit(event, payload, [connection.socket_id], ignore_queue=True)

    async def _emit(
        self, event: ServerEvent[PayloadT], payload: PayloadT, rooms: list[str], **options: object
    ) -> None:
        # python-socketio broadcasts to all clients when "to" is empty.
        if rooms:
            await self.server.emit(event.name, payload, to=rooms, **options)
