import hashlib

import pytest

from tests.support.client import SyncClient, create_record, get_error
from tests.support.servers import run_flask_server

PAYLOAD = "SecretPayloadMarker0"
FORWARDED_ADDRESS = "192.0.2.77"


@pytest.fixture(scope="module")
def server(database_url):
    with run_flask_server(database_url, TRUSTED_PROXY_COUNT="1") as proxied_server:
        yield proxied_server


@pytest.fixture
def client(server):
    return SyncClient(server.url, headers={"X-Forwarded-For": FORWARDED_ADDRESS})


def find_logged_secrets(server, client):
    log = server.log_path.read_text().replace(f"Listening at: {server.url}", "")
    return [secret for secret in (client.token, PAYLOAD, FORWARDED_ADDRESS, "127.0.0.1") if secret in log]


def test_accepted_and_rejected_requests_log_no_secret(server, client):
    client.store_records([create_record(payload=PAYLOAD)])
    client.push_records([create_record(payload=PAYLOAD, type="")])
    client.push_body(PAYLOAD)
    client.load_all_records()

    assert find_logged_secrets(server, client) == []


def test_invalid_http_is_logged_without_secrets(server, client):
    client.send_request("GET", "/sync/pull", {f"Invalid Name {client.token}": "1"})

    assert "Invalid HTTP request" in server.log_path.read_text()
    assert find_logged_secrets(server, client) == []


def test_database_error_is_logged_without_secrets(server, client, database):
    database.execute("ALTER TABLE records ADD CONSTRAINT reject_all CHECK (false) NOT VALID")
    try:
        response = client.push_records([create_record(payload=PAYLOAD)])
    finally:
        database.execute("ALTER TABLE records DROP CONSTRAINT reject_all")

    assert get_error(response) == (500, "internal-error")
    assert "CheckViolation" in server.log_path.read_text()
    assert find_logged_secrets(server, client) == []


def test_database_holds_the_token_hash_but_no_token_or_address(client, database):
    client.store_records([])

    rows = database.execute("SELECT t::text FROM data_sets t UNION ALL SELECT t::text FROM rate_limit_windows t")
    dump = "\n".join(row for (row,) in rows)

    assert hashlib.sha256(bytes.fromhex(client.token)).hexdigest() in dump
    for secret in (client.token, FORWARDED_ADDRESS):
        assert secret not in dump
        assert secret.encode().hex() not in dump


def test_deletion_removes_the_rows(client, database):
    client.store_records([create_record(type="deletionMarker")])

    client.delete_records()

    assert database.execute("SELECT FROM records WHERE type = 'deletionMarker'").fetchall() == []
