from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, Generic

from pydantic import BaseModel

from kithline.context import Context
from kithline.errors import ErrorBody
from kithline.realtime.connection import Connection
from kithline.realtime.hub import PayloadT, ServerEvent

EventHandler = Callable[[Context, Connection, PayloadT], Awaitable[BaseModel | None]]
ErrorHandler = Callable[[Context, Connection, object, ErrorBody], Awaitable[None]]
ConnectionHook = Callable[[Context, Connection], Awaitable[None]]


@dataclass(frozen=True)
class ClientEvent(Generic[PayloadT]):
    name: str
    payload_model: type[PayloadT]
    handle: EventHandler[PayloadT]
    handle_error: ErrorHandler | None


class EventRouter:
    """A domain's Socket.IO events: the counterpart of FastAPI's APIRouter."""

    def __init__(self) -> None:
        self.server_events: list[ServerEvent[Any]] = []
        self.client_events: list[ClientEvent[Any]] = []
        self.connect_hooks: list[ConnectionHook] = []
        self.disconnect_hooks: list[ConnectionHook] = []

    def declare(self, name: str, payload_model: type[PayloadT]) -> ServerEvent[PayloadT]:
        """Declare an event that the server emits, and publish its payload in the OpenAPI file."""
        event = ServerEvent(name, payload_model)
        self.server_events.append(event)
        return event

    def on(
        self, name: str, payload_model: type[PayloadT], *, on_error: ErrorHandler | None = None
    ) -> Callable[[EventHandler[PayloadT]], EventHandler[PayloadT]]:
        """Handle a client's event.

        The acknowledgement is the returned model, `{}` for None, or `{error}` after a failure.
        `on_error` also receives each failure, with the unvalidated payload.
        """

        def register(handler: EventHandler[PayloadT]) -> EventHandler[PayloadT]:
            self.client_events.append(ClientEvent(name, payload_model, handler, on_error))
            return handler

        return register

    def on_connect(self, hook: ConnectionHook) -> ConnectionHook:
        self.connect_hooks.append(hook)
        return hook

    def on_disconnect(self, hook: ConnectionHook) -> ConnectionHook:
        self.disconnect_hooks.append(hook)
        return hook
