import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kithline.errors import DomainError, ErrorBody, InternalError, convert_validation_errors
from kithline.storage_errors import STORAGE_ERROR_TYPES, convert_storage_error, get_sqlstate

logger = logging.getLogger(__name__)


def convert_exception(error: Exception, *, operation: str) -> DomainError:
    """Return what the client is told about `error`, and log it unless it is a refusal."""
    if isinstance(error, DomainError):
        return error
    if storage_error := convert_storage_error(error):
        logger.warning("%s failed: %s %s", operation, type(error).__name__, get_sqlstate(error))
        return storage_error
    logger.error("%s failed", operation, exc_info=error)
    return InternalError(f"{operation} failed unexpectedly")


def create_error_response(error: DomainError) -> JSONResponse:
    headers = {}
    if error.body.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.body.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    async def handle_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(convert_exception(error, operation=request.url.path))

    for error_type in (DomainError, *STORAGE_ERROR_TYPES, Exception):
        app.add_exception_handler(error_type, handle_error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of "loc" is the source: body, query or path.
        errors = [
            {**item, "loc": () if item["type"] == "json_invalid" else item["loc"][1:]}
            for item in error.errors()
        ]
        return create_error_response(convert_validation_errors(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(
            status=error.status_code,
            code=HTTPStatus(error.status_code).name.lower(),
            detail=error.detail,
        )
        return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)
