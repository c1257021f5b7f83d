"""Runs the production server and Redis as child processes."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
from redis import Redis, RedisError

from dev.database import SERVER_DIRECTORY

SECRET_KEY = "test-secret-key-of-at-least-32-bytes"
START_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(is_ready):
    """Poll another process, which has no way to signal this one."""
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError, RedisError):
            if is_ready():
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"not ready within START_TIMEOUT_SECONDS {START_TIMEOUT_SECONDS}")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, **options) as process:
        try:
            yield process
        finally:
            process.kill()


@dataclass
class ServerProcess:
    base_url: str
    log_path: Path


@contextmanager
def run_server(module_arguments, *, directory, environment):
    port = find_free_port()
    server = ServerProcess(f"http://127.0.0.1:{port}", directory / f"{port}.log")
    command = [sys.executable, "-m", *module_arguments, "--port", str(port)]
    environment = {
        **os.environ,
        "MEDIA_STORE_URL": (directory / "media").as_uri(),
        "DATABASE_POOL_SIZE": "3",
        "REDIS_URL": "",
        **environment,
    }
    with (
        server.log_path.open("w") as log,
        run_process(command, env=environment, stdout=log, stderr=log) as process,
    ):

        def is_healthy():
            assert process.poll() is None, server.log_path.read_text()
            return httpx.get(f"{server.base_url}/health", trust_env=False).is_success

        wait_until(is_healthy)
        yield server


def run_production_server(*, directory, **environment):
    defaults = {
        "SECRET_KEY": SECRET_KEY,
        "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}",
        "MAIL_FROM": "codes@example.com",
        "PUSH_RELAY_URL": "",
    }
    arguments = ["uvicorn", "kithline.main:app"]
    return run_server(arguments, directory=directory, environment=defaults | environment)


@dataclass
class RedisProcess:
    url: str
    client: Redis
    process: subprocess.Popen


@contextmanager
def run_redis():
    port = find_free_port()
    url = f"redis://127.0.0.1:{port}"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, stdout=subprocess.DEVNULL) as process, Redis.from_url(url) as client:
        wait_until(client.ping)
        yield RedisProcess(url, client, process)
