from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.schemas import ConversationReference
from kithline.database import run_after_commit
from kithline.realtime.hub import ServerEvent
from kithline.realtime.router import EventRouter

events = EventRouter()

# Each member sees a conversation differently, so these carry an id and the app fetches the rest.
CONVERSATION_CHANGED = events.declare("conversation:changed", ConversationReference)
CONVERSATION_REMOVED = events.declare("conversation:removed", ConversationReference)


def emit_after_commit(
    context: Context,
    session: AsyncSession,
    event: ServerEvent[ConversationReference],
    *,
    conversation_id: UUID,
    user_ids: Iterable[UUID],
) -> None:
    payload = ConversationReference(conversation_id=conversation_id)
    emit = partial(context.realtime.emit_to_users, event, payload, list(user_ids))
    run_after_commit(session, emit)
