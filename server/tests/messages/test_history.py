import pytest

from tests.support.chats import (
    delete_message,
    edit_message,
    get_message_page,
    leave_group,
    post_message,
    set_reaction,
)
from tests.support.responses import get_error


@pytest.fixture
async def messages(ana, chat):
    """Five messages with one timestamp."""
    return [await post_message(ana, chat, str(sequence)) for sequence in range(1, 6)]


def get_sequences(page):
    return [message["sequence"] for message in page["items"]]


async def test_messages_with_one_timestamp_page_without_overlap(ben, chat, messages):
    pages = [await get_message_page(ben, chat, limit=2)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(await get_message_page(ben, chat, limit=2, before=cursor))

    assert [get_sequences(page) for page in pages] == [[5, 4], [3, 2], [1]]


@pytest.mark.parametrize(
    ("query", "sequences", "has_older", "has_newer"),
    [
        ({}, [5, 4, 3], True, False),
        ({"before": 4}, [3, 2, 1], False, True),
        ({"after": 1}, [2, 3, 4], True, True),
        ({"after": 0}, [1, 2, 3], False, True),
        ({"around": 3}, [4, 3, 2], True, True),
        ({"around": 5}, [5, 4, 3], True, False),
        ({"around": 1}, [2, 1], False, True),
    ],
)
async def test_page_reports_its_bounds(ben, chat, messages, query, sequences, has_older, has_newer):
    page = await get_message_page(ben, chat, limit=3, **query)

    assert get_sequences(page) == sequences
    assert (page["has_older"], page["has_newer"]) == (has_older, has_newer)


async def test_catch_up_returns_changes_in_revision_order(ana, ben, chat, messages):
    await delete_message(ana, messages[3])
    await edit_message(ana, messages[0], "Edited")
    await set_reaction(ben, messages[1], "👍")

    page = await get_message_page(ben, chat, changed_after=5)

    assert get_sequences(page) == [4, 1, 2]
    assert (page["revision"], page["next_cursor"]) == (8, None)


async def test_truncated_catch_up_claims_only_its_last_revision(ben, chat, messages):
    page = await get_message_page(ben, chat, changed_after=0, limit=2)

    assert (page["revision"], page["next_cursor"]) == (2, 2)


async def test_page_names_a_sender_who_has_left(ana, ben, group):
    await post_message(ben, group)
    await leave_group(ben, group)

    page = await get_message_page(ana, group)

    assert {profile["display_name"] for profile in page["profiles"]} == {"Ana", "Ben"}


@pytest.mark.parametrize("query", ["before=-1", f"after={2**31}", "limit=201", "before=2&after=1"])
async def test_invalid_query_is_refused(ana, chat, query):
    response = await ana.http.get(f"/conversations/{chat['id']}/messages?{query}")

    assert get_error(response) == (422, "invalid_input")
