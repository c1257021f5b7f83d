import logging
from datetime import timedelta

from obstore.exceptions import BaseError as StoreError
from sqlmodel import select

from kithline.context import Context
from kithline.media.models import MediaDeletion

BATCH_SIZE = 200
RETRY_STEP = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)

logger = logging.getLogger(__name__)


async def delete_scheduled_media(context: Context) -> None:
    now = context.clock.now()
    statement = (
        select(MediaDeletion)
        .where(MediaDeletion.due_at <= now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.database.open_session() as session:
        for deletion in await session.exec(statement):
            try:
                await context.media.delete_file(deletion.path)
            except (StoreError, OSError) as error:
                deletion.attempt_count += 1
                deletion.due_at = now + min(RETRY_STEP * deletion.attempt_count, MAX_RETRY_DELAY)
                logger.warning("Deleting %s failed: %s", deletion.path, type(error).__name__)
            else:
                await session.delete(deletion)
        await session.commit()
