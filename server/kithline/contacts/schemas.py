from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import Page, Schema

MAX_HASHES_PER_REQUEST = 1_000

PhoneHash = Annotated[
    str, Field(pattern=r"^[0-9a-fA-F]{64}$", description="Hex SHA-256 of an E.164 number")
]


class ContactMatchRequest(Schema):
    hashes: list[PhoneHash] = Field(max_length=MAX_HASHES_PER_REQUEST)


class ContactMatch(Schema):
    hash: str
    profile: ProfilePublic


class ContactMatchPage(Page[ContactMatch]):
    remaining_count: int = Field(description="Hashes that the account can still look up now")


class ContactActivity(Schema):
    user_id: UUID
    last_talked_at: datetime = Field(description="The last direct message or answered call")
