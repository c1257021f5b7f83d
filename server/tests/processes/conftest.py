"""Two production processes joined by Redis. The fixtures' own server only creates accounts."""

from contextlib import ExitStack

import pytest

from kithline.app import create_app
from kithline.realtime.redis_manager import CHANNEL
from tests.support.accounts import create_http_client
from tests.support.databases import create_test_database
from tests.support.processes import run_production_server, run_redis, wait_until


@pytest.fixture(scope="package")
def database_url():
    """A database of their own, so that their jobs cannot claim another test's rows."""
    with create_test_database() as url:
        yield url


@pytest.fixture
def app(settings, mail_sender, push_sender, clock):
    """Keeps earlier tests' rows: deleting them could deadlock with the running jobs."""
    return create_app(settings, mail_sender, push_sender, clock=clock)


@pytest.fixture(scope="package")
def redis():
    with run_redis() as redis:
        yield redis


@pytest.fixture(scope="package")
def servers(database_url, redis, tmp_path_factory):
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis.url,
        "CALL_RING_TIMEOUT_SECONDS": "4",
        "CODE_REQUESTS_PER_EMAIL_PER_HOUR": "3",
    }
    directory = tmp_path_factory.mktemp("servers")
    with ExitStack() as stack:
        yield [
            stack.enter_context(run_production_server(directory=directory, **environment))
            for _ in range(2)
        ]


@pytest.fixture
def wait_for_subscriptions(redis):
    """A process subscribes when its first socket connects."""
    return lambda count: wait_until(lambda: redis.client.pubsub_numsub(CHANNEL)[0][1] >= count)


@pytest.fixture
def create_account_on(create_account):
    async def create_account_on(server):
        account = await create_account()
        http = create_http_client(server.base_url, access_token=account.access_token)
        account.http = await create_account.exit_stack.enter_async_context(http)
        return account

    return create_account_on


@pytest.fixture
async def ana(create_account_on, servers):
    return await create_account_on(servers[0])


@pytest.fixture
async def priya(create_account_on, servers):
    return await create_account_on(servers[1])


@pytest.fixture
async def sockets(ana, priya, servers, wait_for_subscriptions):
    """Ana's socket on the first process, and Priya's on the second."""
    sockets = [await ana.connect(servers[0].base_url), await priya.connect(servers[1].base_url)]
    wait_for_subscriptions(2)
    return sockets
