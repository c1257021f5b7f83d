from kithline.calls.events import events
from kithline.calls.router import router
from kithline.calls.server_events import server_events
from kithline.calls.sweep import sweep_calls
from kithline.domain import Domain
from kithline.jobs import Job

domain = Domain(
    routers=[router], events=[events, server_events], jobs=[Job(sweep_calls, interval_seconds=0.5)]
)
