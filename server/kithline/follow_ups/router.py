from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from kithline.auth.dependencies import CurrentUserId
from kithline.calendar import items
from kithline.dependencies import ContextDep, SessionDep
from kithline.follow_ups import queries, service
from kithline.follow_ups.models import FollowUp
from kithline.follow_ups.schemas import FollowUpCreate, FollowUpPublic, FollowUpUpdate

router = APIRouter(prefix="/follow-ups", tags=["follow-ups"])


async def get_own_follow_up(
    session: SessionDep, user_id: CurrentUserId, follow_up_id: UUID
) -> FollowUp:
    return await items.get_owned_item(session, FollowUp, item_id=follow_up_id, owner_id=user_id)


OwnFollowUp = Annotated[FollowUp, Depends(get_own_follow_up)]


@router.post("")
async def create_follow_up(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, draft: FollowUpCreate
) -> FollowUpPublic:
    return await service.create_follow_up(context, session, owner_id=user_id, draft=draft)


@router.get("/{follow_up_id}")
async def get_follow_up(
    session: SessionDep, user_id: CurrentUserId, follow_up_id: UUID
) -> FollowUpPublic:
    return await queries.get_follow_up(session, follow_up_id=follow_up_id, owner_id=user_id)


@router.patch("/{follow_up_id}")
async def update_follow_up(
    context: ContextDep, session: SessionDep, follow_up: OwnFollowUp, changes: FollowUpUpdate
) -> FollowUpPublic:
    return await service.update_follow_up(context, session, follow_up, changes)


@router.delete("/{follow_up_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_follow_up(
    context: ContextDep, session: SessionDep, follow_up: OwnFollowUp
) -> None:
    await items.delete_item(context, session, follow_up)
