from http import HTTPStatus

from fastapi import APIRouter

from kithline.account.deletion import erase_account
from kithline.auth import service as auth_service
from kithline.auth.dependencies import ClientAddress, CurrentIdentity, CurrentUser
from kithline.auth.schemas import PasswordChange
from kithline.dependencies import ContextDep, SessionDep
from kithline.profiles.schemas import OwnProfile

router = APIRouter(prefix="/account", tags=["account"])


@router.put("/password")
async def change_password(
    context: ContextDep,
    session: SessionDep,
    identity: CurrentIdentity,
    profile: CurrentUser,
    address: ClientAddress,
    body: PasswordChange,
) -> OwnProfile:
    """Set or change the password, which signs out the other devices."""
    await auth_service.change_password(
        context, session, profile, body, device_id=identity.device_id, address=address
    )
    return OwnProfile.model_validate(profile)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    context: ContextDep, session: SessionDep, identity: CurrentIdentity
) -> None:
    await erase_account(context, session, identity)
