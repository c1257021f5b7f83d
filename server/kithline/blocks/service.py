from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.blocks.models import Block
from kithline.context import Context
from kithline.conversations.access import lock_conversation
from kithline.conversations.direct import find_direct_conversation_id
from kithline.conversations.events import CONVERSATION_CHANGED, emit_after_commit
from kithline.conversations.users import require_users
from kithline.errors import InvalidInputError
from kithline.profiles.models import Profile
from kithline.profiles.schemas import ProfilePublic


async def list_blocked_profiles(session: AsyncSession, user_id: UUID) -> list[ProfilePublic]:
    statement = (
        select(Profile)
        .join(Block, col(Block.blocked_id) == Profile.id)
        .where(Block.blocker_id == user_id)
        .order_by(col(Block.created_at).desc(), col(Profile.id))
    )
    return [ProfilePublic.model_validate(profile) for profile in await session.exec(statement)]


async def block_user(
    context: Context, session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID
) -> None:
    if blocker_id == blocked_id:
        raise InvalidInputError("user_id is the caller's own", field="user_id")
    # Account deletion locks conversations before the profile, so the same order avoids a deadlock.
    await _lock_direct_conversation(context, session, blocker_id, blocked_id)
    await require_users(session, [blocked_id], field="user_id")
    await session.exec(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=context.clock.now())
        .on_conflict_do_nothing()
    )
    await session.commit()


async def unblock_user(
    context: Context, session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID
) -> None:
    await _lock_direct_conversation(context, session, blocker_id, blocked_id)
    await session.exec(
        delete(Block).where(
            col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id
        )
    )
    await session.commit()


async def _lock_direct_conversation(
    context: Context, session: AsyncSession, blocker_id: UUID, blocked_id: UUID
) -> None:
    """Order the change against concurrent sends, and tell the blocker's phones after commit."""
    conversation_id = await find_direct_conversation_id(
        session, user_id=blocker_id, peer_id=blocked_id
    )
    if conversation_id:
        await lock_conversation(session, conversation_id)
        emit_after_commit(
            context,
            session,
            CONVERSATION_CHANGED,
            conversation_id=conversation_id,
            user_ids=[blocker_id],
        )
