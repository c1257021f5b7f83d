"""The prebuilt statement that checks and stores a batch of plain text messages.

It stores a draft only where the outcome is certain, and returns no row for the others: a
non-member, a block, a repeated client_id, or a conversation that is read-only or being changed.
A batch holds at most one draft per conversation.
"""

from typing import Any

from sqlalchemy import (
    CTE,
    DateTime,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    exists,
    false,
    func,
    insert,
    literal,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.types import TypeEngine
from sqlmodel import col

from kithline.blocks.models import Block
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.messages.models import Message, MessageKind
from kithline.profiles.models import Profile
from kithline.sql import unnest_parameters

DRAFT_FIELDS: dict[str, TypeEngine[Any]] = {
    "id": Uuid(),
    "conversation_id": Uuid(),
    "sender_id": Uuid(),
    "client_id": Uuid(),
    "body": Text(),
    "search_vector": Text(),
    "bulk_batch_id": Uuid(),
}
NOW = bindparam("now", type_=DateTime(timezone=True))


def _select_accepted_drafts() -> CTE:
    draft = unnest_parameters("draft", **DRAFT_FIELDS)
    # SKIP LOCKED keeps one busy conversation from stalling or deadlocking the batch.
    locked = (
        select(col(Conversation.kind), col(Conversation.revision))
        .where(col(Conversation.id) == draft.c.conversation_id, ~col(Conversation.read_only))
        .with_for_update(key_share=True, skip_locked=True)
        .lateral("locked")
    )
    member_ids = func.array_agg(Membership.user_id)
    members = (
        select(
            member_ids.label("member_ids"),
            member_ids.filter(~col(Membership.muted)).label("unmuted_member_ids"),
        )
        .where(col(Membership.conversation_id) == draft.c.conversation_id)
        .lateral("members")
    )
    has_block = exists().where(
        col(Block.blocker_id) == any_(members.c.member_ids),
        col(Block.blocked_id) == any_(members.c.member_ids),
    )
    stored_id = select(col(Message.id)).where(
        col(Message.sender_id) == draft.c.sender_id,
        col(Message.conversation_id) == draft.c.conversation_id,
        col(Message.client_id) == draft.c.client_id,
    )
    return (
        select(draft, members, locked.c.revision)
        .join_from(draft, members, draft.c.sender_id == any_(members.c.member_ids))
        .join(locked, true())
        .where(
            or_(locked.c.kind == ConversationKind.GROUP, ~has_block),
            stored_id.scalar_subquery().is_(None),
        )
        .cte("accepted")
    )


def _build_insert_messages() -> Select[*tuple[Any, ...]]:
    accepted = _select_accepted_drafts()
    advanced = (
        update(Conversation)
        # The checks above read the statement's snapshot, as this UPDATE does, but the lock returns
        # the newest row. Equal revisions prove that no member or message was committed between.
        .where(
            col(Conversation.id) == accepted.c.conversation_id,
            col(Conversation.revision) == accepted.c.revision,
        )
        .values(
            last_sequence=Conversation.last_sequence + 1,
            revision=Conversation.revision + 1,
            last_message_at=NOW,
        )
        .returning(
            *(accepted.c[field] for field in DRAFT_FIELDS),
            accepted.c.member_ids,
            accepted.c.unmuted_member_ids,
            col(Conversation.last_sequence).label("sequence"),
            col(Conversation.revision),
            col(Conversation.title),
        )
        .cte("advanced")
    )
    values = {
        **{field: advanced.c[field] for field in (*DRAFT_FIELDS, "sequence", "revision")},
        "search_vector": cast(advanced.c.search_vector, TSVECTOR),
        "created_at": NOW,
        "kind": literal(MessageKind.TEXT.value),
        **dict.fromkeys(("deleted", "forwarded", "withheld", "receipts_excluded"), false()),
    }
    inserted = insert(Message).from_select(list(values), select(*values.values())).cte("inserted")
    sender_name = select(col(Profile.display_name)).where(col(Profile.id) == advanced.c.sender_id)
    return select(
        advanced.c.id,
        advanced.c.sequence,
        advanced.c.revision,
        advanced.c.member_ids,
        advanced.c.unmuted_member_ids,
        advanced.c.title,
        sender_name.scalar_subquery(),
    ).add_cte(inserted)


INSERT_MESSAGES = _build_insert_messages()
