from collections.abc import Mapping, Sequence
from typing import Any, cast

import asyncpg
from sqlalchemy import ClauseElement, make_url
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.sql.compiler import SQLCompiler

DIALECT = make_url("postgresql+asyncpg://").get_dialect()()
DRIVER_ERRORS = (asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError)


class DriverStatement:
    """A statement that is compiled once, and then run by asyncpg without SQLAlchemy.

    SQLAlchemy converts none of its values and sees none of its DRIVER_ERRORS, so the caller must
    invalidate the connection after one.
    """

    def __init__(self, statement: ClauseElement) -> None:
        compiled = cast(SQLCompiler, statement.compile(dialect=DIALECT))
        self.sql = compiled.string
        self._parameter_names = compiled.positiontup or []
        self._default_values = compiled.params

    async def fetch_rows(
        self, connection: AsyncConnection, parameters: Mapping[str, object]
    ) -> Sequence[Any]:
        values = {**self._default_values, **parameters}
        pooled_connection = await connection.get_raw_connection()
        driver = cast("asyncpg.Connection", pooled_connection.driver_connection)
        return await driver.fetch(self.sql, *(values[name] for name in self._parameter_names))
