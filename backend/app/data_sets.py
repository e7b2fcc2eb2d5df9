"""The life cycle of a data set. Every write to its records happens while its row is locked."""

from typing import Any

from sqlalchemy import Connection, Engine, Row, bindparam, delete, func, select, text, update
from sqlalchemy.dialects.postgresql import insert

from app.database import begin_transaction
from app.errors import ApiError
from app.limits import RECORD_OVERHEAD_BYTES
from app.models import DataSet, Record

# The update that resolves a conflict takes the row lock. last_stored_at never decreases, even if the clock does.
LOCK_DATA_SET = (
    insert(DataSet)
    .values(token_hash=bindparam("token_hash"))
    .on_conflict_do_update(
        index_elements=[DataSet.token_hash],
        set_={"last_stored_at": func.greatest(DataSet.last_stored_at, func.clock_timestamp())},
    )
    .returning(DataSet.id, DataSet.size_bytes, DataSet.last_stored_at, DataSet.deleted_at)
)

DELETE_EXPIRED_RECORDS = text(f"""
    WITH expired AS (
        DELETE FROM records WHERE data_set_id = :data_set_id AND expires_at <= now()
        RETURNING octet_length(payload) + {RECORD_OVERHEAD_BYTES} AS size_bytes
    )
    UPDATE data_sets SET size_bytes = size_bytes - (SELECT coalesce(sum(size_bytes), 0) FROM expired)
    WHERE id = :data_set_id
    RETURNING size_bytes
""")


def check_not_deleted(data_set: Row[*tuple[Any, ...]]) -> None:
    if data_set.deleted_at is not None:
        raise ApiError("data-set-deleted", "The data set of this token was deleted.")


def lock_data_set(connection: Connection, token_hash: bytes) -> Row[*tuple[Any, ...]]:
    """Creates the data set if it is absent, and locks it until the transaction ends."""
    data_set = connection.execute(LOCK_DATA_SET, {"token_hash": token_hash}).one()
    check_not_deleted(data_set)
    return data_set


def delete_expired_records(connection: Connection, data_set_id: int) -> int:
    """Returns the remaining size in bytes of the data set, which the caller has locked."""
    return int(connection.execute(DELETE_EXPIRED_RECORDS, {"data_set_id": data_set_id}).scalar_one())


def delete_data_set(connection: Connection, token_hash: bytes) -> None:
    with begin_transaction(connection):
        data_set = lock_data_set(connection, token_hash)
        connection.execute(delete(Record).where(Record.data_set_id == data_set.id))
        connection.execute(update(DataSet).where(DataSet.id == data_set.id).values(size_bytes=0, deleted_at=func.now()))


def purge_expired_records(engine: Engine) -> int:
    """Deletes expired records in one short transaction per data set. Returns the number of affected data sets."""
    with engine.connect() as connection:
        query = select(Record.data_set_id).where(Record.expires_at <= func.now()).distinct()
        data_set_ids = connection.scalars(query).all()
    for data_set_id in data_set_ids:
        with engine.connect() as connection, begin_transaction(connection):
            connection.execute(select(DataSet.id).where(DataSet.id == data_set_id).with_for_update())
            delete_expired_records(connection, data_set_id)
    return len(data_set_ids)


def rotate_generation_ids(engine: Engine) -> int:
    """Returns the number of data sets that received a new generation_id."""
    with engine.connect() as connection:
        statement = update(DataSet).where(DataSet.deleted_at.is_(None)).values(generation_id=func.gen_random_uuid())
        return connection.execute(statement).rowcount
