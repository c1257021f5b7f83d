import threading
from types import SimpleNamespace

import pytest

from kithline.auth import passwords
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, PASSWORD

NEW_PASSWORD = "battery staple"


@pytest.fixture
async def ana(auth, create_account):
    account = await create_account(email=EMAIL)
    await account.http.put("/account/password", json={"new_password": PASSWORD})
    return account


async def change_password(account, current_password):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return await account.http.put("/account/password", json=body)


async def test_log_in_ignores_case_and_spaces_around_the_email(auth, ana):
    response = await auth.log_in(" Ana@Example.com ")

    assert response.json()["profile"]["id"] == str(ana.id)


@pytest.mark.parametrize(
    "email", [f"\u200e{EMAIL}", f"{EMAIL} \u200b", EMAIL.replace("@", "＠")], ids=ascii
)
async def test_log_in_ignores_invisible_and_full_width_characters(auth, ana, email):
    response = await auth.log_in(email)

    assert response.json()["profile"]["id"] == str(ana.id)


async def test_wrong_password_and_unknown_email_get_the_same_refusal(auth, ana):
    wrong_password = await auth.log_in(password="wrong password")
    unknown_email = await auth.log_in("nobody@example.com")

    assert get_error(wrong_password) == (400, "invalid_credentials")
    assert wrong_password.content == unknown_email.content


async def test_account_without_password_refuses_an_empty_one(auth, create_account):
    await create_account(email=EMAIL)

    assert get_error(await auth.log_in(password="")) == (400, "invalid_credentials")


async def test_password_matches_whether_or_not_accents_are_composed(auth):
    await auth.sign_up(password="caf\u00e9 au lait")

    assert (await auth.log_in(password="cafe\u0301 au lait")).status_code == 200


async def test_password_is_hashed_with_argon2id():
    assert (await passwords.hash_password(PASSWORD)).startswith("$argon2id$")


async def test_password_is_hashed_off_the_event_loop(monkeypatch):
    monkeypatch.setattr(passwords, "hasher", SimpleNamespace(hash=lambda _: threading.get_ident()))

    assert await passwords.hash_password(PASSWORD) != threading.get_ident()


async def test_reset_replaces_the_password(auth, ana):
    await auth.reset_password(NEW_PASSWORD)

    assert (await auth.log_in(password=NEW_PASSWORD)).status_code == 200
    assert (await auth.log_in(password=PASSWORD)).status_code == 400


async def test_reset_signs_out_the_other_devices(auth, ana):
    tokens = (await auth.reset_password(NEW_PASSWORD)).json()

    assert get_error(await ana.http.get("/profile")) == (401, "signed_out")
    assert (await auth.get_profile(tokens["access_token"])).status_code == 200


async def test_reset_for_unknown_email_is_refused(auth):
    assert get_error(await auth.reset_password(NEW_PASSWORD)) == (404, "account_not_found")


async def test_reset_without_a_requested_code_is_refused(http, ana):
    body = {"email": EMAIL, "password": NEW_PASSWORD, "code": "123456"}

    assert get_error(await http.post("/auth/password/reset", json=body)) == (400, "invalid_code")


async def test_change_replaces_the_password(auth, ana):
    await change_password(ana, PASSWORD)

    assert (await auth.log_in(password=NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize("current_password", [None, "wrong password"])
async def test_change_needs_the_current_password(ana, current_password):
    assert get_error(await change_password(ana, current_password)) == (400, "wrong_password")


async def test_change_signs_out_only_the_other_devices(ana):
    other_phone = await ana.add_device()

    await change_password(ana, PASSWORD)

    assert get_error(await other_phone.http.get("/profile")) == (401, "signed_out")
    assert (await ana.http.get("/profile")).status_code == 200
