from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.auth.authentication import get_missing_device_error
from kithline.auth.schemas import SignInResponse
from kithline.auth.tokens import decode_token, encode_token
from kithline.context import Context
from kithline.devices.models import Device
from kithline.devices.revocation import revoke_devices
from kithline.errors import UnauthorizedError
from kithline.profiles.models import Profile
from kithline.profiles.schemas import OwnProfile


def issue_tokens(context: Context, profile: Profile, device: Device) -> SignInResponse:
    return SignInResponse(
        access_token=encode_token(context, device, "access"),
        refresh_token=encode_token(context, device, "refresh"),
        expires_in_seconds=context.settings.access_token_lifetime_seconds,
        profile=OwnProfile.model_validate(profile),
    )


async def sign_in_device(
    context: Context, session: AsyncSession, profile: Profile
) -> SignInResponse:
    """Create a device for `profile`, and commit."""
    now = context.clock.now()
    device = Device(user_id=profile.id, created_at=now, last_active_at=now)
    await session.flush()
    session.add(device)
    await session.commit()
    return issue_tokens(context, profile, device)


async def rotate_refresh_token(
    context: Context, session: AsyncSession, refresh_token: str
) -> SignInResponse:
    """Exchange a refresh token for the next generation.

    The previous generation stays valid until its successor is used, because the response that
    carried the successor may have been lost. An older one was copied, which revokes the device.
    """
    identity = decode_token(context, refresh_token, "refresh")
    device = await session.get(Device, identity.device_id, with_for_update=True)
    if device is None:
        raise await get_missing_device_error(context, identity)
    if identity.refresh_generation < device.refresh_generation - 1:
        await revoke_devices(context, session, col(Device.id) == device.id)
        await session.commit()
        raise UnauthorizedError("refresh_token was already rotated", code="signed_out")
    device.refresh_generation = identity.refresh_generation + 1
    device.last_active_at = context.clock.now()
    profile = await session.get_one(Profile, device.user_id)
    await session.commit()
    return issue_tokens(context, profile, device)
