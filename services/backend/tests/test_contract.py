import json

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.client import generate_token
from dev.database import PROJECT_DIRECTORY
from dev.export_openapi import build_openapi_document
from tests.support import assert_error

OPENAPI_PATH = PROJECT_DIRECTORY.parent.parent / "packages" / "contracts" / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
# The examples of one operation share its function-scoped install on purpose.
bounded_run = settings(
    max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)


def send_case(case, server, token):
    return case.call_and_validate(
        base_url=str(server.http.base_url),
        headers={"Authorization": f"Bearer {token}"},
        checks=CHECKS,
    )


def test_exported_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document(), (
        "packages/contracts/openapi.json is stale: run `npm run generate:api`."
    )


@schema.parametrize()
@seed(1)
@bounded_run
def test_generated_request_of_a_new_install_gets_a_declared_response(case, server):
    send_case(case, server, generate_token())


@schema.include(path_regex="^/(photos|installs)").parametrize()
@seed(1)
@bounded_run
def test_generated_request_for_a_stored_photo_gets_a_declared_response(
    case, server, client, stored_photo_id, jpeg
):
    # Generated ids and bytes never match a stored photo or form a JPEG.
    ids = {"installId": str(client.install_id), "photoId": str(stored_photo_id)}
    case.path_parameters = {name: ids[name] for name in case.path_parameters}
    if isinstance(case.body, dict) and "file" in case.body:
        case.body["file"] = jpeg

    send_case(case, server, client.token)


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [("GET", "/unknown", 404, "not_found"), ("POST", "/health", 405, "method_not_allowed")],
)
def test_routing_error_has_a_code(server, method, path, status_code, code):
    assert_error(server.http.request(method, path), status_code, code)
