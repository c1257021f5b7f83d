from uuid import UUID

from sqlalchemy import Text, cast, union
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import aliased
from sqlmodel import col, delete, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import lock_conversations
from kithline.conversations.models import Membership
from kithline.messages.changes import DELETED_MESSAGE_VALUES
from kithline.messages.models import Message, MessageKind, Reaction
from kithline.messages.revisions import revise_messages
from kithline.sql import is_any_of

# Replaces a deleted account's id in system lines, so that phones stop showing the cached name.
DELETED_USER_ID = UUID(int=0)


async def erase_messages(context: Context, session: AsyncSession, user_id: UUID) -> None:
    """Erase a deleted account's messages and reactions. The caller commits."""
    is_in_scope = is_any_of(
        Message.conversation_id, await lock_user_conversations(session, user_id)
    )
    is_own = col(Message.sender_id) == user_id
    is_own_content = is_own & (col(Message.kind) != MessageKind.SYSTEM)
    own = aliased(Message)
    own_ids = select(own.id).where(own.sender_id == user_id)
    reacted_ids = select(Reaction.message_id).where(Reaction.user_id == user_id)
    event_text = cast(col(Message.system_event), Text)
    names_user = is_in_scope & event_text.contains(str(user_id))

    is_affected = or_(
        is_own, names_user, col(Message.reply_to_id).in_(own_ids), col(Message.id).in_(reacted_ids)
    )
    await revise_messages(session, is_in_scope & is_affected)

    photo_paths = select(Message.photo_path).where(is_own, col(Message.photo_path).is_not(None))
    context.media.schedule_deletion(session, await session.exec(photo_paths))
    anonymous_event = cast(func.replace(event_text, str(user_id), str(DELETED_USER_ID)), JSONB)
    for statement in (
        delete(Reaction).where(col(Reaction.user_id) == user_id),
        delete(Reaction).where(col(Reaction.message_id).in_(own_ids)),
        update(Message).where(names_user).values(system_event=anonymous_event),
        update(Message)
        .where(is_own_content)
        .values(**DELETED_MESSAGE_VALUES, sender_id=None, bulk_batch_id=None),
    ):
        await session.exec(statement.execution_options(synchronize_session=False))


async def lock_user_conversations(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Lock the user's conversations, and the groups that they wrote or reacted in and left."""
    conversation_ids = union(
        select(Membership.conversation_id).where(Membership.user_id == user_id),
        select(Message.conversation_id).where(Message.sender_id == user_id),
        select(Message.conversation_id).join(Reaction).where(Reaction.user_id == user_id),
    )
    connection = await session.connection()
    locked_ids = list(await connection.scalars(conversation_ids))
    await lock_conversations(session, locked_ids)
    return locked_ids
