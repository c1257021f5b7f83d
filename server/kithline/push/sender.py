from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from kithline.devices.models import Platform
from kithline.push.notification import Channel


@dataclass(frozen=True, kw_only=True, slots=True)
class Push:
    """A notification rendered for one device."""

    token: str
    platform: Platform
    title: str
    body: str
    data: dict[str, Any]
    channel: Channel
    badge: int | None
    thread_id: str | None
    collapse_id: str | None
    expires_at: datetime | None
    is_incoming_call: bool
    is_voip: bool


class PushError(Exception):
    """The batch was not accepted and may be retried. The message is safe to log."""


class PushSender(Protocol):
    async def send(self, pushes: Sequence[Push]) -> set[str]:
        """Deliver one batch, and return the tokens that are no longer registered."""

    async def close(self) -> None: ...
