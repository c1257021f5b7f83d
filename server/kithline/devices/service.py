from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.auth.tokens import Identity
from kithline.context import Context
from kithline.devices.models import Device, RemoteSignOut
from kithline.devices.push_tokens import clear_previous_device_tokens
from kithline.devices.revocation import revoke_devices
from kithline.devices.schemas import DevicePublic, DeviceUpdate
from kithline.errors import NotFoundError


async def list_devices(session: AsyncSession, identity: Identity) -> list[DevicePublic]:
    """The current device first, then the most recently active."""
    is_current = col(Device.id) == identity.device_id
    rows = await session.exec(
        select(Device, is_current)
        .where(Device.user_id == identity.user_id)
        .order_by(is_current.desc(), col(Device.last_active_at).desc())
    )
    return [DevicePublic(**device.model_dump(), is_current=current) for device, current in rows]


async def update_device(session: AsyncSession, device_id: UUID, change: DeviceUpdate) -> None:
    tokens = [token for token in (change.push_token, change.voip_token) if token]
    if tokens:
        await clear_previous_device_tokens(session, tokens, device_id=device_id)
    values = change.model_dump(exclude_unset=True)
    await session.exec(update(Device).where(col(Device.id) == device_id).values(values))
    await session.commit()


async def sign_out_remotely(
    context: Context, session: AsyncSession, *, user_id: UUID, device_id: UUID
) -> None:
    is_target = (col(Device.user_id) == user_id) & (col(Device.id) == device_id)
    if not await revoke_devices(context, session, is_target):
        raise NotFoundError(f"device {device_id} does not exist")
    session.add(RemoteSignOut(device_id=device_id, user_id=user_id))
    await session.commit()
