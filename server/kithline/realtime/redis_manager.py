import logging
from collections.abc import AsyncIterator

import socketio
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import ExponentialBackoff, NoBackoff
from redis.exceptions import RedisError

from kithline.background import BackgroundTasks
from kithline.realtime.local_manager import LocalManager

CHANNEL = "kithline"
MAX_PENDING_MESSAGES = 10_000

# `from_url` sets no retries. Without them, python-socketio abandons a subscription that redis-py
# has already restored, with the events on it, and subscribes again up to a minute later.
SUBSCRIBER_RETRY = Retry(ExponentialBackoff(cap=1), retries=-1)
# The first command on a connection that Redis has closed fails.
PUBLISHER_RETRY = Retry(NoBackoff(), retries=1)

logger = logging.getLogger(__name__)


class BufferedRedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Publishes in the background, in order and in batches.

    The base class awaits Redis in every emit, so a stalled Redis would stall every sender.
    An event that cannot be published is dropped, and clients catch up by revision.
    """

    def __init__(self, url: str) -> None:
        super().__init__(url, channel=CHANNEL, redis_options={"retry": SUBSCRIBER_RETRY})
        self._publisher = Redis.from_url(url, retry=PUBLISHER_RETRY)
        self._pending_messages: list[str] = []
        self._is_publishing = False
        self._tasks = BackgroundTasks()

    async def close(self) -> None:
        await self._tasks.close()
        await self._publisher.aclose()

    async def _publish(self, data: object) -> None:
        if len(self._pending_messages) < MAX_PENDING_MESSAGES:
            self._pending_messages.append(self.json.dumps(data))
        if not self._is_publishing:
            self._is_publishing = True
            self._tasks.start(self._publish_pending_messages())

    async def _publish_pending_messages(self) -> None:
        try:
            while self._pending_messages:
                messages, self._pending_messages = self._pending_messages, []
                await self._publish_batch(messages)
        finally:
            self._is_publishing = False

    async def _publish_batch(self, messages: list[str]) -> None:
        try:
            # One line per message: compact JSON contains no line break.
            await self._publisher.publish(CHANNEL, "\n".join([self.host_id, *messages]))
        except RedisError as error:
            logger.warning(
                "Dropped %d events: Redis raised %s", len(messages), type(error).__name__
            )

    async def _listen(self) -> AsyncIterator[bytes]:
        async for batch in super()._listen():
            host_id, *messages = batch.split(b"\n")
            if host_id.decode() != self.host_id:
                for message in messages:
                    yield message
