import orjson
from engineio import json
from pydantic import BaseModel
from socketio.packet import Packet


def encode_model(model: BaseModel) -> orjson.Fragment:
    return orjson.Fragment(model.model_dump_json())


class ModelJson:
    """The `dumps` and `loads` that python-socketio expects of a JSON module."""

    # Unlike orjson, this parser accepts lone surrogates, so validation can name the field.
    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_: object) -> str:
        return orjson.dumps(value, default=encode_model).decode()


class ModelPacket(Packet):  # type: ignore[misc]
    """Encodes pydantic models directly, and only when the packet is really sent."""

    json = ModelJson
    # No event carries bytes, and the default searches every payload for them.
    uses_binary_events = False
