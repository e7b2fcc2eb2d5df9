import pytest

from tests.support.client import EARLIER, LATER, MEBIBYTE, create_record, create_records, get_error


def test_unknown_data_set_is_not_found(client):
    assert get_error(client.pull_records()) == (404, "unknown-data-set")


@pytest.mark.parametrize("limit", [1, 2, 5, 6])
def test_pages_return_each_record_once_in_push_order(client, limit):
    records = create_records(5)[::-1]
    client.store_records(records)

    assert client.load_all_records(limit) == records


@pytest.mark.parametrize(("limit", "expected"), [(2, True), (3, False), (4, False)])
def test_has_more_is_exact(client, limit, expected):
    client.store_records(create_records(3))

    assert client.load_page(limit=limit)["hasMore"] is expected


def test_default_page_holds_1000_records(client):
    client.store_records(create_records(1000))
    client.store_records([create_record(1000)])

    page = client.load_page()

    assert (len(page["records"]), page["hasMore"]) == (1000, True)


def test_large_records_are_split_into_pages_of_8_mebibytes(client):
    for start_index in (0, 5):
        client.store_records(create_records(5, start_index, payload="A" * MEBIBYTE))

    assert len(client.pull_records().content) <= 8 * MEBIBYTE
    assert len(client.load_all_records()) == 10


def test_old_edit_pushed_late_is_pulled(client):
    client.store_records([create_record(1)])
    cursor = client.load_page()["nextSince"]
    offline_edit = create_record(2, updatedAt="2001-01-01T00:00:00.000Z")
    client.store_records([offline_edit])

    assert client.load_page(since=cursor)["records"] == [offline_edit]


def test_replaced_record_is_pulled_again(client):
    client.store_records(create_records(2))
    cursor = client.load_page()["nextSince"]
    client.store_records([create_record(0, updatedAt=LATER)])

    assert client.load_page(since=cursor)["records"] == [create_record(0, updatedAt=LATER)]


def test_empty_page_keeps_the_cursor(client):
    client.store_records([create_record()])
    cursor = client.load_page()["nextSince"]

    assert client.load_page(since=cursor)["nextSince"] == cursor


def test_cursor_of_an_empty_data_set_finds_the_first_record(client):
    client.store_records([])
    cursor = client.load_page()["nextSince"]
    client.store_records([create_record()])

    assert client.load_page(since=cursor)["records"] == [create_record()]


def test_expired_record_is_not_returned(client):
    client.store_records([create_record(0, expiresAt=EARLIER), create_record(1)])

    assert client.load_all_records(limit=1) == [create_record(1)]


def test_generation_id_survives_pushes(client):
    client.store_records([])
    generation_id = client.load_page()["generationId"]
    client.store_records([create_record()])

    assert client.load_page()["generationId"] == generation_id
