from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from kithline.calls.models import CallMedia, CallState
from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import NonNegativeInteger, Schema, Text

MAX_SDP_LENGTH = 64 * 1024
MAX_CANDIDATE_LENGTH = 1024


class CallCreate(BaseModel):
    conversation_id: UUID
    media: CallMedia


class CallReference(BaseModel):
    call_id: UUID


class CallMediaUpdate(CallReference):
    is_muted: bool
    is_camera_on: bool


class CallParticipantPublic(Schema):
    user_id: UUID | None
    peer_id: UUID
    has_video_slot: bool
    is_muted: bool
    is_camera_on: bool


class CallPublic(Schema):
    id: UUID
    conversation_id: UUID
    group_title: str | None = Field(description="Null in a direct conversation")
    started_by: UUID | None
    media: CallMedia
    state: CallState
    room_name: str
    revision: int
    started_at: datetime
    ended_at: datetime | None
    # Durations instead of instants, because a phone's clock can be wrong.
    ring_remaining_ms: int
    duration_ms: int | None = Field(description="Time since the answer; null if unanswered")
    is_callee_busy: bool
    ringing_user_ids: list[UUID]
    participants: list[CallParticipantPublic] = Field(description="Joined now, earliest first")
    profiles: list[ProfilePublic] = Field(description="Of the caller and the participants")


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class JoinedCall(CallPublic):
    """The call, with what the joining device needs to connect."""

    peer_id: UUID
    ice_servers: list[IceServer]


class CallHistoryEntry(Schema):
    id: UUID
    conversation_id: UUID
    media: CallMedia
    outcome: Literal["outgoing", "incoming", "missed", "declined"]
    started_at: datetime
    duration_seconds: int | None = Field(description="Null unless the user took part in the call")


class CallPing(Schema):
    call_id: UUID
    revision: int


class CallPushData(Schema):
    type: Literal["call"] = "call"
    call_id: UUID
    media: CallMedia
    title: str


class DescriptionSignal(BaseModel):
    type: Literal["offer", "answer"]
    negotiation: NonNegativeInteger
    sdp: Annotated[Text, Field(max_length=MAX_SDP_LENGTH)]


class CandidateSignal(BaseModel):
    type: Literal["candidate"]
    candidate: Annotated[Text, Field(max_length=MAX_CANDIDATE_LENGTH)]
    mid: Annotated[Text, Field(max_length=MAX_CANDIDATE_LENGTH)]


class RestartSignal(BaseModel):
    type: Literal["restart"]


class CallSignal(BaseModel):
    room_name: Annotated[Text, Field(max_length=64)]
    peer_id: UUID = Field(description="The recipient when sent, and the sender when received")
    signal: DescriptionSignal | CandidateSignal | RestartSignal = Field(discriminator="type")
