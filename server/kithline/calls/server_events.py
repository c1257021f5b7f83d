from kithline.calls.schemas import CallPing, CallPublic, CallSignal
from kithline.realtime.router import EventRouter

server_events = EventRouter()

CALL_RING = server_events.declare("call:ring", CallPublic)
CALL_STATE = server_events.declare("call:state", CallPublic)
CALL_SIGNAL = server_events.declare("call:signal", CallSignal)
CALL_PING = server_events.declare("call:ping", CallPing)
