from kithline.auth.codes import delete_expired_codes
from kithline.auth.handlers import handlers
from kithline.auth.router import router
from kithline.domain import Domain
from kithline.jobs import Job

domain = Domain(
    routers=[router], events=[handlers], jobs=[Job(delete_expired_codes, interval_seconds=600)]
)
