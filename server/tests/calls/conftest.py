import pytest

from kithline.calls.sweep import sweep_calls
from tests.calls.support import accept_call, start_call


@pytest.fixture
async def ringing_call(ana, chat):
    """Ana is calling Ben."""
    return await start_call(ana, chat)


@pytest.fixture
async def active_call(ben, ringing_call):
    """Ben has answered Ana's call."""
    return await accept_call(ben, ringing_call)


@pytest.fixture
async def group_call(ana, ben, group):
    """Ana and Ben are in the group's call, and Cleo is being rung."""
    return await accept_call(ben, await start_call(ana, group, "video"))


@pytest.fixture
def advance_and_sweep(context, clock):
    async def advance_and_sweep(*, seconds):
        clock.advance(seconds=seconds)
        await sweep_calls(context)

    return advance_and_sweep
