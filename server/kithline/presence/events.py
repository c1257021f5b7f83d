from kithline.presence.schemas import PresencePublic, TypingPublic
from kithline.realtime.router import EventRouter

events = EventRouter()

PRESENCE = events.declare("presence", PresencePublic)
TYPING = events.declare("typing", TypingPublic)
