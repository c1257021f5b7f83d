import asyncio
import logging
from collections import Counter, defaultdict
from collections.abc import Awaitable, Callable, Collection, Mapping, Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.background import BackgroundTasks
from kithline.clock import Clock
from kithline.database import Database
from kithline.devices.models import Device
from kithline.devices.push_tokens import clear_push_tokens, list_push_devices
from kithline.push.notification import Notification
from kithline.push.rendering import render_push
from kithline.push.sender import Push, PushError, PushSender

BATCH_WINDOW_SECONDS = 0.1
# gorush's default max_notification.
MAX_BATCH_SIZE = 100
MAX_PENDING_TASKS = 1000
RETRY_DELAYS_SECONDS = (1.0, 5.0, 20.0)

BadgeCounter = Callable[[AsyncSession, Collection[UUID]], Awaitable[Mapping[UUID, int]]]
NotificationSource = Notification | Callable[[Device], Notification]
QueueEntry = tuple[Collection[UUID], NotificationSource]

logger = logging.getLogger(__name__)


class PushDispatcher:
    """Batches notifications in memory and delivers them in the background."""

    def __init__(
        self,
        *,
        sender: PushSender | None,
        database: Database,
        clock: Clock,
        badge_counters: Sequence[BadgeCounter],
    ) -> None:
        self._sender = sender
        self._database = database
        self._clock = clock
        self._badge_counters = badge_counters
        self._queue: list[QueueEntry] = []
        self._tasks = BackgroundTasks()

    def enqueue(self, user_ids: Collection[UUID], source: NotificationSource) -> None:
        """Call after commit. A function as `source` builds the notification for each device."""
        if self._sender is None or not user_ids:
            return
        if not self._queue:
            self._tasks.start(self._dispatch_queue(self._sender))
        self._queue.append((user_ids, source))

    async def flush(self) -> None:
        await self._tasks.join()

    async def close(self) -> None:
        await self._tasks.close()
        if self._sender:
            await self._sender.close()

    async def _dispatch_queue(self, sender: PushSender) -> None:
        await asyncio.sleep(BATCH_WINDOW_SECONDS)
        entries, self._queue = self._queue, []
        if len(self._tasks) > MAX_PENDING_TASKS:
            logger.warning("Dropped %d notifications: the push backlog is full", len(entries))
            return
        pushes = await self._render_pushes(entries)
        for index in range(0, len(pushes), MAX_BATCH_SIZE):
            self._tasks.start(self._deliver(sender, pushes[index : index + MAX_BATCH_SIZE]))

    async def _render_pushes(self, entries: Sequence[QueueEntry]) -> list[Push]:
        recipient_ids = {user_id for user_ids, _ in entries for user_id in user_ids}
        devices_by_user: defaultdict[UUID, list[Device]] = defaultdict(list)
        badges: Counter[UUID] = Counter()
        async with self._database.open_session() as session:
            for device in await list_push_devices(session, recipient_ids):
                devices_by_user[device.user_id].append(device)
            if not devices_by_user:
                return []
            for count_badges in self._badge_counters:
                badges.update(await count_badges(session, list(devices_by_user)))
        pushes = (
            render_push(
                source(device) if callable(source) else source, device, badge=badges[user_id]
            )
            for user_ids, source in entries
            for user_id in user_ids
            for device in devices_by_user[user_id]
        )
        return [push for push in pushes if push]

    async def _deliver(self, sender: PushSender, pushes: Sequence[Push]) -> None:
        for attempt_number, delay_seconds in enumerate((0, *RETRY_DELAYS_SECONDS), start=1):
            await asyncio.sleep(delay_seconds)
            now = self._clock.now()
            pushes = [push for push in pushes if push.expires_at is None or push.expires_at > now]
            try:
                dead_tokens = await sender.send(pushes) if pushes else set()
            except PushError as error:
                logger.warning("Push delivery attempt %d failed: %s", attempt_number, error)
                continue
            if dead_tokens:
                async with self._database.open_session() as session:
                    await clear_push_tokens(session, dead_tokens)
                    await session.commit()
            return
