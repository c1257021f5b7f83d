import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache, partial

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from kithline import health
from kithline.account.router import router as account_router
from kithline.background import BackgroundTasks
from kithline.body_limit import add_body_limit
from kithline.clock import Clock, SystemClock
from kithline.context import Context
from kithline.database import Database
from kithline.domains import DOMAINS
from kithline.error_handlers import add_error_handlers
from kithline.jobs import run_periodically
from kithline.mail.dispatcher import MailDispatcher
from kithline.mail.sender import MailSender
from kithline.media.store import MediaStore
from kithline.messages.writer import MessageWriter
from kithline.openapi import ERROR_RESPONSES, build_openapi_document, get_operation_id
from kithline.push.dispatcher import PushDispatcher
from kithline.push.sender import PushSender
from kithline.rate_limits.limiter import RateLimiter
from kithline.realtime.gateway import Gateway
from kithline.realtime.hub import RealtimeHub
from kithline.realtime.middleware import SocketMiddleware
from kithline.receipts.writer import ReceiptWriter
from kithline.settings import Settings

EVENT_ROUTERS = [router for domain in DOMAINS for router in domain.events]
JOBS = [job for domain in DOMAINS for job in domain.jobs]
BADGE_COUNTERS = [domain.count_badges for domain in DOMAINS if domain.count_badges]


def create_app(
    settings: Settings,
    mail_sender: MailSender,
    push_sender: PushSender | None,
    *,
    clock: Clock | None = None,
) -> FastAPI:
    context = create_context(settings, mail_sender, push_sender, clock or SystemClock())
    Gateway(context, EVENT_ROUTERS).register_handlers()
    app = create_api()
    app.state.context = context
    # Added last, so that it runs first.
    app.add_middleware(SocketMiddleware, server=context.realtime.server)
    return app


def create_api() -> FastAPI:
    """Create the HTTP routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Kithline",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
        # The documentation page loads scripts from a third party's CDN.
        docs=None,
    )
    add_error_handlers(app)
    add_body_limit(app)
    # Level 6 makes a long chat list a sixth smaller, for over twice the CPU time.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.include_router(health.router)
    app.include_router(account_router)
    for domain in DOMAINS:
        for router in domain.routers:
            app.include_router(router)
    app.openapi = cache(partial(build_openapi_document, app, EVENT_ROUTERS))  # type: ignore[method-assign]
    return app


def create_context(
    settings: Settings, mail_sender: MailSender, push_sender: PushSender | None, clock: Clock
) -> Context:
    database = Database(settings)
    return Context(
        settings=settings,
        clock=clock,
        database=database,
        realtime=RealtimeHub(redis_url=settings.redis_url),
        rate_limiter=RateLimiter(secret_key=settings.secret_key, clock=clock),
        push=PushDispatcher(
            sender=push_sender, database=database, clock=clock, badge_counters=BADGE_COUNTERS
        ),
        media=MediaStore(url=settings.media_store_url, clock=clock),
        mail=MailDispatcher(mail_sender),
        message_writer=MessageWriter(database=database, clock=clock),
        receipt_writer=ReceiptWriter(database=database, clock=clock),
    )


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    jobs = JOBS if context.settings.run_background_jobs else []
    job_tasks, is_stopping = BackgroundTasks(), asyncio.Event()
    for job in jobs:
        job_tasks.start(run_periodically(job, context, is_stopping))
    yield
    is_stopping.set()
    await job_tasks.close()
    await context.realtime.close()
    await asyncio.gather(context.push.close(), context.mail.close())
    await context.message_writer.release_connection()
    await context.database.close()
