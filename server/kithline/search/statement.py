from uuid import UUID

from sqlalchemy import (
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col

from kithline.messages.models import Message
from kithline.sql import unnest_parameters


def _build_select_matching_ids() -> Select[UUID]:
    scopes = unnest_parameters(
        "scope", conversation_id=Uuid(), joined_sequence=Integer(), query=Text()
    )
    # OFFSET 0 keeps the outer conditions out of this subquery. PostgreSQL would otherwise walk a
    # conversation's whole history by sequence instead of using the search index.
    matches = (
        select(
            col(Message.id),
            col(Message.conversation_id),
            col(Message.sequence),
            col(Message.sender_id),
            col(Message.withheld),
        )
        .where(col(Message.search_vector).bool_op("@@")(cast(scopes.c.query, TSQUERY)))
        .offset(0)
        .lateral()
    )
    return (
        select(matches.c.id)
        .join_from(scopes, matches, true())
        .where(
            matches.c.conversation_id == scopes.c.conversation_id,
            matches.c.sequence > scopes.c.joined_sequence,
            or_(~matches.c.withheld, matches.c.sender_id == bindparam("user_id")),
            matches.c.id < bindparam("cursor"),
        )
        # Message ids sort by creation time.
        .order_by(matches.c.id.desc())
        .limit(bindparam("limit"))
    )


SELECT_MATCHING_IDS = _build_select_matching_ids()
