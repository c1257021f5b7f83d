import unicodedata
from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, Field, model_validator

from kithline.errors import ErrorBody
from kithline.messages.models import MessageKind, SystemEventType
from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import NonNegativeInteger, PageSize, Schema, Text

MAX_BODY_LENGTH = 4000
MAX_EMOJI_LENGTH = 12
MAX_FORWARD_TARGET_COUNT = 5
DEFAULT_PAGE_SIZE = 50
# The only emoji that Unicode classifies as a letter.
LETTER_EMOJI = "\N{INFORMATION SOURCE}"
INVISIBLE_CATEGORIES = {"Cf", "Mn"}


def reject_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("must not be blank")
    return text


def check_emoji(text: str) -> str:
    # A list of emoji would lag behind the phones' keyboards, so only ordinary text is refused.
    categories = {unicodedata.category(character) for character in text.replace(LETTER_EMOJI, "#")}
    is_text = text.isascii() or any(name.startswith(("L", "Z", "Cc")) for name in categories)
    if is_text or categories <= INVISIBLE_CATEGORIES:
        raise ValueError("must be an emoji")
    return text


Caption = Annotated[Text, Field(max_length=MAX_BODY_LENGTH)]
MessageBody = Annotated[Caption, AfterValidator(reject_blank)]


class MessageCreate(Schema):
    conversation_id: UUID
    client_id: UUID
    body: MessageBody
    reply_to_id: UUID | None = None


class PhotoCreate(Schema):
    file: UploadFile
    conversation_id: UUID
    client_id: UUID
    body: Caption = ""
    reply_to_id: UUID | None = None


class MessageUpdate(Schema):
    body: Caption = Field(description="May be blank for a photo only.")


class MessageForward(Schema):
    client_id: UUID
    conversation_ids: list[UUID] = Field(min_length=1, max_length=MAX_FORWARD_TARGET_COUNT)


class ReactionUpdate(Schema):
    emoji: Annotated[Text, Field(max_length=MAX_EMOJI_LENGTH), AfterValidator(check_emoji)]


class MessageQuery(Schema):
    before: NonNegativeInteger | None = None
    after: NonNegativeInteger | None = None
    around: NonNegativeInteger | None = None
    changed_after: NonNegativeInteger | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE

    @model_validator(mode="after")
    def check_single_cursor(self) -> Self:
        if len(self.model_dump(exclude={"limit"}, exclude_none=True)) > 1:
            raise ValueError("give at most one of before, after, around and changed_after")
        return self


class SystemEvent(Schema):
    type: SystemEventType
    actor_id: UUID | None = None
    user_ids: list[UUID] = Field(default_factory=list)
    title: str | None = None
    call_media: Literal["audio", "video"] | None = None


class PhotoPublic(Schema):
    path: str = Field(description="Members fetch it at /media/{path}.")
    width: int
    height: int


class QuotePublic(Schema):
    id: UUID
    sequence: int
    sender_id: UUID | None
    kind: MessageKind
    body: str


class ReactionPublic(Schema):
    emoji: str
    user_ids: list[UUID]


class MessagePublic(Schema):
    """A message as one member sees it."""

    id: UUID
    conversation_id: UUID
    sender_id: UUID | None = Field(description="Null for a group's system line or a deleted user.")
    client_id: UUID
    sequence: int
    revision: int
    kind: MessageKind
    body: str
    created_at: datetime
    edited_at: datetime | None = None
    deleted: bool = False
    forwarded: bool = False
    reply_to_id: UUID | None = None
    quote: QuotePublic | None = Field(
        default=None, description="Null when the original is deleted or not visible to the viewer."
    )
    reactions: list[ReactionPublic] = Field(default_factory=list)
    photo: PhotoPublic | None = None
    system_event: SystemEvent | None = None
    meeting_id: UUID | None = None
    bulk_batch_id: UUID | None = Field(default=None, description="Shown to the sender only.")
    receipts_excluded: bool = Field(
        default=False, description="The conversation's watermarks do not apply to this message."
    )


class MessagePage(Schema):
    items: list[MessagePublic] = Field(
        description="Newest first, but ascending for after and for changed_after (by revision)."
    )
    next_cursor: int | None = Field(description="Continues in the order of items.")
    profiles: list[ProfilePublic] = Field(description="Every user that items refers to.")
    revision: int = Field(description="The items reflect every change up to this revision.")
    joined_sequence: int
    has_older: bool = Field(description="Always false for changed_after.")
    has_newer: bool = Field(description="Always false for changed_after.")


class MessageAck(Schema):
    client_id: UUID | None = Field(description="Null when the request had no valid client_id.")
    message: MessagePublic | None = None
    error: ErrorBody | None = None
