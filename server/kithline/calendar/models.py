from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, text
from sqlmodel import Field

from kithline.database import Table, create_enum_type


class ResponseStatus(StrEnum):
    GOING = "going"
    DECLINED = "declined"


class OwnedItem(Table):
    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")


class SourcedItem(OwnedItem):
    """The source has no foreign key, so that the item outlives the message and its chat."""

    source_message_id: UUID | None = None
    source_conversation_id: UUID | None = None
    source_sequence: int | None = None


class Meeting(OwnedItem, table=True):
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        # A range scan starts at the first meeting that ends inside it, and so skips the history.
        Index("ix_meeting_owner_id_ends_at", "owner_id", "ends_at", "starts_at"),
    )

    title: str
    starts_at: datetime
    ends_at: datetime
    location: str | None = None
    notes: str | None = None
    conversation_id: UUID | None = Field(
        default=None, foreign_key="conversation.id", ondelete="SET NULL", index=True
    )
    remind_minutes: int | None = None


def create_membership_reference(user_column: str) -> ForeignKeyConstraint:
    """Delete the row when the user leaves the conversation."""
    return ForeignKeyConstraint(
        ["conversation_id", user_column],
        ["membership.conversation_id", "membership.user_id"],
        ondelete="CASCADE",
    )


class Invitation(Table, table=True):
    """Shares a meeting with the members who can see its card, the message at `card_sequence`."""

    __table_args__ = (
        create_membership_reference("owner_id"),
        Index("ix_invitation_owner_id", "owner_id", "conversation_id"),
    )

    meeting_id: UUID = Field(primary_key=True, foreign_key="meeting.id", ondelete="CASCADE")
    conversation_id: UUID
    owner_id: UUID
    card_sequence: int


class MeetingResponse(Table, table=True):
    __tablename__ = "meeting_response"
    __table_args__ = (
        create_membership_reference("user_id"),
        Index("ix_meeting_response_user_id", "user_id", "conversation_id"),
        Index(
            "ix_meeting_response_alert_at",
            "alert_at",
            postgresql_where=text("alert_at IS NOT NULL"),
        ),
    )

    meeting_id: UUID = Field(
        primary_key=True, foreign_key="invitation.meeting_id", ondelete="CASCADE"
    )
    user_id: UUID = Field(primary_key=True)
    conversation_id: UUID
    status: ResponseStatus = Field(sa_type=create_enum_type(ResponseStatus))
    remind_minutes: int | None = None
    # When the server pushes this attendee's alert. Null once it is sent, or if there is none.
    alert_at: datetime | None = None


class Reminder(SourcedItem, table=True):
    __table_args__ = (Index("ix_reminder_owner_id_remind_at", "owner_id", "remind_at"),)

    title: str
    remind_at: datetime
    fired: bool = False


class Todo(SourcedItem, table=True):
    __table_args__ = (
        Index("ix_todo_owner_id_due_date", "owner_id", "due_date"),
        Index("ix_todo_owner_id_done_at", "owner_id", "done_at"),
    )

    title: str
    due_date: date | None = None
    done: bool = False
    done_at: datetime | None = None
    created_at: datetime
