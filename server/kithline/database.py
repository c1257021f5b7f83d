import logging
from collections.abc import Awaitable, Callable
from enum import StrEnum
from typing import Any

from sqlalchemy import URL, Enum, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
AFTER_COMMIT_KEY = "after_commit"

logger = logging.getLogger(__name__)

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Table(SQLModel):
    """Base class of every table. Importing it installs the constraint naming convention."""


def create_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401
    """Store an enum's values as text, so that adding a member needs no ALTER TYPE."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def get_driver_url(database_url: str) -> URL:
    """Translate a libpq URL to asyncpg, which calls the sslmode parameter ssl."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Await `callback` at the end of the next `session.commit()`. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


class CallbackSession(AsyncSession):
    async def commit(self) -> None:
        callbacks = self.info.pop(AFTER_COMMIT_KEY, [])
        await super().commit()
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                # The change is stored, so the request has succeeded.
                logger.exception("After-commit callback failed")

    async def rollback(self) -> None:
        self.info.pop(AFTER_COMMIT_KEY, None)
        await super().rollback()


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        url = get_driver_url(settings.database_url)
        options: dict[str, Any] = {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            "connect_args": {
                "timeout": CONNECT_TIMEOUT_SECONDS,
                # Compiling a query with a high cost estimate takes far longer than running it.
                "server_settings": {"jit": "off"},
            },
            # Parameters hold message text and hashes, which must not reach the logs.
            "hide_parameters": True,
        }
        self.engine = create_async_engine(url, **options)
        # A separate pool cannot deadlock with a request that already holds a session.
        self.autocommit_engine = create_async_engine(
            url, isolation_level="AUTOCOMMIT", pool_reset_on_return=None, **options
        )
        self._session_factory = async_sessionmaker(
            self.engine, class_=CallbackSession, expire_on_commit=False
        )

    def open_session(self) -> AsyncSession:
        """Use with `async with`. Uncommitted work is rolled back on exit."""
        return self._session_factory()

    def connect_autocommit(self) -> AsyncConnection:
        """Use with `async with`, for single statements: it saves the BEGIN and COMMIT."""
        return self.autocommit_engine.connect()

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
