import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kithline.search.highlights import build_snippet, find_match_ranges
from kithline.search.tokens import is_match


@pytest.mark.parametrize(
    ("text", "query", "highlighted"),
    [
        ("Dinner with Éric", "ERIC", ["Éric"]),
        ("Cafe\u0301 au lait", "café", ["Cafe\u0301"]),
        ("Hauptstraße", "hauptstrasse", ["Hauptstraße"]),
        ("Łódź or İzmir", "izmir lodz", ["Łódź", "İzmir"]),
        ("Привет, Ёлка", "елк", ["Ёлк"]),
        ("مَرْحَبًا بك", "مرحبا", ["مَرْحَبًا"]),
        ("नमस्ते दुनिया", "दुनि", ["दुनि"]),
        ("안녕하세요 여러분", "안녕", ["안녕"]),
        ("明日は東京タワーに行きます", "東京タワーに", ["東京タワーに"]),
        ("我用iPhone拍的", "iphone 拍", ["iPhone拍"]),
        ("พรุ่งนี้ไปกินข้าวกัน", "กินข้าว", ["กินข้าว"]),
        ("ＡＢＣ", "abc", ["ＡＢＣ"]),
        ("Don’t be late!", "don't late?", ["Don’t", "late"]),
        ("Well done ❤️", "❤", ["❤️"]),
        ("plan, planet, airplane", "plan", ["plan", "plan"]),
    ],
)
def test_query_matches_and_is_highlighted(text, query, highlighted):
    assert is_match(text, query)
    assert [text[start:end] for start, end in find_match_ranges(text, query)] == highlighted


@pytest.mark.parametrize(
    ("text", "query"),
    [("airplane", "plane"), ("東京と京都", "東京都"), ("かき", "がき"), ("1000", "100%")],
)
def test_query_does_not_match(text, query):
    assert not is_match(text, query)


@settings(derandomize=True, database=None, deadline=None)
@given(st.text(max_size=50))
def test_every_text_matches_itself(text):
    assert is_match(text, text)


def test_highlights_count_utf16_units():
    _, [highlight] = build_snippet("😀 plan", "plan")

    assert (highlight.start, highlight.end) == (3, 7)


def test_snippet_of_a_long_text_starts_at_a_word_near_the_match():
    snippet, [highlight] = build_snippet("lorem\n" * 100 + "plan " + "ipsum " * 100, "plan")

    assert snippet.startswith("…lorem lorem lorem plan ipsum")
    assert snippet[highlight.start : highlight.end] == "plan"
