from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.devices.models import Device


async def list_push_devices(session: AsyncSession, user_ids: Collection[UUID]) -> Sequence[Device]:
    statement = select(Device).where(
        col(Device.user_id) == any_(literal(list(user_ids), ARRAY(Uuid))),
        col(Device.notifications_enabled),
        or_(col(Device.push_token).is_not(None), col(Device.voip_token).is_not(None)),
    )
    return (await session.exec(statement)).all()


async def clear_push_tokens(session: AsyncSession, tokens: Collection[str]) -> None:
    for column in (col(Device.push_token), col(Device.voip_token)):
        await session.exec(update(Device).where(column.in_(tokens)).values({column: None}))
