import asyncio

from kithline.jobs import Job, run_periodically


async def test_job_runs_again_after_a_failure():
    is_stopping = asyncio.Event()
    run_count = 0

    async def raise_error(context):
        nonlocal run_count
        run_count += 1
        if run_count == 2:
            is_stopping.set()
        raise RuntimeError

    await run_periodically(Job(raise_error, interval_seconds=0), None, is_stopping)

    assert run_count == 2
