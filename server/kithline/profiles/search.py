from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.profiles.identifiers import clean_identifier, normalize_email, normalize_phone_number
from kithline.profiles.models import Profile, hash_phone_number
from kithline.profiles.schemas import ProfileSearch
from kithline.rate_limits.limiter import WindowLimit


async def consume_lookup_quota(context: Context, session: AsyncSession, user_id: UUID) -> None:
    """Commit one use of the limit that keeps accounts from being enumerated."""
    limit = WindowLimit(
        name="profile_searches",
        max_count=context.settings.profile_searches_per_hour,
        period=timedelta(hours=1),
    )
    await context.rate_limiter.consume_window(session, limit, user_id)
    await session.commit()


def parse_query(search: ProfileSearch) -> ColumnElement[bool] | None:
    if "@" not in clean_identifier(search.query):
        phone_e164 = normalize_phone_number(search.query, region=search.region)
        return col(Profile.phone_hash) == hash_phone_number(phone_e164) if phone_e164 else None
    try:
        return col(Profile.email) == normalize_email(search.query)
    except ValueError:
        return None


async def find_profiles(
    context: Context, session: AsyncSession, search: ProfileSearch, *, user_id: UUID
) -> list[Profile]:
    """Exact matches among other users who have completed the profile setup."""
    condition = parse_query(search)
    if condition is None:
        return []
    await consume_lookup_quota(context, session, user_id)
    statement = select(Profile).where(condition, Profile.id != user_id, Profile.display_name != "")
    return list(await session.exec(statement))
