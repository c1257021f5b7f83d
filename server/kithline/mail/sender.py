from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailError(Exception):
    """Delivery failed. The message is safe to log."""


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raise MailError when the mail was not accepted."""
