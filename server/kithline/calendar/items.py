"""What meetings, reminders, to-dos and follow-ups have in common."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.events import emit_change_after_commit
from kithline.calendar.models import OwnedItem, SourcedItem
from kithline.context import Context
from kithline.errors import InvalidInputError, NotFoundError
from kithline.messages.queries import get_visible_message

ItemT = TypeVar("ItemT", bound=OwnedItem)


async def find_owned_item(
    session: AsyncSession, model: type[ItemT], *, item_id: UUID, owner_id: UUID
) -> ItemT | None:
    """The row stays locked until the transaction ends."""
    statement = select(model).where(model.id == item_id, model.owner_id == owner_id)
    return (await session.exec(statement.with_for_update())).first()


async def get_owned_item(
    session: AsyncSession, model: type[ItemT], *, item_id: UUID, owner_id: UUID
) -> ItemT:
    item = await find_owned_item(session, model, item_id=item_id, owner_id=owner_id)
    if item is None:
        raise NotFoundError(f"{model.__name__} {item_id} does not exist")
    return item


async def insert_item(session: AsyncSession, item: ItemT) -> ItemT:
    """Return the stored row, which is that of a concurrent retry if it came first."""
    model = type(item)
    await session.exec(insert(model).values(item.model_dump()).on_conflict_do_nothing())
    return await get_owned_item(session, model, item_id=item.id, owner_id=item.owner_id)


async def commit_change(context: Context, session: AsyncSession, item: OwnedItem) -> None:
    emit_change_after_commit(context, session, item_id=item.id, user_ids=[item.owner_id])
    await session.commit()


async def delete_item(context: Context, session: AsyncSession, item: OwnedItem) -> None:
    await session.delete(item)
    await commit_change(context, session, item)


async def attach_source(session: AsyncSession, item: SourcedItem) -> None:
    """Record where `source_message_id` is, provided that the item's owner can see it."""
    if item.source_message_id is None:
        return
    message = await get_visible_message(
        session, message_id=item.source_message_id, user_id=item.owner_id
    )
    item.source_conversation_id = message.conversation_id
    item.source_sequence = message.sequence


def check_future_time(instant: datetime, *, field: str, save_time: datetime) -> None:
    if instant <= save_time:
        raise InvalidInputError(
            f"{field} {instant.isoformat()} is not after {save_time.isoformat()}",
            code="time_in_past",
            field=field,
        )
