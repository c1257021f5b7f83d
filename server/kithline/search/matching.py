from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.messages.models import Message
from kithline.messages.rendering import Viewer
from kithline.search.index import build_search_query
from kithline.search.schemas import SearchQuery
from kithline.search.statements import SELECT_RECENT_MATCHES, SELECT_SAMPLE
from kithline.search.tokens import extract_query_prefixes, is_match

# Must exceed the largest page.
SAMPLE_SIZE = 2000
MAX_UUID = UUID(int=2**128 - 1)


async def find_matching_ids(
    session: AsyncSession, *, user_id: UUID, viewers: Mapping[UUID, Viewer], query: SearchQuery
) -> list[UUID]:
    """Return the newest matches: a page, and one more if there is a next page."""
    if not extract_query_prefixes(query.q):
        return []
    matching_ids = {
        *await _match_indexed_messages(session, user_id=user_id, viewers=viewers, query=query),
        *await _match_withheld_edits(session, user_id=user_id, viewers=viewers, query=query),
    }
    return sorted(matching_ids, reverse=True)[: query.limit + 1]


async def _match_withheld_edits(
    session: AsyncSession, *, user_id: UUID, viewers: Mapping[UUID, Viewer], query: SearchQuery
) -> list[UUID]:
    statement = select(Message.id, Message.conversation_id, Message.withheld_body).where(
        Message.sender_id == user_id,
        col(Message.withheld_body).is_not(None),
        Message.id < (query.cursor or MAX_UUID),
    )
    return [
        message_id
        for message_id, conversation_id, body in await session.exec(statement)
        if conversation_id in viewers and body and is_match(body, query.q)
    ]


async def _match_indexed_messages(
    session: AsyncSession, *, user_id: UUID, viewers: Mapping[UUID, Viewer], query: SearchQuery
) -> list[UUID]:
    prefixes = extract_query_prefixes(query.q)

    def build_parameters(scope: Collection[UUID], **others: object) -> dict[str, Any]:
        return {
            "scope_conversation_id": list(scope),
            "scope_joined_sequence": [viewers[item].joined_sequence for item in scope],
            "scope_query": [build_search_query(item, prefixes) for item in scope],
            "user_id": user_id,
            "cursor": query.cursor or MAX_UUID,
            "limit": query.limit + 1,
            **others,
        }

    connection = await session.connection()
    parameters = build_parameters(viewers, sample_size=SAMPLE_SIZE)
    sample = (await connection.execute(SELECT_SAMPLE, parameters)).all()
    matching_ids = [row.id for row in sample]
    if not sample or sample[0].sample_size < SAMPLE_SIZE:
        return matching_ids
    # A common word has too many matches to read. Any full page of them bounds how old a message of
    # the true page can be, and the sampled conversations' own newest matches tighten that bound.
    for scope in ({row.conversation_id for row in sample}, viewers):
        parameters = build_parameters(scope, oldest_id=min(matching_ids, default=MAX_UUID))
        matching_ids = list(await connection.scalars(SELECT_RECENT_MATCHES, parameters))
    return matching_ids
