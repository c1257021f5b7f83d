from kithline.domain import Domain
from kithline.messages.erasure import erase_messages
from kithline.messages.events import events
from kithline.messages.handlers import handlers
from kithline.messages.router import router
from kithline.messages.unread import get_unread_totals
from kithline.receipts.events import events as receipt_events
from kithline.receipts.handlers import handlers as receipt_handlers
from kithline.receipts.router import router as receipt_router
from kithline.search.router import router as search_router

domain = Domain(
    routers=[router, receipt_router, search_router],
    events=[events, handlers, receipt_events, receipt_handlers],
    erase_user_data=erase_messages,
    count_badges=get_unread_totals,
)
