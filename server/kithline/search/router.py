from typing import Annotated

from fastapi import APIRouter, Query

from kithline.auth.dependencies import CurrentUserId
from kithline.dependencies import SessionDep
from kithline.search import service
from kithline.search.schemas import SearchPage, SearchQuery

router = APIRouter(prefix="/search", tags=["search"])


@router.get("/messages")
async def search_messages(
    session: SessionDep, user_id: CurrentUserId, query: Annotated[SearchQuery, Query()]
) -> SearchPage:
    return await service.search_messages(session, user_id=user_id, query=query)
