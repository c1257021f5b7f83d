"""Keeps a withheld message's tick at "sent" when the peer acknowledges later messages.

Excluding it as soon as the block ends would tell its sender of the block, and of its end.
"""

from sqlmodel import col

from kithline.context import Context
from kithline.conversations.access import lock_conversation
from kithline.messages.models import Message
from kithline.messages.queries import SELECT_MESSAGES
from kithline.messages.revisions import revise_and_emit_messages
from kithline.receipts.statements import is_pending_exclusion
from kithline.receipts.writer import WrittenReceipt


async def exclude_withheld_messages(context: Context, receipt: WrittenReceipt) -> None:
    """Set receipts_excluded on the withheld messages that the deferred `receipt` passes."""
    conversation_id, reader_id = receipt.draft.key
    statement = SELECT_MESSAGES.where(
        Message.conversation_id == conversation_id,
        Message.sequence < receipt.sequence,
        is_pending_exclusion(reader_id),
    ).order_by(col(Message.sequence))
    async with context.database.open_session() as session:
        locked = await lock_conversation(session, conversation_id)
        messages = (await session.exec(statement)).all()
        for message in messages:
            message.receipts_excluded = True
        await revise_and_emit_messages(context, session, locked, messages)
        await session.commit()
