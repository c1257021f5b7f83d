import asyncio

import pytest

from tests.bulk.batches import build_batch, list_received_bodies, post_batch


@pytest.fixture
async def sent_requests(ana, ben, clock):
    """Five batches, ten minutes apart. The first leaves the window in ten minutes."""
    requests = [build_batch(ben) for _ in range(5)]
    for request in requests:
        await post_batch(ana, **request)
        clock.advance(minutes=10)
    return requests


async def test_limit_is_exact_under_concurrent_requests(ana, ben):
    responses = await asyncio.gather(
        *(ana.http.post("/bulk", json=build_batch(ben)) for _ in range(12))
    )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 7
    assert len(await list_received_bodies(ben)) == 5


async def test_sixth_batch_says_when_to_retry(ana, ben, sent_requests):
    response = await ana.http.post("/bulk", json=build_batch(ben))

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_refused_batch_is_sent_when_retried_after_the_wait(ana, cleo, sent_requests, clock):
    request = build_batch(cleo)
    await ana.http.post("/bulk", json=request)
    clock.advance(minutes=10)

    await post_batch(ana, **request)

    assert await list_received_bodies(cleo) == ["Meeting moved"]


async def test_retry_of_a_stored_batch_is_not_limited(ana, sent_requests):
    response = await ana.http.post("/bulk", json=sent_requests[-1])

    assert response.status_code == 200


async def test_limit_is_per_sender(ana, ben, sent_requests):
    response = await ben.http.post("/bulk", json=build_batch(ana))

    assert response.status_code == 200
