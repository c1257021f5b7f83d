from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from kithline.database import Table


class Block(Table, table=True):
    blocker_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    blocked_id: UUID = Field(
        primary_key=True, foreign_key="profile.id", ondelete="CASCADE", index=True
    )
    created_at: datetime
