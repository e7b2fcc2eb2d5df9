import secrets

import pytest

from tests.support.client import SyncClient
from tests.support.servers import run_flask_server

ENVIRONMENT = {"TRUSTED_PROXY_COUNT": "1", "ADDRESS_REQUESTS_PER_MINUTE": "1", "RATE_LIMIT_SECRET": secrets.token_hex()}


@pytest.fixture(scope="module")
def proxied_server(database_url):
    with run_flask_server(database_url, **ENVIRONMENT) as server:
        yield server


@pytest.fixture(autouse=True)
def _reset_counters(database):
    database.execute("DELETE FROM rate_limit_windows")


def get_push_status(server, forwarded_for):
    return SyncClient(server.url, headers={"X-Forwarded-For": forwarded_for}).push_records([]).status_code


@pytest.mark.parametrize(
    ("first", "second", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("198.51.100.1, 192.0.2.1", "198.51.100.2, 192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("unknown", "unknown", 429),
    ],
)
def test_clients_are_distinguished_by_the_address_that_the_proxy_appends(
    proxied_server, first, second, expected_status
):
    assert [get_push_status(proxied_server, first), get_push_status(proxied_server, second)] == [200, expected_status]


def test_servers_share_counters(proxied_server, database_url):
    with run_flask_server(database_url, **ENVIRONMENT) as other_server:
        assert [get_push_status(server, "192.0.2.1") for server in (proxied_server, other_server)] == [200, 429]


def test_limit_ends_with_its_window(proxied_server, database):
    get_push_status(proxied_server, "192.0.2.1")
    database.execute("UPDATE rate_limit_windows SET ends_at = now()")

    assert get_push_status(proxied_server, "192.0.2.1") == 200


def test_ended_windows_are_deleted(proxied_server, database):
    get_push_status(proxied_server, "192.0.2.1")
    database.execute("UPDATE rate_limit_windows SET ends_at = now()")

    get_push_status(proxied_server, "192.0.2.2")

    assert database.execute("SELECT count(*) FROM rate_limit_windows").fetchone() == (2,)
