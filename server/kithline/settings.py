from typing import Annotated, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    UrlConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    # The message writer keeps one connection for itself.
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    media_store_url: str = Field(pattern=r"^(file|s3)://")
    redis_url: str | None = Field(default=None, repr=False)
    run_background_jobs: bool = True

    access_token_lifetime_seconds: PositiveInt = 15 * 60
    refresh_token_lifetime_seconds: PositiveInt = 180 * 24 * 60 * 60

    turn_urls: str = Field(default="", description="Comma-separated stun: and turn: URLs")
    turn_secret: SecretStr | None = None
    call_ring_timeout_seconds: PositiveFloat = 45

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_address_per_hour: PositiveInt = 60
    sign_in_failures_per_email_per_hour: PositiveInt = 10
    sign_in_failures_per_address_per_hour: PositiveInt = 100
    profile_searches_per_hour: PositiveInt = 60
    socket_events_per_second: PositiveInt = 50
    socket_event_burst: PositiveInt = 1000

    @field_validator("turn_secret")
    @classmethod
    def check_turn_pair(cls, secret: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if bool(secret) != bool(info.data.get("turn_urls")):
            raise ValueError("TURN_URLS and TURN_SECRET must be set together")
        return secret


class ProductionSettings(Settings):
    """Adds the settings of the production mail and push senders."""

    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str
    push_relay_url: str | None = Field(default=None, pattern=r"^https?://")
    push_relay_token: str | None = Field(default=None, repr=False)
    ios_bundle_id: str = "app.kithline"


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *problems])) from None
