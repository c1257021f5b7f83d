"""Building blocks of request and response models."""

from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints

MAX_PAGE_SIZE = 200
MAX_INTEGER = 2**31 - 1
MIN_YEAR = 1970
MAX_YEAR = 2200

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    # A response always includes the fields that have defaults, and the OpenAPI file says so.
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain U+0000")
    return text


def check_year(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise ValueError(f"year {day.year} is outside {MIN_YEAR} to {MAX_YEAR}")
    return day


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


# Narrow these with Field(min_length=..., max_length=...), which counts code points. Any string
# constraint makes pydantic reject lone surrogates, which PostgreSQL cannot store either.
Text = Annotated[str, StringConstraints(min_length=0), AfterValidator(reject_nul)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_nul)]

NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
BoundedDate = Annotated[date, AfterValidator(check_year)]
BoundedDatetime = Annotated[
    AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)
]
