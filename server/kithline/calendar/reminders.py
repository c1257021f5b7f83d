from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar import items
from kithline.calendar.models import Reminder
from kithline.calendar.schemas import ReminderCreate, ReminderUpdate
from kithline.context import Context


async def create_reminder(
    context: Context, session: AsyncSession, *, owner_id: UUID, draft: ReminderCreate
) -> Reminder:
    if stored := await items.find_owned_item(
        session, Reminder, item_id=draft.id, owner_id=owner_id
    ):
        return stored
    save_time = draft.get_save_time(context.clock.now())
    items.check_future_time(draft.remind_at, field="remind_at", save_time=save_time)
    reminder = Reminder.model_validate(draft, update={"owner_id": owner_id})
    await items.attach_source(session, reminder)
    reminder = await items.insert_item(session, reminder)
    await items.commit_change(context, session, reminder)
    return reminder


async def update_reminder(
    context: Context, session: AsyncSession, reminder: Reminder, changes: ReminderUpdate
) -> Reminder:
    if changes.title:
        reminder.title = changes.title
    if changes.remind_at and changes.remind_at != reminder.remind_at:
        save_time = changes.get_save_time(context.clock.now())
        items.check_future_time(changes.remind_at, field="remind_at", save_time=save_time)
        reminder.remind_at = changes.remind_at
        reminder.fired = False
    elif changes.fired is not None:
        # One phone may report an alert after another has postponed the reminder.
        is_outdated = changes.saved_at is not None and changes.saved_at < reminder.remind_at
        if not is_outdated:
            reminder.fired = changes.fired
    await items.commit_change(context, session, reminder)
    return reminder
