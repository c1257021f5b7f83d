from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from kithline.database import Table


class Heartbeat(Table, table=True):
    """An open socket. Its process renews expires_at, so the rows of a crashed process lapse."""

    socket_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    expires_at: datetime
    # False while the app is in the background, where it keeps its socket for calls.
    is_active: bool = True


class Presence(Table, table=True):
    """The state last announced for a user. Its row lock orders concurrent changes."""

    user_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    online: bool
    last_seen_at: datetime
