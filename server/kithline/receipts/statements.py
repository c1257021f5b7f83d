"""Prebuilt statements over a batch of receipts, with at most one receipt per membership."""

from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Uuid,
    bindparam,
    case,
    exists,
    func,
    select,
    true,
    union,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col

from kithline.blocks.queries import UserIdExpression
from kithline.conversations.models import Membership
from kithline.messages.models import Message
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER
from kithline.messages.unread import UNREAD_COUNT
from kithline.receipts.models import Receipt
from kithline.sql import unnest_parameters

NOW = bindparam("now", type_=DateTime(timezone=True))


def is_pending_exclusion(reader_id: UserIdExpression) -> ColumnElement[bool]:
    """The message is withheld from the reader, and their watermarks still apply to its tick."""
    return (
        col(Message.withheld)
        & ~col(Message.receipts_excluded)
        & (col(Message.sender_id) != reader_id)
    )


def _build_advance_watermarks() -> Select[*tuple[Any, ...]]:
    """Return a row per receipt of a member, with the previous and the new watermark.

    A receipt that would pass a message which is pending exclusion is deferred, and changes nothing.
    """
    request = unnest_parameters(
        "request", conversation_id=Uuid(), user_id=Uuid(), sequence=Integer(), is_read=Boolean()
    )
    # A receipt stops at the newest message that the member can see, so it never covers a future
    # message, or the latest ones from a blocked sender.
    visible_sequence = (
        select(func.coalesce(func.max(Message.sequence), 0))
        .where(IS_VISIBLE_TO_MEMBER, col(Message.sequence) <= request.c.sequence)
        .correlate(Membership, request)
        .scalar_subquery()
    )
    locked = (
        select(
            col(Membership.last_delivered_sequence),
            case(
                (request.c.is_read, Membership.last_read_sequence),
                else_=Membership.last_delivered_sequence,
            ).label("previous_sequence"),
            visible_sequence.label("sequence"),
        )
        .where(
            col(Membership.conversation_id) == request.c.conversation_id,
            col(Membership.user_id) == request.c.user_id,
        )
        .with_for_update(key_share=True)
        .lateral("locked")
    )
    is_deferred = (
        exists()
        .where(
            col(Message.conversation_id) == request.c.conversation_id,
            col(Message.sequence) > locked.c.last_delivered_sequence,
            col(Message.sequence) < locked.c.sequence,
            is_pending_exclusion(request.c.user_id),
        )
        .correlate_except(Message)
        .label("is_deferred")
    )
    accepted = (
        select(request.c.conversation_id, request.c.user_id, request.c.is_read, locked, is_deferred)
        .join_from(request, locked, true())
        .cte("accepted")
    )
    sequence, is_read = accepted.c.sequence, accepted.c.is_read
    advances = (sequence > accepted.c.previous_sequence) & ~accepted.c.is_deferred
    update_memberships = (
        update(Membership)
        .where(
            col(Membership.conversation_id) == accepted.c.conversation_id,
            col(Membership.user_id) == accepted.c.user_id,
            advances,
        )
        .values(
            last_delivered_sequence=func.greatest(Membership.last_delivered_sequence, sequence),
            last_read_sequence=case((is_read, sequence), else_=Membership.last_read_sequence),
            last_read_at=case((is_read, NOW), else_=Membership.last_read_at),
        )
    )
    receipts = select(
        accepted.c.conversation_id,
        accepted.c.user_id,
        sequence,
        case((sequence > accepted.c.last_delivered_sequence, NOW)),
        case((is_read, NOW)),
    ).where(advances)
    insert_receipts = (
        insert(Receipt)
        .from_select(
            ["conversation_id", "user_id", "sequence", "delivered_at", "read_at"], receipts
        )
        # Only a read can find a row at its sequence: that of the delivery.
        .on_conflict_do_update(constraint="pk_receipt", set_={"read_at": NOW})
    )
    return select(
        accepted.c.conversation_id,
        accepted.c.user_id,
        accepted.c.previous_sequence,
        sequence,
        accepted.c.is_deferred,
    ).add_cte(update_memberships.cte("updated"), insert_receipts.cte("inserted"))


def _build_select_effects() -> Select[*tuple[Any, ...]]:
    """Return a row for the reader, and for each sender of the newly acknowledged messages."""
    advance = unnest_parameters(
        "advance",
        conversation_id=Uuid(),
        user_id=Uuid(),
        previous_sequence=Integer(),
        sequence=Integer(),
        is_read=Boolean(),
    )
    sender_ids = (
        select(col(Message.sender_id))
        .where(
            col(Message.conversation_id) == advance.c.conversation_id,
            col(Message.sequence) > advance.c.previous_sequence,
            col(Message.sequence) <= advance.c.sequence,
            col(Message.sender_id) != advance.c.user_id,
        )
        .correlate(advance)
    )
    affected = union(
        sender_ids, select(advance.c.user_id).where(advance.c.is_read).correlate(advance)
    ).lateral("affected")
    other = aliased(Membership)
    watermarks = (
        select(
            func.coalesce(func.min(other.last_delivered_sequence), 0).label("delivered_sequence"),
            func.coalesce(func.min(other.last_read_sequence), 0).label("read_sequence"),
        )
        .where(
            col(other.conversation_id) == Membership.conversation_id,
            col(other.user_id) != Membership.user_id,
        )
        .correlate(Membership)
        .lateral("watermarks")
    )
    is_reader = col(Membership.user_id) == advance.c.user_id
    return (
        select(
            advance.c.conversation_id,
            advance.c.user_id,
            col(Membership.user_id).label("affected_id"),
            col(Membership.last_read_sequence),
            case((is_reader, UNREAD_COUNT)).label("unread_count"),
            watermarks,
        )
        .join_from(advance, affected, true())
        .join(
            Membership,
            (col(Membership.conversation_id) == advance.c.conversation_id)
            & (col(Membership.user_id) == affected.c.sender_id),
        )
        .join(watermarks, true())
    )


ADVANCE_WATERMARKS = _build_advance_watermarks()
SELECT_EFFECTS = _build_select_effects()
