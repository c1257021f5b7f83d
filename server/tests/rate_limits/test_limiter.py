import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from kithline.errors import RateLimitedError
from kithline.rate_limits.jobs import delete_expired_rate_limits
from kithline.rate_limits.limiter import BucketLimit, WindowLimit
from kithline.rate_limits.models import RateLimitBucket, RateLimitHit

WINDOW = WindowLimit(name="window", max_count=2, period=timedelta(hours=1))
BUCKET = BucketLimit(name="bucket", capacity=100, refill_count=10, refill_period=timedelta(hours=1))


async def consume_window(context, subject="ana"):
    async with context.database.open_session() as session:
        await context.rate_limiter.consume_window(session, WINDOW, subject)
        await session.commit()


async def consume_bucket(context, cost):
    async with context.database.open_session() as session:
        remaining = await context.rate_limiter.consume_bucket(session, BUCKET, "ana", cost=cost)
        await session.commit()
        return remaining


async def count_successes(coroutines):
    results = await asyncio.gather(*coroutines, return_exceptions=True)
    errors = [result for result in results if isinstance(result, Exception)]
    assert all(isinstance(error, RateLimitedError) for error in errors)
    return len(results) - len(errors)


async def test_window_is_exact_under_concurrent_use(context):
    assert await count_successes(consume_window(context) for _ in range(10)) == 2


async def test_window_frees_each_use_one_period_later(context, clock):
    await consume_window(context)
    clock.advance(minutes=40)
    await consume_window(context)
    clock.advance(minutes=20)
    await consume_window(context)

    with pytest.raises(RateLimitedError) as refusal:
        await consume_window(context)

    assert refusal.value.body.retry_after_seconds == 40 * 60


async def test_subjects_have_separate_windows(context):
    subjects = ["ana", "ana", "priya", "priya"]

    assert await count_successes(consume_window(context, subject) for subject in subjects) == 4


async def test_rollback_refunds_the_use(context, session):
    await context.rate_limiter.consume_window(session, WINDOW, "ana")
    await session.rollback()

    assert await count_successes(consume_window(context) for _ in range(2)) == 2


async def test_bucket_is_exact_under_concurrent_use(context):
    assert await count_successes(consume_bucket(context, 25) for _ in range(10)) == 4


@pytest.mark.parametrize(("elapsed_hours", "expected_remaining"), [(2, 19), (1000, 99)])
async def test_bucket_refills_up_to_its_capacity(context, clock, elapsed_hours, expected_remaining):
    await consume_bucket(context, 100)
    clock.advance(hours=elapsed_hours)

    assert await consume_bucket(context, 1) == expected_remaining


async def test_bucket_refusal_reports_when_enough_tokens_are_available(context):
    await consume_bucket(context, 95)

    with pytest.raises(RateLimitedError) as refusal:
        await consume_bucket(context, 10)

    assert refusal.value.body.retry_after_seconds == 30 * 60


async def test_job_deletes_only_expired_rows(context, session, clock):
    await consume_window(context)
    await consume_bucket(context, 20)
    clock.advance(hours=1)

    await delete_expired_rate_limits(context)

    assert len((await session.exec(select(RateLimitHit))).all()) == 0
    assert len((await session.exec(select(RateLimitBucket))).all()) == 1
