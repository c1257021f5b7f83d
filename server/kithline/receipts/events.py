from kithline.realtime.router import EventRouter
from kithline.receipts.schemas import ConversationRead, ReceiptUpdate

events = EventRouter()

RECEIPT_UPDATE = events.declare("receipt:update", ReceiptUpdate)
CONVERSATION_READ = events.declare("conversation:read", ConversationRead)
