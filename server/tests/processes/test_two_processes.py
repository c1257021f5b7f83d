import asyncio
import signal

import pytest

from tests.support.chats import (
    build_message,
    create_direct_chat,
    get_message_page,
    post_message,
    send_receipt,
)
from tests.support.responses import get_json


@pytest.fixture
async def chat(ana, priya):
    return await create_direct_chat(ana, priya)


async def start_call(account, chat):
    body = {"conversation_id": chat["id"], "media": "audio"}
    return get_json(await account.http.post("/calls", json=body))


async def receive_call_state(socket, state):
    while (call := await socket.receive("call:state"))["state"] != state:
        pass
    return call


async def test_messages_reach_the_other_process_in_order(sockets, chat):
    ana_socket, priya_socket = sockets
    bodies = [f"line {number}\nnext line" for number in range(50)]

    for body in bodies:
        await ana_socket.emit("message:send", build_message(chat, body))

    assert [(await priya_socket.receive("message:new"))["body"] for _ in bodies] == bodies


async def test_concurrent_senders_share_one_gapless_sequence(ana, priya, chat):
    messages = await asyncio.gather(*(post_message(sender, chat) for sender in [ana, priya] * 10))

    assert sorted(message["sequence"] for message in messages) == list(range(1, 21))


async def test_read_receipt_reaches_the_other_process(ana, sockets, chat):
    ana_socket, priya_socket = sockets
    message = await post_message(ana, chat)

    await send_receipt(priya_socket, "receipt:read", message)

    assert (await ana_socket.receive("receipt:update"))["read_sequence"] == message["sequence"]


async def test_presence_reaches_the_other_process(
    ana, priya, servers, chat, wait_for_subscriptions
):
    await post_message(priya, chat)
    ana_socket = await ana.connect(servers[0].base_url)
    wait_for_subscriptions(1)

    await (await priya.connect(servers[1].base_url)).disconnect()

    assert [(await ana_socket.receive("presence"))["online"] for _ in range(2)] == [True, False]


async def test_call_is_answered_and_signalled_across_processes(ana, sockets, chat):
    ana_socket, priya_socket = sockets
    call = await start_call(ana, chat)
    ring = await priya_socket.receive("call:ring")
    joined = await priya_socket.call("call:accept", {"call_id": ring["id"]})
    await receive_call_state(ana_socket, "active")

    await ana_socket.call(
        "call:signal",
        {
            "room_name": call["room_name"],
            "peer_id": joined["peer_id"],
            "signal": {"type": "restart"},
        },
    )

    assert (await priya_socket.receive("call:signal"))["peer_id"] == call["peer_id"]


async def test_unanswered_call_gets_one_missed_line_from_two_timers(ana, priya, sockets, chat):
    await start_call(ana, chat)

    for socket in sockets:
        await receive_call_state(socket, "missed")

    items = (await get_message_page(priya, chat))["items"]
    assert [item["system_event"]["type"] for item in items] == ["call_missed"]


async def test_rate_limit_is_shared(ana, priya):
    responses = await asyncio.gather(
        *(
            account.http.post("/auth/code/request", json={"email": ana.email})
            for account in [ana, priya] * 4
        )
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [429] * 5


async def test_log_out_closes_the_socket_on_the_other_process(priya, servers, sockets):
    await priya.http.post(f"{servers[0].base_url}/auth/logout")

    assert await sockets[1].receive("disconnect") == "server disconnect"
    assert (await priya.http.get("/profile")).status_code == 401


async def test_stalled_redis_does_not_delay_acknowledgements(redis, sockets, chat):
    redis.process.send_signal(signal.SIGSTOP)
    try:
        acknowledgement = await sockets[0].call("message:send", build_message(chat))
    finally:
        redis.process.send_signal(signal.SIGCONT)

    assert acknowledgement["message"]["sequence"] == 1


async def test_events_flow_again_after_redis_drops_its_connections(
    ana, redis, sockets, chat, wait_for_subscriptions
):
    for client_type in ("pubsub", "normal"):
        redis.client.client_kill_filter(_type=client_type)
    wait_for_subscriptions(2)

    await post_message(ana, chat, "after the outage")

    assert (await sockets[1].receive("message:new"))["body"] == "after the outage"
