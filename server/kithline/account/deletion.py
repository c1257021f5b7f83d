from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.devices.models import Device
from kithline.devices.revocation import revoke_devices
from kithline.domains import DOMAINS
from kithline.profiles.models import Profile


async def erase_account(context: Context, session: AsyncSession, profile: Profile) -> None:
    """Erase the user's data in one transaction. Foreign keys cascade to the remaining rows."""
    # The lock blocks new rows that refer to the user, which the domains below would miss.
    await session.refresh(profile, with_for_update=True)
    await revoke_devices(context, session, col(Device.user_id) == profile.id)
    for domain in DOMAINS:
        if domain.erase_user_data:
            await domain.erase_user_data(context, session, profile.id)
    context.media.schedule_deletion(session, [profile.avatar_path])
    await session.flush()
    await session.delete(profile)
    await session.commit()
