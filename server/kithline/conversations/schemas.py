from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kithline.conversations.models import ConversationKind, MemberRole
from kithline.messages.models import MessageKind
from kithline.messages.schemas import SystemEvent
from kithline.profiles.schemas import ProfilePublic
from kithline.schemas import Schema, Text, TrimmedText

MIN_GROUP_SIZE = 3
MAX_GROUP_SIZE = 256
MAX_TITLE_LENGTH = 60
MAX_VERSION_COUNT = 10_000
MAX_VERSION_LENGTH = 64

GroupTitle = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Version = Annotated[Text, Field(max_length=MAX_VERSION_LENGTH)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_GROUP_SIZE - 1)]


class ConversationCreate(Schema):
    kind: ConversationKind
    member_ids: MemberIds = Field(description="The other members.")
    title: GroupTitle | None = None
    client_id: UUID | None = Field(
        default=None, description="A request that repeats it returns the same group."
    )


class ConversationUpdate(Schema):
    title: GroupTitle


class ConversationPreferencesUpdate(Schema):
    muted: bool | None = None
    pinned: bool | None = None
    archived: bool | None = None


class MembersAdd(Schema):
    member_ids: MemberIds


class MemberUpdate(Schema):
    role: MemberRole


class LastMessage(Schema):
    """The fields of MessagePublic that a row of the chat list needs."""

    sender_id: UUID | None
    sequence: int
    revision: int
    kind: MessageKind
    body: str
    deleted: bool
    system_event: SystemEvent | None
    receipts_excluded: bool


class ConversationPublic(Schema):
    """A conversation as one member sees it."""

    id: UUID
    kind: ConversationKind
    title: str | None
    avatar_path: str | None
    peer_id: UUID | None = Field(
        description="The other member of a direct conversation; null once that account is deleted."
    )
    member_count: int
    profiles: list[ProfilePublic] = Field(
        description="The peer and every user that last_message refers to."
    )
    last_message: LastMessage | None = Field(
        description="The newest visible message, which may be a deleted one."
    )
    last_message_at: datetime
    last_sequence: int
    revision: int
    joined_sequence: int = Field(description="Only messages with a higher sequence are visible.")
    last_read_sequence: int
    unread_count: int
    delivered_sequence: int = Field(description="Every other member has received up to here.")
    read_sequence: int = Field(description="Every other member has read up to here.")
    role: MemberRole
    muted: bool
    pinned_at: datetime | None
    archived: bool
    read_only: bool = Field(description="The peer's account is deleted.")
    blocked: bool = Field(description="The viewer has blocked the peer.")
    stranger: bool = Field(description="The peer has written and the viewer never has.")


class CachedVersions(Schema):
    versions: list[Version] = Field(
        max_length=MAX_VERSION_COUNT, description="Of the conversations that the client holds."
    )


class VersionedConversation(Schema):
    version: str = Field(description="Changes whenever any field of the conversation does.")
    conversation: ConversationPublic


class ConversationChanges(Schema):
    items: list[VersionedConversation] = Field(
        description="The conversations whose version is not in the request."
    )
    outdated_versions: list[str] = Field(
        description="The request's versions whose conversation has changed or is no longer listed."
    )


class MemberPublic(Schema):
    profile: ProfilePublic
    role: MemberRole
    joined_at: datetime


class ConversationDetail(ConversationPublic):
    members: list[MemberPublic]


class ConversationReference(Schema):
    """Payload of conversation:changed, conversation:removed and typing:start."""

    conversation_id: UUID
