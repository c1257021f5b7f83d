from datetime import date, datetime
from typing import Annotated, Literal, TypeVar
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from kithline.calendar.models import ResponseStatus
from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import BoundedDate, BoundedDatetime, Schema, TrimmedText

MAX_TITLE_LENGTH = 100
MAX_LOCATION_LENGTH = 200
MAX_NOTES_LENGTH = 4000

ValueT = TypeVar("ValueT")


def reject_null(value: ValueT | None) -> ValueT:
    if value is None:
        raise ValueError("must not be null")
    return value


# A field that a PATCH may omit but cannot clear.
Omittable = Annotated[ValueT | None, AfterValidator(reject_null)]

Title = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Location = Annotated[TrimmedText, Field(max_length=MAX_LOCATION_LENGTH)]
Notes = Annotated[TrimmedText, Field(max_length=MAX_NOTES_LENGTH)]
RemindMinutes = Literal[5, 15, 60]


class ItemCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns the stored item")


class DeferredWrite(Schema):
    saved_at: BoundedDatetime | None = Field(
        default=None, description="When the user made a change that waited offline"
    )

    def get_save_time(self, now: datetime) -> datetime:
        return min(self.saved_at or now, now)


class MeetingCreate(ItemCreate):
    title: Title
    starts_at: BoundedDatetime
    ends_at: BoundedDatetime
    location: Location | None = None
    notes: Notes | None = None
    conversation_id: UUID | None = None
    remind_minutes: RemindMinutes | None = None
    shared: bool = Field(default=False, description="Invites the linked conversation")


class MeetingUpdate(Schema):
    title: Omittable[Title] = None
    starts_at: Omittable[BoundedDatetime] = None
    ends_at: Omittable[BoundedDatetime] = None
    location: Location | None = None
    notes: Notes | None = None
    conversation_id: UUID | None = None
    remind_minutes: RemindMinutes | None = None
    shared: Omittable[bool] = None


class MeetingPublic(Schema):
    """A meeting as one user sees it. `remind_minutes` and `response` are that user's own."""

    kind: Literal["meeting"] = "meeting"
    id: UUID
    owner_id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    location: str | None
    notes: str | None = Field(description="Null for everyone but the owner")
    conversation_id: UUID | None
    remind_minutes: RemindMinutes | None
    shared: bool
    response: ResponseStatus | None


class ResponseUpdate(Schema):
    response: ResponseStatus
    remind_minutes: RemindMinutes | None = 15


class AttendeePublic(Schema):
    profile: ProfilePublic
    response: ResponseStatus | None


class SourcedItemCreate(ItemCreate, DeferredWrite):
    title: Title
    source_message_id: UUID | None = None


class SourcedItemPublic(Schema):
    id: UUID
    owner_id: UUID
    title: str
    source_message_id: UUID | None
    source_conversation_id: UUID | None
    source_sequence: int | None


class ReminderCreate(SourcedItemCreate):
    remind_at: BoundedDatetime


class ReminderUpdate(DeferredWrite):
    title: Omittable[Title] = None
    remind_at: Omittable[BoundedDatetime] = None
    fired: Omittable[bool] = None


class ReminderPublic(SourcedItemPublic):
    kind: Literal["reminder"] = "reminder"
    remind_at: datetime
    fired: bool


class TodoCreate(SourcedItemCreate):
    due_date: BoundedDate | None = None
    done: bool = False


class TodoUpdate(DeferredWrite):
    title: Omittable[Title] = None
    due_date: BoundedDate | None = None
    done: Omittable[bool] = None


class TodoPublic(SourcedItemPublic):
    kind: Literal["todo"] = "todo"
    due_date: date | None
    done: bool
    done_at: datetime | None
    created_at: datetime
