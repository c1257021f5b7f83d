from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import Schema, TrimmedText

MAX_RECIPIENT_COUNT = 50
MAX_BODY_LENGTH = 1_000


class BulkBatchCreate(Schema):
    client_id: UUID = Field(description="A repeated client_id returns the same batch")
    recipient_ids: list[UUID] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)
    body: TrimmedText = Field(min_length=1, max_length=MAX_BODY_LENGTH)


class BulkRecipientStatus(StrEnum):
    FAILED = "failed"
    SENT = "sent"
    DELIVERED = "delivered"
    READ = "read"
    REPLIED = "replied"


class BulkRecipientPublic(Schema):
    user_id: UUID
    profile: ProfilePublic
    conversation_id: UUID
    message_id: UUID | None
    status: BulkRecipientStatus


class BulkBatchPublic(Schema):
    id: UUID
    body: str
    recipient_count: int
    sent_count: int
    created_at: datetime


class BulkBatchDetail(BulkBatchPublic):
    recipients: list[BulkRecipientPublic] = Field(description="Deleted accounts are omitted")
