"""The prebuilt query for a member's conversations, with everything that the list shows."""

from typing import Any

from sqlalchemy import Select, bindparam, case, exists, func, select, true, type_coerce
from sqlalchemy.orm import aliased
from sqlalchemy.types import NullType
from sqlmodel import col

from kithline.blocks.queries import has_blocked
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.messages.models import Message
from kithline.messages.queries import IS_VISIBLE_TO_MEMBER
from kithline.messages.unread import UNREAD_COUNT


def _skip_conversion(column: Any) -> Any:  # noqa: ANN401
    """Return the driver's value as it is: converting enums and datetimes runs Python per row."""
    return type_coerce(column, NullType())


_other = aliased(Membership)
_IS_DIRECT = col(Conversation.kind) == ConversationKind.DIRECT
_OTHERS = (
    select(
        (func.count() + 1).label("member_count"),
        func.array_agg(_other.user_id).filter(_IS_DIRECT)[1].label("peer_id"),
        func.coalesce(func.min(_other.last_delivered_sequence), 0).label("delivered_sequence"),
        func.coalesce(func.min(_other.last_read_sequence), 0).label("read_sequence"),
    )
    .where(
        col(_other.conversation_id) == Membership.conversation_id,
        col(_other.user_id) != Membership.user_id,
    )
    .correlate(Membership, Conversation)
    .lateral()
)
_LAST_MESSAGE = (
    select(Message)
    .where(IS_VISIBLE_TO_MEMBER)
    .order_by(col(Message.sequence).desc())
    .limit(1)
    .correlate(Membership)
    .lateral()
)
_LAST_MESSAGE_AT = func.coalesce(_LAST_MESSAGE.c.created_at, Conversation.created_at)
# The same rule as get_body in kithline.messages.rendering.
_LAST_MESSAGE_BODY = func.coalesce(
    case((_LAST_MESSAGE.c.sender_id == Membership.user_id, _LAST_MESSAGE.c.withheld_body)),
    _LAST_MESSAGE.c.body,
)
_HAS_WRITTEN = exists().where(
    col(Message.sender_id) == Membership.user_id,
    col(Message.conversation_id) == Membership.conversation_id,
)
_IS_STRANGER = case((_LAST_MESSAGE.c.sender_id == _OTHERS.c.peer_id, ~_HAS_WRITTEN), else_=False)
_IS_BLOCKED = has_blocked(Membership.user_id, _OTHERS.c.peer_id)
_MAY_HAVE_UNREAD = _LAST_MESSAGE.c.sequence > Membership.last_read_sequence
# A blocked user opened the conversation, and nothing in it is visible.
_IS_UNSOLICITED = (
    _LAST_MESSAGE.c.sequence.is_(None)
    & col(Conversation.created_by).is_distinct_from(Membership.user_id)
    & _IS_BLOCKED
)

CONVERSATION_COLUMNS = {
    "id": Conversation.id,
    "kind": Conversation.kind,
    "title": Conversation.title,
    "avatar_path": Conversation.avatar_path,
    "last_sequence": Conversation.last_sequence,
    "revision": Conversation.revision,
    "read_only": Conversation.read_only,
    "role": Membership.role,
    "joined_sequence": Membership.joined_sequence,
    "last_read_sequence": Membership.last_read_sequence,
    "muted": Membership.muted,
    "pinned_at": Membership.pinned_at,
    "archived": Membership.archived,
    **_OTHERS.c,
    "last_message_at": _LAST_MESSAGE_AT,
    "unread_count": case((_MAY_HAVE_UNREAD, UNREAD_COUNT), else_=0),
    "blocked": _IS_BLOCKED,
    "stranger": _IS_STRANGER,
}
LAST_MESSAGE_COLUMNS = {
    "sender_id": _LAST_MESSAGE.c.sender_id,
    "sequence": _LAST_MESSAGE.c.sequence,
    "revision": _LAST_MESSAGE.c.revision,
    "kind": _LAST_MESSAGE.c.kind,
    "body": _LAST_MESSAGE_BODY,
    "deleted": _LAST_MESSAGE.c.deleted,
    "system_event": _LAST_MESSAGE.c.system_event,
    "receipts_excluded": _LAST_MESSAGE.c.receipts_excluded,
}

# A row holds CONVERSATION_COLUMNS and then LAST_MESSAGE_COLUMNS.
_SELECT_VIEWS: Select[*tuple[Any, ...]] = (
    select(
        *(
            _skip_conversion(column).label(None)
            for column in (*CONVERSATION_COLUMNS.values(), *LAST_MESSAGE_COLUMNS.values())
        )
    )
    .join_from(Membership, Conversation)
    .join(_OTHERS, true())
    .outerjoin(_LAST_MESSAGE, true())
    .where(col(Membership.user_id) == bindparam("user_id"))
)
SELECT_CONVERSATIONS = _SELECT_VIEWS.where(~_IS_UNSOLICITED).order_by(
    _LAST_MESSAGE_AT.desc(), col(Conversation.id)
)
SELECT_CONVERSATION = _SELECT_VIEWS.where(
    col(Membership.conversation_id) == bindparam("conversation_id")
)
