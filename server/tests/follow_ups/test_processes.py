"""Runs the job in real server processes, which are killed without a shutdown."""

import asyncio
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from sqlmodel import col, update

from kithline.follow_ups.models import FollowUp
from tests.follow_ups.factories import create_follow_up
from tests.support.chats import post_message
from tests.support.processes import run_server, wait_until

FOLLOW_UP_COUNT = 12


@pytest.fixture
def start_server(database_url, tmp_path):
    environment = {"DATABASE_URL": database_url}
    return lambda: run_server(["dev", "--no-seed"], directory=tmp_path, environment=environment)


async def make_due(context, follow_up_id):
    due_at = datetime.now(UTC) - timedelta(seconds=1)
    async with context.database.connect_autocommit() as connection:
        await connection.execute(
            update(FollowUp).where(col(FollowUp.id) == follow_up_id).values(due_at=due_at)
        )


def list_pushed_ids(servers, token):
    responses = [
        httpx.get(f"{server.base_url}/dev/pushes", params={"token": token}, trust_env=False)
        for server in servers
    ]
    return [push["data"]["item_id"] for each in responses for push in each.json()["items"]]


async def wait_for_pushes(servers, token, follow_up_ids):
    await asyncio.to_thread(
        wait_until, lambda: {*follow_up_ids} <= {*list_pushed_ids(servers, token)}
    )


async def test_due_follow_up_fires_once_with_two_processes_and_across_a_restart(
    ana, group, context, start_server
):
    token = await ana.enable_push()
    messages = [await post_message(ana, group) for _ in range(FOLLOW_UP_COUNT)]
    *first_ids, downtime_id = [
        (await create_follow_up(ana, message_id=message["id"]))["id"] for message in messages
    ]

    with ExitStack() as stack:
        servers = [stack.enter_context(start_server()) for _ in range(2)]
        for follow_up_id in first_ids:
            await make_due(context, follow_up_id)
        await wait_for_pushes(servers, token, first_ids)
        pushed_ids = list_pushed_ids(servers, token)

    await make_due(context, downtime_id)
    with start_server() as restarted:
        await wait_for_pushes([restarted], token, [downtime_id])
        pushed_ids += list_pushed_ids([restarted], token)

    assert sorted(pushed_ids) == sorted([*first_ids, downtime_id])
