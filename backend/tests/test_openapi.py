import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from app.openapi import serialize_openapi_document
from tests.support.client import SyncClient, create_record
from tests.support.servers import BACKEND_DIRECTORY

OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def server_url(flask_server):
    return flask_server.url


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == serialize_openapi_document()


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_documented_responses(case, server_url):
    client = SyncClient(server_url)
    client.store_records([create_record()])
    checks = [getattr(schemathesis.checks, name) for name in CHECKS]

    case.call_and_validate(base_url=server_url, headers=client.headers, checks=checks)
