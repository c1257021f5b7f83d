from collections import defaultdict
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.conversations.access import LockedConversation
from kithline.conversations.models import ConversationKind, Membership
from kithline.database import run_after_commit
from kithline.messages.rendering import MessageDetails, is_visible
from kithline.messages.schemas import MessageAck, MessagePublic
from kithline.realtime.hub import ServerEvent
from kithline.realtime.router import EventRouter

events = EventRouter()

MESSAGE_ACK = events.declare("message:ack", MessageAck)
MESSAGE_NEW = events.declare("message:new", MessagePublic)
MESSAGE_UPDATE = events.declare("message:update", MessagePublic)


def _group_viewers(locked: LockedConversation, details: MessageDetails) -> list[list[Membership]]:
    """Group the members who see the same rendering of the message."""
    viewers = [
        member for member in locked.memberships.values() if is_visible(details.message, member)
    ]
    if locked.conversation.kind is ConversationKind.DIRECT:
        return [[viewer] for viewer in viewers]
    # Blocks and bulk batches do not apply to a group, where only the quote can differ.
    viewers_by_quote: defaultdict[bool, list[Membership]] = defaultdict(list)
    for viewer in viewers:
        viewers_by_quote[details.is_quote_visible(viewer)].append(viewer)
    return list(viewers_by_quote.values())


def emit_message_after_commit(
    context: Context,
    session: AsyncSession,
    event: ServerEvent[MessagePublic],
    locked: LockedConversation,
    details: MessageDetails,
    *,
    skip_socket_id: str | None = None,
) -> None:
    for viewers in _group_viewers(locked, details):
        user_ids: list[UUID] = [viewer.user_id for viewer in viewers]
        emit = partial(
            context.realtime.emit_to_users,
            event,
            details.render(viewers[0]),
            user_ids,
            skip_socket_id=skip_socket_id,
        )
        run_after_commit(session, emit)
