import os
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Column, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlmodel import Field

from kithline.database import Table, create_enum_type


class MessageKind(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    SYSTEM = "system"
    MEETING = "meeting"


class SystemEventType(StrEnum):
    GROUP_CREATED = "group_created"
    GROUP_RENAMED = "group_renamed"
    GROUP_PHOTO_CHANGED = "group_photo_changed"
    GROUP_PHOTO_REMOVED = "group_photo_removed"
    MEMBERS_ADDED = "members_added"
    MEMBER_REMOVED = "member_removed"
    MEMBER_LEFT = "member_left"
    ADMIN_GRANTED = "admin_granted"
    ADMIN_REVOKED = "admin_revoked"
    CALL_MISSED = "call_missed"


def generate_message_id(created_at: datetime) -> UUID:
    """Return a version 7 UUID, which sorts by time and so appends to the primary key index."""
    timestamp_ms = int(created_at.timestamp() * 1000)
    content = bytearray(timestamp_ms.to_bytes(6) + os.urandom(10))
    content[6] = 0x70 | (content[6] & 0x0F)
    content[8] = 0x80 | (content[8] & 0x3F)
    return UUID(bytes=bytes(content))


def _create_partial_index(column_name: str) -> Index:
    """Index the rows where column_name is set, so that ordinary messages add no entry."""
    return Index(
        f"ix_message_{column_name}",
        column_name,
        postgresql_where=text(f"{column_name} IS NOT NULL"),
    )


class Message(Table, table=True):
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence", name="uq_message_sequence"),
        UniqueConstraint("conversation_id", "revision", name="uq_message_revision"),
        UniqueConstraint("sender_id", "conversation_id", "client_id", name="uq_message_client_id"),
        # Partial, so that the planner cannot prefer it for the client_id lookup of every send.
        Index(
            "ix_message_searchable",
            "conversation_id",
            "id",
            postgresql_where=text("search_vector IS NOT NULL"),
        ),
        # A search scans the index once per conversation and would reread a pending list each time.
        Index(
            "ix_message_search_vector",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            "ix_message_withheld_edit",
            "sender_id",
            postgresql_where=text("withheld_body IS NOT NULL"),
        ),
        _create_partial_index("reply_to_id"),
        _create_partial_index("bulk_batch_id"),
        _create_partial_index("meeting_id"),
        _create_partial_index("photo_path"),
    )

    id: UUID = Field(primary_key=True)
    conversation_id: UUID = Field(foreign_key="conversation.id", ondelete="CASCADE")
    # Null for a system line about the group, and after the sender's account is deleted.
    sender_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL")
    client_id: UUID
    sequence: int
    revision: int
    kind: MessageKind = Field(default=MessageKind.TEXT, sa_type=create_enum_type(MessageKind))
    body: str = ""
    search_vector: str | None = Field(default=None, sa_type=TSVECTOR)
    created_at: datetime
    edited_at: datetime | None = None
    deleted: bool = False
    forwarded: bool = False
    reply_to_id: UUID | None = None
    photo_path: str | None = None
    photo_width: int | None = None
    photo_height: int | None = None
    system_event: dict[str, Any] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    meeting_id: UUID | None = None
    bulk_batch_id: UUID | None = None
    # Sent while the peer blocked the sender: only the sender ever sees it.
    withheld: bool = False
    # An edit made while the peer blocked the sender, shown to the sender in place of body.
    withheld_body: str | None = None
    withheld_edited_at: datetime | None = None
    # Set on a withheld message just before the peer's watermarks pass it.
    receipts_excluded: bool = False


class Reaction(Table, table=True):
    message_id: UUID = Field(primary_key=True, foreign_key="message.id", ondelete="CASCADE")
    user_id: UUID = Field(
        primary_key=True, foreign_key="profile.id", ondelete="CASCADE", index=True
    )
    emoji: str
    created_at: datetime
    # Made while the peer blocked user_id: only that user sees it.
    withheld: bool = False
