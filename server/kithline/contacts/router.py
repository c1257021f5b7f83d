from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.contacts.matching import match_phone_hashes
from kithline.contacts.schemas import ContactMatchPage, ContactMatchRequest
from kithline.dependencies import ContextDep, SessionDep

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.post("/match")
async def match_contacts(
    body: ContactMatchRequest, context: ContextDep, session: SessionDep, user_id: CurrentUserId
) -> ContactMatchPage:
    return await match_phone_hashes(context, session, user_id=user_id, hashes=body.hashes)
