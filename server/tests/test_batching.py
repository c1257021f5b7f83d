import asyncio

import pytest

from kithline.batching import Batcher


@pytest.fixture
def batches():
    return []


@pytest.fixture
def batcher(batches):
    async def run_batch(items):
        batches.append(items)
        await asyncio.sleep(0)
        if "failure" in items:
            raise ValueError("batch failed")
        return [item.upper() for item in items]

    return Batcher(run_batch, get_key=lambda item: item[0], max_batch_size=3)


async def test_each_caller_gets_its_own_result(batcher):
    assert await asyncio.gather(*map(batcher.submit, "abc")) == ["A", "B", "C"]


async def test_items_with_one_key_run_in_order_in_separate_batches(batcher, batches):
    await asyncio.gather(*map(batcher.submit, ["a1", "a2", "b1", "a3"]))

    assert batches == [["a1", "b1"], ["a2"], ["a3"]]


async def test_batch_size_is_bounded(batcher, batches):
    await asyncio.gather(*map(batcher.submit, "abcd"))

    assert batches == [["a", "b", "c"], ["d"]]


async def test_failure_affects_its_own_batch_only(batcher):
    failed, following = await asyncio.gather(
        batcher.submit("failure"), batcher.submit("following"), return_exceptions=True
    )

    assert isinstance(failed, ValueError)
    assert following == "FOLLOWING"


async def test_cancelled_caller_does_not_affect_its_batch(batcher):
    cancelled, kept = (asyncio.create_task(batcher.submit(item)) for item in "ab")
    await asyncio.sleep(0)

    cancelled.cancel()

    assert await kept == "B"
