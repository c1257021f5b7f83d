from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlmodel import col, select

from kithline.auth.dependencies import CurrentUserId
from kithline.calendar import items, reminders
from kithline.calendar.models import Reminder
from kithline.calendar.routers.paging import PagingQuery
from kithline.calendar.schemas import ReminderCreate, ReminderPublic, ReminderUpdate
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import Page

router = APIRouter(prefix="/reminders", tags=["calendar"])


async def get_own_reminder(
    session: SessionDep, user_id: CurrentUserId, reminder_id: UUID
) -> Reminder:
    return await items.get_owned_item(session, Reminder, item_id=reminder_id, owner_id=user_id)


OwnReminder = Annotated[Reminder, Depends(get_own_reminder)]


@router.get("")
async def list_reminders(
    session: SessionDep, user_id: CurrentUserId, paging: PagingQuery
) -> Page[ReminderPublic]:
    rows = await session.exec(
        select(Reminder)
        .where(Reminder.owner_id == user_id)
        .order_by(col(Reminder.remind_at), col(Reminder.id))
        .offset(paging.cursor)
        .limit(paging.limit + 1)
    )
    return paging.create_page(map(ReminderPublic.model_validate, rows))


@router.post("")
async def create_reminder(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, draft: ReminderCreate
) -> ReminderPublic:
    reminder = await reminders.create_reminder(context, session, owner_id=user_id, draft=draft)
    return ReminderPublic.model_validate(reminder)


@router.get("/{reminder_id}")
async def get_reminder(reminder: OwnReminder) -> ReminderPublic:
    return ReminderPublic.model_validate(reminder)


@router.patch("/{reminder_id}")
async def update_reminder(
    context: ContextDep, session: SessionDep, reminder: OwnReminder, changes: ReminderUpdate
) -> ReminderPublic:
    updated = await reminders.update_reminder(context, session, reminder, changes)
    return ReminderPublic.model_validate(updated)


@router.delete("/{reminder_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_reminder(context: ContextDep, session: SessionDep, reminder: OwnReminder) -> None:
    await items.delete_item(context, session, reminder)
