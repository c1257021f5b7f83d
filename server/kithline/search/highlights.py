"""Locates a query in a message and cuts the excerpt that a search result shows."""

from kithline.search.schemas import Highlight
from kithline.search.tokens import TOKEN_PATTERN, normalize_character, normalize_text

LEADING_CONTEXT_LENGTH = 24
SNIPPET_LENGTH = 160
ELLIPSIS = "\u2026"

Range = tuple[int, int]


def _find_normalized_ranges(normalized_text: str, query: str) -> list[Range]:
    terms = {match[0] for match in TOKEN_PATTERN.finditer(normalize_text(query))}
    ranges: list[Range] = []
    for match in TOKEN_PATTERN.finditer(normalized_text):
        starts = range(*match.span()) if match.lastgroup == "unspaced" else [match.start()]
        ranges += [
            (start, start + len(term))
            for start in starts
            for term in terms
            if normalized_text.startswith(term, start)
        ]
    return sorted(ranges)


def find_match_ranges(text: str, query: str) -> list[Range]:
    """Return the sorted, disjoint code point ranges of text that match query."""
    parts = [normalize_character(character) for character in text]
    source_indexes = [index for index, part in enumerate(parts) for _ in part]
    ranges: list[Range] = []
    for normalized_start, normalized_end in _find_normalized_ranges("".join(parts), query):
        start, end = source_indexes[normalized_start], source_indexes[normalized_end - 1] + 1
        # A combining accent normalizes to nothing but belongs to the letter before it.
        while end < len(text) and not parts[end]:
            end += 1
        if ranges and start <= ranges[-1][1]:
            ranges[-1] = (ranges[-1][0], max(end, ranges[-1][1]))
        else:
            ranges.append((start, end))
    return ranges


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def _find_snippet_start(text: str, match_start: int) -> int:
    earliest_start = match_start - LEADING_CONTEXT_LENGTH
    if earliest_start <= 0:
        return 0
    space_index = text.find(" ", earliest_start, match_start)
    return earliest_start if space_index == -1 else space_index + 1


def build_snippet(text: str, query: str) -> tuple[str, list[Highlight]]:
    """Return one line of text that starts near the first match, and the matches within it."""
    line = " ".join(text.split())
    ranges = find_match_ranges(line, query)
    start = _find_snippet_start(line, ranges[0][0]) if ranges else 0
    end = start + SNIPPET_LENGTH
    prefix = ELLIPSIS if start > 0 else ""
    suffix = ELLIPSIS if end < len(line) else ""
    highlights = [
        Highlight(
            start=_count_utf16_units(prefix + line[start:match_start]),
            end=_count_utf16_units(prefix + line[start : min(match_end, end)]),
        )
        for match_start, match_end in ranges
        if match_start < end
    ]
    return prefix + line[start:end] + suffix, highlights
