from kithline.auth.events import events
from kithline.domain import Domain

domain = Domain(events=[events])
