"""Builds tsvector and tsquery literals.

Each lexeme starts with part of its conversation's id. A search therefore reads the index entries
of the user's own conversations only, however common the word is on the whole server.
"""

from collections.abc import Iterable
from uuid import UUID

from kithline.search.tokens import extract_index_tokens

SCOPE_LENGTH = 10


def _quote_lexemes(conversation_id: UUID, tokens: Iterable[str]) -> list[str]:
    scope = conversation_id.hex[-SCOPE_LENGTH:]
    escaped_tokens = (token.replace("\\", "\\\\").replace("'", "''") for token in tokens)
    return [f"'{scope}{token}'" for token in escaped_tokens]


def build_search_vector(conversation_id: UUID, text: str) -> str:
    return " ".join(_quote_lexemes(conversation_id, extract_index_tokens(text)))


def build_search_query(conversation_id: UUID, prefixes: Iterable[str]) -> str:
    return " & ".join(f"{lexeme}:*" for lexeme in _quote_lexemes(conversation_id, prefixes))
