from kithline.auth.authentication import authenticate_access_token
from kithline.context import Context
from kithline.errors import UnauthorizedError
from kithline.realtime.connection import Connection
from kithline.realtime.router import EventRouter
from kithline.schemas import Schema

handlers = EventRouter()


class ConnectionPing(Schema):
    pass


class ConnectionRenewal(Schema):
    token: str


@handlers.on("connection:ping", ConnectionPing)
async def acknowledge_ping(context: Context, connection: Connection, ping: ConnectionPing) -> None:
    """Lets a client that returns to the foreground detect a dead socket at once."""


@handlers.on("connection:renew", ConnectionRenewal)
async def renew_connection(
    context: Context, connection: Connection, renewal: ConnectionRenewal
) -> None:
    """Keeps the socket open past the expiry of the token that opened it."""
    identity = await authenticate_access_token(context, renewal.token)
    if identity.device_id != connection.device_id:
        raise UnauthorizedError("token belongs to another device", code="invalid_token")
    connection.token_expires_at = identity.expires_at
