import json
from datetime import timedelta

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as RelayServer

from kithline.devices.models import Device, Platform
from kithline.push import gorush
from kithline.push.rendering import render_push
from kithline.push.sender import PushError
from tests.push.factories import create_notification
from tests.push.relay_mock import RELAY_TOKEN, RelayMock

DATA = {"body": {"type": "message"}}


@pytest.fixture
def relay():
    return RelayMock()


@pytest.fixture
async def send_pushes(relay, clock):
    async def send_pushes(*pushes):
        url = str(server.make_url("/"))
        sender = gorush.GorushSender(
            relay_url=url, relay_token=RELAY_TOKEN, ios_bundle_id="app.kithline", clock=clock
        )
        try:
            return await sender.send(pushes)
        finally:
            await sender.close()

    async with RelayServer(relay.app, host="127.0.0.1") as server:
        yield send_pushes
        relay.is_responding.set()


def create_push(platform=Platform.IOS, *, token="token", **fields):
    device = Device(platform=platform, push_token=token, voip_token="voip")
    return render_push(create_notification(**fields), device, badge=3)


async def test_ios_message_is_an_alert_with_a_badge(relay, send_pushes):
    await send_pushes(create_push(thread_id="chat"))

    assert relay.notifications == [
        {
            "notif_id": "0",
            "tokens": ["token"],
            "platform": 1,
            "priority": "high",
            "topic": "app.kithline",
            "push_type": "alert",
            "title": "Ana",
            "message": "See you at six",
            "sound": "default",
            "badge": 3,
            "thread-id": "chat",
            "data": DATA,
        }
    ]


async def test_ios_call_is_a_voip_push_that_expires(relay, send_pushes, clock):
    expires_at = clock.now() + timedelta(seconds=45)

    await send_pushes(create_push(is_incoming_call=True, expires_at=expires_at))

    assert relay.notifications == [
        {
            "notif_id": "0",
            "tokens": ["voip"],
            "platform": 1,
            "priority": "high",
            "topic": "app.kithline.voip",
            "push_type": "voip",
            "expiration": int(expires_at.timestamp()),
            "data": DATA,
        }
    ]


async def test_android_message_is_data_that_expo_displays(relay, send_pushes):
    await send_pushes(create_push(Platform.ANDROID))

    # gorush would treat a "topic" as an FCM broadcast.
    assert relay.notifications == [
        {
            "notif_id": "0",
            "tokens": ["token"],
            "platform": 2,
            "priority": "high",
            "data": {
                **DATA,
                "title": "Ana",
                "message": "See you at six",
                "channelId": "messages",
                "badge": 3,
            },
        }
    ]


async def test_android_call_has_no_text_and_a_time_to_live(relay, send_pushes, clock):
    expires_at = clock.now() + timedelta(seconds=45)

    await send_pushes(create_push(Platform.ANDROID, is_incoming_call=True, expires_at=expires_at))

    [notification] = relay.notifications
    assert (notification["data"], notification["android"]) == (DATA, {"ttl": "45s"})


async def test_longest_message_fits_in_a_push_payload(relay, send_pushes):
    await send_pushes(create_push(title="😀" * 100, body="😀" * 4000))

    assert len(json.dumps(relay.notifications[0], ensure_ascii=False).encode()) < 4096


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        ("Unregistered", {"failing"}),
        ("BadDeviceToken", {"failing"}),
        ("Requested entity was not found.", {"failing"}),
        ("TooManyRequests", set()),
        ("BadCertificate", set()),
    ],
)
async def test_only_unregistered_tokens_are_reported_dead(relay, send_pushes, error, expected):
    relay.errors_by_token["failing"] = error

    assert await send_pushes(create_push(token="working"), create_push(token="failing")) == expected


@pytest.mark.parametrize(("status", "text"), [(502, ""), (200, "<html>")])
async def test_unexpected_response_is_a_push_error(relay, send_pushes, status, text):
    relay.override_response = web.Response(status=status, text=text)

    with pytest.raises(PushError):
        await send_pushes(create_push())


async def test_relay_that_does_not_answer_times_out(relay, send_pushes, monkeypatch):
    monkeypatch.setattr(gorush, "TIMEOUT_SECONDS", 0.05)
    relay.is_responding.clear()

    with pytest.raises(PushError, match="Timeout"):
        await send_pushes(create_push())
