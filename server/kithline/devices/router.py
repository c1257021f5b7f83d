from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kithline.auth.dependencies import CurrentIdentity, CurrentUserId
from kithline.dependencies import ContextDep, SessionDep
from kithline.devices import service
from kithline.devices.schemas import DevicePublic, DeviceUpdate
from kithline.schemas import Page

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
async def list_devices(session: SessionDep, identity: CurrentIdentity) -> Page[DevicePublic]:
    return Page(items=await service.list_devices(session, identity))


@router.put("/current", status_code=HTTPStatus.NO_CONTENT)
async def update_current_device(
    session: SessionDep, identity: CurrentIdentity, body: DeviceUpdate
) -> None:
    await service.update_device(session, identity.device_id, body)


@router.delete("/{device_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_device(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, device_id: UUID
) -> None:
    """Sign a device out. Its next request gets a 401 with the code device_revoked."""
    await service.sign_out_remotely(context, session, user_id=user_id, device_id=device_id)
