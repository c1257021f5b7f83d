"""Prebuilt statements: every message is followed by two receipts, so they are a hot path."""

from typing import Any

from sqlalchemy import (
    DateTime,
    Integer,
    Select,
    Uuid,
    bindparam,
    case,
    func,
    null,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col

from kithline.conversations.models import Membership
from kithline.messages.models import Message
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER
from kithline.messages.unread import UNREAD_COUNT
from kithline.receipts.models import Receipt

CONVERSATION_ID = bindparam("receipt_conversation_id", type_=Uuid)
USER_ID = bindparam("receipt_user_id", type_=Uuid)
SEQUENCE = bindparam("receipt_sequence", type_=Integer)
NOW = bindparam("now", type_=DateTime(timezone=True))

IS_OWN_MEMBERSHIP = (col(Membership.conversation_id) == CONVERSATION_ID) & (
    col(Membership.user_id) == USER_ID
)


def _build_advance_watermarks(*, is_read: bool) -> Select[*tuple[Any, ...]]:
    """Return no row for a non-member. Otherwise return the old watermarks and the new sequence."""
    # A receipt stops at the newest message that the member can see, so it never covers a future
    # message, or the latest ones from a blocked sender.
    visible_sequence = (
        select(func.coalesce(func.max(Message.sequence), 0))
        .where(IS_VISIBLE_TO_MEMBER, col(Message.sequence) <= SEQUENCE)
        .correlate(Membership)
        .scalar_subquery()
    )
    previous = (
        select(
            col(Membership.user_id),
            col(Membership.last_delivered_sequence),
            col(Membership.last_read_sequence),
            visible_sequence.label("sequence"),
        )
        .where(IS_OWN_MEMBERSHIP)
        .with_for_update(key_share=True)
        .cte("previous")
    )
    sequence = previous.c.sequence
    delivers = sequence > previous.c.last_delivered_sequence
    advances = sequence > previous.c.last_read_sequence if is_read else delivers
    read_values = {"last_read_sequence": sequence, "last_read_at": NOW} if is_read else {}
    update_membership = (
        update(Membership)
        .where(IS_OWN_MEMBERSHIP, col(Membership.user_id) == previous.c.user_id, advances)
        .values(
            last_delivered_sequence=func.greatest(previous.c.last_delivered_sequence, sequence),
            **read_values,
        )
    )
    receipt = select(
        CONVERSATION_ID, USER_ID, sequence, case((delivers, NOW)), NOW if is_read else null()
    ).where(advances)
    insert_receipt = (
        insert(Receipt)
        .from_select(["conversation_id", "user_id", "sequence", "delivered_at", "read_at"], receipt)
        .on_conflict_do_update(constraint="pk_receipt", set_={"read_at": NOW})
    )
    return select(previous, advances.label("advanced")).add_cte(
        update_membership.cte("updated_membership"), insert_receipt.cte("inserted_receipt")
    )


def _build_select_sender_watermarks() -> Select[*tuple[Any, ...]]:
    """For each other sender of the acknowledged messages, the watermarks that drive their ticks."""
    other = aliased(Membership)
    sender_ids = select(col(Message.sender_id)).where(
        col(Message.conversation_id) == CONVERSATION_ID,
        col(Message.sequence) > bindparam("previous_sequence"),
        col(Message.sequence) <= SEQUENCE,
    )
    watermarks = (
        select(
            func.min(other.last_delivered_sequence).label("delivered_sequence"),
            func.min(other.last_read_sequence).label("read_sequence"),
        )
        .where(
            col(other.conversation_id) == CONVERSATION_ID, col(other.user_id) != Membership.user_id
        )
        .correlate(Membership)
        .lateral()
    )
    return (
        select(col(Membership.user_id), watermarks)
        .join_from(Membership, watermarks, true())
        .where(
            col(Membership.conversation_id) == CONVERSATION_ID,
            col(Membership.user_id) != USER_ID,
            col(Membership.user_id).in_(sender_ids),
        )
    )


ADVANCE_DELIVERED = _build_advance_watermarks(is_read=False)
ADVANCE_READ = _build_advance_watermarks(is_read=True)
SELECT_SENDER_WATERMARKS = _build_select_sender_watermarks()
SELECT_READ_STATE = select(
    col(Membership.conversation_id),
    col(Membership.last_read_sequence),
    UNREAD_COUNT.label("unread_count"),
).where(IS_OWN_MEMBERSHIP)
