from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from kithline.calendar.models import OwnedItem


class FollowUp(OwnedItem, table=True):
    """Watches one message, or every message of a bulk batch, for replies.

    Replies are not recorded here: they are derived from the messages, so sending pays nothing.
    """

    __tablename__ = "follow_up"
    __table_args__ = (
        CheckConstraint("(message_id IS NULL) <> (bulk_batch_id IS NULL)", name="one_target"),
        Index("ix_follow_up_owner_id_due_at", "owner_id", "due_at"),
        Index("ix_follow_up_due_at", "due_at", postgresql_where=text("processed_at IS NULL")),
    )

    message_id: UUID | None = Field(
        default=None, foreign_key="message.id", ondelete="CASCADE", index=True
    )
    bulk_batch_id: UUID | None = None
    due_at: datetime
    processed_at: datetime | None = None
