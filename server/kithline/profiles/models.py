import hashlib
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from kithline.database import Table


class Profile(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str | None = Field(default=None, repr=False)
    # Empty until the user has completed the profile setup.
    display_name: str = ""
    avatar_path: str | None = None
    phone_e164: str | None = None
    # Hex SHA-256 of phone_e164, which contact matching looks up.
    phone_hash: str | None = Field(default=None, unique=True)
    created_at: datetime

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def masked_email(self) -> str:
        return mask_email(self.email)

    def set_phone_number(self, phone_e164: str | None) -> None:
        self.phone_e164 = phone_e164
        self.phone_hash = hash_phone_number(phone_e164) if phone_e164 else None


def mask_email(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[0]}•••@{domain}"


def hash_phone_number(phone_e164: str) -> str:
    return hashlib.sha256(phone_e164.encode()).hexdigest()
