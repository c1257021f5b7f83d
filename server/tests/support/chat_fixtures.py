"""The accounts and conversations that most tests start from."""

import pytest

from tests.support.chats import create_direct_chat, create_group_chat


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
async def chat(ana, ben):
    """The direct chat of Ana and Ben."""
    return await create_direct_chat(ana, ben)


@pytest.fixture
async def group(ana, ben, cleo):
    """A group of Ana, its admin, with Ben and Cleo."""
    return await create_group_chat(ana, ben, cleo)
