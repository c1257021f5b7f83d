from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import col

from kithline.auth import service
from kithline.auth.codes import CODE_LIFETIME, send_code
from kithline.auth.dependencies import ClientAddress, CurrentIdentity
from kithline.auth.schemas import (
    CodeCredentials,
    CodeRequest,
    CodeRequestResponse,
    ConfirmedCredentials,
    PasswordCredentials,
    SignInResponse,
    TokenRefresh,
)
from kithline.auth.sessions import rotate_refresh_token
from kithline.dependencies import ContextDep, SessionDep
from kithline.devices.models import Device
from kithline.devices.revocation import revoke_devices

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request")
async def request_code(
    context: ContextDep, session: SessionDep, address: ClientAddress, body: CodeRequest
) -> CodeRequestResponse:
    """Mail a code. The response is the same whether or not the account exists."""
    await send_code(context, session, email=body.email, address=address)
    return CodeRequestResponse(expires_in_seconds=CODE_LIFETIME.seconds)


@router.post("/code/verify")
async def verify_code(
    context: ContextDep, session: SessionDep, address: ClientAddress, body: CodeCredentials
) -> SignInResponse:
    """Sign in with a code. A new email gets an account without a password."""
    return await service.sign_in_with_code(context, session, body, address=address)


@router.post("/signup")
async def sign_up(
    context: ContextDep, session: SessionDep, address: ClientAddress, body: ConfirmedCredentials
) -> SignInResponse:
    return await service.sign_up(context, session, body, address=address)


@router.post("/login")
async def log_in(
    context: ContextDep, session: SessionDep, address: ClientAddress, body: PasswordCredentials
) -> SignInResponse:
    return await service.sign_in_with_password(context, session, body, address=address)


@router.post("/password/reset")
async def reset_password(
    context: ContextDep, session: SessionDep, address: ClientAddress, body: ConfirmedCredentials
) -> SignInResponse:
    """Replace a forgotten password, sign out every device, and sign this one in."""
    return await service.reset_password(context, session, body, address=address)


@router.post("/refresh")
async def refresh_tokens(
    context: ContextDep, session: SessionDep, body: TokenRefresh
) -> SignInResponse:
    return await rotate_refresh_token(context, session, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(context: ContextDep, session: SessionDep, identity: CurrentIdentity) -> None:
    """Revoke this device, with its sockets and push tokens."""
    await revoke_devices(context, session, col(Device.id) == identity.device_id)
    await session.commit()
