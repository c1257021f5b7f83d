import asyncio

import pytest

from tests.support.responses import get_error
from tests.support.sign_in import EMAIL


async def request_code(http, email=EMAIL, *, address="192.0.2.1"):
    # uvicorn trusts this header from a proxy on loopback.
    headers = {"X-Forwarded-For": address}
    return await http.post("/auth/code/request", json={"email": email}, headers=headers)


@pytest.mark.settings(code_requests_per_email_per_hour=1)
async def test_code_requests_are_limited_per_email(http, clock):
    await request_code(http, address="192.0.2.1")
    clock.advance(minutes=20)

    response = await request_code(http, address="192.0.2.2")

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retry_after_seconds"] == int(response.headers["Retry-After"]) == 2400


@pytest.mark.settings(code_requests_per_address_per_hour=1)
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_code_requests_are_limited_per_address(
    http, first_address, second_address, expected_status
):
    await request_code(http, "one@example.com", address=first_address)

    response = await request_code(http, "two@example.com", address=second_address)

    assert response.status_code == expected_status


@pytest.mark.settings(sign_in_failures_per_email_per_hour=3)
async def test_parallel_password_guesses_stay_within_the_email_limit(auth):
    responses = await asyncio.gather(*(auth.log_in(password="guess") for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [400] * 3 + [429] * 5


@pytest.mark.settings(sign_in_failures_per_address_per_hour=2)
async def test_failures_are_limited_per_address(auth):
    await auth.log_in("one@example.com")
    await auth.verify_code("123456", "two@example.com")

    assert get_error(await auth.log_in("three@example.com")) == (429, "rate_limited")


@pytest.mark.settings(sign_in_failures_per_email_per_hour=1)
async def test_code_failures_are_limited_per_email(auth):
    await auth.verify_code("123456")

    assert get_error(await auth.verify_code("123456")) == (429, "rate_limited")


@pytest.mark.settings(sign_in_failures_per_email_per_hour=1)
async def test_successful_sign_in_does_not_count_as_a_failure(auth):
    await auth.sign_up()
    await auth.log_in()

    assert (await auth.log_in()).status_code == 200


@pytest.mark.settings(sign_in_failures_per_email_per_hour=1)
async def test_wrong_passwords_do_not_block_signing_in_with_a_code(auth):
    await auth.log_in(password="guess")

    assert (await auth.verify_code(await auth.request_code())).status_code == 200
