import asyncio
import logging

from kithline.background import BackgroundTasks
from kithline.errors import UnavailableError
from kithline.mail.sender import Mail, MailError, MailSender

MAX_PENDING_MAILS = 500
RETRY_DELAYS_SECONDS = (2.0, 10.0)

logger = logging.getLogger(__name__)


class MailDispatcher:
    """Sends in the background, so that a slow SMTP server delays no request."""

    def __init__(self, sender: MailSender) -> None:
        self._sender = sender
        self._tasks = BackgroundTasks()

    def enqueue(self, mail: Mail) -> None:
        if len(self._tasks) >= MAX_PENDING_MAILS:
            raise UnavailableError(f"the mail queue holds MAX_PENDING_MAILS {MAX_PENDING_MAILS}")
        self._tasks.start(self._deliver(mail))

    async def flush(self) -> None:
        await self._tasks.join()

    async def close(self) -> None:
        await self._tasks.close()

    async def _deliver(self, mail: Mail) -> None:
        for attempt_number, delay_seconds in enumerate((0, *RETRY_DELAYS_SECONDS), start=1):
            await asyncio.sleep(delay_seconds)
            try:
                return await self._sender.send(mail)
            except MailError as error:
                logger.warning("Mail delivery attempt %d failed: %s", attempt_number, error)
        return None
