import socketio
from socketio.packet import EVENT


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Queues an event on this process's sockets in a loop.

    The base class starts a task per recipient, which costs more than the queueing does.
    """

    async def emit(
        self,
        event: str,
        data: object,
        namespace: str,
        room: list[str],
        skip_sid: str | None = None,
        **_: object,
    ) -> None:
        packet = self.server.packet_class(EVENT, namespace=namespace, data=[event, data]).encode()
        for socket_id, transport_id in self.get_participants(namespace, room):
            if socket_id != skip_sid:
                await self.server.eio.send(transport_id, packet)
