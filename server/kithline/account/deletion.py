from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.auth.authentication import get_missing_device_error
from kithline.auth.tokens import Identity
from kithline.context import Context
from kithline.devices.models import Device
from kithline.devices.revocation import revoke_devices
from kithline.domains import DOMAINS
from kithline.messages.erasure import lock_user_conversations
from kithline.profiles.models import Profile


async def erase_account(context: Context, session: AsyncSession, identity: Identity) -> None:
    """Erase the user's data in one transaction."""
    profile = await lock_account(session, identity.user_id)
    if profile is None:
        raise await get_missing_device_error(context, identity)
    await revoke_devices(context, session, col(Device.user_id) == profile.id)
    for domain in DOMAINS:
        if domain.erase_user_data:
            await domain.erase_user_data(context, session, profile.id)
    await delete_profile(context, session, profile)
    await session.commit()


async def lock_account(session: AsyncSession, user_id: UUID) -> Profile | None:
    """Lock the user's conversations, then the profile, which blocks new rows that refer to it.

    A send locks its conversation first, but a bulk send locks profiles first. To deadlock with
    neither, this releases the conversations whenever it has to wait for the profile.
    """
    while True:
        await lock_user_conversations(session, user_id)
        if profile := await session.get(Profile, user_id, with_for_update={"skip_locked": True}):
            return profile
        await session.rollback()
        if await session.get(Profile, user_id, with_for_update=True) is None:
            return None
        await session.rollback()


async def delete_profile(context: Context, session: AsyncSession, profile: Profile) -> None:
    """Foreign keys cascade to the rows that no domain erased."""
    context.media.schedule_deletion(session, [profile.avatar_path])
    await session.flush()
    await session.delete(profile)
