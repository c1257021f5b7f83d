"""Tells transient failures of the database and the media store from defects."""

from obstore.exceptions import BaseError as MediaStoreError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError

from kithline.errors import ConflictError, DomainError, UnavailableError

# asyncpg raises a plain OSError when it cannot connect.
STORAGE_ERROR_TYPES = (DBAPIError, PoolTimeoutError, StaleDataError, OSError, MediaStoreError)

# Connection exception, invalid authorization, unknown database, transaction rollback,
# insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "28", "3D", "40", "53", "57")
# Foreign key and unique violations: services check first, so these mean a concurrent change.
CONFLICT_SQLSTATES = ("23503", "23505")


def get_sqlstate(error: BaseException) -> str:
    source = error.orig if isinstance(error, DBAPIError) else error
    return getattr(source, "sqlstate", None) or ""


def convert_storage_error(error: Exception) -> DomainError | None:
    sqlstate = get_sqlstate(error)
    if sqlstate in CONFLICT_SQLSTATES or isinstance(error, StaleDataError):
        return ConflictError("a concurrent request changed the same data")
    is_transient = (
        isinstance(error, PoolTimeoutError | OSError | MediaStoreError)
        or (isinstance(error, DBAPIError) and error.connection_invalidated)
        or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    )
    return UnavailableError("storage is unavailable; retry the request") if is_transient else None
