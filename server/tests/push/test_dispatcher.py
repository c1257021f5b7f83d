import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from kithline.devices.models import Device
from kithline.push import dispatcher
from kithline.push.sender import PushError
from tests.push.factories import create_notification
from tests.support.chats import record_statements

NOTIFICATION = create_notification()


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    monkeypatch.setattr(dispatcher, "RETRY_DELAYS_SECONDS", (0, 0))


@pytest.fixture
async def ana(create_account):
    account = await create_account()
    await account.enable_push(push_token="ana")
    return account


async def test_push_goes_to_each_phone_of_the_recipient(context, ana, create_account, get_pushes):
    await (await ana.add_device()).enable_push(push_token="ana-2")
    await (await create_account()).enable_push()

    context.push.enqueue([ana.id], NOTIFICATION)

    assert sorted(push.token for push in await get_pushes()) == ["ana", "ana-2"]


async def test_phone_with_notifications_off_is_skipped(context, ana, get_pushes):
    await ana.enable_push(notifications_enabled=False)

    context.push.enqueue([ana.id], NOTIFICATION)

    assert await get_pushes() == []


async def test_signed_out_phone_is_skipped(context, ana, get_pushes):
    await ana.http.post("/auth/logout")

    context.push.enqueue([ana.id], NOTIFICATION)

    assert await get_pushes() == []


async def test_builder_receives_each_device(context, ana, get_pushes):
    await ana.enable_push(time_zone="Asia/Tokyo")

    context.push.enqueue([ana.id], lambda device: create_notification(body=device.time_zone))

    assert [push.body for push in await get_pushes()] == ["Asia/Tokyo"]


async def test_notifications_are_sent_in_batches_of_the_relays_limit(context, ana, push_sender):
    push_sender.send = AsyncMock(return_value=set())

    for _ in range(150):
        context.push.enqueue([ana.id], NOTIFICATION)
    await context.push.flush()

    assert [len(call.args[0]) for call in push_sender.send.await_args_list] == [100, 50]


async def test_recipients_without_tokens_cost_one_query_per_batch(context, ben):
    async with record_statements(context) as statements:
        for _ in range(50):
            context.push.enqueue([ben.id], NOTIFICATION)
        await context.push.flush()

    assert len(statements) == 1


@pytest.mark.parametrize(("failure_count", "expected_attempts"), [(1, 2), (5, 3)])
async def test_failed_batch_is_retried_a_bounded_number_of_times(
    context, ana, push_sender, failure_count, expected_attempts
):
    push_sender.send = AsyncMock(side_effect=[PushError()] * failure_count + [set()])

    context.push.enqueue([ana.id], NOTIFICATION)
    await context.push.flush()

    assert push_sender.send.await_count == expected_attempts


async def test_stalled_batch_does_not_block_the_next(context, ana, push_sender):
    started_batches, is_released = asyncio.Queue(), asyncio.Event()

    async def wait_for_release(pushes):
        started_batches.put_nowait(pushes)
        await is_released.wait()

    push_sender.send = wait_for_release
    context.push.enqueue([ana.id], NOTIFICATION)
    await started_batches.get()

    context.push.enqueue([ana.id], create_notification(body="second"))
    [push] = await asyncio.wait_for(started_batches.get(), timeout=10)

    is_released.set()
    assert push.body == "second"


async def test_expired_push_is_not_sent(context, ana, clock, get_pushes):
    context.push.enqueue([ana.id], create_notification(expires_at=clock.now() + timedelta(0, 45)))

    clock.advance(seconds=45)

    assert await get_pushes() == []


async def test_dead_token_is_removed_and_the_other_kept(context, ana, session, push_sender):
    await ana.enable_push(push_token="dead", voip_token="voip")
    push_sender.dead_tokens = {"dead"}

    context.push.enqueue([ana.id], NOTIFICATION)
    await context.push.flush()

    device = await session.get(Device, ana.device_id)
    assert (device.push_token, device.voip_token) == (None, "voip")
