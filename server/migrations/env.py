import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel import SQLModel
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

import kithline.domains  # noqa: F401
from kithline.database import get_driver_url
from kithline.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write SQLModel's types as plain SQLAlchemy ones, so that revisions outlive them."""
    if isinstance(item, AutoString):
        return f"sa.{item.impl!r}"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    engine = create_async_engine(get_driver_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
