import pytest

from tests.support.responses import get_error


@pytest.fixture
async def priya(create_account):
    return await create_account("Priya", email="priya@example.com", phone_e164="+12025550155")


async def search_profiles(account, query, **fields):
    return await account.http.post("/profiles/search", json={"query": query, **fields})


@pytest.mark.parametrize("query", [" Priya@Example.com ", "+1 202 555 0155", "(202) 555-0155"])
async def test_search_returns_the_public_profile_of_an_exact_match(ana, priya, query):
    response = await search_profiles(ana, query, region="US")

    assert response.json()["items"] == [
        {
            "id": str(priya.id),
            "display_name": "Priya",
            "avatar_path": None,
            "masked_email": "p•••@example.com",
        }
    ]


@pytest.mark.parametrize("query", ["priya", "priya@", "%@example.com", "+1202555015", "Priya"])
async def test_search_ignores_partial_matches(ana, priya, query):
    assert (await search_profiles(ana, query)).json()["items"] == []


async def test_search_omits_the_searcher(priya):
    assert (await search_profiles(priya, priya.email)).json()["items"] == []


async def test_search_omits_an_account_without_a_name(ana, create_account):
    unnamed = await create_account("")

    assert (await search_profiles(ana, unnamed.email)).json()["items"] == []


@pytest.mark.settings(profile_searches_per_hour=1)
async def test_search_is_rate_limited(ana):
    await search_profiles(ana, "one@example.com")

    assert get_error(await search_profiles(ana, "two@example.com")) == (429, "rate_limited")


@pytest.mark.settings(profile_searches_per_hour=1)
async def test_incomplete_query_does_not_count_against_the_limit(ana):
    await search_profiles(ana, "one@")

    assert (await search_profiles(ana, "one@example.com")).status_code == 200
