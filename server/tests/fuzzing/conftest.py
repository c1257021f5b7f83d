import pytest

from tests.support.activity import create_activity


@pytest.fixture
async def real_ids(ana, create_account, clock):
    return await create_activity(ana, create_account, text="Hello", now=clock.now())
