from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import lock_conversation
from kithline.conversations.events import CONVERSATION_CHANGED, emit_after_commit
from kithline.conversations.schemas import ConversationPreferencesUpdate


async def update_preferences(
    context: Context,
    session: AsyncSession,
    *,
    conversation_id: UUID,
    user_id: UUID,
    update: ConversationPreferencesUpdate,
) -> None:
    """Pinning and archiving exclude each other: the one that is switched on ends the other."""
    membership = (await lock_conversation(session, conversation_id)).get_membership(user_id)
    if update.muted is not None:
        membership.muted = update.muted
    if update.archived is not None:
        membership.archived = update.archived
    if update.pinned:
        membership.pinned_at = membership.pinned_at or context.clock.now()
        membership.archived = False
    elif update.pinned is False or update.archived:
        membership.pinned_at = None
    emit_after_commit(
        context, session, CONVERSATION_CHANGED, conversation_id=conversation_id, user_ids=[user_id]
    )
    await session.commit()
