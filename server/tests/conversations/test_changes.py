import pytest

from kithline.conversations.schemas import MAX_VERSION_COUNT
from tests.support.chats import (
    block_user,
    leave_group,
    list_conversations,
    post_message,
    send_receipt,
    update_preferences,
)
from tests.support.responses import get_error, get_json


async def list_changes(account, versions):
    return get_json(await account.http.post("/conversations/changes", json={"versions": versions}))


async def list_versions(account):
    return [item["version"] for item in (await list_changes(account, []))["items"]]


def get_ids(changes):
    return [item["conversation"]["id"] for item in changes["items"]]


async def test_request_without_versions_returns_the_whole_list(ana, chat, group):
    changes = await list_changes(ana, [])

    assert [item["conversation"] for item in changes["items"]] == await list_conversations(ana)


async def test_unchanged_list_returns_nothing(ana, chat, group):
    changes = await list_changes(ana, await list_versions(ana))

    assert changes == {"items": [], "outdated_versions": []}


async def test_only_the_changed_conversation_is_returned(ana, ben, chat, group):
    versions = await list_versions(ana)
    await post_message(ben, chat)

    assert get_ids(await list_changes(ana, versions)) == [chat["id"]]


async def mute_chat(ana, ben, chat, message):
    await update_preferences(ana, chat, muted=True)


async def block_peer(ana, ben, chat, message):
    await block_user(ana, ben)


async def rename_peer(ana, ben, chat, message):
    get_json(await ben.http.patch("/profile", json={"display_name": "Benjamin"}))


async def read_as_peer(ana, ben, chat, message):
    await send_receipt(await ben.connect(), "receipt:read", message)


@pytest.mark.parametrize("apply_change", [mute_chat, block_peer, rename_peer, read_as_peer])
async def test_change_without_a_new_revision_is_returned(ana, ben, chat, apply_change):
    message = await post_message(ana, chat)
    versions = await list_versions(ana)

    await apply_change(ana, ben, chat, message)

    assert get_ids(await list_changes(ana, versions)) == [chat["id"]]


async def test_version_of_a_left_group_is_outdated(ben, group):
    versions = await list_versions(ben)

    await leave_group(ben, group)

    assert await list_changes(ben, versions) == {"items": [], "outdated_versions": versions}


async def test_largest_request_fits_the_body_limit(ana, chat):
    versions = await list_versions(ana) * MAX_VERSION_COUNT

    assert get_ids(await list_changes(ana, versions)) == []


async def test_too_many_versions_are_refused(ana):
    body = {"versions": ["version"] * (MAX_VERSION_COUNT + 1)}

    response = await ana.http.post("/conversations/changes", json=body)

    assert get_error(response) == (422, "invalid_input")


async def test_response_is_compressed(ana, chat, group):
    response = await ana.http.post("/conversations/changes", json={"versions": []})

    assert response.headers["content-encoding"] == "gzip"
