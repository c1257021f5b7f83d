import asyncio
from unittest.mock import patch

import pytest
from sqlalchemy import Text, cast, select
from sqlmodel import SQLModel

from kithline.media.jobs import delete_scheduled_media
from kithline.profiles.models import hash_phone_number
from tests.support.activity import create_activity
from tests.support.chats import build_message, create_direct_chat, list_bodies, post_message
from tests.support.responses import get_error

NAME = "Zelda"
EMAIL = "zelda@example.com"
PHONE_NUMBER = "+12025550199"
TEXT = "xylophone"


@pytest.fixture
async def zelda(create_account):
    return await create_account(NAME, email=EMAIL, phone_e164=PHONE_NUMBER)


async def find_tables_containing(context, text):
    """Search the text form of every row, which includes JSON columns and search vectors."""
    async with context.database.connect_autocommit() as connection:
        return [
            table.name
            for table in SQLModel.metadata.sorted_tables
            if await connection.scalar(
                select(True).where(cast(table.table_valued(), Text).icontains(text))
            )
        ]


async def test_no_table_retains_data_of_the_account(zelda, context, create_account, auth, clock):
    await create_activity(zelda, create_account, text=TEXT, now=clock.now())
    await auth.request_code(EMAIL)
    values = [NAME, EMAIL, PHONE_NUMBER, hash_phone_number(PHONE_NUMBER), TEXT, str(zelda.id)]
    assert all([await find_tables_containing(context, value) for value in values])

    (await zelda.http.delete("/account")).raise_for_status()

    tables_by_value = {value: await find_tables_containing(context, value) for value in values}
    assert tables_by_value == {value: [] for value in values}


async def test_avatar_and_photos_are_deleted(zelda, context, create_account, clock, tmp_path):
    await create_activity(zelda, create_account, text=TEXT, now=clock.now())
    assert len(list(tmp_path.rglob("*.jpg"))) == 2

    await zelda.http.delete("/account")
    await delete_scheduled_media(context)

    assert list(tmp_path.rglob("*.jpg")) == []


async def test_other_phone_learns_that_the_account_was_deleted(zelda, auth):
    other_phone = await zelda.add_device()

    await zelda.http.delete("/account")

    assert get_error(await other_phone.http.get("/profile")) == (401, "account_deleted")
    assert get_error(await auth.refresh(other_phone.refresh_token)) == (401, "account_deleted")


async def test_email_can_be_used_again(zelda, auth):
    await zelda.http.delete("/account")

    assert (await auth.sign_up(EMAIL)).json()["profile"]["id"] != str(zelda.id)


async def test_phone_number_can_be_used_again(zelda, create_account):
    await zelda.http.delete("/account")

    response = await (await create_account()).http.patch(
        "/profile", json={"phone_e164": PHONE_NUMBER}
    )

    assert response.status_code == 200


async def test_failure_in_the_last_step_erases_nothing(zelda, context, create_account):
    chat = await create_direct_chat(zelda, await create_account())
    await post_message(zelda, chat, TEXT)

    with patch("kithline.account.deletion.delete_profile", side_effect=OSError):
        await zelda.http.delete("/account")

    assert await list_bodies(zelda, chat) == [TEXT]


async def test_messages_sent_during_the_deletion_do_not_survive(zelda, context, create_account):
    chat = await create_direct_chat(zelda, await create_account())

    async def send_until_refused():
        while (await zelda.http.post("/messages", json=build_message(chat, TEXT))).is_success:
            pass

    senders = asyncio.gather(*(send_until_refused() for _ in range(3)))
    await post_message(zelda, chat, TEXT)
    response = await zelda.http.delete("/account")
    await zelda.http.post("/auth/logout")
    await senders

    assert response.status_code == 204
    assert await find_tables_containing(context, TEXT) == []


async def test_concurrent_deletions_succeed_once(zelda):
    responses = await asyncio.gather(*(zelda.http.delete("/account") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 401, 401]
