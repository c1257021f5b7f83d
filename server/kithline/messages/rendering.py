"""Decides what each member sees of a message."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from types import SimpleNamespace
from typing import Any, Protocol
from uuid import UUID

from kithline.messages.models import Message, Reaction
from kithline.messages.schemas import MessagePublic, SystemEvent

MAX_QUOTE_LENGTH = 200

# Long lists are read into plain objects with Message's attributes, at a fraction of the ORM's cost.
StoredMessage = Message | SimpleNamespace
Fields = dict[str, Any]


class Viewer(Protocol):
    @property
    def user_id(self) -> UUID: ...

    @property
    def joined_sequence(self) -> int: ...


def is_visible(message: StoredMessage, viewer: Viewer) -> bool:
    """The same rule as IS_VISIBLE_TO_MEMBER in kithline.messages.queries."""
    return message.sequence > viewer.joined_sequence and (
        not message.withheld or message.sender_id == viewer.user_id
    )


def get_body(message: StoredMessage, viewer: Viewer) -> str:
    if message.withheld_body is not None and message.sender_id == viewer.user_id:
        return message.withheld_body
    return message.body


@dataclass(frozen=True, slots=True)
class MessageDetails:
    """A message with the message that it replies to and its reactions."""

    message: StoredMessage
    original: StoredMessage | None = None
    reactions: Sequence[Reaction] = ()

    def render(self, viewer: Viewer) -> MessagePublic:
        return MessagePublic.model_validate(self.render_fields(viewer))

    def render_fields(self, viewer: Viewer) -> Fields:
        """Return the fields of MessagePublic without building the model."""
        message = self.message
        is_own = message.sender_id == viewer.user_id
        return {
            "id": message.id,
            "conversation_id": message.conversation_id,
            "sender_id": message.sender_id,
            "client_id": message.client_id,
            "sequence": message.sequence,
            "revision": message.revision,
            "kind": message.kind,
            "body": get_body(message, viewer),
            "created_at": message.created_at,
            "edited_at": (message.withheld_edited_at if is_own else None) or message.edited_at,
            "deleted": message.deleted,
            "forwarded": message.forwarded,
            "reply_to_id": message.reply_to_id,
            "quote": self._render_quote(viewer),
            "reactions": self._render_reactions(viewer),
            "photo": self._render_photo(),
            "system_event": message.system_event,
            "meeting_id": message.meeting_id,
            "bulk_batch_id": message.bulk_batch_id if is_own else None,
            "receipts_excluded": message.receipts_excluded,
        }

    def is_quote_visible(self, viewer: Viewer) -> bool:
        original = self.original
        return original is not None and not original.deleted and is_visible(original, viewer)

    def _render_quote(self, viewer: Viewer) -> Fields | None:
        if self.original is None or not self.is_quote_visible(viewer):
            return None
        return {
            "id": self.original.id,
            "sequence": self.original.sequence,
            "sender_id": self.original.sender_id,
            "kind": self.original.kind,
            "body": get_body(self.original, viewer)[:MAX_QUOTE_LENGTH],
        }

    def _render_reactions(self, viewer: Viewer) -> list[Fields]:
        user_ids_by_emoji: dict[str, list[UUID]] = {}
        for reaction in self.reactions:
            if not reaction.withheld or reaction.user_id == viewer.user_id:
                user_ids_by_emoji.setdefault(reaction.emoji, []).append(reaction.user_id)
        return [{"emoji": emoji, "user_ids": ids} for emoji, ids in user_ids_by_emoji.items()]

    def _render_photo(self) -> Fields | None:
        message = self.message
        if message.photo_path is None:
            return None
        return {
            "path": message.photo_path,
            "width": message.photo_width,
            "height": message.photo_height,
        }


def get_referenced_user_ids(messages: Iterable[Fields]) -> set[UUID]:
    user_ids: list[UUID | None] = []
    for message in messages:
        user_ids.append(message["sender_id"])
        if message["quote"]:
            user_ids.append(message["quote"]["sender_id"])
        if message["system_event"]:
            event = SystemEvent.model_validate(message["system_event"])
            user_ids += [event.actor_id, *event.user_ids]
        for reaction in message["reactions"]:
            user_ids += reaction["user_ids"]
    return {user_id for user_id in user_ids if user_id}
