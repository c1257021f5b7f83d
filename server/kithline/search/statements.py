"""Two prebuilt queries over a user's conversations. Message ids sort by creation time.

Both keep the access conditions outside an OFFSET 0 subquery, which PostgreSQL plans on its own,
so that each uses the index that it is written for.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Integer,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col

from kithline.messages.models import Message
from kithline.sql import unnest_parameters

SCOPES = unnest_parameters("scope", conversation_id=Uuid(), joined_sequence=Integer(), query=Text())
QUERY = cast(SCOPES.c.query, TSQUERY)
SELECT_CANDIDATES: Select[*tuple[Any, ...]] = (
    select(
        col(Message.id),
        col(Message.conversation_id),
        col(Message.sequence),
        col(Message.sender_id),
        col(Message.withheld),
        col(Message.withheld_body).is_not(None).label("has_withheld_edit"),
    )
    .correlate(SCOPES)
    .offset(0)
)


def _is_permitted(candidates: FromClause) -> ColumnElement[bool]:
    return and_(
        candidates.c.conversation_id == SCOPES.c.conversation_id,
        candidates.c.sequence > SCOPES.c.joined_sequence,
        # The index holds the text that the peer sees, which a withheld edit hides from the sender.
        ~case(
            (candidates.c.sender_id == bindparam("user_id"), candidates.c.has_withheld_edit),
            else_=candidates.c.withheld,
        ),
    )


def _build_select_sample() -> Select[UUID, UUID, int]:
    """The newest of the first sample_size matches in the search index, with the sample's size."""
    matches = SELECT_CANDIDATES.where(col(Message.search_vector).bool_op("@@")(QUERY)).lateral()
    sample = (
        select(matches.c.id, matches.c.conversation_id)
        .join_from(SCOPES, matches, true())
        .where(_is_permitted(matches), matches.c.id < bindparam("cursor"))
        .limit(bindparam("sample_size"))
        .subquery()
    )
    return (
        select(sample.c.id, sample.c.conversation_id, func.count().over().label("sample_size"))
        .order_by(sample.c.id.desc())
        .limit(bindparam("limit"))
    )


def _build_select_recent_matches() -> Select[UUID]:
    """The newest matches, found by reading each conversation back as far as oldest_id."""
    recent = (
        SELECT_CANDIDATES.add_columns(col(Message.search_vector))
        .where(
            col(Message.conversation_id) == SCOPES.c.conversation_id,
            col(Message.search_vector).is_not(None),
            col(Message.id) >= bindparam("oldest_id"),
            col(Message.id) < bindparam("cursor"),
        )
        .order_by(col(Message.id).desc())
        .lateral()
    )
    matches = (
        select(recent.c.id)
        .where(_is_permitted(recent), recent.c.search_vector.bool_op("@@")(QUERY))
        .correlate(SCOPES)
        .order_by(recent.c.id.desc())
        .limit(bindparam("limit"))
        .lateral()
    )
    return (
        select(matches.c.id)
        .join_from(SCOPES, matches, true())
        .order_by(matches.c.id.desc())
        .limit(bindparam("limit"))
    )


SELECT_SAMPLE = _build_select_sample()
SELECT_RECENT_MATCHES = _build_select_recent_matches()
