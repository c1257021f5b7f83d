from functools import partial

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.database import run_after_commit
from kithline.errors import ConflictError, InvalidInputError
from kithline.presence.audience import list_related_user_ids
from kithline.profiles.events import PROFILE_UPDATED
from kithline.profiles.identifiers import normalize_phone_number
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic, ProfileUpdate
from kithline.profiles.search import consume_lookup_quota


async def update_profile(
    context: Context, session: AsyncSession, profile: Profile, change: ProfileUpdate
) -> None:
    if "phone_e164" in change.model_fields_set:
        await change_phone_number(context, session, profile, change.phone_e164)
    if change.display_name:
        profile.display_name = change.display_name
    await commit_profile(context, session, profile)


async def change_phone_number(
    context: Context, session: AsyncSession, profile: Profile, text: str | None
) -> None:
    phone_e164 = normalize_phone_number(text) if text else None
    if text and phone_e164 is None:
        raise InvalidInputError(
            "phone_e164 is not a possible number with a country code",
            code="invalid_phone",
            field="phone_e164",
        )
    if phone_e164 and phone_e164 != profile.phone_e164:
        # The answer reveals whether the number has an account, as a search does.
        await consume_lookup_quota(context, session, profile.id)
    profile.set_phone_number(phone_e164)
    try:
        await session.flush()
    except IntegrityError:
        raise ConflictError(
            "phone_e164 belongs to another account", code="phone_taken", field="phone_e164"
        ) from None


async def replace_avatar(
    context: Context, session: AsyncSession, profile: Profile, avatar_path: str | None
) -> None:
    await session.refresh(profile, with_for_update={"key_share": True})
    context.media.schedule_deletion(session, [profile.avatar_path])
    profile.avatar_path = avatar_path
    await commit_profile(context, session, profile)


async def commit_profile(context: Context, session: AsyncSession, profile: Profile) -> None:
    user_ids = {profile.id, *await list_related_user_ids(session, profile.id)}
    payload = ProfilePublic.model_validate(profile)
    run_after_commit(
        session, partial(context.realtime.emit_to_users, PROFILE_UPDATED, payload, user_ids)
    )
    await session.commit()
