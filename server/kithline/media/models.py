from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from kithline.database import Table


class MediaDeletion(Table, table=True):
    """A file to delete, written in the transaction that dropped the last reference to it."""

    __tablename__ = "media_deletion"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    path: str
    attempt_count: int = 0
    due_at: datetime = Field(index=True)
