from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.contacts.schemas import ContactMatch, ContactMatchPage
from kithline.context import Context
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic
from kithline.rate_limits.limiter import BucketLimit

# Phone numbers are few enough to hash them all, so the quota is what limits enumeration.
# The app plans its requests with the same values, in src/store/contacts/match-schedule.ts.
MATCH_QUOTA = BucketLimit(
    name="contact_match",
    capacity=20_000,
    refill_count=1_500,
    refill_period=timedelta(days=1),
)


async def match_phone_hashes(
    context: Context, session: AsyncSession, *, user_id: UUID, hashes: list[str]
) -> ContactMatchPage:
    """Return the accounts that hold the hashed numbers. Only the count of `hashes` is stored."""
    unique_hashes = {phone_hash.lower() for phone_hash in hashes}
    remaining_count = await context.rate_limiter.consume_bucket(
        session, MATCH_QUOTA, user_id, cost=len(unique_hashes)
    )
    rows = await session.exec(
        select(Profile.phone_hash, Profile).where(
            col(Profile.phone_hash).in_(unique_hashes), Profile.id != user_id
        )
    )
    items = [
        ContactMatch(hash=str(phone_hash), profile=ProfilePublic.model_validate(profile))
        for phone_hash, profile in rows
    ]
    await session.commit()
    return ContactMatchPage(items=items, remaining_count=remaining_count)
