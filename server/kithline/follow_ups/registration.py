from kithline.domain import Domain
from kithline.follow_ups.jobs import send_due_follow_ups
from kithline.follow_ups.router import router
from kithline.jobs import Job

domain = Domain(routers=[router], jobs=[Job(send_due_follow_ups, interval_seconds=2)])
