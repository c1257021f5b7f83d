import asyncio

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.fuzzing.generation import OPENAPI_DOCUMENT, generate_cases, insert_real_ids

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]
# After one of these, the other operations of its tag would get only a 401 or a 404.
FINAL_OPERATIONS = ["delete_account", "log_out", "leave_group", "leave_call"]


def list_operations_by_tag():
    operations_by_tag = {}
    for path, methods in OPENAPI_DOCUMENT["paths"].items():
        for method, definition in methods.items():
            rank = (definition["operationId"] in FINAL_OPERATIONS, method == "delete", path, method)
            operations_by_tag.setdefault(definition["tags"][0], []).append(rank)
    return {
        tag: [SCHEMA[path][method] for _, _, path, method in sorted(ranks)]
        for tag, ranks in operations_by_tag.items()
    }


OPERATIONS_BY_TAG = list_operations_by_tag()


@pytest.mark.usefixtures("auth")
@pytest.mark.parametrize("tag", OPERATIONS_BY_TAG)
async def test_generated_requests_get_documented_responses(tag, base_url, ana, real_ids):
    headers = {"Authorization": f"Bearer {ana.access_token}"}
    cases = [case for operation in OPERATIONS_BY_TAG[tag] for case in generate_cases(operation)]

    for case in cases:
        case.path_parameters = insert_real_ids(case.path_parameters, real_ids)
        case.query = insert_real_ids(case.query, real_ids)
        case.body = insert_real_ids(case.body, real_ids)
        # Schemathesis's client blocks, and the server runs in this event loop.
        await asyncio.to_thread(case.call_and_validate, base_url, headers=headers, checks=CHECKS)
