import pytest

from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, PASSWORD, get_wrong_code


async def test_sign_up_returns_a_working_token_and_an_unnamed_profile(auth):
    tokens = (await auth.sign_up()).json()

    profile = (await auth.get_profile(tokens["access_token"])).json()

    assert (profile["email"], profile["display_name"], profile["has_password"]) == (EMAIL, "", True)


async def test_sign_up_with_wrong_code_creates_no_account(auth, http):
    code = get_wrong_code(await auth.request_code())

    await http.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD, "code": code})

    assert get_error(await auth.log_in()) == (400, "invalid_credentials")


async def test_sign_up_with_taken_email_is_refused(auth):
    await auth.sign_up()

    assert get_error(await auth.sign_up(password="another password")) == (409, "email_taken")


async def test_code_still_signs_in_after_email_taken(auth, mail_sender):
    await auth.sign_up()
    await auth.sign_up()

    assert (await auth.verify_code(mail_sender.get_last_code(EMAIL))).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("email", "ana@example.com\r\nBcc: eve@example.com"),
        ("email", f"{'a' * 300}@example.com"),
        ("password", "short"),
        ("password", "x" * 129),
        ("password", "has a NUL \x00"),
        ("code", "12345"),
        ("code", 123456),
    ],
)
async def test_sign_up_with_bad_input_names_the_field(http, field, value):
    body = {"email": EMAIL, "password": PASSWORD, "code": "123456", field: value}

    response = await http.post("/auth/signup", json=body)

    assert (response.status_code, response.json()["field"]) == (422, field)
