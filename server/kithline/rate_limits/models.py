from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from kithline.database import Table


class RateLimitHit(Table, table=True):
    """One use of a sliding window."""

    __tablename__ = "rate_limit_hit"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key: str
    expires_at: datetime = Field(index=True)


class RateLimitBucket(Table, table=True):
    """A token bucket, stored as the time at which it is full again. No row means full."""

    __tablename__ = "rate_limit_bucket"

    key: str = Field(primary_key=True)
    full_at: datetime = Field(index=True)
