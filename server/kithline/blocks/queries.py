from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.models import Block
from kithline.sql import is_any_of

UserIdExpression = UUID | ColumnElement[Any]


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id)
        .correlate_except(Block)
    )


def has_block_between(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    return has_blocked(first_id, second_id) | has_blocked(second_id, first_id)


async def is_blocked(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> bool:
    return (await session.exec(select(has_blocked(blocker_id, blocked_id)))).one()


async def list_blocker_ids(
    session: AsyncSession, *, blocked_id: UUID, among: Iterable[UUID]
) -> set[UUID]:
    statement = select(Block.blocker_id).where(
        Block.blocked_id == blocked_id, is_any_of(Block.blocker_id, among)
    )
    return set(await session.exec(statement))
