"""A member leaves between two statements of another request."""

import asyncio
from uuid import UUID

from sqlmodel import col, delete

from kithline.conversations.access import lock_conversation
from kithline.conversations.models import Membership
from tests.calendar.factories import put_response, share_meeting
from tests.support.chats import leave_group, post_message
from tests.support.locks import wait_for_lock_waiter
from tests.support.responses import get_error


async def test_response_to_a_meeting_whose_owner_is_leaving_is_not_found(
    ana, ben, group, context, session
):
    meeting = await share_meeting(ben, group)
    await lock_conversation(session, UUID(group["id"]))
    await session.exec(delete(Membership).where(col(Membership.user_id) == ben.id))
    request = asyncio.create_task(put_response(ana, meeting))
    await wait_for_lock_waiter(context)

    await session.commit()

    assert get_error(await request) == (404, "not_found")


async def test_receipt_of_the_last_other_member_is_acknowledged_as_they_leave(
    ana, ben, cleo, group, context, monkeypatch
):
    await leave_group(cleo, group)
    message = await post_message(ana, group)
    load_effects = context.receipt_writer._load_effects

    async def leave_and_load_effects(*arguments):
        await leave_group(ben, group)
        await load_effects(*arguments)

    monkeypatch.setattr(context.receipt_writer, "_load_effects", leave_and_load_effects)

    socket = await ben.connect()
    receipt = {"conversation_id": group["id"], "sequence": message["sequence"]}

    assert await socket.call("receipt:read", receipt) == {}
