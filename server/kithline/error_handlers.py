from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kithline.errors import DomainError, ErrorBody, convert_validation_errors


def create_error_response(error: DomainError) -> JSONResponse:
    headers = {}
    if error.body.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.body.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error)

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
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), detail=error.detail)
        return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)
