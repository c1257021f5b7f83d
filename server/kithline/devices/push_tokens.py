from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.devices.models import Device
from kithline.sql import is_any_of


async def list_push_devices(session: AsyncSession, user_ids: Collection[UUID]) -> Sequence[Device]:
    statement = select(Device).where(
        is_any_of(Device.user_id, user_ids),
        col(Device.notifications_enabled),
        or_(col(Device.push_token).is_not(None), col(Device.voip_token).is_not(None)),
    )
    return (await session.exec(statement)).all()


async def clear_previous_device_tokens(
    session: AsyncSession, tokens: Collection[str], *, device_id: UUID
) -> None:
    """A token identifies a phone, so that phone's earlier sign-ins lose both of their tokens."""
    await session.exec(
        update(Device)
        .where(col(Device.id) != device_id)
        .where(col(Device.push_token).in_(tokens) | col(Device.voip_token).in_(tokens))
        .values(push_token=None, voip_token=None)
    )


async def clear_push_tokens(session: AsyncSession, tokens: Collection[str]) -> None:
    for column in (col(Device.push_token), col(Device.voip_token)):
        await session.exec(update(Device).where(column.in_(tokens)).values({column: None}))
