import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlmodel import delete

from kithline.devices.models import Device
from kithline.devices.revocation import disconnect_unauthorized_sockets
from tests.support.sockets import SocketClient

pytestmark = pytest.mark.settings(access_token_lifetime_seconds=900)


async def get_refusal_code(base_url, token):
    socket = SocketClient()
    with pytest.raises(SocketConnectionError):
        await socket.connect(base_url, token)
    return (await socket.receive("connect_error"))["data"]["code"]


@pytest.mark.parametrize("token", [None, "", "nonsense", 7, {"a": 1}, "\ud800"], ids=ascii)
async def test_socket_without_a_valid_token_is_refused(base_url, token):
    assert await get_refusal_code(base_url, token) == "invalid_token"


async def test_socket_with_an_expired_token_is_refused(base_url, ana, clock):
    clock.advance(seconds=900)

    assert await get_refusal_code(base_url, ana.access_token) == "token_expired"


async def test_socket_of_a_signed_out_device_is_refused(base_url, ana):
    await ana.http.post("/auth/logout")

    assert await get_refusal_code(base_url, ana.access_token) == "signed_out"


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
async def test_revocation_closes_every_socket_of_the_device(ana, method, path):
    sockets = [await ana.connect(), await ana.connect()]

    await ana.http.request(method, path)

    assert [await socket.receive("disconnect") for socket in sockets] == ["server disconnect"] * 2


async def test_socket_is_closed_when_its_token_expires(ana, context, clock):
    socket = await ana.connect()
    clock.advance(seconds=900)

    await disconnect_unauthorized_sockets(context)

    assert await socket.receive("disconnect") == "server disconnect"


async def test_socket_is_closed_when_its_revocation_was_not_published(ana, context, session):
    socket = await ana.connect()
    await session.exec(delete(Device))
    await session.commit()

    await disconnect_unauthorized_sockets(context)

    assert await socket.receive("disconnect") == "server disconnect"


async def test_renewed_socket_outlives_its_first_token(ana, auth, context, clock):
    socket = await ana.connect()
    clock.advance(seconds=800)
    tokens = (await auth.refresh(ana.refresh_token)).json()
    await socket.call("connection:renew", {"token": tokens["access_token"]})
    clock.advance(seconds=100)

    await disconnect_unauthorized_sockets(context)

    assert await socket.call("connection:ping", {}) == {}


async def test_socket_cannot_be_renewed_with_another_users_token(ana, create_account):
    socket = await ana.connect()
    outsider = await create_account()

    acknowledgement = await socket.call("connection:renew", {"token": outsider.access_token})

    assert acknowledgement["error"]["code"] == "invalid_token"


async def test_event_named_disconnect_does_not_exempt_the_socket_from_expiry(ana, context, clock):
    socket = await ana.connect()
    await socket.call("disconnect", "reason")
    clock.advance(seconds=900)

    await disconnect_unauthorized_sockets(context)

    assert await socket.receive("disconnect") == "server disconnect"


async def test_event_named_connect_does_not_change_the_sockets_user(ana, context, create_account):
    socket = await ana.connect()
    other = await create_account()

    await socket.call("connect", ({}, {"token": other.access_token}))

    assert [item.user_id for item in context.realtime.connections.values()] == [ana.id]
