"""Request and response bodies. They validate input and generate openapi.json."""

from datetime import datetime
from functools import cache
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from app.limits import MAX_PAYLOAD_BYTES, MAX_RECORD_COUNT
from app.timestamps import MIN_TIMESTAMP, CanonicalTimestamp, Timestamp

RECORD_ID_PATTERN = "^[0-9a-f]{64}$"
BASE64_PATTERN = "^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"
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
    updated_at: CanonicalTimestamp = Field(description="Truncated to milliseconds and returned in UTC.")
    payload: str = Field(max_length=MAX_PAYLOAD_BYTES, pattern=BASE64_PATTERN, description="Padded standard base64.")
    expires_at: CanonicalTimestamp | None = Field(default=None, description="When the record may be dropped.")


class PushRequest(Schema):
    records: list[SyncRecord] = Field(max_length=MAX_RECORD_COUNT, description="Each id may occur once.")


class PushResponse(Schema):
    accepted_count: int = Field(description="Records that were added or that replaced a stored version.")


class PullQuery(Schema):
    since: Timestamp = Field(default_factory=lambda: MIN_TIMESTAMP, description="nextSince of the previous page.")
    limit: int = Field(default=MAX_RECORD_COUNT, ge=1, le=MAX_RECORD_COUNT)

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cached, because flask-openapi3 asks for a query's schema on every request."""
        return super().model_json_schema(*args, **kwargs)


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
