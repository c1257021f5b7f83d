from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.models import Membership
from kithline.messages.models import Message
from kithline.sql import is_any_of

# Correlates with a Membership row. A group's system lines have no sender and so never count.
UNREAD_COUNT = (
    select(func.count())
    .where(
        col(Message.conversation_id) == Membership.conversation_id,
        col(Message.sequence) > Membership.last_read_sequence,
        col(Message.sender_id) != Membership.user_id,
        ~col(Message.deleted),
        ~col(Message.withheld),
    )
    .correlate(Membership)
    .scalar_subquery()
)


async def get_unread_totals(session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, int]:
    """Count each user's unread messages outside muted conversations, for the app icon's badge."""
    statement = (
        select(Membership.user_id, func.sum(UNREAD_COUNT))
        .where(is_any_of(Membership.user_id, user_ids), ~col(Membership.muted))
        .group_by(col(Membership.user_id))
    )
    return {user_id: int(total) for user_id, total in await session.exec(statement)}
