from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt
from pydantic import SecretStr

from kithline.context import Context
from kithline.devices.models import Device
from kithline.errors import UnauthorizedError

ALGORITHM = "HS256"

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True, kw_only=True, slots=True)
class Identity:
    """The verified claims of a token."""

    user_id: UUID
    device_id: UUID
    refresh_generation: int
    expires_at: datetime


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(context: Context, device: Device, kind: TokenKind) -> str:
    settings = context.settings
    lifetime_seconds = (
        settings.access_token_lifetime_seconds
        if kind == "access"
        else settings.refresh_token_lifetime_seconds
    )
    claims = {
        "aud": kind,
        "sub": str(device.user_id),
        "device_id": str(device.id),
        "generation": device.refresh_generation,
        "exp": context.clock.now() + timedelta(seconds=lifetime_seconds),
    }
    return jwt.encode(claims, load_key(settings.secret_key), ALGORITHM)


def decode_token(context: Context, token: object, kind: TokenKind) -> Identity:
    if not isinstance(token, str) or not token.isascii():
        raise UnauthorizedError(f"{kind} token is missing or malformed", code="invalid_token")
    try:
        # Expiry is checked below, against the injected clock.
        claims = jwt.decode(
            token,
            load_key(context.settings.secret_key),
            algorithms=[ALGORITHM],
            audience=kind,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError(f"{kind} token is invalid", code="invalid_token") from None
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at <= context.clock.now():
        raise UnauthorizedError(f"{kind} token has expired", code="token_expired")
    return Identity(
        user_id=UUID(claims["sub"]),
        device_id=UUID(claims["device_id"]),
        refresh_generation=claims["generation"],
        expires_at=expires_at,
    )
