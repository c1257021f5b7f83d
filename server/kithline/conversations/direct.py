from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.conversations.users import require_users
from kithline.errors import InvalidInputError


def build_direct_key(first_user_id: UUID, second_user_id: UUID) -> str:
    return ":".join(sorted([first_user_id.hex, second_user_id.hex]))


async def find_direct_conversation_id(
    session: AsyncSession, *, user_id: UUID, peer_id: UUID
) -> UUID | None:
    direct_key = build_direct_key(user_id, peer_id)
    statement = select(Conversation.id).where(Conversation.direct_key == direct_key)
    return (await session.exec(statement)).one_or_none()


async def get_or_create_direct_conversations(
    context: Context, session: AsyncSession, *, user_id: UUID, peer_ids: Collection[UUID]
) -> dict[UUID, UUID]:
    """Return the conversation id for each peer id. The caller commits.

    A peer learns of a new conversation with its first message.
    """
    if user_id in peer_ids:
        raise InvalidInputError("member_ids contains the caller's own id", field="member_ids")
    if not peer_ids:
        return {}
    await require_users(session, [user_id, *peer_ids], field="member_ids")
    now = context.clock.now()
    peer_ids_by_key = {build_direct_key(user_id, peer_id): peer_id for peer_id in peer_ids}
    shared_values = {
        "kind": ConversationKind.DIRECT,
        "created_by": user_id,
        "created_at": now,
        "last_message_at": now,
    }
    # Sorted keys keep two overlapping calls from deadlocking on the unique index.
    rows = [{"id": uuid4(), "direct_key": key, **shared_values} for key in sorted(peer_ids_by_key)]
    created = await session.exec(
        insert(Conversation)
        .on_conflict_do_nothing(index_elements=["direct_key"])
        .returning(col(Conversation.id), col(Conversation.direct_key)),
        params=rows,
    )
    session.add_all(
        Membership(conversation_id=conversation_id, user_id=member_id, joined_at=now)
        for conversation_id, key in created
        for member_id in (user_id, peer_ids_by_key[key])
    )
    existing = await session.exec(
        select(Conversation.direct_key, Conversation.id).where(
            col(Conversation.direct_key).in_(peer_ids_by_key)
        )
    )
    conversation_ids_by_key = dict(existing.all())
    return {peer_id: conversation_ids_by_key[key] for key, peer_id in peer_ids_by_key.items()}
