from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from kithline.mail.sender import Mail, MailError

DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
TIMEOUT_SECONDS = 10


class SmtpMailSender:
    def __init__(self, *, url: AnyUrl, mail_from: str) -> None:
        self._url = url
        self._mail_from = mail_from

    async def send(self, mail: Mail) -> None:
        url = self._url
        use_tls = url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                self._compose_message(mail),
                recipients=[mail.recipient],
                hostname=url.host,
                port=url.port or DEFAULT_PORTS[url.scheme],
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=use_tls,
                # None upgrades when the server offers it. A password requires the upgrade.
                start_tls=True if url.password and not use_tls else None,
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient, so only its code is kept.
            raise MailError(f"{type(error).__name__} {getattr(error, 'code', '')}") from None

    def _compose_message(self, mail: Mail) -> EmailMessage:
        username, _, domain = mail.recipient.rpartition("@")
        sender_domain = parseaddr(self._mail_from)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = Address(username=username, domain=domain)
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body)
        return message
