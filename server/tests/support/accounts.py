from contextlib import AsyncExitStack
from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx
from sqlmodel import col, update

from kithline.auth.sessions import sign_in_device
from kithline.auth.tokens import decode_token
from kithline.context import Context
from kithline.devices.models import Device, Platform
from kithline.profiles.models import Profile
from tests.support.sockets import SocketClient

# httpx and uvicorn both default to 5 s, so a request could reuse a connection as it is closed.
KEEPALIVE_SECONDS = 1


def create_http_client(base_url, *, access_token=None):
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    # The server is plain HTTP on loopback, and loading certificates costs 20 ms per client.
    return httpx.AsyncClient(
        base_url=base_url,
        headers=headers,
        timeout=30,
        limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
        verify=False,
        trust_env=False,
    )


@dataclass
class Account:
    """One signed-in device of a user."""

    id: UUID
    email: str
    device_id: UUID
    access_token: str
    refresh_token: str
    http: httpx.AsyncClient
    factory: "AccountFactory"

    async def connect(self, base_url=None):
        socket = SocketClient()
        self.factory.exit_stack.push_async_callback(socket.disconnect)
        await socket.connect(base_url or self.factory.base_url, self.access_token)
        return socket

    async def add_device(self):
        """Sign the same user in on another phone."""
        async with self.factory.context.database.open_session() as session:
            return await self.factory.sign_in(session, await session.get(Profile, self.id))

    async def enable_push(self, **device_fields):
        """Give this device a push token, and return it."""
        # A notification that is still in its batch window would otherwise reach the new token.
        await self.factory.context.push.flush()
        values = {"platform": Platform.IOS, "push_token": uuid4().hex, **device_fields}
        async with self.factory.context.database.connect_autocommit() as connection:
            statement = update(Device).where(col(Device.id) == self.device_id).values(values)
            await connection.execute(statement)
        return values["push_token"]


@dataclass
class AccountFactory:
    context: Context
    base_url: str
    exit_stack: AsyncExitStack

    async def __call__(self, display_name="Test User", *, email=None, phone_e164=None):
        profile = Profile(
            email=email or f"{uuid4().hex}@example.com",
            display_name=display_name,
            created_at=self.context.clock.now(),
        )
        profile.set_phone_number(phone_e164)
        async with self.context.database.open_session() as session:
            session.add(profile)
            return await self.sign_in(session, profile)

    async def sign_in(self, session, profile):
        tokens = await sign_in_device(self.context, session, profile)
        http = create_http_client(self.base_url, access_token=tokens.access_token)
        return Account(
            id=profile.id,
            email=profile.email,
            device_id=decode_token(self.context, tokens.access_token, "access").device_id,
            access_token=tokens.access_token,
            refresh_token=tokens.refresh_token,
            http=await self.exit_stack.enter_async_context(http),
            factory=self,
        )
