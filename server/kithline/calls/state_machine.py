"""The rules of a call. Nothing here touches the database or the network."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from kithline.calls.errors import (
    CallEndedError,
    CallFullError,
    InCallElsewhereError,
    NotInCallError,
)
from kithline.calls.models import Call, CallParticipant, CallState, ParticipantState
from kithline.errors import NotFoundError

MAX_PARTICIPANT_COUNT = 16
MAX_VIDEO_PARTICIPANT_COUNT = 8
PING_INTERVAL = timedelta(seconds=10)
# A count instead of a deadline, so that the server's own downtime drops nobody.
MAX_UNANSWERED_PING_COUNT = 4


@dataclass(kw_only=True)
class CallStateMachine:
    call: Call
    participants: list[CallParticipant]
    member_ids: set[UUID]
    is_group: bool
    now: datetime

    @property
    def is_live(self) -> bool:
        return self.call.ended_at is None

    def find_participant(self, user_id: UUID) -> CallParticipant | None:
        return next((each for each in self.participants if each.user_id == user_id), None)

    def find_joined_device(self, device_id: UUID) -> CallParticipant | None:
        return next((each for each in self.list_joined() if each.device_id == device_id), None)

    def list_participants(self, *states: ParticipantState) -> list[CallParticipant]:
        return [each for each in self.participants if each.state in states]

    def list_joined(self) -> list[CallParticipant]:
        joined = self.list_participants(ParticipantState.JOINED)
        return sorted(joined, key=lambda each: each.joined_revision)

    def has_video_slot(self, participant: CallParticipant) -> bool:
        """The earliest joiners have the slots, so a freed one passes to the next joiner."""
        return participant in self.list_joined()[:MAX_VIDEO_PARTICIPANT_COUNT]

    def join(self, *, user_id: UUID, device_id: UUID) -> CallParticipant:
        if not self.is_live:
            raise CallEndedError(f"call {self.call.id} has state {self.call.state}")
        participant = self.find_participant(user_id)
        if participant and participant.state is ParticipantState.JOINED:
            if participant.device_id != device_id:
                raise InCallElsewhereError(f"another device has joined call {self.call.id}")
        elif len(self.list_joined()) >= MAX_PARTICIPANT_COUNT:
            raise CallFullError(f"call has MAX_PARTICIPANT_COUNT {MAX_PARTICIPANT_COUNT}")
        if user_id not in self.member_ids:
            raise NotFoundError(f"call_id {self.call.id} was not found")
        if participant is None:
            participant = CallParticipant(
                call_id=self.call.id, user_id=user_id, state=ParticipantState.JOINED
            )
            self.participants.append(participant)
        participant.state = ParticipantState.JOINED
        participant.joined_at = self.now
        participant.joined_revision = self.call.revision
        participant.device_id = device_id
        participant.peer_id = uuid4()
        participant.is_muted = participant.is_camera_on = False
        participant.unanswered_ping_count = 0
        self._advance_state()
        return participant

    def decline(self, *, user_id: UUID) -> None:
        """Does nothing unless the user is being rung, so it cannot undo an answer elsewhere."""
        participant = self.find_participant(user_id)
        if participant and participant.state is ParticipantState.RINGING:
            participant.state = ParticipantState.DECLINED
            self._advance_state()

    def leave(self, *, device_id: UUID) -> None:
        if participant := self.find_joined_device(device_id):
            participant.state = ParticipantState.LEFT
            self._advance_state()

    def set_media(self, *, device_id: UUID, is_muted: bool, is_camera_on: bool) -> None:
        participant = self.find_joined_device(device_id)
        if participant is None:
            raise NotInCallError(f"device {device_id} is not in call {self.call.id}")
        participant.is_muted = is_muted
        participant.is_camera_on = is_camera_on and self.has_video_slot(participant)

    def expire(self) -> None:
        """Apply the ring timeout, and remove whoever has signed out or is no longer a member."""
        if not self.is_live:
            return
        for participant in self.list_joined():
            if participant.user_id not in self.member_ids or participant.device_id is None:
                participant.state = ParticipantState.LEFT
        for participant in self.list_participants(ParticipantState.RINGING):
            if participant.user_id not in self.member_ids:
                participant.state = ParticipantState.MISSED
        if self.call.ring_expires_at and self.call.ring_expires_at <= self.now:
            self._stop_ringing()
        self._advance_state()

    def start_ping(self) -> list[UUID]:
        """When a ping is due, drop the participants who do not answer, and return the others."""
        if not self.is_live or self.call.ping_due_at > self.now:
            return []
        self.call.ping_due_at = self.now + PING_INTERVAL
        for participant in self.list_joined():
            if participant.unanswered_ping_count >= MAX_UNANSWERED_PING_COUNT:
                participant.state = ParticipantState.LEFT
            participant.unanswered_ping_count += 1
        self._advance_state()
        return [each.device_id for each in self.list_joined() if each.device_id]

    def _advance_state(self) -> None:
        joined_count = len(self.list_joined())
        if self.call.state is CallState.ACTIVE:
            # A group call waits for others to return; a direct call ends when either hangs up.
            if joined_count < (1 if self.is_group else 2):
                self._finish(CallState.ENDED)
        elif joined_count > 1:
            self.call.state = CallState.ACTIVE
            self.call.answered_at = self.now
        elif joined_count == 0 or self.call.ring_expires_at is None:
            self._finish(CallState.MISSED)
        elif not self.list_participants(ParticipantState.RINGING, ParticipantState.HIDDEN):
            if self.list_participants(ParticipantState.DECLINED):
                self._finish(CallState.DECLINED)
            elif not self.is_group:
                self._finish(CallState.MISSED)

    def _stop_ringing(self) -> None:
        self.call.ring_expires_at = None
        for participant in self.list_participants(ParticipantState.RINGING):
            participant.state = ParticipantState.MISSED

    def _finish(self, state: CallState) -> None:
        self._stop_ringing()
        for participant in self.list_joined():
            participant.state = ParticipantState.LEFT
        self.call.state = state
        self.call.ended_at = self.now
