from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kithline.auth.authentication import authenticate_access_token, get_missing_device_error
from kithline.auth.tokens import Identity
from kithline.dependencies import ContextDep, SessionDep
from kithline.profiles.models import Profile

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_identity(context: ContextDep, credentials: BearerCredentials) -> Identity:
    return await authenticate_access_token(context, credentials and credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_user_id(identity: CurrentIdentity) -> UUID:
    return identity.user_id


async def get_user(context: ContextDep, session: SessionDep, identity: CurrentIdentity) -> Profile:
    profile = await session.get(Profile, identity.user_id)
    if profile is None:
        raise await get_missing_device_error(context, identity)
    return profile


CurrentUserId = Annotated[UUID, Depends(get_user_id)]
CurrentUser = Annotated[Profile, Depends(get_user)]


async def get_client_address(request: Request) -> str:
    """The subject of per-address limits. One subscriber controls a whole IPv6 /64."""
    host = request.client.host if request.client else ""
    with suppress(ValueError):
        address = IPv6Address(host)
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


ClientAddress = Annotated[str, Depends(get_client_address)]
