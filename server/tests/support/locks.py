import asyncio

from sqlalchemy import text

LOCK_TIMEOUT_SECONDS = 10
SELECT_LOCK_WAITER = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_lock_waiter(context):
    """Return once a transaction of the test's database is waiting for a lock."""
    async with (
        asyncio.timeout(LOCK_TIMEOUT_SECONDS),
        context.database.connect_autocommit() as connection,
    ):
        while await connection.scalar(SELECT_LOCK_WAITER) is None:
            pass
