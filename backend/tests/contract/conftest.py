"""Every test in this directory runs against Flask on PostgreSQL and against the app's in-memory server."""

import secrets
from contextlib import contextmanager

import pytest

from tests.support.client import SyncClient
from tests.support.servers import run_flask_server, run_memory_server


@pytest.fixture(scope="session", params=["flask", "memory"])
def run_server(request, database_url):
    @contextmanager
    def run_isolated_flask_server(**environment):
        # A new secret gives this server its own rate-limit counters in the shared database.
        with run_flask_server(database_url, RATE_LIMIT_SECRET=secrets.token_hex(), **environment) as server:
            yield server.url

    return run_isolated_flask_server if request.param == "flask" else run_memory_server


@pytest.fixture(scope="session")
def server_url(run_server):
    with run_server() as url:
        yield url


@pytest.fixture
def client(server_url):
    return SyncClient(server_url)
