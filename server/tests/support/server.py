import asyncio
import socket
from contextlib import asynccontextmanager, nullcontext

import uvicorn


class EmbeddedServer(uvicorn.Server):
    """Runs in the test's event loop, and leaves signals to pytest."""

    def __init__(self, config):
        super().__init__(config)
        self.is_listening = asyncio.Event()
        self.is_stopping = asyncio.Event()

    def capture_signals(self):
        return nullcontext()

    async def main_loop(self):
        self.is_listening.set()
        await self.is_stopping.wait()


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, and yield its base URL."""
    server = EmbeddedServer(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=5))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await asyncio.wait_for(server.is_listening.wait(), timeout=30)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.is_stopping.set()
            await task
