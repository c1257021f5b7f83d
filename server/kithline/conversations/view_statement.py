"""The prebuilt query for a member's conversations, with everything that the list shows."""

from typing import Any

from sqlalchemy import Select, bindparam, case, exists, func, select, true
from sqlalchemy.orm import aliased
from sqlmodel import col

from kithline.blocks.queries import has_blocked
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.messages.models import Message
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER
from kithline.messages.unread import UNREAD_COUNT


def _build_select_conversations() -> Select[*tuple[Any, ...]]:
    other = aliased(Membership)
    is_direct = col(Conversation.kind) == ConversationKind.DIRECT
    others = (
        select(
            (func.count() + 1).label("member_count"),
            func.array_agg(other.user_id).filter(is_direct)[1].label("peer_id"),
            func.coalesce(func.min(other.last_delivered_sequence), 0).label("delivered_sequence"),
            func.coalesce(func.min(other.last_read_sequence), 0).label("read_sequence"),
        )
        .where(
            col(other.conversation_id) == Membership.conversation_id,
            col(other.user_id) != Membership.user_id,
        )
        .correlate(Membership, Conversation)
        .lateral()
    )
    last_message = (
        select(col(Message.id), col(Message.sender_id), col(Message.created_at))
        .where(IS_VISIBLE_TO_MEMBER)
        .order_by(col(Message.sequence).desc())
        .limit(1)
        .correlate(Membership)
        .lateral()
    )
    has_written = exists().where(
        col(Message.sender_id) == Membership.user_id,
        col(Message.conversation_id) == Membership.conversation_id,
    )
    is_stranger = case((last_message.c.sender_id == others.c.peer_id, ~has_written), else_=False)
    last_message_at = func.coalesce(last_message.c.created_at, Conversation.created_at)
    return (
        select(
            col(Conversation.id),
            col(Conversation.kind),
            col(Conversation.title),
            col(Conversation.avatar_path),
            col(Conversation.created_by),
            col(Conversation.created_at),
            col(Conversation.last_sequence),
            col(Conversation.revision),
            col(Conversation.read_only),
            col(Membership.user_id),
            col(Membership.role),
            col(Membership.joined_sequence),
            col(Membership.last_read_sequence),
            col(Membership.muted),
            col(Membership.pinned_at),
            col(Membership.archived),
            others,
            last_message.c.id.label("last_message_id"),
            last_message_at.label("last_message_at"),
            UNREAD_COUNT.label("unread_count"),
            has_blocked(Membership.user_id, others.c.peer_id).label("blocked"),
            is_stranger.label("stranger"),
        )
        .join_from(Membership, Conversation)
        .join(others, true())
        .outerjoin(last_message, true())
        .where(col(Membership.user_id) == bindparam("user_id"))
        .order_by(last_message_at.desc(), col(Conversation.id))
    )


SELECT_CONVERSATIONS = _build_select_conversations()
SELECT_CONVERSATION = SELECT_CONVERSATIONS.where(
    col(Membership.conversation_id) == bindparam("conversation_id")
)
