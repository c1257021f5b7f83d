import pytest
from sqlmodel import func, select

from dev.app import create_dev_app
from dev.seed.runner import seed_empty_database
from kithline.profiles.models import Profile
from tests.push.factories import create_notification
from tests.support.databases import delete_all_rows
from tests.support.sign_in import EMAIL, PASSWORD


@pytest.fixture
async def app(settings):
    app = create_dev_app(settings, is_quiet=True)
    await delete_all_rows(app.state.context.database)
    return app


async def test_dev_account_signs_in_through_the_real_route(http, auth):
    account = {"email": EMAIL, "password": PASSWORD, "display_name": "Ana"}
    await http.post("/dev/accounts", json=account)

    assert (await auth.log_in()).json()["profile"]["display_name"] == "Ana"


async def test_pushes_are_served_after_the_cursor(http, context, create_account):
    ana = await create_account()
    token = await ana.enable_push()
    for body in ("first", "second"):
        context.push.enqueue([ana.id], create_notification(body=body))
    await context.push.flush()
    first = (await http.get("/dev/pushes", params={"token": token})).json()["items"][0]

    response = await http.get("/dev/pushes", params={"token": token, "after": first["id"]})

    assert [push["body"] for push in response.json()["items"]] == ["second"]


async def test_database_with_an_account_is_not_seeded(context, session, create_account):
    await create_account()

    await seed_empty_database(context)

    assert await session.scalar(select(func.count()).select_from(Profile)) == 1


async def test_dev_routes_are_not_in_the_openapi_document(http):
    paths = (await http.get("/openapi.json")).json()["paths"]

    assert [path for path in paths if path.startswith("/dev/")] == []
