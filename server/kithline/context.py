from dataclasses import dataclass

from kithline.clock import Clock
from kithline.database import Database
from kithline.mail.dispatcher import MailDispatcher
from kithline.media.store import MediaStore
from kithline.messages.writer import MessageWriter
from kithline.push.dispatcher import PushDispatcher
from kithline.rate_limits.limiter import RateLimiter
from kithline.realtime.hub import RealtimeHub
from kithline.receipts.writer import ReceiptWriter
from kithline.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Context:
    """The process's infrastructure, passed to every service, event handler and job."""

    settings: Settings
    clock: Clock
    database: Database
    realtime: RealtimeHub
    rate_limiter: RateLimiter
    push: PushDispatcher
    media: MediaStore
    mail: MailDispatcher
    message_writer: MessageWriter
    receipt_writer: ReceiptWriter
