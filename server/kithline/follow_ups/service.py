from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar import items
from kithline.context import Context
from kithline.follow_ups.models import FollowUp
from kithline.follow_ups.queries import get_follow_up
from kithline.follow_ups.schemas import FollowUpCreate, FollowUpPublic, FollowUpUpdate
from kithline.messages.queries import get_visible_message


async def create_follow_up(
    context: Context, session: AsyncSession, *, owner_id: UUID, draft: FollowUpCreate
) -> FollowUpPublic:
    """Replace any earlier follow-up on the same message or batch."""
    if await items.find_owned_item(session, FollowUp, item_id=draft.id, owner_id=owner_id):
        return await get_follow_up(session, follow_up_id=draft.id, owner_id=owner_id)
    save_time = draft.get_save_time(context.clock.now())
    items.check_future_time(draft.due_at, field="due_at", save_time=save_time)
    if draft.message_id:
        await get_visible_message(session, message_id=draft.message_id, user_id=owner_id)
    await session.exec(
        delete(FollowUp).where(
            col(FollowUp.owner_id) == owner_id,
            col(FollowUp.message_id) == draft.message_id,
            col(FollowUp.bulk_batch_id) == draft.bulk_batch_id,
            col(FollowUp.id) != draft.id,
        )
    )
    follow_up = FollowUp.model_validate(draft, update={"owner_id": owner_id})
    return await commit_follow_up(context, session, await items.insert_item(session, follow_up))


async def update_follow_up(
    context: Context, session: AsyncSession, follow_up: FollowUp, changes: FollowUpUpdate
) -> FollowUpPublic:
    if changes.due_at != follow_up.due_at:
        save_time = changes.get_save_time(context.clock.now())
        items.check_future_time(changes.due_at, field="due_at", save_time=save_time)
        follow_up.due_at = changes.due_at
        follow_up.processed_at = None
    return await commit_follow_up(context, session, follow_up)


async def commit_follow_up(
    context: Context, session: AsyncSession, follow_up: FollowUp
) -> FollowUpPublic:
    """Raise NotFoundError and store nothing unless it watches a message of its owner."""
    result = await get_follow_up(session, follow_up_id=follow_up.id, owner_id=follow_up.owner_id)
    await items.commit_change(context, session, follow_up)
    return result
