import asyncio

from kithline.jobs import Job, run_periodically


async def test_job_runs_again_after_a_failure():
    runs = asyncio.Queue()

    async def fail(context):
        runs.put_nowait(None)
        raise RuntimeError

    task = asyncio.create_task(run_periodically(Job(fail, interval_seconds=0), context=None))
    for _ in range(2):
        await asyncio.wait_for(runs.get(), timeout=10)

    assert not task.done()
    task.cancel()
