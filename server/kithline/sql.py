from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    TableValuedAlias,
    Uuid,
    any_,
    bindparam,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.types import TypeEngine
from sqlmodel import col

UUID_ARRAY = ARRAY(Uuid(), dimensions=1)


def is_any_of(id_column: Any, ids: Iterable[UUID]) -> ColumnElement[bool]:  # noqa: ANN401
    """Like IN, but with one array parameter, so every length shares one prepared statement."""
    return col(id_column) == any_(literal(list(ids), UUID_ARRAY))


def unnest_parameters(name: str, /, **column_types: TypeEngine[Any]) -> TableValuedAlias:
    """A table whose columns come from array parameters, each named "{name}_{column}"."""
    # Subqueries hide the array lengths, so PostgreSQL reuses one plan for every row count.
    arrays = (
        select(
            bindparam(f"{name}_{column_name}", type_=ARRAY(column_type, dimensions=1))
        ).scalar_subquery()
        for column_name, column_type in column_types.items()
    )
    columns = (
        column(column_name, column_type) for column_name, column_type in column_types.items()
    )
    return func.unnest(*arrays).table_valued(*columns).render_derived(name)
