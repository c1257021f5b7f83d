from collections.abc import Collection
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation
from kithline.database import run_after_commit
from kithline.messages.models import MessageKind
from kithline.messages.schemas import MessagePublic
from kithline.profiles.models import Profile
from kithline.push.notification import Channel, Notification

# Unicode isolates keep a right-to-left name from reordering the text after it.
FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"


class MessagePushData(BaseModel):
    type: Literal["message"] = "message"
    conversation_id: UUID
    message_id: UUID
    sequence: int


def describe_message(message: MessagePublic) -> str:
    if message.system_event:
        return f"Missed {message.system_event.call_media} call"
    if message.kind is MessageKind.PHOTO:
        return f"Photo: {message.body}" if message.body else "Photo"
    if message.kind is MessageKind.MEETING:
        return f"Meeting invitation: {message.body}"
    return message.body


def build_notification(
    message: MessagePublic, *, sender_name: str, group_title: str | None
) -> Notification:
    body = describe_message(message)
    if group_title:
        body = f"{FIRST_STRONG_ISOLATE}{sender_name}{POP_DIRECTIONAL_ISOLATE}: {body}"
    return Notification(
        title=group_title or sender_name,
        body=body,
        private_body="Missed call" if message.system_event else "New message",
        data=MessagePushData(
            conversation_id=message.conversation_id,
            message_id=message.id,
            sequence=message.sequence,
        ),
        channel=Channel.MESSAGES,
        thread_id=str(message.conversation_id),
    )


def enqueue_push(
    context: Context,
    message: MessagePublic,
    *,
    unmuted_member_ids: Collection[UUID],
    sender_name: str,
    group_title: str | None,
) -> None:
    recipient_ids = [user_id for user_id in unmuted_member_ids if user_id != message.sender_id]
    notification = build_notification(message, sender_name=sender_name, group_title=group_title)
    context.push.enqueue(recipient_ids, notification)


async def push_after_commit(
    context: Context, session: AsyncSession, locked: LockedConversation, message: MessagePublic
) -> None:
    statement = select(Profile.display_name).where(Profile.id == message.sender_id)
    sender_name = (await session.exec(statement)).one()
    unmuted_ids = [member.user_id for member in locked.memberships.values() if not member.muted]
    group_title = locked.conversation.title

    async def enqueue() -> None:
        enqueue_push(
            context,
            message,
            unmuted_member_ids=unmuted_ids,
            sender_name=sender_name,
            group_title=group_title,
        )

    run_after_commit(session, enqueue)
