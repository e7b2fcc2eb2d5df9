import psycopg
import pytest

from tests.support.client import SyncClient
from tests.support.servers import create_migrated_database, run_flask_server


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def flask_server(database_url):
    with run_flask_server(database_url, WEB_CONCURRENCY="2") as server:
        yield server


@pytest.fixture
def client(flask_server):
    return SyncClient(flask_server.url)


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection
