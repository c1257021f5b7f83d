from kithline.profiles.schemas import ProfilePublic
from kithline.realtime.router import EventRouter

events = EventRouter()

PROFILE_UPDATED = events.declare("profile:updated", ProfilePublic)
