from uuid import UUID

from pydantic import ValidationError

from kithline.context import Context
from kithline.errors import ErrorBody
from kithline.messages.drafts import MessageDraft
from kithline.messages.events import MESSAGE_ACK
from kithline.messages.schemas import MessageAck, MessageCreate
from kithline.messages.sending import send_message
from kithline.realtime.connection import Connection
from kithline.realtime.router import EventRouter
from kithline.schemas import Schema

handlers = EventRouter()


class ClientIdHolder(Schema):
    client_id: UUID


def find_client_id(payload: object) -> UUID | None:
    try:
        return ClientIdHolder.model_validate(payload).client_id
    except ValidationError:
        return None


async def acknowledge_failure(
    context: Context, connection: Connection, payload: object, error: ErrorBody
) -> None:
    ack = MessageAck(client_id=find_client_id(payload), error=error)
    await context.realtime.emit_to_connection(MESSAGE_ACK, ack, connection)


@handlers.on("message:send", MessageCreate, on_error=acknowledge_failure)
async def handle_send(
    context: Context, connection: Connection, request: MessageCreate
) -> MessageAck:
    draft = MessageDraft.from_request(request, sender_id=connection.user_id)
    message = await send_message(context, draft, skip_socket_id=connection.socket_id)
    ack = MessageAck(client_id=request.client_id, message=message)
    await context.realtime.emit_to_connection(MESSAGE_ACK, ack, connection)
    return ack
