from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.errors import NotFoundError
from kithline.profiles.models import Profile, mask_email
from kithline.profiles.schemas import ProfilePublic
from kithline.sql import is_any_of


async def load_profile_fields(
    session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, dict[str, Any]]:
    """Return the fields of ProfilePublic by user id. Deleted accounts are absent."""
    statement = select(Profile.id, Profile.display_name, Profile.avatar_path, Profile.email)
    rows = await session.exec(statement.where(is_any_of(Profile.id, user_ids)))
    return {
        user_id: {
            "id": user_id,
            "display_name": display_name,
            "avatar_path": avatar_path,
            "masked_email": mask_email(email),
        }
        for user_id, display_name, avatar_path, email in rows
    }


async def load_profiles(
    session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, ProfilePublic]:
    profiles = await load_profile_fields(session, user_ids)
    return {user_id: ProfilePublic(**fields) for user_id, fields in profiles.items()}


async def require_users(session: AsyncSession, user_ids: Collection[UUID], *, field: str) -> None:
    """Raise unless every user exists, and keep their accounts from deletion until commit."""
    statement = (
        select(Profile.id)
        .where(is_any_of(Profile.id, user_ids))
        .with_for_update(read=True, key_share=True)
    )
    if missing_ids := set(user_ids) - set(await session.exec(statement)):
        raise NotFoundError(f"user {min(missing_ids)} does not exist", field=field)
