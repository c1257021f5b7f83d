import asyncio
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import AnyUrl

from kithline.mail.sender import Mail, MailError
from kithline.mail.smtp import SmtpMailSender

MAIL = Mail(recipient="ana@example.com", subject="123456 is your code", body="Café 123456\n")


class Mailbox:
    """An aiosmtpd handler."""

    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"
        self.port = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
async def mailbox():
    mailbox = Mailbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0)
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox


def create_sender(port, credentials=""):
    url = AnyUrl(f"smtp://{credentials}127.0.0.1:{port}")
    return SmtpMailSender(url=url, mail_from="Kithline <codes@example.com>")


async def test_mail_arrives_with_its_headers_and_text(mailbox):
    await create_sender(mailbox.port).send(MAIL)

    [envelope] = mailbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.com", ["ana@example.com"])
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, "Café 123456")


async def test_recipient_that_looks_like_an_encoded_word_stays_text(mailbox):
    recipient = "=?utf-8?q?eve=40evil.example=2c?=@example.com"

    await create_sender(mailbox.port).send(Mail(recipient=recipient, subject="", body=""))

    assert len(mailbox.envelopes[0].rcpt_tos) == 1


async def test_refusal_does_not_quote_the_servers_reply(mailbox):
    mailbox.reply = "550 ana@example.com is unknown"

    with pytest.raises(MailError, match=r"^SMTPDataError 550$"):
        await create_sender(mailbox.port).send(MAIL)


async def test_password_is_not_sent_without_tls(mailbox):
    with pytest.raises(MailError, match=r"^SMTP(Exception|NotSupported)"):
        await create_sender(mailbox.port, "user:secret@").send(MAIL)


async def test_refused_connection_is_a_mail_error():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))

        with pytest.raises(MailError):
            await create_sender(closed_socket.getsockname()[1]).send(MAIL)
