from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.auth.schemas import SignInResponse
from kithline.auth.tokens import encode_token
from kithline.context import Context
from kithline.devices.models import Device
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
