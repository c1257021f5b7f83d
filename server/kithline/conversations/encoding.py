import orjson
from fastapi import Response

from kithline.messages.rendering import Fields


def encode_fields(fields: Fields) -> bytes:
    """Return the JSON that the response model with these fields would give."""
    # orjson needs the default for asyncpg's subclass of UUID.
    return orjson.dumps(fields, default=str, option=orjson.OPT_UTC_Z)


def create_response(fields: Fields) -> Response:
    return Response(encode_fields(fields), media_type="application/json")
