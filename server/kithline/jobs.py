import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass

from kithline.context import Context

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """Runs in every process, so `run` must claim its rows with FOR UPDATE SKIP LOCKED."""

    run: Callable[[Context], Awaitable[object]]
    interval_seconds: float


async def run_periodically(job: Job, context: Context, is_stopping: asyncio.Event) -> None:
    """Stop between runs only: a run that is cancelled after its commit would lose its pushes."""
    while not is_stopping.is_set():
        try:
            await job.run(context)
        except Exception:
            logger.exception("Job %s failed", job.run.__name__)
        with suppress(TimeoutError):
            await asyncio.wait_for(is_stopping.wait(), job.interval_seconds)
