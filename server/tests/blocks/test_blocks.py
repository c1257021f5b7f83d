import pytest

from tests.support.chats import (
    add_member,
    block_user,
    build_message,
    create_direct_chat,
    create_group_chat,
    edit_message,
    get_conversation,
    get_message,
    list_bodies,
    list_conversations,
    post_message,
    search_bodies,
    send_receipt,
    set_reaction,
    unblock_user,
)
from tests.support.responses import get_error, get_json


@pytest.fixture
async def earlier_message(ana, ben, chat):
    """Ben's message from before Ana blocked him."""
    message = await post_message(ben, chat, "Earlier")
    await block_user(ana, ben)
    return message


async def test_blocked_people_are_listed_for_the_blocker_only(ana, ben):
    await block_user(ana, ben)
    await block_user(ana, ben)

    assert [item["id"] for item in get_json(await ana.http.get("/blocks"))["items"]] == [
        str(ben.id)
    ]
    assert get_json(await ben.http.get("/blocks"))["items"] == []


async def test_blocking_oneself_is_refused(ana):
    assert get_error(await ana.http.put(f"/blocks/{ana.id}")) == (422, "invalid_input")


async def test_blocked_person_cannot_remove_the_block(ana, ben, chat, earlier_message):
    await unblock_user(ben, ana)

    assert (await get_conversation(ana, chat))["blocked"]


async def test_blocked_person_is_not_told(ana, ben, chat):
    earlier_message = await post_message(ben, chat)
    conversation = await get_conversation(ben, chat)
    socket = await ben.connect()

    await block_user(ana, ben)

    assert await socket.drain("conversation:changed") == []
    assert await get_conversation(ben, chat) == conversation
    withheld = await post_message(ben, chat)
    differing_fields = {
        field for field in earlier_message if earlier_message[field] != withheld[field]
    }
    assert differing_fields == {"id", "client_id", "sequence", "revision"}


async def test_withheld_message_causes_no_event_or_push(
    ana, ben, chat, earlier_message, get_pushes
):
    token = await ana.enable_push()
    socket = await ana.connect()

    await post_message(ben, chat)

    assert await socket.drain("message:new") == []
    assert await get_pushes(token) == []


async def test_withheld_message_stays_hidden_after_unblocking(
    ana, ben, chat, earlier_message, clock
):
    clock.advance(minutes=1)
    await post_message(ben, chat, "Withheld")

    await unblock_user(ana, ben)

    conversation = await get_conversation(ana, chat)
    assert (conversation["unread_count"], conversation["last_message"]) == (1, earlier_message)
    assert conversation["last_message_at"] == earlier_message["created_at"]
    assert await list_bodies(ana, chat) == ["Earlier"]
    assert await search_bodies(ana, "withheld") == []
    assert await list_bodies(ben, chat) == ["Earlier", "Withheld"]


async def test_receipt_stops_before_a_withheld_message(ana, ben, chat, earlier_message):
    withheld = await post_message(ben, chat)

    await send_receipt(await ana.connect(), "receipt:read", withheld)

    assert (await get_conversation(ben, chat))["delivered_sequence"] == earlier_message["sequence"]


async def test_withheld_message_stays_sent_when_a_later_one_is_read(
    ana, ben, chat, earlier_message
):
    withheld = await post_message(ben, chat)
    await unblock_user(ana, ben)

    await send_receipt(await ana.connect(), "receipt:read", await post_message(ben, chat))

    [receipt] = get_json(await ben.http.get(f"/messages/{withheld['id']}/receipts"))["items"]
    assert (await get_message(ben, withheld))["receipts_excluded"]
    assert (receipt["delivered_at"], receipt["read_at"]) == (None, None)


async def test_sender_learns_of_the_exclusion_from_receipts_as_an_update(
    ana, ben, chat, earlier_message
):
    withheld = await post_message(ben, chat)
    await unblock_user(ana, ben)
    later = await post_message(ben, chat)
    socket = await ben.connect()

    await send_receipt(await ana.connect(), "receipt:delivered", later)

    [update] = await socket.drain("message:update")
    assert (update["id"], update["receipts_excluded"]) == (withheld["id"], True)


async def test_receipt_passes_a_withheld_message_after_unblocking(ana, ben, chat, earlier_message):
    await post_message(ben, chat)
    await unblock_user(ana, ben)
    later = await post_message(ben, chat)

    await send_receipt(await ana.connect(), "receipt:read", later)

    assert (await get_conversation(ben, chat))["read_sequence"] == later["sequence"]


async def test_receipt_of_the_sender_does_not_exclude_their_withheld_message(
    ben, chat, earlier_message
):
    withheld = await post_message(ben, chat)

    await send_receipt(await ben.connect(), "receipt:read", withheld)

    assert await get_message(ben, withheld) == withheld


async def test_quote_does_not_reveal_a_withheld_message(ana, ben, chat, earlier_message):
    withheld = await post_message(ben, chat, "Withheld")
    await unblock_user(ana, ben)

    reply = await post_message(ben, chat, reply_to_id=withheld["id"])

    assert (await get_message(ana, reply))["quote"] is None


async def test_edit_by_a_blocked_person_is_shown_to_them_only(ana, ben, earlier_message):
    edited = await edit_message(ben, earlier_message, "Edited")

    seen = await get_message(ana, earlier_message)
    assert edited["body"] == "Edited"
    assert (seen["body"], seen["edited_at"]) == ("Earlier", None)


async def test_reaction_by_a_blocked_person_is_shown_to_them_only(ana, ben, earlier_message):
    reacted = await set_reaction(ben, earlier_message, "👍")

    assert len(reacted["reactions"]) == 1
    assert (await get_message(ana, earlier_message))["reactions"] == []


async def test_blocker_must_unblock_to_write(ana, chat, earlier_message):
    response = await ana.http.post("/messages", json=build_message(chat))

    assert get_error(response) == (409, "recipient_blocked")


async def test_chat_opened_by_a_blocked_person_is_not_listed(ana, ben):
    await block_user(ana, ben)

    await post_message(ben, await create_direct_chat(ben, ana))

    assert await list_conversations(ana) == []


async def test_shared_group_is_unaffected(ana, ben, group):
    await block_user(ana, ben)

    await post_message(ben, group, "From Ben")
    await post_message(ana, group, "From Ana")

    assert (
        await list_bodies(ana, group) == await list_bodies(ben, group) == ["From Ben", "From Ana"]
    )


async def test_blocked_person_cannot_add_the_blocker_to_a_group(ana, ben, cleo):
    await block_user(ana, ben)

    group = await create_group_chat(ben, ana, cleo)
    await add_member(ben, group, ana)

    assert await list_conversations(ana) == []


async def test_presence_is_hidden_in_both_directions(ana, ben, group):
    await block_user(ana, ben)

    sockets = [await ana.connect(), await ben.connect()]

    assert await sockets[0].drain("presence") == []
    assert get_json(await ben.http.get("/presence"))["items"] == []


async def test_typing_of_a_blocked_person_is_accepted_and_dropped(ana, ben, chat, earlier_message):
    blocker, blocked = await ana.connect(), await ben.connect()

    assert await blocked.call("typing:start", {"conversation_id": chat["id"]}) == {}

    assert await blocker.drain("typing") == []
