from kithline.domain import Domain
from kithline.jobs import Job
from kithline.rate_limits.jobs import delete_expired_rate_limits

domain = Domain(jobs=[Job(delete_expired_rate_limits, interval_seconds=600)])
