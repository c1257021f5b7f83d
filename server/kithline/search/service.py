from uuid import UUID

from sqlalchemy import ARRAY, Integer, Select, Text, Uuid, bindparam, cast, column, func, or_, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.access import ConversationNotFoundError
from kithline.conversations.models import Membership
from kithline.conversations.people import load_profiles
from kithline.messages.models import Message
from kithline.messages.queries import load_details_by_id
from kithline.messages.rendering import get_referenced_user_ids
from kithline.search.highlights import build_snippet
from kithline.search.index import build_search_query
from kithline.search.schemas import SearchPage, SearchQuery, SearchResult
from kithline.search.tokens import extract_query_prefixes

MAX_UUID = UUID(int=2**128 - 1)


def _build_select_matching_ids() -> Select[UUID]:
    scopes = (
        func.unnest(
            bindparam("conversation_ids", type_=ARRAY(Uuid)),
            bindparam("joined_sequences", type_=ARRAY(Integer)),
            bindparam("queries", type_=ARRAY(Text)),
        )
        .table_valued(column("conversation_id"), column("joined_sequence"), column("query"))
        .render_derived()
    )
    # OFFSET 0 keeps the outer conditions out of this subquery. PostgreSQL would otherwise walk a
    # conversation's whole history by sequence instead of using the search index.
    matches = (
        select(
            Message.id,
            Message.conversation_id,
            Message.sequence,
            Message.sender_id,
            Message.withheld,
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


async def search_messages(
    session: AsyncSession, *, user_id: UUID, query: SearchQuery
) -> SearchPage:
    memberships = await _list_searched_memberships(session, user_id, query.conversation_id)
    prefixes = extract_query_prefixes(query.q)
    if not prefixes:
        return SearchPage(items=[], next_cursor=None, profiles=[])
    parameters = {
        "conversation_ids": list(memberships),
        "joined_sequences": [member.joined_sequence for member in memberships.values()],
        "queries": [build_search_query(scope, prefixes) for scope in memberships],
        "user_id": user_id,
        "cursor": query.cursor or MAX_UUID,
        "limit": query.limit + 1,
    }
    connection = await session.connection()
    matching_ids = list(await connection.scalars(SELECT_MATCHING_IDS, parameters))
    page_ids = matching_ids[: query.limit]
    details_by_id = await load_details_by_id(session, page_ids)
    messages = [
        details.render(memberships[details.message.conversation_id])
        for message_id in page_ids
        if (details := details_by_id.get(message_id))
    ]
    items = []
    for message in messages:
        snippet, highlights = build_snippet(message.body, query.q)
        items.append(SearchResult(message=message, snippet=snippet, highlights=highlights))
    profiles = await load_profiles(session, get_referenced_user_ids(messages))
    return SearchPage(
        items=items,
        next_cursor=page_ids[-1] if len(matching_ids) > query.limit else None,
        profiles=list(profiles.values()),
    )


async def _list_searched_memberships(
    session: AsyncSession, user_id: UUID, conversation_id: UUID | None
) -> dict[UUID, Membership]:
    statement = select(Membership).where(Membership.user_id == user_id)
    if conversation_id:
        statement = statement.where(Membership.conversation_id == conversation_id)
    memberships = {member.conversation_id: member for member in await session.exec(statement)}
    if conversation_id and not memberships:
        raise ConversationNotFoundError(conversation_id)
    return memberships
