from uuid import UUID

from kithline.context import Context
from kithline.conversations.access import ConversationNotFoundError
from kithline.realtime.router import EventRouter
from kithline.receipts.schemas import ConversationRead, ReceiptCreate, ReceiptUpdate
from kithline.receipts.statements import (
    ADVANCE_DELIVERED,
    ADVANCE_READ,
    SELECT_READ_STATE,
    SELECT_SENDER_WATERMARKS,
)

events = EventRouter()

RECEIPT_UPDATE = events.declare("receipt:update", ReceiptUpdate)
CONVERSATION_READ = events.declare("conversation:read", ConversationRead)


async def record_receipt(
    context: Context, receipt: ReceiptCreate, *, user_id: UUID, is_read: bool
) -> None:
    """Advance the member's watermarks, and tell the senders whose ticks change."""
    conversation_id = receipt.conversation_id
    parameters = {
        "receipt_conversation_id": conversation_id,
        "receipt_user_id": user_id,
        "receipt_sequence": receipt.sequence,
        "now": context.clock.now(),
    }
    async with context.database.connect_autocommit() as connection:
        statement = ADVANCE_READ if is_read else ADVANCE_DELIVERED
        previous = (await connection.execute(statement, parameters)).one_or_none()
        if previous is None:
            raise ConversationNotFoundError(conversation_id)
        if not previous.advanced:
            return
        # Read after the commit, so that the later of two concurrent receipts sees both.
        parameters["previous_sequence"] = (
            previous.last_read_sequence if is_read else previous.last_delivered_sequence
        )
        senders = (await connection.execute(SELECT_SENDER_WATERMARKS, parameters)).all()
        read_states = (
            (await connection.execute(SELECT_READ_STATE, parameters)).all() if is_read else []
        )

    for sender_id, delivered_sequence, read_sequence in senders:
        if (
            delivered_sequence > previous.last_delivered_sequence
            or read_sequence > previous.last_read_sequence
        ):
            update = ReceiptUpdate(
                conversation_id=conversation_id,
                delivered_sequence=delivered_sequence,
                read_sequence=read_sequence,
            )
            await context.realtime.emit_to_users(RECEIPT_UPDATE, update, [sender_id])
    for read_state in read_states:
        payload = ConversationRead.model_validate(read_state)
        await context.realtime.emit_to_users(CONVERSATION_READ, payload, [user_id])
