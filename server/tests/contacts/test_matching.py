import asyncio
import logging

import pytest
from sqlmodel import SQLModel

from kithline.profiles.models import hash_phone_number

NUMBER = "+12025550143"
NUMBER_HASH = hash_phone_number(NUMBER)
UNKNOWN_HASH = hash_phone_number("+12025550177")
FULL_REQUEST = [f"{index:064x}" for index in range(1_000)]


def match_hashes(account, hashes):
    return account.http.post("/contacts/match", json={"hashes": hashes})


@pytest.fixture
async def ana(create_account):
    return await create_account("Ana", phone_e164="+12025550101")


@pytest.fixture
async def daniel(create_account):
    return await create_account("Daniel", email="daniel@example.com", phone_e164=NUMBER)


@pytest.fixture
async def empty_quota(ana):
    for _ in range(20):
        (await match_hashes(ana, FULL_REQUEST)).raise_for_status()


async def test_match_returns_only_the_public_profile_of_the_holder(ana, daniel):
    response = await match_hashes(ana, [NUMBER_HASH, UNKNOWN_HASH])

    profile = {
        "id": str(daniel.id),
        "display_name": "Daniel",
        "avatar_path": None,
        "masked_email": "d•••@example.com",
    }
    assert response.json()["items"] == [{"hash": NUMBER_HASH, "profile": profile}]


async def test_match_accepts_upper_case_hashes(ana, daniel):
    response = await match_hashes(ana, [NUMBER_HASH.upper()])

    assert len(response.json()["items"]) == 1


async def test_match_omits_the_own_number(daniel):
    response = await match_hashes(daniel, [NUMBER_HASH])

    assert response.json()["items"] == []


async def test_match_requires_authentication(http):
    response = await http.post("/contacts/match", json={"hashes": [NUMBER_HASH]})

    assert response.status_code == 401


async def test_match_refuses_a_raw_number_without_echoing_it(ana):
    response = await match_hashes(ana, [NUMBER])

    assert (response.status_code, response.json()["field"]) == (422, "hashes.0")
    assert NUMBER not in response.text


async def test_match_refuses_more_than_1000_hashes(ana):
    response = await match_hashes(ana, [*FULL_REQUEST, NUMBER_HASH])

    assert (response.status_code, response.json()["field"]) == (422, "hashes")


async def test_match_stores_no_hash_of_a_non_user(ana, session):
    await match_hashes(ana, [UNKNOWN_HASH])

    for table in SQLModel.metadata.sorted_tables:
        rows = (await session.exec(table.select())).all()
        assert UNKNOWN_HASH not in str([tuple(row) for row in rows])


async def test_match_logs_no_hash(ana, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")

    await match_hashes(ana, [UNKNOWN_HASH])

    assert caplog.records
    assert UNKNOWN_HASH not in caplog.text


async def test_quota_charges_one_token_per_distinct_hash(ana):
    response = await match_hashes(ana, [NUMBER_HASH, NUMBER_HASH, UNKNOWN_HASH])

    assert response.json()["remaining_count"] == 19_998


async def test_quota_is_exact_under_concurrent_requests(ana):
    responses = await asyncio.gather(*(match_hashes(ana, FULL_REQUEST) for _ in range(23)))

    assert sorted(response.status_code for response in responses) == [200] * 20 + [429] * 3


@pytest.mark.usefixtures("empty_quota")
async def test_empty_quota_says_when_to_retry(ana):
    response = await match_hashes(ana, FULL_REQUEST[:750])

    assert response.json()["retry_after_seconds"] == 12 * 60 * 60


@pytest.mark.usefixtures("empty_quota")
async def test_quota_refills_by_1500_a_day(ana, clock):
    clock.advance(days=1)

    response = await match_hashes(ana, FULL_REQUEST)

    assert response.json()["remaining_count"] == 500


@pytest.mark.usefixtures("empty_quota")
async def test_quota_is_per_account(daniel):
    response = await match_hashes(daniel, FULL_REQUEST)

    assert response.status_code == 200
