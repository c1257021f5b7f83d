from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.models import Membership
from kithline.messages.changes import require_sender
from kithline.messages.models import Message
from kithline.messages.queries import get_visible_message
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic
from kithline.receipts.models import Receipt
from kithline.receipts.schemas import MessageReceipt


def _select_first_time(
    message: Message, time_column: Mapped[datetime | None]
) -> ScalarSelect[datetime | None]:
    """The time of the member's first receipt that covers the message."""
    return (
        select(time_column)
        .where(
            Receipt.conversation_id == Membership.conversation_id,
            Receipt.user_id == Membership.user_id,
            Receipt.sequence >= message.sequence,
            time_column.is_not(None),
            not message.withheld,
        )
        .order_by(col(Receipt.sequence))
        .limit(1)
        .scalar_subquery()
    )


async def list_message_receipts(
    session: AsyncSession, *, message_id: UUID, user_id: UUID
) -> list[MessageReceipt]:
    """List the current members who were in the conversation when the message was sent."""
    message = await get_visible_message(session, message_id=message_id, user_id=user_id)
    require_sender(message, user_id)
    statement = (
        select(
            Profile,
            _select_first_time(message, col(Receipt.delivered_at)),
            _select_first_time(message, col(Receipt.read_at)),
        )
        .join(Membership)
        .where(
            Membership.conversation_id == message.conversation_id,
            Membership.user_id != user_id,
            Membership.joined_sequence < message.sequence,
        )
        .order_by(col(Profile.display_name), col(Profile.id))
    )
    return [
        MessageReceipt(
            profile=ProfilePublic.model_validate(profile),
            delivered_at=delivered_at,
            read_at=read_at,
        )
        for profile, delivered_at, read_at in await session.exec(statement)
    ]
