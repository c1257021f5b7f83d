"""Ana blocks Ben, and no response tells him."""

from tests.calls.support import leave_call, start_call
from tests.follow_ups.factories import create_follow_up
from tests.support.chats import block_user, edit_message, get_message_page, post_message


async def test_missed_call_line_does_not_reveal_the_block(ana, ben, chat):
    await block_user(ana, ben)

    await leave_call(ben, await start_call(ben, chat))

    [line] = (await get_message_page(ben, chat))["items"]
    assert line["receipts_excluded"] is False


async def test_follow_up_shows_its_owner_the_withheld_edit(ana, ben, chat):
    message = await post_message(ben, chat, "Lunch?")
    await block_user(ana, ben)
    await edit_message(ben, message, "Dinner?")

    follow_up = await create_follow_up(ben, message_id=message["id"])

    assert follow_up["title"] == "Dinner?"
