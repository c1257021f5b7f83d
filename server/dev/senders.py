"""Stand-ins that keep mail and pushes in memory, for the terminal and the preview."""

import re
import time
from collections import deque
from collections.abc import Sequence
from dataclasses import asdict
from itertools import count
from typing import Any

from kithline.mail.sender import Mail
from kithline.push.sender import Push

MAX_KEPT_ITEMS = 5000


class DevMailSender:
    def __init__(self, *, is_quiet: bool) -> None:
        self._is_quiet = is_quiet
        self._ids = count(1)
        self._mails: deque[dict[str, Any]] = deque(maxlen=MAX_KEPT_ITEMS)

    async def send(self, mail: Mail) -> None:
        code = re.findall(r"\d{6}", mail.body)[0]
        self._mails.appendleft({"id": next(self._ids), "email": mail.recipient, "code": code})
        if not self._is_quiet:
            print(f"Sign-in code for {mail.recipient}: {code}", flush=True)

    def list_mails(self, email: str | None) -> list[dict[str, Any]]:
        """Newest first."""
        return [mail for mail in self._mails if email in (None, mail["email"])]


class DevPushSender:
    def __init__(self) -> None:
        # The preview keeps its cursor when the server restarts, so ids must keep growing.
        self._ids = count(time.time_ns() // 1_000_000)
        self._pushes: deque[dict[str, Any]] = deque(maxlen=MAX_KEPT_ITEMS)

    async def send(self, pushes: Sequence[Push]) -> set[str]:
        self._pushes.extend({"id": next(self._ids), **asdict(push)} for push in pushes)
        return set()

    async def close(self) -> None:
        pass

    def list_pushes(self, token: str, *, after_id: int) -> list[dict[str, Any]]:
        """Oldest first."""
        return [push for push in self._pushes if push["token"] == token and push["id"] > after_id]
