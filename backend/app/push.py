"""Validating and storing pushed records."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import Connection, text, update

from app.data_sets import delete_expired_records, lock_data_set
from app.database import begin_transaction
from app.errors import ApiError, describe_record_field
from app.limits import MAX_CLOCK_SKEW, RECORD_OVERHEAD_BYTES
from app.models import DataSet
from app.schemas import SyncRecord
from app.timestamps import format_timestamp

# Each column travels as one comma-separated string, several times faster to encode and parse than an array or JSON.
# SyncRecord admits no comma in any field.
SELECT_PAYLOAD_SIZES = text("""
    SELECT id, octet_length(payload) FROM records
    WHERE data_set_id = :data_set_id AND id = ANY (string_to_array(:ids, ','))
""")

UPSERT_RECORDS = text("""
    WITH written AS (
        INSERT INTO records AS stored (data_set_id, id, type, updated_at, expires_at, payload, stored_at)
        SELECT :data_set_id, id, type, updated_at::timestamptz, nullif(expires_at, '')::timestamptz,
            coalesce(payload, ''), :last_stored_at + ordinal * interval '1 microsecond'
        FROM unnest(
            string_to_array(:ids, ','),
            string_to_array(:types, ','),
            string_to_array(:updated_ats, ','),
            string_to_array(:expires_ats, ','),
            string_to_array(:payloads, ',')
        ) WITH ORDINALITY AS pushed (id, type, updated_at, expires_at, payload, ordinal)
        ON CONFLICT (data_set_id, id) DO UPDATE SET
            type = excluded.type,
            updated_at = excluded.updated_at,
            expires_at = excluded.expires_at,
            payload = excluded.payload,
            stored_at = excluded.stored_at
        WHERE (excluded.updated_at, excluded.payload) > (stored.updated_at, stored.payload)
        RETURNING id
    )
    SELECT coalesce(array_agg(id), '{}') FROM written
""")


def check_unique_ids(records: Sequence[SyncRecord]) -> None:
    first_index_by_id: dict[str, int] = {}
    errors = [
        describe_record_field(index, record.id, "id", "An earlier record of this request has the same id")
        for index, record in enumerate(records)
        if first_index_by_id.setdefault(record.id, index) != index
    ]
    if errors:
        raise ApiError("invalid-field", "records has duplicate ids.", errors=errors)


def check_clock_skew(records: Sequence[SyncRecord]) -> None:
    server_time = datetime.now(UTC).replace(microsecond=0)
    max_updated_at = format_timestamp(server_time + MAX_CLOCK_SKEW)
    message = f"updatedAt is more than {MAX_CLOCK_SKEW.seconds} seconds ahead of serverTime."
    errors = [
        describe_record_field(index, record.id, "updatedAt", message)
        for index, record in enumerate(records)
        if record.updated_at > max_updated_at
    ]
    if errors:
        raise ApiError("clock-skew", message, errors=errors, server_time=server_time)


def create_quota_error(records: Sequence[SyncRecord], growth_by_id: dict[str, int], max_bytes: int) -> ApiError:
    errors = [
        describe_record_field(index, record.id, "payload", "The record enlarges the data set")
        for index, record in enumerate(records)
        if growth_by_id.get(record.id, 0) > 0
    ]
    return ApiError("quota-exceeded", f"The data set would exceed {max_bytes} bytes.", errors=errors, limit=max_bytes)


def upsert_records(
    connection: Connection, data_set_id: int, last_stored_at: datetime, records: Sequence[SyncRecord]
) -> dict[str, int]:
    """Returns, for each record that won, the number of bytes by which it enlarged the data set."""
    parameters = {
        "data_set_id": data_set_id,
        "last_stored_at": last_stored_at,
        "ids": ",".join([record.id for record in records]),
        "types": ",".join([record.type for record in records]),
        "updated_ats": ",".join([record.updated_at for record in records]),
        "expires_ats": ",".join([record.expires_at or "" for record in records]),
        "payloads": ",".join([record.payload for record in records]),
    }
    previous_size_by_id = {
        record_id: payload_bytes + RECORD_OVERHEAD_BYTES
        for record_id, payload_bytes in connection.execute(SELECT_PAYLOAD_SIZES, parameters).all()
    }
    written_ids = set(connection.execute(UPSERT_RECORDS, parameters).scalar_one())
    return {
        record.id: len(record.payload) + RECORD_OVERHEAD_BYTES - previous_size_by_id.get(record.id, 0)
        for record in records
        if record.id in written_ids
    }


def store_records(
    connection: Connection, token_hash: bytes, records: Sequence[SyncRecord], max_data_set_bytes: int
) -> int:
    """Stores all winning records or none, and returns their number.

    The data set stays locked until the commit, so records become visible in stored_at order and a pull skips none.
    """
    check_unique_ids(records)
    check_clock_skew(records)

    with begin_transaction(connection):
        data_set = lock_data_set(connection, token_hash)
        size_bytes = delete_expired_records(connection, data_set.id)
        growth_by_id = upsert_records(connection, data_set.id, data_set.last_stored_at, records)
        growth_bytes = sum(growth_by_id.values())
        if growth_bytes > 0 and size_bytes + growth_bytes > max_data_set_bytes:
            raise create_quota_error(records, growth_by_id, max_data_set_bytes)
        connection.execute(
            update(DataSet)
            .where(DataSet.id == data_set.id)
            .values(
                size_bytes=size_bytes + growth_bytes,
                last_stored_at=data_set.last_stored_at + timedelta(microseconds=len(records)),
            )
        )
    return len(growth_by_id)
