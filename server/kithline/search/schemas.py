from uuid import UUID

from pydantic import Field

from kithline.messages.schemas import MessagePublic
from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import PageSize, Schema, Text

MAX_QUERY_LENGTH = 100
DEFAULT_PAGE_SIZE = 30


class SearchQuery(Schema):
    q: Text = Field(max_length=MAX_QUERY_LENGTH)
    conversation_id: UUID | None = None
    cursor: UUID | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class Highlight(Schema):
    """A half-open range of UTF-16 code units, the unit of JavaScript's String.slice."""

    start: int
    end: int


class SearchResult(Schema):
    message: MessagePublic
    snippet: str
    highlights: list[Highlight]


class SearchPage(Schema):
    items: list[SearchResult]
    next_cursor: UUID | None
    profiles: list[ProfilePublic] = Field(description="Every user that items refers to.")
