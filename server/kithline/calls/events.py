from kithline.calls.schemas import CallPing, CallPublic, CallSignal
from kithline.realtime.router import EventRouter

events = EventRouter()

CALL_RING = events.declare("call:ring", CallPublic)
CALL_STATE = events.declare("call:state", CallPublic)
CALL_SIGNAL = events.declare("call:signal", CallSignal)
CALL_PING = events.declare("call:ping", CallPing)
