from kithline.context import Context
from kithline.realtime.connection import Connection
from kithline.realtime.router import EventRouter
from kithline.receipts.schemas import ReceiptCreate
from kithline.receipts.service import record_receipt

handlers = EventRouter()


@handlers.on("receipt:delivered", ReceiptCreate)
async def handle_delivered(
    context: Context, connection: Connection, receipt: ReceiptCreate
) -> None:
    await record_receipt(context, receipt, user_id=connection.user_id, is_read=False)


@handlers.on("receipt:read", ReceiptCreate)
async def handle_read(context: Context, connection: Connection, receipt: ReceiptCreate) -> None:
    await record_receipt(context, receipt, user_id=connection.user_id, is_read=True)
