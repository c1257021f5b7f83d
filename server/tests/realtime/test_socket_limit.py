import pytest

from kithline.realtime.hub import MAX_SOCKETS_PER_DEVICE


@pytest.fixture
async def sockets(ana):
    return [await ana.connect() for _ in range(MAX_SOCKETS_PER_DEVICE)]


async def test_socket_past_the_limit_closes_the_oldest(ana, sockets):
    await ana.connect()

    assert await sockets[0].receive("disconnect") == "server disconnect"


async def test_socket_past_the_limit_keeps_the_newer_ones(ana, sockets):
    kept_sockets = [*sockets[1:], await ana.connect()]

    acknowledgements = [await socket.call("connection:ping", {}) for socket in kept_sockets]

    assert acknowledgements == [{}] * MAX_SOCKETS_PER_DEVICE


async def test_each_device_has_its_own_limit(ana, sockets):
    await (await ana.add_device()).connect()

    assert await sockets[0].call("connection:ping", {}) == {}
