from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import lock_conversation
from kithline.conversations.direct import get_or_create_direct_conversations
from kithline.conversations.events import CONVERSATION_CHANGED, emit_after_commit
from kithline.conversations.groups import create_group
from kithline.conversations.models import ConversationKind
from kithline.conversations.schemas import ConversationCreate, ConversationPreferencesUpdate
from kithline.errors import InvalidInputError


async def create_conversation(
    context: Context, session: AsyncSession, *, user_id: UUID, request: ConversationCreate
) -> UUID:
    """Return the id of a new group, or of the pair's one direct conversation."""
    member_ids = request.member_ids
    if request.kind is ConversationKind.GROUP:
        if request.title is None:
            raise InvalidInputError("title is required for a group", field="title")
        return await create_group(
            context,
            session,
            user_id=user_id,
            title=request.title,
            member_ids=member_ids,
            client_id=request.client_id,
        )
    if len(member_ids) != 1:
        detail = f"member_ids has {len(member_ids)} ids; a direct conversation takes 1"
        raise InvalidInputError(detail, field="member_ids")
    conversation_ids = await get_or_create_direct_conversations(
        context, session, user_id=user_id, peer_ids=member_ids
    )
    await session.commit()
    return conversation_ids[member_ids[0]]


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
