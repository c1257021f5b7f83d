from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from kithline.realtime.throttle import EventThrottle


@dataclass(kw_only=True, slots=True)
class Connection:
    """An authenticated socket."""

    socket_id: str
    user_id: UUID
    device_id: UUID
    token_expires_at: datetime
    throttle: EventThrottle
