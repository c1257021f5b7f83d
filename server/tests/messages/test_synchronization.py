import asyncio
import random

import pytest

from tests.support.chats import (
    build_message,
    create_direct_chat,
    create_group_chat,
    get_message_page,
    post_message,
)

ACTION_COUNT = 40


async def perform_random_action(generator, accounts, conversation, messages):
    """Refusals are part of the workload: a refused action must change nothing."""
    account, other = generator.sample(accounts, 2)
    url = f"/messages/{generator.choice(messages)['id']}"
    members_url = f"/conversations/{conversation['id']}/members"
    reply_to_id = generator.choice(messages)["id"]
    method, path, body = generator.choice(
        [
            ("POST", "/messages", build_message(conversation)),
            ("POST", "/messages", build_message(conversation, reply_to_id=reply_to_id)),
            ("PATCH", url, {"body": str(generator.random())}),
            ("DELETE", url, None),
            ("PUT", f"{url}/reaction", {"emoji": generator.choice("👍🎉")}),
            ("DELETE", f"{url}/reaction", None),
            ("POST", members_url, {"member_ids": [str(other.id)]}),
            (generator.choice(["PUT", "DELETE", "DELETE"]), f"/blocks/{other.id}", None),
        ]
    )
    response = await account.http.request(method, path, json=body)
    assert not response.is_server_error
    if path == "/messages" and response.is_success:
        messages.append(response.json())


def merge_by_revision(messages):
    return {
        message["id"]: message for message in sorted(messages, key=lambda item: item["revision"])
    }


@pytest.mark.parametrize("kind", ["direct", "group"])
@pytest.mark.parametrize("seed", range(3))
async def test_cached_page_plus_catch_up_equals_a_fresh_page(ana, ben, cleo, outsider, kind, seed):
    generator = random.Random(seed)
    is_direct = kind == "direct"
    conversation = await (
        create_direct_chat(ana, ben) if is_direct else create_group_chat(ana, ben, cleo)
    )
    accounts = [ana, ben] if is_direct else [ana, ben, outsider]
    messages = [await post_message(ana, conversation)]
    page = await get_message_page(ben, conversation)
    cached = page["items"]

    for _ in range(ACTION_COUNT):
        await perform_random_action(generator, accounts, conversation, messages)
        page = await get_message_page(ben, conversation, changed_after=page["revision"])
        cached += page["items"]

    fresh = await get_message_page(ben, conversation, limit=200)
    assert merge_by_revision(cached) == merge_by_revision(fresh["items"])


@pytest.mark.parametrize("seed", range(3))
async def test_merged_events_of_concurrent_changes_equal_a_fresh_page(
    ana, ben, cleo, outsider, seed
):
    generator = random.Random(seed)
    socket = await cleo.connect()
    group = await create_group_chat(ana, ben, cleo)
    messages = [await post_message(ana, group)]

    for _ in range(ACTION_COUNT // 4):
        await asyncio.gather(
            *(
                perform_random_action(generator, [ana, ben, outsider], group, messages)
                for _ in range(4)
            )
        )

    events = await socket.drain("message:new") + await socket.drain("message:update")
    fresh = await get_message_page(cleo, group, limit=200)
    assert merge_by_revision(events) == merge_by_revision(fresh["items"])
    assert sorted(event["revision"] for event in events) == list(range(1, fresh["revision"] + 1))
