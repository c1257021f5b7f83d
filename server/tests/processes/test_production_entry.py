import os
import subprocess
import sys

from dev.database import SERVER_DIRECTORY
from kithline.profiles.models import hash_phone_number
from kithline.settings import ProductionSettings
from tests.support.chats import build_message, create_direct_chat, post_message


def test_start_without_settings_names_each_missing_one():
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in ProductionSettings.model_fields
    }

    result = subprocess.run(
        [sys.executable, "-c", "import kithline.main"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert [line.split(":")[0].strip() for line in result.stderr.splitlines()] == [
        "Invalid settings",
        "DATABASE_URL",
        "SECRET_KEY",
        "MEDIA_STORE_URL",
        "SMTP_URL",
        "MAIL_FROM",
    ]


def test_start_without_a_push_relay_says_so(servers):
    assert "PUSH_RELAY_URL is not set" in servers[0].log_path.read_text()


async def test_production_server_has_no_dev_routes(ana):
    assert (await ana.http.get("/dev/mail")).status_code == 404


async def test_log_holds_no_text_tokens_or_hashes(ana, priya, servers, sockets):
    chat = await create_direct_chat(ana, priya)
    phone_hash = hash_phone_number("+12025550177")
    await post_message(ana, chat, "confidential")
    await sockets[0].call("message:send", build_message(chat, "confidential\x00"))
    await ana.http.get("/search/messages", params={"q": "confidential"})
    await ana.http.post("/contacts/match", json={"hashes": [phone_hash]})
    await ana.http.post("/auth/code/request", json={"email": ana.email})

    log = servers[0].log_path.read_text()

    assert "GET /search/messages" in log
    secrets = ["confidential", phone_hash, ana.access_token, ana.email]
    assert [secret for secret in secrets if secret in log] == []
