from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.bulk.models import BulkBatch, BulkRecipient
from kithline.bulk.schemas import BulkBatchCreate
from kithline.context import Context
from kithline.conversations.direct import get_or_create_direct_conversations
from kithline.errors import InvalidInputError
from kithline.messages.drafts import MessageDraft
from kithline.messages.sending import add_bulk_messages
from kithline.profiles.models import Profile
from kithline.rate_limits.limiter import WindowLimit

BATCH_LIMIT = WindowLimit(name="bulk_batch", max_count=5, period=timedelta(hours=1))


async def send_batch(
    context: Context, session: AsyncSession, *, sender_id: UUID, request: BulkBatchCreate
) -> BulkBatch:
    """Store the batch and all of its messages in one transaction, or return the stored batch."""
    recipient_ids = [item for item in dict.fromkeys(request.recipient_ids) if item != sender_id]
    new_batch = BulkBatch(
        sender_id=sender_id,
        client_id=request.client_id,
        body=request.body,
        recipient_count=len(recipient_ids),
        created_at=context.clock.now(),
    )
    # A concurrent request with the same client_id waits here until this transaction ends.
    await session.exec(insert(BulkBatch).values(new_batch.model_dump()).on_conflict_do_nothing())
    stored_batch = select(BulkBatch).where(
        BulkBatch.sender_id == sender_id, BulkBatch.client_id == request.client_id
    )
    batch = (await session.exec(stored_batch)).one()
    if batch.id != new_batch.id:
        return batch

    await context.rate_limiter.consume_window(session, BATCH_LIMIT, sender_id)
    recipients = await _add_recipients(context, session, batch, recipient_ids)
    drafts = [
        MessageDraft(
            conversation_id=recipient.conversation_id,
            sender_id=sender_id,
            client_id=uuid4(),
            body=batch.body,
            bulk_batch_id=batch.id,
        )
        for recipient in recipients
    ]
    batch.sent_count = await add_bulk_messages(context, session, drafts)
    await session.commit()
    return batch


async def _add_recipients(
    context: Context, session: AsyncSession, batch: BulkBatch, recipient_ids: list[UUID]
) -> list[BulkRecipient]:
    """Skip ids without an account: the app may remember one that has since been deleted."""
    # The lock holds off an account's deletion until the batch is stored.
    existing_ids = list(
        await session.exec(
            select(Profile.id)
            .where(col(Profile.id).in_(recipient_ids))
            .with_for_update(read=True, key_share=True)
        )
    )
    if not existing_ids:
        raise InvalidInputError(
            "recipient_ids contains no other account", code="no_recipients", field="recipient_ids"
        )
    conversation_ids = await get_or_create_direct_conversations(
        context, session, user_id=batch.sender_id, peer_ids=existing_ids
    )
    recipients = [
        BulkRecipient(
            batch_id=batch.id,
            user_id=user_id,
            conversation_id=conversation_ids[user_id],
            position=recipient_ids.index(user_id),
        )
        for user_id in existing_ids
    ]
    session.add_all(recipients)
    return recipients
