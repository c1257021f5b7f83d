from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel


class Channel(StrEnum):
    """The id of an Android notification channel that the app creates."""

    MESSAGES = "messages"
    CALLS = "calls"
    REMINDERS = "reminders"


@dataclass(frozen=True, kw_only=True, slots=True)
class Notification:
    """What a domain wants to tell a user.

    A device with the app lock on shows `private_body` in place of `title` and `body`. `data`
    reaches every device, so it must hold identifiers only. `is_incoming_call` rings: as a VoIP
    push on iOS, and as a data-only message on Android.
    """

    title: str
    body: str
    private_body: str
    data: BaseModel
    channel: Channel
    thread_id: str | None = None
    collapse_id: str | None = None
    expires_at: datetime | None = None
    is_incoming_call: bool = False
