from sqlmodel import col, select

from kithline.calendar.events import emit_change_after_commit
from kithline.calendar.notifications import create_item_notification
from kithline.context import Context
from kithline.follow_ups.models import FollowUp
from kithline.follow_ups.queries import list_follow_ups
from kithline.follow_ups.schemas import FollowUpPublic
from kithline.push.notification import Notification

BATCH_SIZE = 500


def create_notification(follow_up: FollowUpPublic) -> Notification:
    replied_count = sum(thread.replied for thread in follow_up.threads)
    bulk_title = f"{replied_count} of {len(follow_up.threads)} replied"
    return create_item_notification(
        "follow_up",
        follow_up.id,
        title=bulk_title if follow_up.bulk_batch_id else "No reply yet",
        body=follow_up.title,
        private_body="Still waiting for a reply",
    )


async def send_due_follow_ups(context: Context) -> None:
    now = context.clock.now()
    statement = (
        select(FollowUp)
        .where(col(FollowUp.processed_at).is_(None), FollowUp.due_at <= now)
        .order_by(col(FollowUp.due_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.database.open_session() as session:
        claimed = {row.id: row for row in await session.exec(statement)}
        if not claimed:
            return
        follow_ups = await list_follow_ups(session, col(FollowUp.id).in_(claimed))
        for row in claimed.values():
            row.processed_at = now
            emit_change_after_commit(context, session, item_id=row.id, user_ids=[row.owner_id])
        await session.commit()
    for follow_up in follow_ups:
        if not all(thread.replied for thread in follow_up.threads):
            context.push.enqueue([claimed[follow_up.id].owner_id], create_notification(follow_up))
