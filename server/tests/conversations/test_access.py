from uuid import uuid4

import pytest

from tests.support.chats import build_image_upload, list_conversations
from tests.support.responses import get_error

CONVERSATION_REQUESTS = [
    ("GET", "", {}),
    ("PATCH", "", {"json": {"title": "Mine"}}),
    ("PATCH", "/preferences", {"json": {"muted": True}}),
    ("PUT", "/avatar", {"files": build_image_upload()}),
    ("DELETE", "/avatar", {}),
    ("POST", "/members", {"json": {"member_ids": [str(uuid4())]}}),
    ("PATCH", "/members/{member_id}", {"json": {"role": "admin"}}),
    ("DELETE", "/members/{member_id}", {}),
    ("POST", "/leave", {}),
    ("GET", "/messages", {}),
]
MEMBER_PATHS = {("GET", ""), ("PATCH", "/preferences"), ("POST", "/leave"), ("GET", "/messages")}
ADMIN_REQUESTS = [request for request in CONVERSATION_REQUESTS if request[:2] not in MEMBER_PATHS]


def build_url(conversation, path, member):
    return f"/conversations/{conversation['id']}{path.format(member_id=member.id)}"


@pytest.mark.parametrize(("method", "path", "options"), CONVERSATION_REQUESTS)
async def test_outsider_gets_not_found(group, cleo, outsider, method, path, options):
    response = await outsider.http.request(method, build_url(group, path, cleo), **options)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("method", "path", "options"), ADMIN_REQUESTS)
async def test_member_cannot_administer_group(group, ben, cleo, method, path, options):
    response = await ben.http.request(method, build_url(group, path, cleo), **options)

    assert get_error(response) == (403, "admin_required")


@pytest.mark.parametrize(
    ("event_name", "fields"),
    [
        ("message:send", {"client_id": str(uuid4()), "body": "Hello"}),
        ("receipt:delivered", {"sequence": 1}),
        ("receipt:read", {"sequence": 1}),
        ("typing:start", {}),
    ],
)
async def test_outsider_event_is_refused(group, outsider, event_name, fields):
    socket = await outsider.connect()

    ack = await socket.call(event_name, {"conversation_id": group["id"], **fields})

    assert ack["error"]["code"] == "not_found"


@pytest.mark.parametrize("path", ["/conversations", "/presence", "/blocks", "/search/messages?q=a"])
async def test_lists_require_sign_in(http, path):
    assert (await http.get(path)).status_code == 401


async def test_list_omits_conversations_of_other_users(group, chat, outsider):
    assert await list_conversations(outsider) == []


async def test_direct_chat_cannot_be_left(chat, ana):
    response = await ana.http.post(f"/conversations/{chat['id']}/leave")

    assert get_error(response) == (409, "group_required")
