"""fixtures/schema_0001.sql is a dump of the first released schema. It is never edited: every later version opens it."""

from pathlib import Path

import psycopg
import pytest

from app.config import Settings
from app.database import create_database_engine, create_database_if_absent
from tests.support.client import LATER, SyncClient, create_record, get_error
from tests.support.servers import reserve_database_url, run_flask_server, run_module

DUMP_PATH = Path(__file__).parent / "fixtures/schema_0001.sql"
ACTIVE_TOKEN = "a" * 64
DELETED_TOKEN = "d" * 64


@pytest.fixture(scope="module")
def migrated_server():
    with reserve_database_url() as database_url:
        create_database_if_absent(create_database_engine(Settings(database_url=database_url).database_url))
        with psycopg.connect(database_url) as connection:
            connection.execute(DUMP_PATH.read_text())
        run_module(database_url, "alembic", "upgrade", "head")
        with run_flask_server(database_url) as server:
            yield server


def test_migrations_match_the_models(database_url):
    assert "No new upgrade operations" in run_module(database_url, "alembic", "check").stdout


def test_first_schema_keeps_its_records(migrated_server):
    assert SyncClient(migrated_server.url, ACTIVE_TOKEN).load_page(limit=2)["records"] == [
        create_record(1, payload="Zmlyc3Q="),
        create_record(2, type="readState", payload="c2Vjb25k", expiresAt="2999-01-01T00:00:00.000Z"),
    ]


def test_first_schema_keeps_its_cursors_and_generation_id(migrated_server):
    client = SyncClient(migrated_server.url, ACTIVE_TOKEN)
    record = create_record(3, updatedAt=LATER)
    client.store_records([record])

    page = client.load_page(since="2027-01-10T04:11:04.738399Z")

    assert (page["records"], page["generationId"]) == ([record], "9e35c596-c0e0-4374-a876-760fd3312dda")


def test_first_schema_keeps_its_deletions(migrated_server):
    assert get_error(SyncClient(migrated_server.url, DELETED_TOKEN).pull_records()) == (410, "data-set-deleted")
