from kithline.calls.events import events
from kithline.calls.handlers import handlers
from kithline.calls.router import router
from kithline.calls.sweep import sweep_calls
from kithline.domain import Domain
from kithline.jobs import Job

domain = Domain(
    routers=[router], events=[handlers, events], jobs=[Job(sweep_calls, interval_seconds=0.5)]
)
