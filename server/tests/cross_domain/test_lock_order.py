import asyncio

from kithline.conversations.users import require_users
from tests.bulk.batches import post_batch
from tests.support.locks import wait_for_lock_waiter


async def test_bulk_send_does_not_deadlock_with_a_recipients_deletion(
    ana, ben, chat, context, session
):
    # This lock pauses the deletion at the profile, after it has locked the chat.
    await require_users(session, [ben.id], field="user_id")
    deletion = asyncio.create_task(ben.http.delete("/account"))
    await wait_for_lock_waiter(context)

    batch = await post_batch(ana, ben)
    await session.rollback()

    assert batch["sent_count"] == 1
    assert (await deletion).status_code == 204
