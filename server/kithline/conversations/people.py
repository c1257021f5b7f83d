from collections.abc import Collection, Iterable
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.errors import NotFoundError
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic
from kithline.sql import is_any_of


async def load_profiles(
    session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, ProfilePublic]:
    """Deleted accounts are absent from the result."""
    profiles = await session.exec(select(Profile).where(is_any_of(Profile.id, user_ids)))
    return {profile.id: ProfilePublic.model_validate(profile) for profile in profiles}


async def require_users(session: AsyncSession, user_ids: Collection[UUID], *, field: str) -> None:
    """Raise unless every user exists, and keep their accounts from deletion until commit."""
    statement = (
        select(Profile.id)
        .where(is_any_of(Profile.id, user_ids))
        .with_for_update(read=True, key_share=True)
    )
    if missing_ids := set(user_ids) - set(await session.exec(statement)):
        raise NotFoundError(f"user {min(missing_ids)} does not exist", field=field)
