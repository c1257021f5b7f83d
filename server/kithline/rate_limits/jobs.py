from sqlmodel import col, delete

from kithline.context import Context
from kithline.rate_limits.models import RateLimitBucket, RateLimitHit


async def delete_expired_rate_limits(context: Context) -> None:
    now = context.clock.now()
    async with context.database.connect_autocommit() as connection:
        await connection.execute(delete(RateLimitHit).where(col(RateLimitHit.expires_at) <= now))
        await connection.execute(delete(RateLimitBucket).where(col(RateLimitBucket.full_at) <= now))
