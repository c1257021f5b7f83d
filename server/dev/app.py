from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles
from pydantic import SecretStr

from dev.database import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.router import create_dev_router
from dev.senders import DevMailSender, DevPushSender
from kithline.app import create_app
from kithline.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
RAISED_LIMIT = 100_000


class DevSettings(Settings):
    """Defaults that need no configuration. The environment still overrides them."""

    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: int = 5
    secret_key: SecretStr = SecretStr("development-only-secret-key-0000000000")
    media_store_url: str = (SERVER_DIRECTORY / ".media").as_uri()

    # Every client shares the loopback address.
    code_requests_per_address_per_hour: int = RAISED_LIMIT
    sign_in_failures_per_address_per_hour: int = RAISED_LIMIT


def create_dev_app(
    settings: Settings, *, is_quiet: bool = False, preview_directory: Path | None = None
) -> FastAPI:
    mail_sender = DevMailSender(is_quiet=is_quiet)
    push_sender = DevPushSender()
    app = create_app(settings, mail_sender, push_sender)
    app.include_router(create_dev_router(mail_sender, push_sender))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    if preview_directory:
        app.mount("/", StaticFiles(directory=preview_directory, html=True))
    return app
