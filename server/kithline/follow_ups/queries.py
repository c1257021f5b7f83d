from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, not_, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calendar.schemas import MAX_TITLE_LENGTH
from kithline.conversations.models import Membership
from kithline.errors import NotFoundError
from kithline.follow_ups.models import FollowUp
from kithline.follow_ups.schemas import FollowUpPublic, FollowUpThread
from kithline.messages.models import Message
from kithline.messages.queries import HAS_REPLY, IS_VISIBLE_TO_MEMBER
from kithline.messages.rendering import get_body

IS_WATCHED = and_(
    or_(Message.id == FollowUp.message_id, Message.bulk_batch_id == FollowUp.bulk_batch_id),
    Message.sender_id == FollowUp.owner_id,
    not_(col(Message.deleted)),
)

# Without this, a follow-up would tell a former member whether the chat went on.
IS_VISIBLE_TO_OWNER = and_(IS_VISIBLE_TO_MEMBER, Membership.user_id == FollowUp.owner_id)


def create_title(body: str) -> str:
    title = " ".join(body.split()) or "Photo"
    return title if len(title) <= MAX_TITLE_LENGTH else title[: MAX_TITLE_LENGTH - 1] + "…"


async def list_follow_ups(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[FollowUpPublic]:
    """Omit follow-ups whose messages are all deleted, or not visible to their owner."""
    statement = (
        select(FollowUp, Message, Membership, HAS_REPLY)
        .select_from(FollowUp)
        .join(Message, IS_WATCHED)
        .join(Membership, IS_VISIBLE_TO_OWNER)
        .where(*conditions)
        .order_by(col(FollowUp.due_at), col(Message.id))
    )
    follow_ups: dict[UUID, FollowUpPublic] = {}
    for follow_up, message, owner, has_reply in await session.exec(statement):
        if follow_up.id not in follow_ups:
            follow_ups[follow_up.id] = FollowUpPublic(
                **follow_up.model_dump(), title=create_title(get_body(message, owner)), threads=[]
            )
        thread = FollowUpThread(
            conversation_id=message.conversation_id,
            message_id=message.id,
            sequence=message.sequence,
            replied=has_reply,
        )
        follow_ups[follow_up.id].threads.append(thread)
    return list(follow_ups.values())


async def get_follow_up(
    session: AsyncSession, *, follow_up_id: UUID, owner_id: UUID
) -> FollowUpPublic:
    follow_ups = await list_follow_ups(
        session, col(FollowUp.id) == follow_up_id, col(FollowUp.owner_id) == owner_id
    )
    if not follow_ups:
        raise NotFoundError(f"FollowUp {follow_up_id} or the message it watches does not exist")
    return follow_ups[0]
