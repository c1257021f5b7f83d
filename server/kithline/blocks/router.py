from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kithline.auth.dependencies import CurrentUserId
from kithline.blocks import service
from kithline.dependencies import ContextDep, SessionDep
from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import Page

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocks(session: SessionDep, caller_id: CurrentUserId) -> Page[ProfilePublic]:
    return Page(items=await service.list_blocked_profiles(session, caller_id))


@router.put("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(
    context: ContextDep, session: SessionDep, caller_id: CurrentUserId, user_id: UUID
) -> None:
    await service.block_user(context, session, blocker_id=caller_id, blocked_id=user_id)


@router.delete("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(
    context: ContextDep, session: SessionDep, caller_id: CurrentUserId, user_id: UUID
) -> None:
    await service.unblock_user(context, session, blocker_id=caller_id, blocked_id=user_id)
