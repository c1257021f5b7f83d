from kithline.blocks.router import router as block_router
from kithline.conversations.erasure import erase_memberships
from kithline.conversations.events import events
from kithline.conversations.router import router
from kithline.domain import Domain
from kithline.jobs import Job
from kithline.presence.events import events as presence_events
from kithline.presence.handlers import handlers as presence_handlers
from kithline.presence.router import router as presence_router
from kithline.presence.service import HEARTBEAT_INTERVAL, expire_heartbeats, renew_heartbeats

domain = Domain(
    routers=[router, block_router, presence_router],
    events=[events, presence_events, presence_handlers],
    jobs=[
        Job(renew_heartbeats, interval_seconds=HEARTBEAT_INTERVAL.total_seconds()),
        Job(expire_heartbeats, interval_seconds=HEARTBEAT_INTERVAL.total_seconds()),
    ],
    erase_user_data=erase_memberships,
)
