from datetime import UTC, datetime

import pytest

from tests.support.client import (
    EARLIER,
    LATER,
    create_record,
    create_records,
    format_time_from_now,
    get_error,
    get_rejected_fields,
)


def test_pushed_records_are_returned_unchanged(client):
    records = [
        create_record(1, type="aFutureType", payload="+/8="),
        create_record(2, expiresAt="2999-01-01T00:00:00.000Z"),
    ]

    assert client.store_records(records) == 2
    assert client.load_all_records() == records


@pytest.mark.parametrize("record_count", [1, 2])
def test_empty_payloads_are_stored(client, record_count):
    client.store_records(create_records(record_count, payload=""))

    assert client.load_all_records() == create_records(record_count, payload="")


def test_empty_push_creates_the_data_set(client):
    assert client.store_records([]) == 0
    assert client.load_all_records() == []


def test_repeated_push_changes_nothing(client):
    client.store_records(create_records(3))
    cursor = client.load_page()["nextSince"]

    assert client.store_records(create_records(3)) == 0
    assert client.load_page(since=cursor)["records"] == []


@pytest.mark.parametrize("is_winner_first", [True, False])
@pytest.mark.parametrize(
    ("loser", "winner"),
    [
        ({"payload": "zzzz", "expiresAt": "2999-01-01T00:00:00Z"}, {"updatedAt": LATER, "type": "filter"}),
        ({"payload": "ZZZZ"}, {"payload": "aaaa"}),
        ({"payload": "9999"}, {"payload": "AAAA"}),
        ({"payload": "AAAA"}, {"payload": "AAAAAAAA"}),
    ],
    ids=["later-time", "tie-case", "tie-digit", "tie-prefix"],
)
def test_last_write_wins_in_either_order(client, loser, winner, is_winner_first):
    for fields in (winner, loser) if is_winner_first else (loser, winner):
        client.store_records([create_record(**fields)])

    assert client.load_all_records() == [create_record(**winner)]


@pytest.mark.parametrize(
    ("updated_at", "expected"),
    [
        ("2025-01-01T00:00:00Z", EARLIER),
        ("2025-01-01T23:59:00+23:59", EARLIER),
        ("2024-12-31T18:30:00.001-05:30", LATER),
        ("2025-01-01T00:00:00.001999999Z", LATER),
        ("1970-01-01T00:00:00Z", "1970-01-01T00:00:00.000Z"),
    ],
)
def test_updated_at_is_returned_in_utc_milliseconds(client, updated_at, expected):
    client.store_records([create_record(updatedAt=updated_at)])

    assert client.load_all_records()[0]["updatedAt"] == expected


def test_unknown_fields_and_null_expiry_are_dropped(client):
    client.store_records([create_record(expiresAt=None, title="\x00")])

    assert client.load_all_records() == [create_record()]


def test_updated_at_nine_minutes_ahead_is_accepted(client):
    assert client.store_records([create_record(updatedAt=format_time_from_now(minutes=9))]) == 1


def test_updated_at_twenty_minutes_ahead_is_rejected_with_server_time(client):
    updated_at = format_time_from_now(minutes=20)
    start_time = datetime.now(UTC).replace(microsecond=0)

    response = client.push_records([create_record(0), create_record(1, updatedAt=updated_at)])

    assert get_error(response) == (422, "clock-skew")
    assert get_rejected_fields(response) == ["records.1.updatedAt"]
    assert start_time <= datetime.fromisoformat(response.json()["serverTime"]) <= datetime.now(UTC)
