from datetime import timedelta
from uuid import uuid4

from dev.seed.chat_builder import create_past_context
from dev.seed.people import People
from kithline.bulk.schemas import BulkBatchCreate
from kithline.bulk.sending import send_batch
from kithline.context import Context


async def seed_contacts(context: Context, people: People) -> None:
    """Groups, favorites and notes live on the phone, so the server holds only a past batch."""
    request = BulkBatchCreate(
        client_id=uuid4(),
        recipient_ids=[people.julia.id, people.priya.id],
        body="We have moved! Housewarming is on the first Saturday of next month.",
    )
    past_context = create_past_context(context, timedelta(days=14))
    async with context.database.open_session() as session:
        await send_batch(past_context, session, sender_id=people.ana.id, request=request)
