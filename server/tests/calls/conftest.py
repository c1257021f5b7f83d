import pytest

from kithline.calls.sweep import sweep_calls
from tests.calls.support import accept_call, start_call
from tests.support.chats import (
    create_direct_chat,
    create_group_chat,
)


@pytest.fixture
async def ana(create_account):
    return await create_account("Ana")


@pytest.fixture
async def ben(create_account):
    return await create_account("Ben")


@pytest.fixture
async def cam(create_account):
    return await create_account("Cam")


@pytest.fixture
async def direct_chat(ana, ben):
    return await create_direct_chat(ana, ben)


@pytest.fixture
async def group_chat(ana, ben, cam):
    return await create_group_chat(ana, ben, cam)


@pytest.fixture
async def ringing_call(ana, direct_chat):
    """Ana is calling Ben."""
    return await start_call(ana, direct_chat)


@pytest.fixture
async def active_call(ben, ringing_call):
    """Ben has answered Ana's call."""
    return await accept_call(ben, ringing_call)


@pytest.fixture
async def group_call(ana, ben, group_chat):
    """Ana and Ben are in the group's call, and Cam is being rung."""
    return await accept_call(ben, await start_call(ana, group_chat, "video"))


@pytest.fixture
def advance_and_sweep(context, clock):
    async def advance_and_sweep(*, seconds):
        clock.advance(seconds=seconds)
        await sweep_calls(context)

    return advance_and_sweep
