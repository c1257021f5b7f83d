from typing import Any, TypeVar

from sqlalchemy import Select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


async def read_rows(
    session: AsyncSession,
    schema: type[SchemaT],
    statement: Select[*tuple[Any, ...]],
    **parameters: object,
) -> list[SchemaT]:
    """Validate the selected columns as `schema`, without the cost of building ORM instances."""
    result = await (await session.connection()).execute(statement, parameters)
    names = list(result.keys())
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]
