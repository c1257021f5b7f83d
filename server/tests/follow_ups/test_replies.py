import pytest
from sqlmodel import select

from kithline.follow_ups.jobs import send_due_follow_ups
from kithline.follow_ups.models import FollowUp
from tests.bulk.batches import post_batch
from tests.calendar.factories import (
    format_instant,
    get_calendar_pushes,
    list_march_items,
    update_item,
)
from tests.follow_ups.factories import create_follow_up, list_replied_flags
from tests.support.chats import (
    block_user,
    create_direct_chat,
    delete_message,
    leave_group,
    post_message,
    set_reaction,
)


@pytest.fixture
async def message(ana, group):
    return await post_message(ana, group, "Who has the keys?")


@pytest.fixture
async def follow_up(ana, message):
    return await create_follow_up(ana, message_id=message["id"])


@pytest.fixture
async def run_job(ana, context, clock, get_pushes):
    """Advance the clock, run the job and return the text of Ana's follow-up pushes so far."""
    token = await ana.enable_push()

    async def run_job(*, minutes=60):
        clock.advance(minutes=minutes)
        await send_due_follow_ups(context)
        return [(push.title, push.body) for push in get_calendar_pushes(await get_pushes(token))]

    return run_job


async def test_nothing_is_pushed_early(follow_up, run_job):
    assert await run_job(minutes=59) == []


async def test_unanswered_follow_up_is_pushed_once(follow_up, run_job):
    await run_job()

    assert await run_job() == [("No reply yet", "Who has the keys?")]


async def test_follow_up_locked_by_another_process_is_skipped(follow_up, session, run_job):
    await session.exec(select(FollowUp).with_for_update())

    assert await run_job() == []


async def test_reply_cancels_the_push(ben, group, follow_up, run_job):
    await post_message(ben, group)

    assert await run_job() == []


async def test_answered_follow_up_stays_in_the_calendar(ana, ben, group, follow_up, run_job):
    await post_message(ben, group)
    await run_job()

    (item,) = await list_march_items(ana)

    assert [thread["replied"] for thread in item["threads"]] == [True]


async def test_deleted_reply_still_counts(ana, ben, group, follow_up):
    await delete_message(ben, await post_message(ben, group))

    assert await list_replied_flags(ana, follow_up) == [True]


async def test_own_message_is_not_a_reply(ana, group, follow_up):
    await post_message(ana, group)

    assert await list_replied_flags(ana, follow_up) == [False]


async def test_reaction_is_not_a_reply(ana, ben, message, follow_up):
    await set_reaction(ben, message, "👍")

    assert await list_replied_flags(ana, follow_up) == [False]


async def test_system_line_is_not_a_reply(ana, ben, group, follow_up):
    await leave_group(ben, group)

    assert await list_replied_flags(ana, follow_up) == [False]


async def test_message_in_another_chat_is_not_a_reply(ana, ben, follow_up):
    await post_message(ben, await create_direct_chat(ana, ben))

    assert await list_replied_flags(ana, follow_up) == [False]


async def test_message_withheld_by_a_block_is_not_a_reply(ana, ben):
    chat = await create_direct_chat(ana, ben)
    follow_up = await create_follow_up(ana, message_id=(await post_message(ana, chat))["id"])
    await block_user(ana, ben)

    await post_message(ben, chat)

    assert await list_replied_flags(ana, follow_up) == [False]


async def test_deleting_the_watched_message_cancels_the_push(ana, message, follow_up, run_job):
    await delete_message(ana, message)

    assert await run_job() == []


async def test_postponed_follow_up_is_pushed_again(ana, follow_up, run_job):
    await run_job()

    await update_item(ana, "/follow-ups", follow_up, due_at=format_instant("11:00"))

    assert len(await run_job()) == 2


async def test_bulk_follow_up_reports_a_partial_reply(ana, ben, cleo, run_job):
    await create_follow_up(ana, bulk_batch_id=(await post_batch(ana, ben, cleo))["id"])

    await post_message(ben, await create_direct_chat(ana, ben))

    assert await run_job() == [("1 of 2 replied", "Meeting moved")]


async def test_bulk_follow_up_is_cancelled_when_everyone_replied(ana, ben, cleo, run_job):
    await create_follow_up(ana, bulk_batch_id=(await post_batch(ana, ben, cleo))["id"])

    for recipient in (ben, cleo):
        await post_message(recipient, await create_direct_chat(ana, recipient))

    assert await run_job() == []
