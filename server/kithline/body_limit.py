from http import HTTPStatus

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kithline.error_handlers import create_error_response
from kithline.errors import BodyTooLargeError
from kithline.media.store import MAX_UPLOAD_BYTES

MAX_BODY_BYTES = 256 * 1024


def add_body_limit(app: FastAPI) -> None:
    """An upload route raises the limit with its own `max_body_size`."""
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413 with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                error = BodyTooLargeError(
                    f"body exceeds MAX_BODY_BYTES {MAX_BODY_BYTES}, "
                    f"or MAX_UPLOAD_BYTES {MAX_UPLOAD_BYTES} for an image"
                )
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace if scope["type"] == "http" else send)
