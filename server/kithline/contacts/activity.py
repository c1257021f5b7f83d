from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.calls.history import select_last_answered_at
from kithline.contacts.schemas import ContactActivity
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.messages.models import Message, MessageKind
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER


async def list_activity(session: AsyncSession, *, user_id: UUID) -> list[ContactActivity]:
    """Cover every direct chat, so that the server never learns whom the user keeps up with."""
    last_message_at = (
        select(Message.created_at)
        .where(IS_VISIBLE_TO_MEMBER, Message.kind != MessageKind.SYSTEM)
        .order_by(col(Message.sequence).desc())
        .limit(1)
        .scalar_subquery()
    )
    peer = aliased(Membership)
    rows = await session.exec(
        select(
            peer.user_id,
            func.greatest(last_message_at, select_last_answered_at(col(Conversation.id))),
        )
        .select_from(Membership)
        .join(Conversation, col(Conversation.id) == Membership.conversation_id)
        .join(peer, and_(peer.conversation_id == Conversation.id, peer.user_id != user_id))
        .where(Membership.user_id == user_id, Conversation.kind == ConversationKind.DIRECT)
    )
    return [
        ContactActivity(user_id=peer_id, last_talked_at=last_talked_at)
        for peer_id, last_talked_at in rows
        if last_talked_at is not None
    ]
