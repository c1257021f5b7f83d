import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from kithline.profiles.identifiers import normalize_email
from kithline.profiles.schemas import OwnProfile
from kithline.schemas import Schema, Text, TrimmedText

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_code(code: str) -> str:
    """Keep the digits, in any script, so that a code pasted as "123 456" is accepted."""
    digits = "".join(str(unicodedata.decimal(char)) for char in code if char.isdecimal())
    if len(digits) != CODE_LENGTH:
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return digits


Email = Annotated[
    TrimmedText,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Code = Annotated[Text, Field(max_length=32), AfterValidator(normalize_code)]
Password = Annotated[Text, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Text, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class CodeRequest(Schema):
    email: Email


class CodeRequestResponse(Schema):
    expires_in_seconds: int


class CodeCredentials(Schema):
    email: Email
    code: Code


class PasswordCredentials(Schema):
    email: Email
    password: Password


class ConfirmedCredentials(CodeCredentials):
    """A new password, with the code that proves access to the mailbox."""

    password: NewPassword


class TokenRefresh(Schema):
    refresh_token: str


class PasswordChange(Schema):
    current_password: Password | None = Field(
        default=None, description="Required when the account has a password"
    )
    new_password: NewPassword


class SignInResponse(Schema):
    access_token: str
    refresh_token: str
    expires_in_seconds: int
    profile: OwnProfile
