from dataclasses import dataclass
from typing import Self
from uuid import UUID

from kithline.media.store import StoredImage
from kithline.messages.models import MessageKind
from kithline.messages.schemas import MessageCreate


@dataclass(frozen=True, kw_only=True, slots=True)
class MessageDraft:
    """A validated message to send. Its conversation_id, sender_id and client_id identify it."""

    conversation_id: UUID
    sender_id: UUID
    client_id: UUID
    body: str
    kind: MessageKind = MessageKind.TEXT
    reply_to_id: UUID | None = None
    forwarded: bool = False
    photo: StoredImage | None = None
    meeting_id: UUID | None = None
    bulk_batch_id: UUID | None = None

    @classmethod
    def from_request(cls, request: MessageCreate, *, sender_id: UUID) -> Self:
        return cls(
            conversation_id=request.conversation_id,
            sender_id=sender_id,
            client_id=request.client_id,
            body=request.body,
            reply_to_id=request.reply_to_id,
        )
