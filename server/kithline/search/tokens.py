"""Splits text into the normalized tokens that the search index stores."""

import re
import unicodedata
from functools import lru_cache

MAX_WORD_LENGTH = 32
NGRAM_LENGTH = 4

# Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han do not separate words with spaces.
_UNSPACED = (
    r"\u0e00-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\U00020000-\U0003ffff"
)
# \w excludes the vowel signs of Indic scripts, which belong to their word.
_INDIC = r"\u0900-\u0963\u0966-\u0dff"
_SENTENCE_PUNCTUATION = r".,:;!?()\"\-\u00a1\u00bf\u060c\u061f\u0964\u2010-\u201f\u3001\u3002"
TOKEN_PATTERN = re.compile(
    rf"(?P<unspaced>[{_UNSPACED}]+)"
    rf"|(?P<word>(?:[^\W_{_UNSPACED}]+|[{_INDIC}]+)+)"
    rf"|(?P<symbol>[^\s{_SENTENCE_PUNCTUATION}])"
)

# Letters that Unicode does not decompose into a base letter and an accent.
_REPLACEMENTS = {
    "\u00e6": "ae",
    "\u00f8": "o",
    "\u0111": "d",
    "\u0131": "i",
    "\u0142": "l",
    "\u0153": "oe",
    "\u2019": "'",
}
# Unlike accents, the voicing marks distinguish one kana from another.
_KANA_VOICING_MARKS = "\u3099\u309a"
_VARIATION_SELECTORS = "\ufe0e\ufe0f"


def _is_ignored(character: str) -> bool:
    if unicodedata.combining(character):
        return character not in _KANA_VOICING_MARKS
    return character in _VARIATION_SELECTORS or unicodedata.category(character) == "Cf"


@lru_cache(maxsize=8192)
def normalize_character(character: str) -> str:
    """Remove case and accents. The result may be empty or longer than one character."""
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    return "".join(_REPLACEMENTS.get(part, part) for part in decomposed if not _is_ignored(part))


def normalize_text(text: str) -> str:
    return text.lower() if text.isascii() else "".join(map(normalize_character, text))


def extract_index_tokens(text: str) -> set[str]:
    """Return the words, the symbols, and an n-gram per position of unspaced text."""
    tokens: set[str] = set()
    for match in TOKEN_PATTERN.finditer(normalize_text(text)):
        token = match[0]
        if match.lastgroup == "unspaced":
            tokens.update(token[start : start + NGRAM_LENGTH] for start in range(len(token)))
        else:
            tokens.add(token[:MAX_WORD_LENGTH])
    return tokens


def extract_query_prefixes(query: str) -> set[str]:
    """Return the prefixes that a matching text must all have among its index tokens."""
    prefixes: set[str] = set()
    for match in TOKEN_PATTERN.finditer(normalize_text(query)):
        token = match[0]
        if match.lastgroup == "unspaced":
            ngram_count = max(1, len(token) - NGRAM_LENGTH + 1)
            prefixes.update(token[start : start + NGRAM_LENGTH] for start in range(ngram_count))
        else:
            prefixes.add(token[:MAX_WORD_LENGTH])
    return prefixes


def is_match(text: str, query: str) -> bool:
    """Apply the search index's rule to a text that the index does not hold."""
    tokens = extract_index_tokens(text)
    prefixes = extract_query_prefixes(query)
    return all(any(token.startswith(prefix) for token in tokens) for prefix in prefixes)
