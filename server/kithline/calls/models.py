from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from kithline.database import Table, create_enum_type


class CallMedia(StrEnum):
    AUDIO = "audio"
    VIDEO = "video"


class CallState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"
    MISSED = "missed"
    DECLINED = "declined"


class ParticipantState(StrEnum):
    RINGING = "ringing"
    JOINED = "joined"
    LEFT = "left"
    DECLINED = "declined"
    MISSED = "missed"
    BUSY = "busy"
    # Has blocked the caller: appears to be ringing, and learns nothing about the call.
    HIDDEN = "hidden"


class Call(Table, table=True):
    __table_args__ = (
        Index(
            "ix_call_live_conversation_id",
            "conversation_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index(
            "ix_call_live_room_name",
            "room_name",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index("ix_call_conversation_id_answered_at", "conversation_id", "answered_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    conversation_id: UUID = Field(foreign_key="conversation.id", ondelete="CASCADE")
    started_by: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL", index=True)
    media: CallMedia = Field(sa_type=create_enum_type(CallMedia))
    state: CallState = Field(default=CallState.RINGING, sa_type=create_enum_type(CallState))
    room_name: str = Field(default_factory=lambda: uuid4().hex)
    # Advances on every change, so that clients can discard events that arrive out of order.
    revision: int = 0
    started_at: datetime
    answered_at: datetime | None = None
    ended_at: datetime | None = None
    # Null once nobody is being rung.
    ring_expires_at: datetime | None
    ping_due_at: datetime


class CallParticipant(Table, table=True):
    """Somebody who was called or who joined.

    Deleting an account or a device clears its id here, and the sweep then removes the participant
    from a live call and tells the others.
    """

    __tablename__ = "call_participant"
    __table_args__ = (
        Index("ix_call_participant_call_id_user_id", "call_id", "user_id", unique=True),
        Index("ix_call_participant_user_id_state", "user_id", "state"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    call_id: UUID = Field(foreign_key="call.id", ondelete="CASCADE")
    user_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL")
    state: ParticipantState = Field(sa_type=create_enum_type(ParticipantState))
    # The time of the latest join. It stays set after the call, and is null for those who never did.
    joined_at: datetime | None = None
    # The call's revision at the latest join, which orders the participants without ties.
    joined_revision: int = 0
    device_id: UUID | None = Field(
        default=None, foreign_key="device.id", ondelete="SET NULL", index=True
    )
    # New at every join, so that peers replace their connection to a phone that has rejoined.
    peer_id: UUID = Field(default_factory=uuid4)
    is_muted: bool = False
    is_camera_on: bool = False
    unanswered_ping_count: int = 0
