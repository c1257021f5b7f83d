from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from kithline.database import Table, create_enum_type


class ConversationKind(StrEnum):
    DIRECT = "direct"
    GROUP = "group"


class MemberRole(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class Conversation(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ConversationKind = Field(sa_type=create_enum_type(ConversationKind))
    title: str | None = None
    avatar_path: str | None = None
    # Identifies the pair of a direct conversation. Null in a group and after an account deletion.
    direct_key: str | None = Field(default=None, unique=True)
    read_only: bool = False
    created_by: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL", index=True)
    created_at: datetime
    last_message_at: datetime
    # Both counters advance only under this row's lock.
    last_sequence: int = 0
    revision: int = 0


class Membership(Table, table=True):
    conversation_id: UUID = Field(
        primary_key=True, foreign_key="conversation.id", ondelete="CASCADE"
    )
    user_id: UUID = Field(
        primary_key=True, foreign_key="profile.id", ondelete="CASCADE", index=True
    )
    role: MemberRole = Field(default=MemberRole.MEMBER, sa_type=create_enum_type(MemberRole))
    joined_at: datetime
    # The conversation's last_sequence at joined_at. Messages up to it are not visible.
    joined_sequence: int = 0
    last_delivered_sequence: int = 0
    last_read_sequence: int = 0
    last_read_at: datetime | None = None
    muted: bool = False
    pinned_at: datetime | None = None
    archived: bool = False
