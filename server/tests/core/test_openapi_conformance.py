"""Sends generated valid and invalid requests for every operation of the OpenAPI file."""

import asyncio
import json

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from duskway.settings import SERVER_DIRECTORY
from tests.support.factories import insert_location

EXAMPLE_COUNT = 25
REQUEST_TIMEOUT_SECONDS = 60
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(json.loads((SERVER_DIRECTORY / "openapi.json").read_text()))
OPERATIONS = [result.ok() for result in schema.get_all_operations()]
# An operation without input has no invalid request.
CASES = [
    pytest.param(operation, mode, id=f"{operation.label} {mode.value}")
    for operation in OPERATIONS
    for mode in GenerationMode
    if mode is GenerationMode.POSITIVE or operation.body or list(operation.iter_parameters())
]


@pytest.fixture
async def subscriber(device_client, session):
    """The headers and alias id of an entitled device, so that requests reach the handlers."""
    await insert_location(session)
    await session.commit()
    await device_client.post("/entitlement", json={"store": "app_store", "receipt": "dev:fuzz"})
    alias = {"destination": "me@inbox.example.org", "label": "Shops"}
    response = await device_client.post("/aliases", json=alias)
    headers = {name: device_client.headers[name] for name in ("X-Device-Id", "Authorization")}
    return headers, response.json()["id"]


@pytest.mark.parametrize(("operation", "mode"), CASES)
async def test_responses_conform_to_the_openapi_file(live_server_url, subscriber, operation, mode):
    headers, alias_id = subscriber

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def send_cases(case):
        if operation.label == "PATCH /aliases/{id}":
            case.path_parameters["id"] = alias_id
        if operation.label == "POST /credential" and isinstance(case.body, dict):
            case.body["deviceId"] = headers["X-Device-Id"]
        case.call_and_validate(
            base_url=live_server_url,
            headers=headers if "security" in operation.definition.raw else None,
            checks=CHECKS,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    # The server runs on this event loop, and Schemathesis blocks.
    await asyncio.to_thread(send_cases)
