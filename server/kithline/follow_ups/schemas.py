from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from kithline.calendar.schemas import DeferredWrite, ItemCreate
from kithline.schemas import BoundedDatetime, Schema


class FollowUpCreate(ItemCreate, DeferredWrite):
    message_id: UUID | None = None
    bulk_batch_id: UUID | None = None
    due_at: BoundedDatetime

    @model_validator(mode="after")
    def check_target(self) -> Self:
        if (self.message_id is None) == (self.bulk_batch_id is None):
            raise ValueError("exactly one of message_id and bulk_batch_id is required")
        return self


class FollowUpUpdate(DeferredWrite):
    due_at: BoundedDatetime


class FollowUpThread(Schema):
    conversation_id: UUID
    message_id: UUID
    sequence: int
    replied: bool


class FollowUpPublic(Schema):
    kind: Literal["follow_up"] = "follow_up"
    id: UUID
    title: str = Field(description="The start of the watched message")
    due_at: datetime
    message_id: UUID | None
    bulk_batch_id: UUID | None
    threads: list[FollowUpThread] = Field(description="One for each watched message")
