from datetime import datetime
from uuid import UUID

from kithline.schemas import Schema


class ProfilePublic(Schema):
    """What other users see of an account."""

    id: UUID
    display_name: str
    avatar_path: str | None
    masked_email: str


class OwnProfile(ProfilePublic):
    email: str
    phone_e164: str | None
    has_password: bool
    created_at: datetime
