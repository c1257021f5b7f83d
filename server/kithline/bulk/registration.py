from kithline.bulk.router import router
from kithline.domain import Domain

domain = Domain(routers=[router])
