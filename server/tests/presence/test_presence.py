from uuid import UUID

from kithline.presence.service import HEARTBEAT_LIFETIME, expire_heartbeats, renew_heartbeats
from tests.support.chats import post_message
from tests.support.responses import get_json


async def get_online_states(account):
    items = get_json(await account.http.get("/presence"))["items"]
    return {UUID(item["user_id"]): item["online"] for item in items}


async def test_group_member_sees_connect_and_disconnect(ana, ben, group):
    viewer = await ana.connect()

    await (await ben.connect()).disconnect()

    assert (await viewer.receive("presence")).items() >= {
        "user_id": str(ben.id),
        "online": True,
    }.items()
    assert not (await viewer.receive("presence"))["online"]


async def test_writing_to_someone_does_not_reveal_their_presence(ana, ben, chat):
    await post_message(ana, chat)
    viewer = await ana.connect()

    await ben.connect()

    assert await viewer.drain("presence") == []
    assert await get_online_states(ana) == {}


async def test_presence_is_shown_to_someone_the_user_has_written_to(ana, ben, chat):
    await ana.connect()

    await post_message(ana, chat)

    assert await get_online_states(ben) == {ana.id: True}


async def test_outsider_sees_no_presence(ana, group, outsider):
    await ana.connect()

    assert await get_online_states(outsider) == {}


async def test_second_phone_is_not_announced(ana, ben, group):
    await ben.connect()
    viewer = await ana.connect()

    await (await ben.add_device()).connect()

    assert await viewer.drain("presence") == []


async def test_user_stays_online_while_one_phone_is_connected(ana, ben, group, context):
    await ben.connect()
    [connection] = context.realtime.connections.values()
    await (await ben.add_device()).connect()

    await context.realtime.disconnect([connection.socket_id])

    assert await get_online_states(ana) == {ben.id: True}


async def test_app_in_the_background_is_offline(ana, ben, chat):
    await post_message(ben, chat)
    socket = await ben.connect()

    await socket.call("presence:update", {"is_active": False})

    assert await get_online_states(ana) == {ben.id: False}


async def test_user_of_a_crashed_process_goes_offline(ana, ben, chat, context, clock):
    await post_message(ben, chat)
    await ben.connect()
    clock.advance(seconds=HEARTBEAT_LIFETIME.total_seconds())

    await expire_heartbeats(context)

    assert await get_online_states(ana) == {ben.id: False}


async def test_renewed_heartbeat_keeps_the_user_online(ana, ben, group, context, clock):
    await ben.connect()
    clock.advance(seconds=HEARTBEAT_LIFETIME.total_seconds())

    await renew_heartbeats(context)
    await expire_heartbeats(context)

    assert await get_online_states(ana) == {ben.id: True}


async def test_open_socket_returns_online_after_its_heartbeat_lapsed(
    ana, ben, group, context, clock
):
    await ben.connect()
    clock.advance(seconds=HEARTBEAT_LIFETIME.total_seconds())
    await expire_heartbeats(context)

    await renew_heartbeats(context)

    assert await get_online_states(ana) == {ben.id: True}


async def test_typing_reaches_the_other_members_only(ana, ben, group):
    typist, other_phone = await ana.connect(), await (await ana.add_device()).connect()
    member = await ben.connect()

    await typist.call("typing:start", {"conversation_id": group["id"]})

    assert await member.drain("typing") == [
        {"conversation_id": group["id"], "user_id": str(ana.id)}
    ]
    assert await other_phone.drain("typing") == []
