"""Authenticates sockets and routes their events to the domains' handlers."""

import logging
from collections.abc import Iterable, Sequence
from functools import partial
from typing import Any

from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from kithline.auth.authentication import authenticate_socket
from kithline.context import Context
from kithline.error_handlers import convert_exception
from kithline.errors import convert_validation_errors
from kithline.realtime.connection import Connection
from kithline.realtime.router import ClientEvent, ConnectionHook, EventRouter
from kithline.realtime.throttle import EventThrottle

logger = logging.getLogger(__name__)


class Gateway:
    def __init__(self, context: Context, routers: Sequence[EventRouter]) -> None:
        self._context = context
        self._connect_hooks = [hook for router in routers for hook in router.connect_hooks]
        self._disconnect_hooks = [hook for router in routers for hook in router.disconnect_hooks]
        self._events = [event for router in routers for event in router.client_events]

    def register_handlers(self) -> None:
        server = self._context.realtime.server
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)
        for event in self._events:
            server.on(event.name, partial(self._handle_event, event))

    async def _handle_connect(self, socket_id: str, environ: object, auth: object) -> None:
        # python-socketio also calls these two handlers for a client's event of the same name.
        if socket_id in self._context.realtime.connections:
            return
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            connection = await self._authenticate(socket_id, token)
        except Exception as error:
            body = convert_exception(error, operation="connect").body
            raise SocketRefusedError(body.code, body.model_dump(exclude_none=True)) from None
        await self._context.realtime.add_connection(connection)
        await self._run_hooks(self._connect_hooks, connection)

    async def _authenticate(self, socket_id: str, token: object) -> Connection:
        identity = await authenticate_socket(self._context, token, socket_id=socket_id)
        return Connection(
            socket_id=socket_id,
            user_id=identity.user_id,
            device_id=identity.device_id,
            token_expires_at=identity.expires_at,
            throttle=EventThrottle(
                events_per_second=self._context.settings.socket_events_per_second,
                burst_size=self._context.settings.socket_event_burst,
                full_at=self._context.clock.now(),
            ),
        )

    async def _handle_disconnect(self, socket_id: str, reason: str) -> None:
        realtime = self._context.realtime
        if realtime.server.manager.is_connected(socket_id, "/"):
            return
        if connection := realtime.connections.pop(socket_id, None):
            await self._run_hooks(self._disconnect_hooks, connection)

    async def _run_hooks(self, hooks: Iterable[ConnectionHook], connection: Connection) -> None:
        for hook in hooks:
            try:
                await hook(self._context, connection)
            except Exception:
                logger.exception("Connection hook %s failed", hook.__name__)

    async def _handle_event(
        self, event: ClientEvent[Any], socket_id: str, data: object = None, *_: object
    ) -> BaseModel | dict[str, Any]:
        connection = self._context.realtime.connections[socket_id]
        try:
            connection.throttle.consume_token(self._context.clock.now())
            result = await event.handle(self._context, connection, parse_payload(event, data))
        except Exception as error:
            body = convert_exception(error, operation=event.name).body
            if event.handle_error:
                await event.handle_error(self._context, connection, data, body)
            return {"error": body.model_dump(exclude_none=True)}
        return result or {}


def parse_payload(event: ClientEvent[Any], data: object) -> object:
    try:
        return event.payload_model.model_validate(data)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None
