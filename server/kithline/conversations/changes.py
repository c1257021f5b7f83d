"""Compares a member's conversations with the versions that a phone has cached."""

import hashlib
from base64 import urlsafe_b64encode
from collections.abc import Iterable

import orjson

from kithline.conversations.encoding import encode_fields
from kithline.messages.rendering import Fields

# A multiple of 3, so that Base64 adds no padding.
VERSION_BYTE_COUNT = 6


def compute_version(content: bytes) -> str:
    """A hash of the whole response item, so that no write has to record what it changed."""
    return urlsafe_b64encode(hashlib.sha256(content).digest()[:VERSION_BYTE_COUNT]).decode()


def find_changes(conversations: Iterable[Fields], cached_versions: Iterable[str]) -> Fields:
    """Return the fields of ConversationChanges."""
    contents = {compute_version(content): content for content in map(encode_fields, conversations)}
    cached = set(cached_versions)
    return {
        "items": [
            {"version": version, "conversation": orjson.Fragment(content)}
            for version, content in contents.items()
            if version not in cached
        ],
        "outdated_versions": sorted(cached - contents.keys()),
    }
