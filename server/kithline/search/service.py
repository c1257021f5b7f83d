from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.access import ConversationNotFoundError
from kithline.conversations.models import Membership
from kithline.conversations.people import load_profiles
from kithline.messages.queries import load_details_by_id
from kithline.messages.rendering import get_referenced_user_ids
from kithline.search.highlights import build_snippet
from kithline.search.index import build_search_query
from kithline.search.schemas import SearchPage, SearchQuery, SearchResult
from kithline.search.statement import SELECT_MATCHING_IDS
from kithline.search.tokens import extract_query_prefixes

MAX_UUID = UUID(int=2**128 - 1)


async def search_messages(
    session: AsyncSession, *, user_id: UUID, query: SearchQuery
) -> SearchPage:
    memberships = await _list_searched_memberships(session, user_id, query.conversation_id)
    prefixes = extract_query_prefixes(query.q)
    if not prefixes:
        return SearchPage(items=[], next_cursor=None, profiles=[])
    parameters = {
        "scope_conversation_id": list(memberships),
        "scope_joined_sequence": [member.joined_sequence for member in memberships.values()],
        "scope_query": [build_search_query(scope, prefixes) for scope in memberships],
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
