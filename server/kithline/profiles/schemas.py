import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kithline.schemas import Schema, TrimmedText

MAX_DISPLAY_NAME_LENGTH = 40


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


def normalize_display_name(name: str) -> str:
    """Names appear on one line in lists and notifications, and must be visible there."""
    if not any(unicodedata.category(character)[0] in "LNPS" for character in name):
        raise ValueError("must contain a visible character")
    return " ".join(name.split())


DisplayName = Annotated[
    TrimmedText,
    Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_display_name),
]


class ProfileUpdate(Schema):
    """An omitted field keeps its value. A null `phone_e164` removes the number."""

    display_name: DisplayName | None = None
    phone_e164: Annotated[TrimmedText, Field(max_length=64)] | None = None


class ProfileSearch(Schema):
    query: Annotated[TrimmedText, Field(min_length=1, max_length=254)] = Field(
        description="A complete email address or phone number"
    )
    region: str | None = Field(
        default=None, pattern=r"^[A-Z]{2}$", description="For a number without a country code"
    )
