import asyncio
from unittest.mock import AsyncMock

import pytest

from kithline.errors import UnavailableError
from kithline.mail import dispatcher
from kithline.mail.sender import Mail, MailError

MAIL = Mail(recipient="ana@example.com", subject="", body="")


async def test_request_does_not_wait_for_a_stalled_mail_server(http, mail_sender):
    is_released = asyncio.Event()
    mail_sender.send = lambda mail: is_released.wait()

    response = await http.post("/auth/code/request", json={"email": MAIL.recipient})

    is_released.set()
    assert response.status_code == 200


async def test_failed_mail_is_retried(monkeypatch):
    monkeypatch.setattr(dispatcher, "RETRY_DELAYS_SECONDS", (0, 0))
    sender = AsyncMock(**{"send.side_effect": [MailError(), None]})
    mail = dispatcher.MailDispatcher(sender)

    mail.enqueue(MAIL)
    await mail.flush()

    assert sender.send.await_count == 2


async def test_full_queue_is_refused(monkeypatch):
    monkeypatch.setattr(dispatcher, "MAX_PENDING_MAILS", 1)
    mail = dispatcher.MailDispatcher(AsyncMock())
    mail.enqueue(MAIL)

    with pytest.raises(UnavailableError):
        mail.enqueue(MAIL)
    await mail.close()
