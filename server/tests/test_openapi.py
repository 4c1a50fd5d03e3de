import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tearsheet.changes.record_schemas import RECORD_SCHEMAS
from tests.support.device import ASSET_REF, Device, build_create, build_delete
from tests.support.processes import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def client(module_deployment):
    client = module_deployment.start_server()
    device = Device(client)
    device.upload()
    device.push(*(build_create(entity, "id") for entity in RECORD_SCHEMAS))
    device.push(build_create("capture", "old", assetRef=ASSET_REF), build_delete("capture", "old"))
    return client


def test_openapi_file_is_current(application):
    generated = json.loads(application.run_command("openapi", "print").output)
    message = "Run `flask --app tearsheet openapi write openapi.json` in server/."
    assert json.loads(OPENAPI_PATH.read_text()) == generated, message


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_requests_get_documented_responses(case, device):
    headers = {"Authorization": f"Bearer {device.token}"}
    case.call_and_validate(base_url=str(device.client.base_url), headers=headers, checks=CHECKS)
