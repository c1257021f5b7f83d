import asyncio

import pytest

from tests.support.chats import create_direct_chat
from tests.support.responses import get_error

PHONE_NUMBER = "+12025550123"


async def update_profile(account, **fields):
    return await account.http.patch("/profile", json=fields)


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [("  Ana \n Rivera ", "Ana Rivera"), ("😀" * 40, "😀" * 40), ("👩‍🚀 Crew", "👩‍🚀 Crew")],
)
async def test_display_name_is_stored_on_one_line(ana, display_name, expected):
    await update_profile(ana, display_name=display_name)

    assert (await ana.http.get("/profile")).json()["display_name"] == expected


@pytest.mark.parametrize("display_name", ["", "   ", "\u200b", "😀" * 41, "a\x00b"])
async def test_invalid_display_name_names_the_field(ana, display_name):
    response = await update_profile(ana, display_name=display_name)

    assert (response.status_code, response.json()["field"]) == (422, "display_name")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+1 (202) 555-0123", PHONE_NUMBER),
        ("+1 \u202d202 555 0123\u202c", PHONE_NUMBER),
        ("+1\u00a0202\u202f555\u20090123", PHONE_NUMBER),
        ("+٤٤٢٠٧٩٤٦٠١٢٣", "+442079460123"),
        ("+44 (0)20 7946 0123", "+442079460123"),
        ("+33639980124", "+33639980124"),
        ("+5491155550123", "+5491155550123"),
    ],
)
async def test_phone_number_is_stored_as_e164(ana, text, expected):
    assert (await update_profile(ana, phone_e164=text)).json()["phone_e164"] == expected


@pytest.mark.parametrize("text", ["2025550123", "+15550123", "call me", "+999123456789"])
async def test_impossible_phone_number_is_refused(ana, text):
    assert get_error(await update_profile(ana, phone_e164=text)) == (422, "invalid_phone")


async def test_phone_number_has_one_holder_under_concurrent_claims(ana, create_account):
    accounts = [ana, await create_account()]

    responses = await asyncio.gather(
        *(update_profile(account, phone_e164=PHONE_NUMBER) for account in accounts)
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "phone_taken")]


async def test_refused_phone_number_leaves_the_name_unchanged(ana, create_account):
    await create_account(phone_e164=PHONE_NUMBER)

    await update_profile(ana, display_name="Changed", phone_e164=PHONE_NUMBER)

    assert (await ana.http.get("/profile")).json()["display_name"] == "Ana"


async def test_removed_phone_number_can_be_taken(ana, create_account):
    holder = await create_account(phone_e164=PHONE_NUMBER)
    await update_profile(holder, phone_e164=None)

    assert (await update_profile(ana, phone_e164=PHONE_NUMBER)).status_code == 200


async def test_omitted_phone_number_is_kept(create_account):
    holder = await create_account(phone_e164=PHONE_NUMBER)

    assert (await update_profile(holder, display_name="Ana")).json()["phone_e164"] == PHONE_NUMBER


@pytest.mark.settings(profile_searches_per_hour=1)
async def test_probing_taken_numbers_counts_against_the_search_limit(ana, create_account):
    await create_account(phone_e164=PHONE_NUMBER)
    await update_profile(ana, phone_e164=PHONE_NUMBER)

    assert get_error(await update_profile(ana, phone_e164=PHONE_NUMBER)) == (429, "rate_limited")


async def test_change_reaches_the_users_other_phone(ana):
    socket = await (await ana.add_device()).connect()

    await update_profile(ana, display_name="Ana Rivera")

    assert (await socket.receive("profile:updated"))["display_name"] == "Ana Rivera"


async def test_change_reaches_a_chat_partner(ana, create_account):
    priya = await create_account()
    await create_direct_chat(ana, priya)
    socket = await priya.connect()

    await update_profile(ana, display_name="Ana Rivera")

    assert (await socket.receive("profile:updated"))["display_name"] == "Ana Rivera"


async def test_change_does_not_reach_a_stranger(ana, create_account):
    socket = await (await create_account()).connect()

    await update_profile(ana, display_name="Ana Rivera")

    assert await socket.drain("profile:updated") == []
