from kithline.domain import Domain
from kithline.profiles.events import events
from kithline.profiles.router import router

domain = Domain(routers=[router], events=[events])
