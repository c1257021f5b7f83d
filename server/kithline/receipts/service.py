from uuid import UUID

from kithline.context import Context
from kithline.conversations.access import ConversationNotFoundError
from kithline.receipts.events import CONVERSATION_READ, RECEIPT_UPDATE
from kithline.receipts.exclusion import exclude_withheld_messages
from kithline.receipts.schemas import ReceiptCreate
from kithline.receipts.writer import ReceiptDraft


async def record_receipt(
    context: Context, receipt: ReceiptCreate, *, user_id: UUID, is_read: bool
) -> None:
    """Advance the member's watermarks, and tell the senders whose ticks change."""
    draft = ReceiptDraft(
        conversation_id=receipt.conversation_id,
        user_id=user_id,
        sequence=receipt.sequence,
        is_read=is_read,
    )
    written = await context.receipt_writer.write(draft)
    while written and written.is_deferred:
        await exclude_withheld_messages(context, written)
        written = await context.receipt_writer.write(draft)
    if written is None:
        raise ConversationNotFoundError(receipt.conversation_id)
    for sender_id, update in written.updates_by_sender.items():
        await context.realtime.emit_to_users(RECEIPT_UPDATE, update, [sender_id])
    if written.read_state:
        await context.realtime.emit_to_users(CONVERSATION_READ, written.read_state, [user_id])
