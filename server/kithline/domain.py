from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.context import Context
from kithline.jobs import Job
from kithline.push.dispatcher import BadgeCounter
from kithline.realtime.router import EventRouter

UserDataEraser = Callable[[Context, AsyncSession, UUID], Awaitable[None]]


@dataclass(frozen=True, kw_only=True)
class Domain:
    """What one package contributes to the application.

    `erase_user_data` runs inside the account deletion's transaction, before the profile row is
    deleted. It must not commit, and emits its events with `run_after_commit`.
    """

    routers: Sequence[APIRouter] = ()
    events: Sequence[EventRouter] = ()
    jobs: Sequence[Job] = ()
    erase_user_data: UserDataEraser | None = None
    count_badges: BadgeCounter | None = None
