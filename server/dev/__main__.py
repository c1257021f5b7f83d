"""Runs the server for development, with stand-ins for mail and push: python -m dev"""

import asyncio
from argparse import ArgumentParser, BooleanOptionalAction, Namespace
from contextlib import suppress
from pathlib import Path
from types import FrameType

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import DevSettings, create_dev_app
from dev.database import drop_database, prepare_database
from dev.seed.runner import seed_empty_database
from kithline.settings import load_settings

UNREACHABLE_MESSAGE = """\
Cannot use PostgreSQL at {url}: {reason}
Start your PostgreSQL server, or set DATABASE_URL to one whose role can create databases:
  DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1:5432/kithline_dev npm run dev"""


class GracefulServer(uvicorn.Server):
    """Ctrl-C arrives twice under `npm run dev`, and uvicorn aborts at a second SIGINT."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        if not self.should_exit:
            super().handle_exit(sig, frame)


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-seed", action="store_true", help="leave a new database empty")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument(
        "--quiet",
        action=BooleanOptionalAction,
        help="log only warnings, and print no sign-in codes (the default with --reset)",
    )
    parser.add_argument("--preview-directory", type=Path, help="serve this directory at /")
    return parser.parse_args()


async def run_server(arguments: Namespace) -> None:
    settings = load_settings(DevSettings)
    try:
        if arguments.reset:
            await drop_database(settings.database_url)
        await prepare_database(settings.database_url)
    except (OSError, DBAPIError) as error:
        reason = error.orig if isinstance(error, DBAPIError) else error
        url = make_url(settings.database_url).render_as_string(hide_password=True)
        raise SystemExit(UNREACHABLE_MESSAGE.format(url=url, reason=reason)) from None
    is_quiet = arguments.reset if arguments.quiet is None else arguments.quiet
    app = create_dev_app(settings, is_quiet=is_quiet, preview_directory=arguments.preview_directory)
    if not arguments.no_seed:
        await seed_empty_database(app.state.context)
    config = uvicorn.Config(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level="warning" if is_quiet else "info",
        # The preview polls the stand-ins, which would scroll the sign-in codes out of view.
        access_log=False,
        timeout_graceful_shutdown=2,
    )
    await GracefulServer(config).serve()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(parse_arguments()))
