from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.dependencies import SessionDep
from kithline.presence.schemas import PresencePublic
from kithline.presence.service import list_visible_presence
from kithline.schemas import Page

router = APIRouter(prefix="/presence", tags=["presence"])


@router.get("")
async def list_presence(session: SessionDep, user_id: CurrentUserId) -> Page[PresencePublic]:
    return Page(items=await list_visible_presence(session, user_id))
