from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from kithline.devices.models import Platform
from kithline.schemas import Schema, Text, TrimmedText

MAX_DEVICE_NAME_LENGTH = 100

get_time_zones = cache(available_timezones)


def replace_unknown_time_zone(name: str) -> str:
    """A phone may know a newer zone than the server, which must not cost it its pushes."""
    return name if name in get_time_zones() else "UTC"


def truncate_device_name(name: str) -> str:
    return name[:MAX_DEVICE_NAME_LENGTH]


PushToken = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=1024)]
TimeZone = Annotated[Text, Field(max_length=100), AfterValidator(replace_unknown_time_zone)]
DeviceName = Annotated[TrimmedText, AfterValidator(truncate_device_name)]


class DeviceUpdate(Schema):
    """An omitted field keeps its value. A null token removes the token."""

    platform: Platform
    push_token: PushToken | None = None
    voip_token: PushToken | None = None
    name: DeviceName | None = None
    notifications_enabled: bool = True
    hide_previews: bool = False
    time_zone: TimeZone = "UTC"
    uses_24_hour_clock: bool = False


class DevicePublic(Schema):
    id: UUID
    name: str | None
    platform: Platform | None
    created_at: datetime
    last_active_at: datetime
    is_current: bool
