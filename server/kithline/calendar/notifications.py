from datetime import datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from kithline.devices.models import Device
from kithline.push.notification import Channel, Notification
from kithline.schemas import Schema

ItemKind = Literal["meeting", "follow_up"]


class CalendarPushData(Schema):
    type: Literal["calendar"] = "calendar"
    item_kind: ItemKind
    item_id: UUID


def create_item_notification(
    item_kind: ItemKind,
    item_id: UUID,
    *,
    title: str,
    body: str,
    private_body: str,
    expires_at: datetime | None = None,
) -> Notification:
    return Notification(
        title=title,
        body=body,
        private_body=private_body,
        data=CalendarPushData(item_kind=item_kind, item_id=item_id),
        channel=Channel.REMINDERS,
        # A later push about the item replaces one that is still queued for an offline phone.
        collapse_id=str(item_id),
        expires_at=expires_at,
    )


def format_time(instant: datetime, device: Device) -> str:
    local = instant.astimezone(ZoneInfo(device.time_zone))
    if device.uses_24_hour_clock:
        return f"{local.hour}:{local:%M}"
    return f"{local.hour % 12 or 12}:{local:%M %p}"


def format_day_and_time(instant: datetime, device: Device) -> str:
    local = instant.astimezone(ZoneInfo(device.time_zone))
    return f"{local:%a, %b} {local.day}, {format_time(instant, device)}"
