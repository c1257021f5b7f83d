from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from kithline.database import Table, create_enum_type


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Table, table=True):
    """One sign-in. Deleting the row revokes its tokens."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    refresh_generation: int = 0
    socket_id: str | None = None
    name: str | None = None
    platform: Platform | None = Field(default=None, sa_type=create_enum_type(Platform))
    push_token: str | None = Field(default=None, unique=True)
    voip_token: str | None = Field(default=None, unique=True)
    notifications_enabled: bool = True
    hide_previews: bool = False
    time_zone: str = "UTC"
    uses_24_hour_clock: bool = False
    created_at: datetime
    last_active_at: datetime = Field(index=True)


class RemoteSignOut(Table, table=True):
    """Remains after a device was signed out from another one, to tell it to erase its data."""

    __tablename__ = "remote_sign_out"

    device_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
