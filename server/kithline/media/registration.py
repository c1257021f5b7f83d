from kithline.domain import Domain
from kithline.jobs import Job
from kithline.media.jobs import delete_scheduled_media
from kithline.media.router import router

domain = Domain(routers=[router], jobs=[Job(delete_scheduled_media, interval_seconds=5)])
