from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Literal

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.rate_limits.limiter import WindowLimit


def create_hourly_limit(name: str, max_count: int) -> WindowLimit:
    return WindowLimit(name=name, max_count=max_count, period=timedelta(hours=1))


async def limit_code_requests(
    context: Context, session: AsyncSession, *, email: str, address: str
) -> None:
    settings = context.settings
    address_limit = create_hourly_limit(
        "code_requests_per_address", settings.code_requests_per_address_per_hour
    )
    email_limit = create_hourly_limit(
        "code_requests_per_email", settings.code_requests_per_email_per_hour
    )
    await context.rate_limiter.consume_window(session, address_limit, address)
    await context.rate_limiter.consume_window(session, email_limit, email)


@asynccontextmanager
async def limit_failures(
    context: Context,
    session: AsyncSession,
    kind: Literal["code", "password"],
    *,
    email: str,
    address: str,
) -> AsyncIterator[None]:
    """Count a failure before the block runs, and refund it unless the block raises.

    Counting first keeps parallel guesses within the limit. Each kind has its own email limit,
    so that a stranger's wrong passwords do not block the owner's code.
    """
    settings = context.settings
    address_limit = create_hourly_limit(
        "sign_in_failures_per_address", settings.sign_in_failures_per_address_per_hour
    )
    email_limit = create_hourly_limit(
        f"{kind}_failures_per_email", settings.sign_in_failures_per_email_per_hour
    )
    hit_ids = [
        await context.rate_limiter.consume_window(session, address_limit, address),
        await context.rate_limiter.consume_window(session, email_limit, email),
    ]
    await session.commit()
    yield
    await context.rate_limiter.refund_window(session, hit_ids)
