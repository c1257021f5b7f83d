import pytest

from kithline.contacts.release_number import run_command
from kithline.profiles.models import hash_phone_number

NUMBER = "+12025550143"


@pytest.fixture
async def previous_holder(create_account, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return await create_account("Impostor", phone_e164=NUMBER)


@pytest.fixture
async def list_holder_ids(create_account):
    ana = await create_account("Ana")

    async def list_holder_ids():
        body = {"hashes": [hash_phone_number(NUMBER)]}
        response = await ana.http.post("/contacts/match", json=body)
        return [item["profile"]["id"] for item in response.json()["items"]]

    return list_holder_ids


async def test_released_number_matches_nobody(previous_holder, list_holder_ids):
    await run_command(NUMBER, None)

    assert await list_holder_ids() == []


async def test_number_may_contain_separators(previous_holder, list_holder_ids):
    await run_command("+1 (202) 555-0143", None)

    assert await list_holder_ids() == []


async def test_assigned_number_matches_the_new_holder(
    previous_holder, create_account, list_holder_ids
):
    daniel = await create_account("Daniel", email="daniel@example.com")

    await run_command(NUMBER, " Daniel@Example.com")

    assert await list_holder_ids() == [str(daniel.id)]


async def test_unknown_new_holder_changes_nothing(previous_holder, list_holder_ids):
    with pytest.raises(SystemExit, match="no account has email"):
        await run_command(NUMBER, "nobody@example.com")

    assert await list_holder_ids() == [str(previous_holder.id)]


async def test_number_without_a_holder_is_reported(previous_holder):
    with pytest.raises(SystemExit, match="no account holds"):
        await run_command("+12025550177", None)
