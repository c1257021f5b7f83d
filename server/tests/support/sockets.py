import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 10


class SocketClient:
    """A real Socket.IO client that queues the events it receives, by name."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._queues = defaultdict(asyncio.Queue)
        self.client.on("*", self._record)
        self.client.on("connect_error", lambda data: self._record("connect_error", data))
        self.client.on("disconnect", lambda reason: self._record("disconnect", reason))

    def _record(self, name, payload=None):
        self._queues[name].put_nowait(payload)

    async def connect(self, base_url, token):
        await self.client.connect(
            base_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    async def emit(self, name, payload):
        await self.client.emit(name, payload)

    async def call(self, name, payload):
        """Emit an event and return its acknowledgement."""
        return await self.client.call(name, payload, timeout=EVENT_TIMEOUT_SECONDS)

    async def receive(self, name):
        """Wait for the next event of this name and return its payload."""
        return await asyncio.wait_for(self._queues[name].get(), EVENT_TIMEOUT_SECONDS)

    async def drain(self, name):
        """Return every event of this name that the server has emitted so far."""
        # The acknowledgement is queued behind all earlier events of this socket.
        await self.call("connection:ping", {})
        queue = self._queues[name]
        return [queue.get_nowait() for _ in range(queue.qsize())]

    async def disconnect(self):
        await self.client.disconnect()
