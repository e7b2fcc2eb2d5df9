"""The database schema. Every change needs a migration in alembic/versions/."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Identity, Index, MetaData, Text, func, text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    # The "C" collation compares strings bytewise, as the tie-break on payloads requires.
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text(collation="C")}


class DataSet(Base):
    """The records of one sync key. The row outlives deletion, so that the token keeps getting status 410."""

    __tablename__ = "data_sets"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    generation_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    size_bytes: Mapped[int] = mapped_column(BigInteger, server_default="0")
    last_stored_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deleted_at: Mapped[datetime | None]


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (
        Index(None, "data_set_id", "stored_at", unique=True),
        Index(None, "data_set_id", "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    data_set_id: Mapped[int] = mapped_column(ForeignKey("data_sets.id"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[str]
    updated_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    stored_at: Mapped[datetime]
    payload: Mapped[str]


class RateLimitWindow(Base):
    """Unlogged: counting a request writes no WAL, and counters reach neither replicas nor physical backups."""

    __tablename__ = "rate_limit_windows"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[bytes] = mapped_column(primary_key=True)
    ends_at: Mapped[datetime] = mapped_column(index=True)
    request_count: Mapped[int]
