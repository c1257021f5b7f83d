import json
import os
from uuid import UUID

from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode

from dev.database import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))


def generate_cases(operation):
    """Return Schemathesis's valid and invalid requests for `operation`, the same on each run."""
    cases = []
    for mode in GenerationMode:

        @settings(
            max_examples=EXAMPLE_COUNT,
            derandomize=True,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @given(operation.as_strategy(generation_mode=mode))
        def collect_case(case):
            cases.append(case)

        try:
            collect_case()
        except Unsatisfiable:
            # An operation without input has no invalid request.
            assert mode is GenerationMode.NEGATIVE
    return cases


def is_uuid(value):
    try:
        return bool(UUID(value))
    except (AttributeError, TypeError, ValueError):
        return False


def insert_real_ids(fields, real_ids):
    """A random id gets a 404 before it reaches the rules, so valid ones become existing ones."""
    if not isinstance(fields, dict):
        return fields
    return {
        name: real_ids.get(name, value) if is_uuid(value) else value
        for name, value in fields.items()
    }
