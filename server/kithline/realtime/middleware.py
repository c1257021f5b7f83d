import socketio
from starlette.types import ASGIApp, Receive, Scope, Send

SOCKET_PATH = "/socket.io/"


class SocketMiddleware:
    """Hands WebSockets to Socket.IO ahead of the HTTP middleware.

    Each layer would keep its frames for as long as the socket is open, and wrap every packet.
    """

    def __init__(self, app: ASGIApp, server: socketio.AsyncServer) -> None:
        self._app = app
        self._server = server

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and scope["path"] == SOCKET_PATH:
            await self._server.handle_request(scope, receive, send)
        else:
            await self._app(scope, receive, send)
