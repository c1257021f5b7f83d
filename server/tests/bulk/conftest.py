import pytest


@pytest.fixture
async def ana(create_account):
    return await create_account("Ana")


@pytest.fixture
async def daniel(create_account):
    return await create_account("Daniel")


@pytest.fixture
async def james(create_account):
    return await create_account("James")
