from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.direct import get_or_create_direct_conversations
from kithline.conversations.groups import create_group
from kithline.conversations.models import ConversationKind
from kithline.conversations.schemas import ConversationCreate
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
