from datetime import datetime
from uuid import UUID

from kithline.schemas import Schema


class PresencePublic(Schema):
    user_id: UUID
    online: bool
    last_seen_at: datetime | None


class PresenceUpdate(Schema):
    is_active: bool


class TypingPublic(Schema):
    conversation_id: UUID
    user_id: UUID
