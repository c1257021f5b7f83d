from unittest.mock import AsyncMock

from alembic import command
from alembic.config import Config

from dev.database import SERVER_DIRECTORY
from kithline.database import get_driver_url, run_after_commit


def test_migrations_match_the_models(database_url):
    """Alembic raises with the differences. Add a revision: alembic revision --autogenerate."""
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})

    command.check(config)


def test_libpq_url_is_translated_for_asyncpg():
    url = get_driver_url("postgres://kithline@db/kithline?sslmode=require")

    assert str(url) == "postgresql+asyncpg://kithline@db/kithline?ssl=require"


async def test_callback_runs_once_after_commit(session):
    callback = AsyncMock()
    run_after_commit(session, callback)

    await session.commit()
    await session.commit()

    callback.assert_awaited_once()


async def test_rollback_discards_the_callback(session):
    callback = AsyncMock()
    run_after_commit(session, callback)

    await session.rollback()
    await session.commit()

    callback.assert_not_awaited()


async def test_failing_callback_does_not_stop_the_next(session):
    callback = AsyncMock()
    run_after_commit(session, AsyncMock(side_effect=RuntimeError))
    run_after_commit(session, callback)

    await session.commit()

    callback.assert_awaited_once()
