import hmac
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.clock import Clock
from kithline.errors import RateLimitedError
from kithline.rate_limits.models import RateLimitBucket, RateLimitHit


@dataclass(frozen=True, kw_only=True)
class WindowLimit:
    """At most `max_count` uses in any span of `period`."""

    name: str
    max_count: int
    period: timedelta


@dataclass(frozen=True, kw_only=True)
class BucketLimit:
    """Holds up to `capacity` tokens, and regains `refill_count` evenly over `refill_period`."""

    name: str
    capacity: int
    refill_count: int
    refill_period: timedelta


class RateLimiter:
    """Limits that hold across processes.

    Each method locks its subject until the caller's transaction ends. A use counts once the
    caller commits, and a rollback refunds it.
    """

    def __init__(self, *, secret_key: SecretStr, clock: Clock) -> None:
        self._secret_key = secret_key.get_secret_value().encode()
        self._clock = clock

    async def consume_window(
        self, session: AsyncSession, limit: WindowLimit, subject: UUID | str
    ) -> UUID:
        """Record one use and return its id, or raise RateLimitedError."""
        key = await self._lock_key(session, limit.name, subject)
        now = self._clock.now()
        blocked_until = await session.scalar(
            select(RateLimitHit.expires_at)
            .where(RateLimitHit.key == key, RateLimitHit.expires_at > now)
            .order_by(col(RateLimitHit.expires_at).desc())
            .offset(limit.max_count - 1)
            .limit(1)
        )
        if blocked_until:
            raise RateLimitedError(
                f"{limit.name} exceeds max_count {limit.max_count} per {limit.period}",
                retry_after=blocked_until - now,
            )
        hit = RateLimitHit(key=key, expires_at=now + limit.period)
        session.add(hit)
        return hit.id

    async def refund_window(self, session: AsyncSession, hit_ids: list[UUID]) -> None:
        await session.exec(delete(RateLimitHit).where(col(RateLimitHit.id).in_(hit_ids)))

    async def consume_bucket(
        self, session: AsyncSession, limit: BucketLimit, subject: UUID | str, *, cost: int = 1
    ) -> int:
        """Take `cost` tokens and return how many remain, or raise RateLimitedError."""
        key = await self._lock_key(session, limit.name, subject)
        now = self._clock.now()
        token_interval = limit.refill_period / limit.refill_count
        bucket = await session.get(RateLimitBucket, key) or RateLimitBucket(key=key, full_at=now)
        full_at = max(bucket.full_at, now) + token_interval * cost
        headroom = now + token_interval * limit.capacity - full_at
        if headroom < timedelta(0):
            raise RateLimitedError(
                f"{limit.name} has fewer tokens than cost {cost}",
                retry_after=-headroom,
            )
        bucket.full_at = full_at
        session.add(bucket)
        return headroom // token_interval

    async def _lock_key(self, session: AsyncSession, name: str, subject: UUID | str) -> str:
        # Subjects include email and IP addresses, so only a keyed hash of them is stored.
        digest = hmac.digest(self._secret_key, f"{name}:{subject}".encode(), "sha256")
        key = digest.hex()
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
        return key
