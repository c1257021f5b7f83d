from sqlalchemy import bindparam
from sqlmodel import col, select, update

from kithline.auth.tokens import Identity, decode_token
from kithline.context import Context
from kithline.devices.models import Device, RemoteSignOut
from kithline.errors import UnauthorizedError
from kithline.profiles.models import Profile

SELECT_DEVICE_ID = select(Device.id).where(col(Device.id) == bindparam("device_id"))


async def authenticate_access_token(context: Context, token: object) -> Identity:
    """Verify the token, and that its device is still signed in."""
    identity = decode_token(context, token, "access")
    async with context.database.connect_autocommit() as connection:
        device_id = await connection.scalar(SELECT_DEVICE_ID, {"device_id": identity.device_id})
    if device_id is None:
        raise await get_missing_device_error(context, identity)
    return identity


async def authenticate_socket(context: Context, token: object, *, socket_id: str) -> Identity:
    """Also record `socket_id`, so that any process can close the socket on revocation."""
    identity = decode_token(context, token, "access")
    statement = (
        update(Device)
        .where(col(Device.id) == identity.device_id)
        .values(socket_id=socket_id, last_active_at=context.clock.now())
    )
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(statement)
    if result.rowcount == 0:
        raise await get_missing_device_error(context, identity)
    return identity


async def get_missing_device_error(context: Context, identity: Identity) -> UnauthorizedError:
    """The app erases the account's local data on account_deleted and device_revoked only."""
    async with context.database.connect_autocommit() as connection:
        if not await connection.scalar(select(Profile.id).where(Profile.id == identity.user_id)):
            return UnauthorizedError("the account was deleted", code="account_deleted")
        if await connection.scalar(
            select(RemoteSignOut.device_id).where(RemoteSignOut.device_id == identity.device_id)
        ):
            return UnauthorizedError("the device was signed out remotely", code="device_revoked")
    return UnauthorizedError("the device is signed out", code="signed_out")
