from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.bulk.models import BulkRecipient
from kithline.bulk.schemas import BulkRecipientPublic, BulkRecipientStatus
from kithline.conversations.models import Membership
from kithline.messages.models import Message
from kithline.messages.queries import HAS_REPLY
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic


def get_status(
    message: Message | None, membership: Membership, *, has_reply: bool
) -> BulkRecipientStatus:
    if message is None:
        return BulkRecipientStatus.FAILED
    if has_reply:
        return BulkRecipientStatus.REPLIED
    # The recipient had blocked the sender, who must not be able to tell.
    if message.withheld:
        return BulkRecipientStatus.SENT
    if message.sequence <= membership.last_read_sequence:
        return BulkRecipientStatus.READ
    if message.sequence <= membership.last_delivered_sequence:
        return BulkRecipientStatus.DELIVERED
    return BulkRecipientStatus.SENT


async def list_recipient_statuses(
    session: AsyncSession, *, batch_id: UUID
) -> list[BulkRecipientPublic]:
    """The caller checks that the batch belongs to the user."""
    rows = await session.exec(
        select(Profile, Membership, Message, HAS_REPLY)
        .select_from(BulkRecipient)
        .join(Profile, col(Profile.id) == BulkRecipient.user_id)
        .join(
            Membership,
            and_(
                Membership.conversation_id == BulkRecipient.conversation_id,
                Membership.user_id == BulkRecipient.user_id,
            ),
        )
        .outerjoin(
            Message,
            and_(
                Message.conversation_id == BulkRecipient.conversation_id,
                Message.bulk_batch_id == batch_id,
            ),
        )
        .where(BulkRecipient.batch_id == batch_id)
        .order_by(col(BulkRecipient.position))
    )
    return [
        BulkRecipientPublic(
            user_id=profile.id,
            profile=ProfilePublic.model_validate(profile),
            conversation_id=membership.conversation_id,
            message_id=message.id if message else None,
            status=get_status(message, membership, has_reply=has_reply),
        )
        for profile, membership, message, has_reply in rows
    ]
