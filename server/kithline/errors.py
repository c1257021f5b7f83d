"""Errors that reach the client as `{code, detail}`, over HTTP and Socket.IO alike."""

import math
from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import Any

from pydantic import BaseModel, Field


class ErrorBody(BaseModel):
    status: int = Field(description="The HTTP status, which Socket.IO errors carry too")
    code: str = Field(description="Stable identifier, which the app maps to the user's words")
    detail: str
    field: str | None = Field(default=None, description="The input that was refused")
    retry_after_seconds: int | None = None


class DomainError(Exception):
    """Subclass it to fix the `code`, or pass `code` for a condition that is raised once."""

    status_code = 400
    code = "bad_request"

    def __init__(self, detail: str, *, code: str | None = None, field: str | None = None) -> None:
        super().__init__(detail)
        self.body = ErrorBody(
            status=self.status_code, code=code or self.code, detail=detail, field=field
        )
        self.code = self.body.code


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, detail: str, *, retry_after: timedelta) -> None:
        super().__init__(detail)
        self.body.retry_after_seconds = max(1, math.ceil(retry_after.total_seconds()))


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"


class UnavailableError(DomainError):
    status_code = 503
    code = "unavailable"


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Describe the first of pydantic's errors without echoing the input."""
    error = errors[0]
    field = ".".join(str(part) for part in error["loc"]) or "body"
    # A dictionary key in the input can be part of the location, and may hold a lone surrogate.
    field = field.encode(errors="replace").decode()
    detail = f"{field}: {error['msg']}".encode(errors="replace").decode()
    return InvalidInputError(detail, field=field)
