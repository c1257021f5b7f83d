import asyncio
from collections.abc import Awaitable, Callable, Hashable, Sequence
from typing import Generic, TypeVar

Item = TypeVar("Item")
Result = TypeVar("Result")


class Batcher(Generic[Item, Result]):
    """Group commit: the items submitted while one batch runs form the next batch.

    No timer is involved, so an item that finds the batcher idle runs at once. A batch holds at
    most one item per key, and items with the same key run in submission order.
    """

    def __init__(
        self,
        run_batch: Callable[[Sequence[Item]], Awaitable[Sequence[Result]]],
        *,
        get_key: Callable[[Item], Hashable],
        max_batch_size: int,
    ) -> None:
        self._run_batch = run_batch
        self._get_key = get_key
        self._max_batch_size = max_batch_size
        self._pending: list[tuple[Item, asyncio.Future[Result]]] = []
        self._worker: asyncio.Task[None] | None = None

    async def submit(self, item: Item) -> Result:
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self._pending.append((item, future))
        if self._worker is None or self._worker.done():
            self._worker = asyncio.create_task(self._run_pending())
        return await future

    def _take_batch(self) -> list[tuple[Item, asyncio.Future[Result]]]:
        batch: dict[Hashable, tuple[Item, asyncio.Future[Result]]] = {}
        deferred = []
        for entry in self._pending:
            key = self._get_key(entry[0])
            if key in batch or len(batch) == self._max_batch_size:
                deferred.append(entry)
            else:
                batch[key] = entry
        self._pending = deferred
        return list(batch.values())

    async def _run_pending(self) -> None:
        while self._pending:
            batch = self._take_batch()
            try:
                results = await self._run_batch([item for item, _ in batch])
            except Exception as error:
                for _, future in batch:
                    if not future.cancelled():
                        future.set_exception(error)
            else:
                for (_, future), result in zip(batch, results, strict=True):
                    if not future.cancelled():
                        future.set_result(result)
