import pytest

from kithline.search import matching
from tests.support.chats import (
    add_member,
    block_user,
    delete_message,
    edit_message,
    post_message,
    post_photo,
    search_bodies,
)
from tests.support.responses import get_error, get_json

BODIES = [
    "Dinner with Éric on Straße 5",
    "明日は東京タワーに行きます",
    "100% sure",
    "rename it to snake_case",
    "it's <b>bold</b> in C:\\temp",
]


@pytest.mark.parametrize(
    ("query", "expected_indexes"),
    [
        ("ERIC din", [0]),
        ("eric bold", []),
        ("東京タワー", [1]),
        ("%", [2]),
        ("_", [3]),
        ("'", [4]),
        ("<b>", [4]),
        ("\\", [4]),
        ("a:* | !(", []),
        (" ", []),
    ],
)
async def test_query_is_matched_as_text(ana, ben, chat, query, expected_indexes):
    for body in BODIES:
        await post_message(ana, chat, body)

    assert await search_bodies(ben, query) == [BODIES[index] for index in expected_indexes]


async def test_result_highlights_the_match(ana, ben, chat):
    await post_message(ana, chat, "Dinner with Éric")

    page = get_json(await ben.http.get("/search/messages?q=eri"))

    assert page["items"][0]["highlights"] == [{"start": 12, "end": 15}]


async def test_results_include_the_profile_of_the_sender(ana, ben, chat):
    await post_message(ana, chat, "Dinner")

    page = get_json(await ben.http.get("/search/messages?q=dinner"))

    assert [profile["display_name"] for profile in page["profiles"]] == ["Ana"]


async def test_results_page_from_newest_to_oldest(ana, chat, group, clock):
    for index, conversation in enumerate([chat, group, chat]):
        clock.advance(seconds=1)
        await post_message(ana, conversation, f"Plan {index}")

    first_page = get_json(await ana.http.get("/search/messages?q=plan&limit=2"))

    assert [item["snippet"] for item in first_page["items"]] == ["Plan 2", "Plan 1"]
    assert await search_bodies(ana, "plan", cursor=first_page["next_cursor"]) == ["Plan 0"]


async def test_common_word_gives_the_newest_visible_matches(
    ana, ben, chat, group, clock, monkeypatch
):
    monkeypatch.setattr(matching, "SAMPLE_SIZE", 4)
    await block_user(ana, ben)
    for index in range(12):
        clock.advance(seconds=1)
        await post_message(
            ben, group if index < 10 else chat, "Other" if index % 3 else f"Plan {index}"
        )
        await post_message(ben, chat, "Plan withheld")

    assert await search_bodies(ana, "plan", limit=2) == ["Plan 9", "Plan 6"]
    assert await search_bodies(ben, "plan", limit=2) == ["Plan withheld"] * 2


async def test_search_can_be_limited_to_one_chat(ana, chat, group):
    await post_message(ana, chat, "Plan A")
    await post_message(ana, group, "Plan B")

    assert await search_bodies(ana, "plan", conversation_id=group["id"]) == ["Plan B"]


async def test_outsider_finds_nothing(ana, chat, outsider):
    await post_message(ana, chat, "Plan")

    assert await search_bodies(outsider, "plan") == []


async def test_outsider_cannot_search_a_chat(chat, outsider):
    response = await outsider.http.get(f"/search/messages?q=a&conversation_id={chat['id']}")

    assert get_error(response) == (404, "not_found")


async def test_later_member_does_not_find_earlier_messages(ana, group, outsider):
    await post_message(ana, group, "Plan")
    await add_member(ana, group, outsider)

    assert await search_bodies(outsider, "plan") == []


async def test_deleted_message_is_not_found(ana, chat):
    await delete_message(ana, await post_message(ana, chat, "Plan"))

    assert await search_bodies(ana, "plan") == []


async def test_edited_message_is_found_by_its_new_text_only(ana, chat):
    await edit_message(ana, await post_message(ana, chat, "Monday"), "Tuesday")

    assert await search_bodies(ana, "monday") == []
    assert await search_bodies(ana, "tuesday") == ["Tuesday"]


async def test_caption_is_found(ana, chat):
    await post_photo(ana, chat, "Sunset")

    assert await search_bodies(ana, "sun") == ["Sunset"]
