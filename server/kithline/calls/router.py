from uuid import UUID

from fastapi import APIRouter, status

from kithline.auth.dependencies import CurrentIdentity, CurrentUserId
from kithline.calls import history, service
from kithline.calls.schemas import CallCreate, CallHistoryEntry, CallPublic, JoinedCall
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import Page, PageSize

router = APIRouter(prefix="/calls", tags=["calls"])


@router.post("")
async def start_call(
    context: ContextDep, session: SessionDep, identity: CurrentIdentity, body: CallCreate
) -> JoinedCall:
    """Start a call, or join the one that the conversation already has."""
    return await service.start_call(
        context,
        session,
        user_id=identity.user_id,
        device_id=identity.device_id,
        conversation_id=body.conversation_id,
        media=body.media,
    )


@router.get("")
async def list_call_history(
    session: SessionDep,
    user_id: CurrentUserId,
    missed: bool = False,
    cursor: UUID | None = None,
    limit: PageSize = 50,
) -> Page[CallHistoryEntry]:
    return await history.list_history(
        session, user_id=user_id, is_missed_only=missed, cursor=cursor, limit=limit
    )


@router.get("/live")
async def list_live_calls(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId
) -> Page[CallPublic]:
    """The ringing and active calls of the user's conversations."""
    return Page(items=await service.list_live_calls(context, session, user_id=user_id))


@router.get("/{call_id}")
async def get_call(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, call_id: UUID
) -> CallPublic:
    return await service.get_call(context, session, user_id=user_id, call_id=call_id)


@router.post("/{call_id}/leave", status_code=status.HTTP_204_NO_CONTENT)
async def leave_call(
    context: ContextDep, session: SessionDep, identity: CurrentIdentity, call_id: UUID
) -> None:
    """Hang up, or cancel a call that is still ringing."""
    await service.leave_call(
        context, session, user_id=identity.user_id, device_id=identity.device_id, call_id=call_id
    )
