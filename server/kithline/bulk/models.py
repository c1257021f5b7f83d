from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from kithline.database import Table


class BulkBatch(Table, table=True):
    __tablename__ = "bulk_batch"
    __table_args__ = (
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "created_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sender_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    client_id: UUID
    body: str
    recipient_count: int
    sent_count: int = 0
    created_at: datetime


class BulkRecipient(Table, table=True):
    __tablename__ = "bulk_recipient"

    batch_id: UUID = Field(primary_key=True, foreign_key="bulk_batch.id", ondelete="CASCADE")
    user_id: UUID = Field(
        primary_key=True, foreign_key="profile.id", ondelete="CASCADE", index=True
    )
    conversation_id: UUID = Field(foreign_key="conversation.id", ondelete="CASCADE", index=True)
    position: int
