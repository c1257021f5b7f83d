from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.contacts.activity import list_activity
from kithline.contacts.matching import match_phone_hashes
from kithline.contacts.schemas import ContactActivity, ContactMatchPage, ContactMatchRequest
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import Page

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.post("/match")
async def match_contacts(
    body: ContactMatchRequest, context: ContextDep, session: SessionDep, user_id: CurrentUserId
) -> ContactMatchPage:
    return await match_phone_hashes(context, session, user_id=user_id, hashes=body.hashes)


@router.get("/activity")
async def list_contact_activity(
    session: SessionDep, user_id: CurrentUserId
) -> Page[ContactActivity]:
    return Page(items=await list_activity(session, user_id=user_id))
