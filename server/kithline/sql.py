from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal
from sqlmodel import col


def is_any_of(column: Any, ids: Iterable[UUID]) -> ColumnElement[bool]:  # noqa: ANN401
    """Like IN, but with one array parameter, so every length shares one prepared statement."""
    return col(column) == any_(literal(list(ids), ARRAY(Uuid)))
