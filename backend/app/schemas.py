"""Request and response bodies. They validate input and generate openapi.json."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, GetPydanticSchema, WithJsonSchema
from pydantic.alias_generators import to_camel
from pydantic_core import core_schema

from app.limits import MAX_PAYLOAD_BYTES, MAX_RECORD_COUNT

RECORD_ID_PATTERN = "^[0-9a-f]{64}$"
BASE64_PATTERN = "^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"
RFC_3339_PATTERN = (
    r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}(?:\.[0-9]{1,9})?(?:Z|[+-][0-9]{2}:[0-9]{2})$"
)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)

# The pattern runs first because pydantic alone also accepts numbers, dates without a time and times without an offset.
TIMESTAMP_SCHEMA = core_schema.custom_error_schema(
    core_schema.chain_schema(
        [
            core_schema.str_schema(pattern=RFC_3339_PATTERN),
            core_schema.datetime_schema(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
        ]
    ),
    custom_error_type="timestamp",
    custom_error_message="Input should be an RFC 3339 date-time with an offset, in the years 1970 to 9998",
)


def normalize_timestamp(timestamp: datetime) -> datetime:
    """Truncates to milliseconds, and converts to UTC because PostgreSQL rejects offsets of 16 hours or more."""
    timestamp = timestamp.astimezone(UTC)
    remainder = timestamp.microsecond % 1000
    return timestamp.replace(microsecond=timestamp.microsecond - remainder) if remainder else timestamp


Timestamp = Annotated[
    datetime,
    GetPydanticSchema(lambda _source, _handler: TIMESTAMP_SCHEMA),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
MillisecondTimestamp = Annotated[Timestamp, AfterValidator(normalize_timestamp)]

ErrorCode = Literal[
    "malformed-request",
    "unauthorized",
    "not-found",
    "unknown-data-set",
    "method-not-allowed",
    "data-set-deleted",
    "request-too-large",
    "too-many-records",
    "payload-too-large",
    "quota-exceeded",
    "unsupported-media-type",
    "invalid-field",
    "clock-skew",
    "rate-limited",
    "internal-error",
    "database-unavailable",
]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class SyncRecord(Schema):
    id: str = Field(pattern=RECORD_ID_PATTERN)
    type: str = Field(pattern="^[a-zA-Z]{1,32}$")
    updated_at: MillisecondTimestamp = Field(description="Truncated to milliseconds and returned in UTC.")
    payload: str = Field(max_length=MAX_PAYLOAD_BYTES, pattern=BASE64_PATTERN, description="Padded standard base64.")
    expires_at: MillisecondTimestamp | None = Field(default=None, description="When the record may be dropped.")


class PushRequest(Schema):
    records: list[SyncRecord] = Field(max_length=MAX_RECORD_COUNT, description="Each id may occur once.")


class PushResponse(Schema):
    accepted_count: int = Field(description="Records that were added or that replaced a stored version.")


class PullQuery(Schema):
    since: Timestamp = Field(default_factory=lambda: MIN_TIMESTAMP, description="nextSince of the previous page.")
    limit: int = Field(default=MAX_RECORD_COUNT, ge=1, le=MAX_RECORD_COUNT)


class PullResponse(Schema):
    records: list[SyncRecord]
    next_since: str = Field(description="Opaque cursor for the next pull.")
    has_more: bool
    generation_id: UUID = Field(description="When it changes, reset the cursor and push every record again.")


class HealthResponse(Schema):
    status: Literal["ok"]


class FieldError(Schema):
    field: str = Field(description="Path of the value, such as records.3.updatedAt.")
    message: str
    record_id: str | None = Field(default=None, description="id of the rejected record, when that id is valid.")


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    errors: list[FieldError] = Field(description="The rejected fields and records; empty when the error has none.")
    limit: int | None = Field(default=None, description="The exceeded limit, with status 413 and 429.")
    server_time: datetime | None = Field(default=None, description="Present with code clock-skew.")
