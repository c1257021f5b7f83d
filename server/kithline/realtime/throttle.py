from dataclasses import dataclass
from datetime import datetime, timedelta

from kithline.errors import RateLimitedError


@dataclass(kw_only=True, slots=True)
class EventThrottle:
    """A token bucket for one socket. It lives in memory, so an event costs no query."""

    events_per_second: int
    burst_size: int
    full_at: datetime

    def consume_token(self, now: datetime) -> None:
        token_interval = timedelta(seconds=1) / self.events_per_second
        full_at = max(self.full_at, now) + token_interval
        excess = full_at - now - token_interval * self.burst_size
        if excess > timedelta(0):
            raise RateLimitedError(
                f"event rate exceeds SOCKET_EVENTS_PER_SECOND {self.events_per_second}",
                retry_after=excess,
            )
        self.full_at = full_at
