"""Keeps message text, tokens, codes and hashes out of the logs."""

import logging
import traceback
from types import TracebackType

from kithline.storage_errors import get_sqlstate

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Omits exception messages: PostgreSQL and pydantic quote the offending values in theirs."""

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        lines = []
        error = exception_info[1]
        while error:
            lines.append(f"{type(error).__qualname__} {get_sqlstate(error)}".rstrip() + "\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines).rstrip()


def remove_query_string(record: logging.LogRecord) -> bool:
    """uvicorn passes the request's path as an argument, and its query can hold search text."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig()
    for name in ("", "uvicorn", "uvicorn.access"):
        for handler in logging.getLogger(name).handlers:
            handler.setFormatter(RedactingFormatter(LOG_FORMAT))
            handler.addFilter(remove_query_string)
