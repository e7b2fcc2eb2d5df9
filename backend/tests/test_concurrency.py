from concurrent.futures import ThreadPoolExecutor
from time import monotonic, sleep

import pytest
import requests

from tests.support.client import LATER, SyncClient, create_record, create_records
from tests.support.servers import TIMEOUT_SECONDS, run_flask_server

WRITER_COUNT = 4
BATCH_COUNT = 15
BATCH_SIZE = 10


def wait_until_query_blocks(database):
    query = "SELECT 1 FROM pg_stat_activity WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))"
    deadline = monotonic() + TIMEOUT_SECONDS
    while not database.execute(query).fetchone():
        assert monotonic() < deadline, "no query waited for this connection's lock"
        database.execute("SELECT pg_stat_clear_snapshot()")
        sleep(0.01)


def test_paged_pulls_miss_no_concurrently_pushed_record(client):
    client.store_records([])
    batches = [create_records(BATCH_SIZE, index * BATCH_SIZE) for index in range(WRITER_COUNT * BATCH_COUNT)]
    pulled_ids = []
    page = {"nextSince": None}

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        pushes = [executor.submit(client.store_records, batch) for batch in batches]
        while True:
            is_writing_done = all(push.done() for push in pushes)
            page = client.load_page(since=page["nextSince"], limit=45)
            pulled_ids += [record["id"] for record in page["records"]]
            if is_writing_done and not page["hasMore"]:
                break

    assert sorted(pulled_ids) == [record["id"] for batch in batches for record in batch]


def test_concurrent_first_pushes_share_one_data_set(client):
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        list(executor.map(client.store_records, [[record] for record in create_records(WRITER_COUNT)]))

    assert len(client.load_all_records()) == WRITER_COUNT


def test_records_stay_ordered_after_the_database_clock_steps_back(client, database):
    client.store_records([create_record(0)])
    data_set_id = database.execute("SELECT max(id) FROM data_sets").fetchone()[0]
    database.execute("UPDATE data_sets SET last_stored_at = last_stored_at + '1 hour' WHERE id = %s", [data_set_id])
    database.execute("UPDATE records SET stored_at = stored_at + '1 hour' WHERE data_set_id = %s", [data_set_id])
    cursor = client.load_page()["nextSince"]

    client.store_records([create_record(1)])

    assert client.load_page(since=cursor)["records"] == [create_record(1)]


def test_kill_during_a_push_keeps_exactly_the_acknowledged_records(client, database_url, database):
    acknowledged_records = create_records(100)
    interrupted_records = [*create_records(100, start_index=100), create_record(0, updatedAt=LATER)]

    with run_flask_server(database_url) as server, ThreadPoolExecutor(1) as executor:
        writer = SyncClient(server.url, client.token)
        writer.store_records(acknowledged_records)
        with database.transaction():
            # The push inserts 100 rows and then waits for this lock on its last record.
            database.execute("SELECT FROM records WHERE id = %s FOR UPDATE", [create_record(0)["id"]])
            push = executor.submit(writer.push_records, interrupted_records)
            wait_until_query_blocks(database)
            server.kill()
        with pytest.raises(requests.ConnectionError):
            push.result()

    # The empty push waits for the data set's lock, and so for the end of the interrupted transaction.
    client.store_records([])
    assert client.load_all_records() == acknowledged_records
