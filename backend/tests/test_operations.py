import socket

import pytest

from tests.support.client import EARLIER, SyncClient, create_record, get_error
from tests.support.servers import reserve_database_url, run_flask_server, run_module


@pytest.mark.parametrize("database_url", ["", "mysql://user:secret@127.0.0.1/dogear"])
def test_server_refuses_to_start_without_a_postgresql_url(database_url):
    result = run_module(database_url, "gunicorn", "--bind", "127.0.0.1:0", "app:create_app()", check=False)

    assert result.returncode != 0
    assert "DATABASE_URL" in result.stderr
    assert "secret" not in result.stderr


def test_postgres_scheme_is_accepted(database_url):
    assert run_module(database_url.replace("postgresql://", "postgres://"), "flask", "prepare-database").returncode == 0


def test_prepare_database_names_an_unreachable_address():
    with socket.socket() as unconnected_socket:
        unconnected_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{unconnected_socket.getsockname()[1]}"
        result = run_module(f"postgresql://user:secret@{address}/dogear", "flask", "prepare-database", check=False)

    assert result.returncode == 1
    assert address in result.stderr
    assert "secret" not in result.stderr


def test_unavailable_database_gives_503():
    with reserve_database_url() as absent_database_url, run_flask_server(absent_database_url) as server:
        client = SyncClient(server.url)
        responses = [client.send_request("GET", "/health"), client.push_records([])]

    assert [get_error(response) for response in responses] == [(503, "database-unavailable")] * 2


def test_server_replaces_dropped_connections(client, database):
    client.store_records([create_record()])

    database.execute("""
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'
    """)

    assert client.load_all_records() == [create_record()]


def test_finish_restore_changes_only_the_generation_id(client, database_url):
    client.store_records([create_record()])
    previous_page = client.load_page()

    run_module(database_url, "flask", "finish-restore")

    page = client.load_page()
    assert [field for field in page if page[field] != previous_page[field]] == ["generationId"]


def test_purge_expired_deletes_only_expired_records_and_updates_the_size(client, database_url, database):
    client.store_records([create_record(0, expiresAt=EARLIER), create_record(1, expiresAt="2999-01-01T00:00:00Z")])

    run_module(database_url, "flask", "purge-expired")

    rows = database.execute("""
        SELECT records.id, size_bytes FROM records JOIN data_sets ON data_sets.id = data_set_id
        WHERE data_set_id = (SELECT max(id) FROM data_sets)
    """)
    assert rows.fetchall() == [(create_record(1)["id"], 260)]
