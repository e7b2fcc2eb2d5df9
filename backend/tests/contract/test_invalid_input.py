import json

import pytest

from tests.support.client import LATER, create_record, get_error, get_rejected_fields

INVALID_TIMESTAMPS = [
    "",
    1735689600,
    "1735689600",
    "2025-01-01",
    "2025-01-01T00:00:00",
    "2025-01-01 00:00:00Z",
    "2025-02-30T00:00:00Z",
    "2025-01-01T24:00:00Z",
    "2016-12-31T23:59:60Z",
    "2025-01-01T00:00:00+24:00",
    "2025-01-01T00:00:00+00:60",
    "2025-01-01T00:00:00Z\n",
    "2025-01-01T00:00:00Z\x00",
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "1969-12-31T23:59:59Z",
    "9999-12-31T23:59:59-23:59",
    "٢٠٢٥-01-01T00:00:00Z",
    "2025-01-01T00:00:00,000Z",
    "infinity",
]
INVALID_VALUES_BY_FIELD = {
    "id": [None, 1, "", "a" * 63, "a" * 65, "A" * 64, "g" * 64, "a" * 63 + "\x00", "a" * 64 + "\n"],
    "type": [None, [], "", "a" * 33, "read-state", "a,b", "é", 'a"', "a\x00", "feed\n"],
    "payload": [None, {}, "A", "AA", "A===", "AA=A", "-_-_", "AA,A", "AAA\x00", "AAAA\n", 'AAA"', "AAA\\"],
    "updatedAt": [None, *INVALID_TIMESTAMPS],
    "expiresAt": [False, *INVALID_TIMESTAMPS],
}


@pytest.mark.parametrize(
    ("field", "value"), [(field, value) for field, values in INVALID_VALUES_BY_FIELD.items() for value in values]
)
def test_invalid_field_is_named_and_nothing_is_stored(client, field, value):
    response = client.push_records([create_record(0), create_record(1, **{field: value})])

    assert get_error(response) == (422, "invalid-field")
    assert get_rejected_fields(response) == [f"records.1.{field}"]
    assert client.pull_records().status_code == 404


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, ["records"]),
        ({"records": None}, ["records"]),
        ({"records": {}}, ["records"]),
        ({"records": "text"}, ["records"]),
        ({"records": [None, [], 1]}, ["records.0", "records.1", "records.2"]),
        ({"records": [{}]}, ["records.0.id", "records.0.type", "records.0.updatedAt", "records.0.payload"]),
        ({"records": [create_record(), create_record(updatedAt=LATER)]}, ["records.1.id"]),
    ],
)
def test_invalid_structure_is_named_and_nothing_is_stored(client, body, expected_fields):
    response = client.push_body(json.dumps(body))

    assert get_error(response) == (422, "invalid-field")
    assert get_rejected_fields(response) == expected_fields
    assert client.pull_records().status_code == 404


def test_error_names_every_rejected_record(client):
    records = [create_record(0, type=""), create_record(1), create_record(2, payload="?")]

    errors = client.push_records(records).json()["errors"]

    assert [error["recordId"] for error in errors] == [records[0]["id"], records[2]["id"]]


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"null",
        b"[]",
        b'{"records": [',
        b'{"records": NaN}',
        b'"{\\"records\\": []}"',
        b"\xff\xfe\x00",
        pytest.param(b"[" * 100_000, id="deep-unclosed"),
    ],
)
def test_body_that_is_no_json_object_is_rejected(client, body):
    assert get_error(client.push_body(body)) == (400, "malformed-request")


@pytest.mark.parametrize(
    "records_json",
    [
        pytest.param("[" * 100_000 + "]" * 100_000, id="deep-array"),
        pytest.param("9" * 10_000, id="long-integer"),
        pytest.param(json.dumps([create_record(type="\ud800")]), id="unpaired-surrogate"),
    ],
)
def test_json_beyond_parser_limits_is_a_client_error(client, records_json):
    response = client.push_body(f'{{"records": {records_json}}}')

    assert get_error(response) in [(400, "malformed-request"), (422, "invalid-field")]


def test_other_media_type_is_rejected(client):
    assert get_error(client.push_body('{"records": []}', "text/plain")) == (415, "unsupported-media-type")


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        *(("since", value) for value in INVALID_TIMESTAMPS),
        *(("limit", value) for value in ("", 0, -1, 1001, 1.5, "ten", "1\x00", "9" * 100)),
    ],
)
def test_invalid_query_parameter_is_named(client, parameter, value):
    response = client.pull_records(**{parameter: value})

    assert get_error(response) == (422, "invalid-field")
    assert get_rejected_fields(response) == [parameter]
