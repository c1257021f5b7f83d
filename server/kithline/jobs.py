import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from kithline.context import Context

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """Runs in every process, so `run` must claim its rows with FOR UPDATE SKIP LOCKED."""

    run: Callable[[Context], Awaitable[object]]
    interval_seconds: float


async def run_periodically(job: Job, context: Context) -> None:
    while True:
        try:
            await job.run(context)
        except Exception:
            logger.exception("Job %s failed", job.run.__name__)
        await asyncio.sleep(job.interval_seconds)
