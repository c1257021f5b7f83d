"""Tells the invitees of a shared meeting what its owner changed."""

from collections.abc import Callable
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.queries import list_blocker_ids
from kithline.calendar.events import emit_change_after_commit
from kithline.calendar.meeting_access import IS_HIDDEN_BY_BLOCK, list_invitees
from kithline.calendar.models import Invitation, Meeting, ResponseStatus
from kithline.calendar.notifications import create_item_notification, format_day_and_time
from kithline.context import Context
from kithline.database import run_after_commit
from kithline.devices.models import Device
from kithline.push.notification import Notification

ANNOUNCED_FIELDS = {"title", "starts_at", "ends_at", "location"}


async def announce_change(
    context: Context, session: AsyncSession, meeting: Meeting, *, previous: Meeting
) -> None:
    if meeting.model_dump(include=ANNOUNCED_FIELDS) == previous.model_dump(
        include=ANNOUNCED_FIELDS
    ):
        return
    verb = "Moved to" if meeting.starts_at != previous.starts_at else "Updated ·"

    def create_notification(device: Device) -> Notification:
        parts = [f"{verb} {format_day_and_time(meeting.starts_at, device)}", meeting.location]
        return create_item_notification(
            "meeting",
            meeting.id,
            title=meeting.title,
            body=" · ".join(part for part in parts if part),
            private_body="A meeting changed",
        )

    is_over = max(meeting.ends_at, previous.ends_at) <= context.clock.now()
    await notify_invitees(context, session, meeting, None if is_over else create_notification)


async def announce_cancellation(context: Context, session: AsyncSession, meeting: Meeting) -> None:
    def create_notification(device: Device) -> Notification:
        return create_item_notification(
            "meeting",
            meeting.id,
            title=meeting.title,
            body=f"Cancelled · was {format_day_and_time(meeting.starts_at, device)}",
            private_body="A meeting was cancelled",
        )

    is_over = meeting.ends_at <= context.clock.now()
    await notify_invitees(context, session, meeting, None if is_over else create_notification)


async def announce_owner_departure(
    context: Context, session: AsyncSession, owner_id: UUID, conversation_id: UUID | None = None
) -> None:
    """Call before deleting the owner's membership of one conversation, or of all of them."""
    statement = (
        select(Meeting)
        .join(Invitation)
        .where(Invitation.owner_id == owner_id, Meeting.ends_at > context.clock.now())
    )
    if conversation_id:
        statement = statement.where(Invitation.conversation_id == conversation_id)
    for meeting in await session.exec(statement):
        await announce_cancellation(context, session, meeting)


async def notify_invitees(
    context: Context,
    session: AsyncSession,
    meeting: Meeting,
    create_notification: Callable[[Device], Notification] | None,
) -> None:
    invitees = [
        (membership, response)
        for membership, response in await list_invitees(session, meeting.id, ~IS_HIDDEN_BY_BLOCK)
        if membership.user_id != meeting.owner_id
    ]
    invitee_ids = [membership.user_id for membership, _ in invitees]
    emit_change_after_commit(context, session, item_id=meeting.id, user_ids=invitee_ids)
    if create_notification is None or not invitees:
        return
    blocker_ids = await list_blocker_ids(session, blocked_id=meeting.owner_id, among=invitee_ids)
    # Neither muting nor a block in a group silences a meeting that the member is going to.
    recipient_ids = {
        membership.user_id
        for membership, response in invitees
        if (response and response.status is ResponseStatus.GOING)
        or not (membership.muted or membership.user_id in blocker_ids)
    }

    async def enqueue_push() -> None:
        context.push.enqueue(recipient_ids, create_notification)

    run_after_commit(session, enqueue_push)
