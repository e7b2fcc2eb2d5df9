"""Reading a page of records."""

from datetime import UTC, datetime

from sqlalchemy import Connection, text

from app.data_sets import check_not_deleted
from app.errors import ApiError
from app.limits import MAX_BODY_BYTES, RECORD_OVERHEAD_BYTES

TIMESTAMP_FORMAT = r'YYYY-MM-DD"T"HH24\:MI\:SS.MSZ'

# One statement, so the generation and the records come from one snapshot. PostgreSQL writes the records' JSON,
# which spares a Python object per value. No value needs escaping: SyncRecord admits only letters, digits and base64.
SELECT_PAGE = text(f"""
    SELECT generation_id, deleted_at, records_json, page.last_stored_at, has_more
    FROM data_sets, LATERAL (
        SELECT
            string_agg(
                '{{"id":"' || id || '","type":"' || type
                || '","updatedAt":"' || to_char(updated_at AT TIME ZONE 'UTC', '{TIMESTAMP_FORMAT}')
                || coalesce('","expiresAt":"' || to_char(expires_at AT TIME ZONE 'UTC', '{TIMESTAMP_FORMAT}'), '')
                || '","payload":"' || payload || '"}}',
                ','
            ) FILTER (WHERE is_on_page) AS records_json,
            max(stored_at) FILTER (WHERE is_on_page) AS last_stored_at,
            bool_or(NOT is_on_page) AS has_more
        FROM (
            SELECT id, type, updated_at, expires_at, payload, stored_at,
                row_number() OVER preceding_records <= :limit
                AND sum(octet_length(payload) + {RECORD_OVERHEAD_BYTES}) OVER preceding_records <= {MAX_BODY_BYTES}
                AS is_on_page
            FROM records
            WHERE data_set_id = data_sets.id AND stored_at > :since AND (expires_at IS NULL OR expires_at > now())
            WINDOW preceding_records AS (ORDER BY stored_at ROWS UNBOUNDED PRECEDING)
            ORDER BY stored_at
            LIMIT :limit + 1
        ) AS candidates
    ) AS page
    WHERE token_hash = :token_hash
""")


def load_page_json(connection: Connection, token_hash: bytes, since: datetime, limit: int) -> bytes:
    """Returns a serialized PullResponse of at most limit records and MAX_BODY_BYTES bytes."""
    page = connection.execute(SELECT_PAGE, {"token_hash": token_hash, "since": since, "limit": limit}).first()
    if page is None:
        raise ApiError("unknown-data-set", "No data set exists for this token.")
    check_not_deleted(page)
    next_since = (page.last_stored_at or since).astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
    return b'{"records":[%b],"nextSince":"%b","hasMore":%b,"generationId":"%b"}' % (
        (page.records_json or "").encode(),
        next_since.encode(),
        b"true" if page.has_more else b"false",
        str(page.generation_id).encode(),
    )
