import asyncio
from contextlib import contextmanager
from uuid import uuid4

from sqlmodel import SQLModel

from dev.database import drop_database, get_database_url, prepare_database, replace_database_name


@contextmanager
def reserve_database_url():
    """Yield the URL of a database that does not exist yet, and drop it afterwards."""
    url = replace_database_name(get_database_url(), f"kithline_test_{uuid4().hex}")
    try:
        yield url
    finally:
        asyncio.run(drop_database(url))


@contextmanager
def create_test_database():
    with reserve_database_url() as url:
        asyncio.run(prepare_database(url))
        yield url


async def delete_all_rows(database):
    async with database.connect_autocommit() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await connection.execute(table.delete())
