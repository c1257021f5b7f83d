import asyncio
import hashlib

import pytest
from sqlmodel import select

from kithline.auth.codes import MAX_CODE_FAILURES, delete_expired_codes
from kithline.auth.models import SignInCode
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, get_wrong_code


async def test_code_for_new_email_creates_account_without_password(auth):
    response = await auth.verify_code(await auth.request_code())

    profile = response.json()["profile"]
    assert (profile["email"], profile["has_password"]) == (EMAIL, False)


async def test_code_for_known_email_signs_in_to_its_account(auth, create_account):
    ana = await create_account(email=EMAIL)

    response = await auth.verify_code(await auth.request_code())

    assert response.json()["profile"]["id"] == str(ana.id)


async def test_code_request_response_does_not_reveal_the_account(http, create_account):
    await create_account(email=EMAIL)

    known = await http.post("/auth/code/request", json={"email": EMAIL})
    unknown = await http.post("/auth/code/request", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("template", ["{} {}", " {}-{}\n", "{}\u00a0{}"])
async def test_pasted_code_with_separators_is_accepted(auth, template):
    code = await auth.request_code()

    response = await auth.verify_code(template.format(code[:3], code[3:]))

    assert response.status_code == 200


async def test_code_in_arabic_indic_digits_is_accepted(auth):
    code = await auth.request_code()

    response = await auth.verify_code(code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")))

    assert response.status_code == 200


async def test_code_redeemed_concurrently_works_once(auth):
    code = await auth.request_code()

    responses = await asyncio.gather(*(auth.verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_lasts_ten_minutes(auth, clock, elapsed_seconds, expected_status):
    code = await auth.request_code()
    clock.advance(seconds=elapsed_seconds)

    assert (await auth.verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_CODE_FAILURES - 1, 200), (MAX_CODE_FAILURES, 400)]
)
async def test_code_allows_five_attempts(auth, failure_count, expected_status):
    code = await auth.request_code()
    await asyncio.gather(*(auth.verify_code(get_wrong_code(code)) for _ in range(failure_count)))

    assert (await auth.verify_code(code)).status_code == expected_status


async def test_new_code_works_after_the_attempts_are_used_up(auth):
    code = await auth.request_code()
    for _ in range(MAX_CODE_FAILURES):
        await auth.verify_code(get_wrong_code(code))

    assert (await auth.verify_code(await auth.request_code())).status_code == 200


async def test_code_of_another_email_is_refused(auth):
    code = await auth.request_code("other@example.com")

    assert get_error(await auth.verify_code(code)) == (400, "invalid_code")


async def test_code_is_not_stored_as_a_plain_hash(auth, session):
    code = await auth.request_code()

    row = (await session.exec(select(SignInCode))).one()

    assert row.code_hash not in (code, hashlib.sha256(code.encode()).hexdigest())


async def test_expired_code_is_deleted(auth, context, session, clock):
    await auth.request_code()
    clock.advance(minutes=10)

    await delete_expired_codes(context)

    assert (await session.exec(select(SignInCode))).all() == []
