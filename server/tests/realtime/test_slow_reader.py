import json
from urllib.parse import urlsplit

import pytest
from websockets.asyncio.client import connect

from kithline.profiles.events import PROFILE_UPDATED
from kithline.profiles.schemas import ProfilePublic

# 10 MB in all, which exceeds the kernel's socket buffers.
EVENT_COUNT = 100
EVENT_BYTES = 100_000


@pytest.fixture
async def connect_without_reading(base_url):
    async def connect_without_reading(account):
        url = f"ws://{urlsplit(base_url).netloc}/socket.io/?EIO=4&transport=websocket"
        websocket = await connect(url, compression=None, proxy=None)
        transports.append(websocket.transport)
        await websocket.recv()
        await websocket.send(f"40{json.dumps({'token': account.access_token})}")
        while not (await websocket.recv()).startswith("40"):
            pass
        websocket.transport.pause_reading()

    transports = []
    yield connect_without_reading
    for transport in transports:
        transport.abort()


async def emit_large_events(context, accounts):
    user_ids = [account.id for account in accounts]
    payload = ProfilePublic(
        id=user_ids[0], display_name="x" * EVENT_BYTES, avatar_path=None, masked_email=""
    )
    for _ in range(EVENT_COUNT):
        await context.realtime.emit_to_users(PROFILE_UPDATED, payload, user_ids)


async def test_client_that_stops_reading_does_not_block_another(
    context, create_account, connect_without_reading
):
    stalled, reader = await create_account(), await create_account()
    await connect_without_reading(stalled)
    reader_socket = await reader.connect()

    await emit_large_events(context, [stalled, reader])

    assert len(await reader_socket.drain("profile:updated")) == EVENT_COUNT


async def test_client_that_stops_reading_is_disconnected_by_the_heartbeat(
    context, ana, connect_without_reading
):
    engine = context.realtime.server.eio
    engine.ping_interval = 0
    await connect_without_reading(ana)
    await emit_large_events(context, [ana])

    # The first ping is unanswered, and the next emit checks it against the timeout.
    engine.ping_timeout = 0
    await emit_large_events(context, [ana])

    assert context.realtime.connections == {}
