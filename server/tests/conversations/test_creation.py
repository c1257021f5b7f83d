import asyncio
from uuid import uuid4

import pytest

from kithline.profiles.models import Profile
from tests.support.chats import create_direct_chat, create_group_chat, list_conversations
from tests.support.responses import get_error, get_json


async def test_opening_direct_chat_again_reuses_it(ana, ben, chat):
    reopened = await create_direct_chat(ben, ana)

    assert reopened["id"] == chat["id"]


async def test_concurrent_requests_for_a_pair_create_one_direct_chat(ana, ben):
    first, second = await asyncio.gather(create_direct_chat(ana, ben), create_direct_chat(ben, ana))

    assert first["id"] == second["id"]
    assert len(await list_conversations(ana)) == 1


async def test_direct_chat_names_its_peer(ben, chat):
    assert chat["peer_id"] == str(ben.id)
    assert [profile["display_name"] for profile in chat["profiles"]] == ["Ben"]


async def test_direct_chat_with_oneself_is_refused(ana):
    body = {"kind": "direct", "member_ids": [str(ana.id)]}

    assert get_error(await ana.http.post("/conversations", json=body)) == (422, "invalid_input")


async def test_direct_chat_with_unknown_user_is_refused(ana):
    body = {"kind": "direct", "member_ids": [str(uuid4())]}

    assert get_error(await ana.http.post("/conversations", json=body)) == (404, "not_found")


async def test_creator_is_the_only_admin(group):
    roles = {member["profile"]["display_name"]: member["role"] for member in group["members"]}

    assert roles == {"Ana": "admin", "Ben": "member", "Cleo": "member"}


async def test_new_group_is_announced_to_its_members(ana, ben, cleo):
    socket = await ben.connect()

    group = await create_group_chat(ana, ben, cleo)

    assert await socket.receive("conversation:changed") == {"conversation_id": group["id"]}


async def test_new_group_starts_with_a_system_line(ana, ben, cleo):
    socket = await ben.connect()

    await create_group_chat(ana, ben, cleo)

    assert (await socket.receive("message:new"))["system_event"]["type"] == "group_created"


async def test_repeated_and_own_ids_do_not_count_toward_group_size(ana, ben):
    body = {"kind": "group", "title": "Us", "member_ids": [str(ben.id), str(ben.id), str(ana.id)]}

    assert get_error(await ana.http.post("/conversations", json=body)) == (422, "group_too_small")


@pytest.mark.parametrize("title", [None, "  ", "x" * 61, "a\x00b"])
async def test_invalid_group_title_is_refused(ana, ben, cleo, title):
    body = {"kind": "group", "title": title, "member_ids": [str(ben.id), str(cleo.id)]}

    response = await ana.http.post("/conversations", json=body)

    assert (response.status_code, response.json()["field"]) == (422, "title")


async def test_group_of_256_takes_no_further_member(ana, ben, session, clock):
    profiles = [
        Profile(email=f"{index}@example.com", created_at=clock.now()) for index in range(255)
    ]
    session.add_all(profiles)
    await session.commit()
    group = await create_group_chat(ana, *profiles)

    response = await ana.http.post(
        f"/conversations/{group['id']}/members", json={"member_ids": [str(ben.id)]}
    )

    assert get_error(response) == (409, "group_full")


async def post_group(creator, members, client_id):
    member_ids = [str(member.id) for member in members]
    body = {"kind": "group", "title": "Hiking", "member_ids": member_ids, "client_id": client_id}
    return get_json(await creator.http.post("/conversations", json=body))


async def test_concurrent_group_requests_with_one_client_id_create_one_group(ana, ben, cleo):
    client_id = str(uuid4())

    groups = await asyncio.gather(*(post_group(ana, [ben, cleo], client_id) for _ in range(3)))

    assert len({group["id"] for group in groups}) == 1


async def test_another_users_client_id_creates_a_separate_group(ana, ben, cleo):
    client_id = str(uuid4())
    first = await post_group(ana, [ben, cleo], client_id)

    second = await post_group(ben, [ana, cleo], client_id)

    assert second["id"] != first["id"]
