from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field

from kithline.database import Table


class Receipt(Table, table=True):
    """Acknowledges the message at sequence and every earlier one."""

    __table_args__ = (
        ForeignKeyConstraint(
            ["conversation_id", "user_id"],
            ["membership.conversation_id", "membership.user_id"],
            ondelete="CASCADE",
        ),
    )

    conversation_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    sequence: int = Field(primary_key=True)
    delivered_at: datetime | None = None
    read_at: datetime | None = None
