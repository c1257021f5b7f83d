from kithline.context import Context
from kithline.conversations.schemas import ConversationReference
from kithline.presence.schemas import PresenceUpdate
from kithline.presence.service import record_activity, record_connect, record_disconnect
from kithline.presence.typing_indicator import announce_typing
from kithline.realtime.connection import Connection
from kithline.realtime.router import EventRouter

handlers = EventRouter()
handlers.on_connect(record_connect)
handlers.on_disconnect(record_disconnect)


@handlers.on("presence:update", PresenceUpdate)
async def handle_presence(context: Context, connection: Connection, update: PresenceUpdate) -> None:
    await record_activity(context, connection, is_active=update.is_active)


@handlers.on("typing:start", ConversationReference)
async def handle_typing(
    context: Context, connection: Connection, reference: ConversationReference
) -> None:
    await announce_typing(
        context, conversation_id=reference.conversation_id, user_id=connection.user_id
    )
