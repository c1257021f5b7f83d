"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from kithline.database import get_driver_url

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1/kithline_dev"
SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> AsyncConnection:
    url = get_driver_url(database_url).set(database="postgres")
    return create_async_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")


async def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and apply the migrations."""
    async with connect_to_server(database_url) as connection:
        is_present = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not is_present:
            name = quote_database_name(connection, database_url)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
            )
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    # Alembic's environment starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, "head")


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        name = quote_database_name(connection, database_url)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
