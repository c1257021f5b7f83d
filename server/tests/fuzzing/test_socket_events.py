import schemathesis

from tests.fuzzing.generation import OPENAPI_DOCUMENT, generate_cases, insert_real_ids

COMPONENTS = OPENAPI_DOCUMENT["components"]
PAYLOAD_SCHEMAS = COMPONENTS["schemas"]["ClientEvents"]["properties"]
# Values that JSON can carry and that Schemathesis does not generate.
UNUSUAL_VALUES = [None, "\ud800", "\x00", 2**64, -1, 1e308, True, [], {}, b"\xff"]


def generate_payloads(payload_schema, real_ids):
    """Present the event to Schemathesis as an operation with a request body."""
    request_body = {"required": True, "content": {"application/json": {"schema": payload_schema}}}
    paths = {"/event": {"post": {"requestBody": request_body, "responses": {}}}}
    schema = schemathesis.openapi.from_dict({**OPENAPI_DOCUMENT, "paths": paths})
    bodies = [
        insert_real_ids(case.body, real_ids) for case in generate_cases(schema["/event"]["post"])
    ]
    valid_body = bodies[0]
    mutations = [{**valid_body, name: value} for name in valid_body for value in UNUSUAL_VALUES]
    return [*bodies, *mutations, *UNUSUAL_VALUES]


async def test_generated_payloads_are_acknowledged_without_a_server_error(ana, real_ids):
    payloads_by_event = {
        name: generate_payloads(schema, real_ids) for name, schema in PAYLOAD_SCHEMAS.items()
    }
    server_errors = []

    for name, payloads in payloads_by_event.items():
        socket = await ana.connect()
        for payload in payloads:
            error = (await socket.call(name, payload)).get("error")
            if error and error["status"] >= 500:
                server_errors.append((name, payload))

    assert server_errors == []
