from kithline.auth.codes import delete_expired_codes
from kithline.auth.events import events
from kithline.auth.router import router
from kithline.domain import Domain
from kithline.jobs import Job

domain = Domain(
    routers=[router], events=[events], jobs=[Job(delete_expired_codes, interval_seconds=600)]
)
