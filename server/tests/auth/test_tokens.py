import asyncio

import pytest

from tests.support.responses import get_error

pytestmark = pytest.mark.settings(access_token_lifetime_seconds=900)


async def rotate_token(auth, refresh_token):
    return (await auth.refresh(refresh_token)).raise_for_status().json()["refresh_token"]


async def test_access_token_expires(ana, clock):
    clock.advance(seconds=900)

    assert get_error(await ana.http.get("/profile")) == (401, "token_expired")


async def test_refresh_replaces_an_expired_access_token(auth, ana, clock):
    clock.advance(days=30)

    tokens = (await auth.refresh(ana.refresh_token)).json()

    assert (await auth.get_profile(tokens["access_token"])).status_code == 200


async def test_refresh_token_expires(auth, ana, clock):
    clock.advance(days=180)

    assert get_error(await auth.refresh(ana.refresh_token)) == (401, "token_expired")


async def test_refresh_rotates_the_refresh_token(auth, ana):
    assert await rotate_token(auth, ana.refresh_token) != ana.refresh_token


async def test_refresh_whose_response_was_lost_can_be_repeated(auth, ana):
    await rotate_token(auth, ana.refresh_token)

    successor = await rotate_token(auth, ana.refresh_token)

    assert (await auth.refresh(successor)).status_code == 200


async def test_concurrent_refreshes_all_succeed(auth, ana):
    responses = await asyncio.gather(*(auth.refresh(ana.refresh_token) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3


async def test_reuse_after_the_successor_was_used_revokes_the_device(auth, ana):
    newest = await rotate_token(auth, await rotate_token(auth, ana.refresh_token))

    assert get_error(await auth.refresh(ana.refresh_token)) == (401, "signed_out")
    assert get_error(await auth.refresh(newest)) == (401, "signed_out")


async def test_refresh_token_is_not_an_access_token(auth, ana):
    assert get_error(await auth.get_profile(ana.refresh_token)) == (401, "invalid_token")


async def test_access_token_is_not_a_refresh_token(auth, ana):
    assert get_error(await auth.refresh(ana.access_token)) == (401, "invalid_token")


async def test_token_with_the_signature_of_another_is_refused(auth, ana, create_account):
    other = await create_account()
    forged = f"{ana.access_token.rpartition('.')[0]}.{other.access_token.rpartition('.')[2]}"

    assert get_error(await auth.get_profile(forged)) == (401, "invalid_token")


async def test_log_out_revokes_both_tokens_at_once(auth, ana):
    await ana.http.post("/auth/logout")

    assert get_error(await ana.http.get("/profile")) == (401, "signed_out")
    assert get_error(await auth.refresh(ana.refresh_token)) == (401, "signed_out")


async def test_log_out_leaves_the_other_device_signed_in(ana):
    other_phone = await ana.add_device()

    await ana.http.post("/auth/logout")

    assert (await other_phone.http.get("/profile")).status_code == 200
