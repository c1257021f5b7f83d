from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.conversations.access import ConversationNotFoundError
from kithline.conversations.models import Conversation, Membership
from kithline.conversations.users import load_profiles
from kithline.messages.queries import load_details_by_id
from kithline.messages.rendering import Fields, Viewer, get_referenced_user_ids
from kithline.messages.schemas import MessagePublic
from kithline.search.highlights import build_snippet
from kithline.search.matching import find_matching_ids
from kithline.search.schemas import SearchPage, SearchQuery, SearchResult


async def search_messages(
    session: AsyncSession, *, user_id: UUID, query: SearchQuery
) -> SearchPage:
    viewers = await _list_searched_memberships(session, user_id, query.conversation_id)
    matching_ids = await find_matching_ids(session, user_id=user_id, viewers=viewers, query=query)
    page_ids = matching_ids[: query.limit]
    details_by_id = await load_details_by_id(session, page_ids)
    messages = [
        details.render_fields(viewers[details.message.conversation_id])
        for message_id in page_ids
        if (details := details_by_id.get(message_id))
    ]
    profiles = await load_profiles(session, get_referenced_user_ids(messages))
    return SearchPage(
        items=[_build_result(message, query.q) for message in messages],
        next_cursor=page_ids[-1] if len(matching_ids) > query.limit else None,
        profiles=list(profiles.values()),
    )


async def _list_searched_memberships(
    session: AsyncSession, user_id: UUID, conversation_id: UUID | None
) -> dict[UUID, Viewer]:
    """Most recently active first, so that a sample of matches tends to hold recent ones."""
    statement = (
        select(Membership.conversation_id, Membership.user_id, Membership.joined_sequence)
        .join(Conversation)
        .where(Membership.user_id == user_id)
        .order_by(col(Conversation.last_message_at).desc())
    )
    if conversation_id:
        statement = statement.where(Membership.conversation_id == conversation_id)
    connection = await session.connection()
    rows = (await connection.execute(statement)).all()
    if conversation_id and not rows:
        raise ConversationNotFoundError(conversation_id)
    return {row.conversation_id: row for row in rows}


def _build_result(message: Fields, query_text: str) -> SearchResult:
    snippet, highlights = build_snippet(message["body"], query_text)
    return SearchResult(
        message=MessagePublic.model_validate(message), snippet=snippet, highlights=highlights
    )
