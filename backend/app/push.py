"""Validating and storing pushed records."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import pydantic_core
from sqlalchemy import Engine, text, update

from app.data_sets import delete_expired_records, lock_data_set
from app.database import begin_transaction
from app.errors import ApiError, describe_record_field
from app.limits import MAX_CLOCK_SKEW, RECORD_OVERHEAD_BYTES
from app.models import DataSet
from app.schemas import SyncRecord, normalize_timestamp

# The final SELECT reads the snapshot from before the upsert, so its subquery finds the replaced version.
UPSERT_RECORDS = text(f"""
    WITH written AS (
        INSERT INTO records AS stored (data_set_id, id, type, updated_at, expires_at, payload, stored_at)
        SELECT :data_set_id, id, type, updated_at, expires_at, payload,
               :last_stored_at + row_number() OVER () * interval '1 microsecond'
        FROM jsonb_to_recordset(CAST(:records AS jsonb))
            AS pushed (id text, type text, updated_at timestamptz, expires_at timestamptz, payload text)
        ON CONFLICT (data_set_id, id) DO UPDATE SET
            type = excluded.type,
            updated_at = excluded.updated_at,
            expires_at = excluded.expires_at,
            payload = excluded.payload,
            stored_at = excluded.stored_at
        WHERE (excluded.updated_at, excluded.payload) > (stored.updated_at, stored.payload)
        RETURNING id, octet_length(payload) AS payload_bytes
    ), changes AS MATERIALIZED (
        SELECT id, payload_bytes + {RECORD_OVERHEAD_BYTES} - coalesce((
            SELECT octet_length(payload) + {RECORD_OVERHEAD_BYTES}
            FROM records WHERE data_set_id = :data_set_id AND id = written.id
        ), 0) AS growth_bytes
        FROM written
    )
    SELECT id, growth_bytes FROM changes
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
    server_time = normalize_timestamp(datetime.now(UTC))
    max_updated_at = server_time + MAX_CLOCK_SKEW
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


def store_records(engine: Engine, token_hash: bytes, records: Sequence[SyncRecord], max_data_set_bytes: int) -> int:
    """Stores all winning records or none, and returns their number.

    The data set stays locked until the commit, so records become visible in stored_at order and a pull skips none.
    """
    check_unique_ids(records)
    check_clock_skew(records)
    records_json = pydantic_core.to_json(records, by_alias=False).decode()

    with begin_transaction(engine) as connection:
        data_set = lock_data_set(connection, token_hash)
        size_bytes = delete_expired_records(connection, data_set.id)
        parameters = {"data_set_id": data_set.id, "last_stored_at": data_set.last_stored_at, "records": records_json}
        growth_by_id = {row[0]: row[1] for row in connection.execute(UPSERT_RECORDS, parameters).all()}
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
