import asyncio

import pytest

from kithline import background
from kithline.app import run_lifespan
from kithline.jobs import Job
from kithline.mail.sender import Mail
from tests.push.factories import create_notification

MAIL = Mail(recipient="ana@example.com", subject="", body="")


async def test_queued_mail_is_sent(app, mail_sender):
    async with run_lifespan(app):
        app.state.context.mail.enqueue(MAIL)

    assert mail_sender.mails == [MAIL]


async def test_queued_push_is_sent(app, context, ana, push_sender):
    token = await ana.enable_push()

    async with run_lifespan(app):
        context.push.enqueue([ana.id], create_notification())

    assert [push.token for push in push_sender.pushes] == [token]


@pytest.mark.settings(run_background_jobs=True)
async def test_running_job_finishes_and_its_mail_is_sent(app, mail_sender, monkeypatch):
    is_started = asyncio.Event()

    async def enqueue_mail(context):
        is_started.set()
        # The shutdown starts while the job is suspended here.
        await asyncio.sleep(0)
        context.mail.enqueue(MAIL)

    monkeypatch.setattr("kithline.app.JOBS", [Job(enqueue_mail, interval_seconds=3600)])

    async with run_lifespan(app):
        await is_started.wait()

    assert mail_sender.mails == [MAIL]


async def test_stalled_mail_is_cancelled_and_logged(app, mail_sender, monkeypatch, caplog):
    monkeypatch.setattr(background, "SHUTDOWN_TIMEOUT_SECONDS", 0)
    mail_sender.send = lambda mail: asyncio.Event().wait()

    async with run_lifespan(app):
        app.state.context.mail.enqueue(MAIL)

    assert "Cancelled 1 background tasks" in caplog.text
