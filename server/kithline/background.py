import asyncio
import logging
from collections.abc import Coroutine
from typing import Any

SHUTDOWN_TIMEOUT_SECONDS = 3

logger = logging.getLogger(__name__)


class BackgroundTasks:
    """Keeps fire-and-forget tasks referenced, and logs their failures."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def __len__(self) -> int:
        return len(self._tasks)

    def start(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._handle_done)

    async def join(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    async def close(self) -> None:
        """Wait up to SHUTDOWN_TIMEOUT_SECONDS for the tasks, then cancel the rest."""
        try:
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await self.join()
        except TimeoutError:
            logger.warning("Cancelled %d background tasks at shutdown", len(self._tasks))
            for task in self._tasks:
                task.cancel()
            await self.join()

    def _handle_done(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("Background task failed", exc_info=error)
