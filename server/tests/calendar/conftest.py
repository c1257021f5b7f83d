from datetime import UTC, datetime

import pytest

from tests.support.chats import create_group_chat
from tests.support.fakes import ManualClock


@pytest.fixture
def clock():
    clock = ManualClock()
    clock.set(datetime(2037, 3, 24, 9, tzinfo=UTC))
    return clock


@pytest.fixture
async def ana(create_account):
    return await create_account("Ana")


@pytest.fixture
async def ben(create_account):
    return await create_account("Ben")


@pytest.fixture
async def cleo(create_account):
    return await create_account("Cleo")


@pytest.fixture
async def outsider(create_account):
    return await create_account("Outsider")


@pytest.fixture
async def group(ana, ben, cleo):
    return await create_group_chat(ana, ben, cleo)
