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


async def list_blocked_ids(account):
    return [item["id"] for item in get_json(await account.http.get("/blocks"))["items"]]


async def test_blocked_people_are_listed_for_the_blocker_only(ana, ben):
    await block_user(ana, ben)

    assert await list_blocked_ids(ana) == [str(ben.id)]
    assert await list_blocked_ids(ben) == []


async def test_repeated_block_is_listed_once(ana, ben):
    await block_user(ana, ben)

    await block_user(ana, ben)

    assert await list_blocked_ids(ana) == [str(ben.id)]


async def test_blocking_oneself_is_refused(ana):
    assert get_error(await ana.http.put(f"/blocks/{ana.id}")) == (422, "invalid_input")


async def test_blocked_person_cannot_remove_the_block(ana, ben, chat, earlier_message):
    await unblock_user(ben, ana)

    assert (await get_conversation(ana, chat))["blocked"]


async def test_blocked_person_gets_no_event(ana, ben, chat):
    socket = await ben.connect()

    await block_user(ana, ben)

    assert await socket.drain("conversation:changed") == []


async def test_conversation_is_unchanged_for_the_blocked_person(ana, ben, chat):
    expected = await get_conversation(ben, chat)

    await block_user(ana, ben)

    assert await get_conversation(ben, chat) == expected


async def test_withheld_message_has_the_fields_of_an_ordinary_one(ben, chat, earlier_message):
    withheld = await post_message(ben, chat, earlier_message["body"])

    differing_fields = {field for field in withheld if earlier_message[field] != withheld[field]}
    assert differing_fields == {"id", "client_id", "sequence", "revision"}


async def test_withheld_message_causes_no_event_or_push(
    ana, ben, chat, earlier_message, get_pushes
):
    token = await ana.enable_push()
    socket = await ana.connect()

    await post_message(ben, chat)

    assert await socket.drain("message:new") == []
    assert await get_pushes(token) == []


@pytest.fixture
async def withheld_message(ana, ben, chat, earlier_message, clock):
    """Ben's message from during a block that has since ended."""
    clock.advance(minutes=1)
    message = await post_message(ben, chat, "Withheld")
    await unblock_user(ana, ben)
    return message


async def test_withheld_message_is_not_in_the_preview(ana, chat, earlier_message, withheld_message):
    conversation = await get_conversation(ana, chat)

    assert conversation["last_message"]["body"] == "Earlier"
    assert conversation["last_message_at"] == earlier_message["created_at"]


async def test_withheld_message_is_not_counted_as_unread(ana, chat, withheld_message):
    assert (await get_conversation(ana, chat))["unread_count"] == 1


async def test_withheld_message_is_in_the_senders_history_only(ana, ben, chat, withheld_message):
    assert await list_bodies(ana, chat) == ["Earlier"]
    assert await list_bodies(ben, chat) == ["Earlier", "Withheld"]


async def test_withheld_message_is_not_in_search_results(ana, withheld_message):
    assert await search_bodies(ana, "withheld") == []


async def test_receipt_stops_before_a_withheld_message(ana, ben, chat, earlier_message):
    withheld = await post_message(ben, chat)

    await send_receipt(await ana.connect(), "receipt:read", withheld)

    assert (await get_conversation(ben, chat))["delivered_sequence"] == earlier_message["sequence"]


async def test_withheld_message_stays_sent_when_a_later_one_is_read(
    ana, ben, chat, withheld_message
):
    await send_receipt(await ana.connect(), "receipt:read", await post_message(ben, chat))

    assert (await get_message(ben, withheld_message))["receipts_excluded"]


async def test_info_of_a_withheld_message_has_no_times(ana, ben, chat, withheld_message):
    await send_receipt(await ana.connect(), "receipt:read", await post_message(ben, chat))

    response = await ben.http.get(f"/messages/{withheld_message['id']}/receipts")

    [receipt] = get_json(response)["items"]
    assert (receipt["delivered_at"], receipt["read_at"]) == (None, None)


async def test_exclusion_from_receipts_is_emitted_to_the_sender(ana, ben, chat, withheld_message):
    socket = await ben.connect()

    await send_receipt(await ana.connect(), "receipt:delivered", await post_message(ben, chat))

    [update] = await socket.drain("message:update")
    assert (update["id"], update["receipts_excluded"]) == (withheld_message["id"], True)


async def test_receipt_passes_a_withheld_message_after_unblocking(ana, ben, chat, withheld_message):
    later_message = await post_message(ben, chat)

    await send_receipt(await ana.connect(), "receipt:read", later_message)

    assert (await get_conversation(ben, chat))["read_sequence"] == later_message["sequence"]


async def test_own_receipt_does_not_exclude_a_withheld_message(ben, chat, withheld_message):
    await send_receipt(await ben.connect(), "receipt:read", await post_message(ben, chat))

    assert await get_message(ben, withheld_message) == withheld_message


async def test_quote_does_not_reveal_a_withheld_message(ana, ben, chat, withheld_message):
    reply = await post_message(ben, chat, reply_to_id=withheld_message["id"])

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
