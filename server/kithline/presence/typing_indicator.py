from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlmodel import col

from kithline.blocks.queries import has_block_between
from kithline.context import Context
from kithline.conversations.access import ConversationNotFoundError
from kithline.conversations.models import Conversation, ConversationKind, Membership
from kithline.presence.events import TYPING
from kithline.presence.schemas import TypingPublic

SELECT_UNBLOCKED_MEMBER_IDS = (
    select(col(Membership.user_id))
    .join(Conversation)
    .where(
        col(Membership.conversation_id) == bindparam("conversation_id"),
        ~and_(
            col(Conversation.kind) == ConversationKind.DIRECT,
            has_block_between(Membership.user_id, bindparam("user_id")),
        ),
    )
)


async def announce_typing(context: Context, *, conversation_id: UUID, user_id: UUID) -> None:
    """Nothing is stored: the app hides the indicator unless another event renews it."""
    parameters = {"conversation_id": conversation_id, "user_id": user_id}
    async with context.database.connect_autocommit() as connection:
        member_ids = set(await connection.scalars(SELECT_UNBLOCKED_MEMBER_IDS, parameters))
    if user_id not in member_ids:
        raise ConversationNotFoundError(conversation_id)
    payload = TypingPublic(conversation_id=conversation_id, user_id=user_id)
    await context.realtime.emit_to_users(TYPING, payload, member_ids - {user_id})
