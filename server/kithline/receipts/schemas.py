from datetime import datetime
from uuid import UUID

from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import NonNegativeInteger, Schema


class ReceiptCreate(Schema):
    """Acknowledges the message at sequence and every earlier one."""

    conversation_id: UUID
    sequence: NonNegativeInteger


class ReceiptUpdate(Schema):
    """How far every member other than the recipient of this event has received and read."""

    conversation_id: UUID
    delivered_sequence: int
    read_sequence: int


class ConversationRead(Schema):
    conversation_id: UUID
    last_read_sequence: int
    unread_count: int


class MessageReceipt(Schema):
    profile: ProfilePublic
    delivered_at: datetime | None
    read_at: datetime | None
