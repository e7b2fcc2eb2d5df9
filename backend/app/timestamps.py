"""RFC 3339 field types. Pydantic's datetime is too lenient: it also accepts numbers and dates without a time."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated

from pydantic import GetPydanticSchema, WithJsonSchema
from pydantic_core import core_schema

HOUR_AND_MINUTE = "(?:[01][0-9]|2[0-3]):[0-5][0-9]"
RFC_3339_PATTERN = (
    rf"^[0-9]{{4}}-[0-9]{{2}}-[0-9]{{2}}T{HOUR_AND_MINUTE}:[0-5][0-9](?:\.[0-9]{{1,9}})?(?:Z|[+-]{HOUR_AND_MINUTE})$"
)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)
CANONICAL_LENGTH = len("1970-01-01T00:00:00.000Z")
JSON_SCHEMA = WithJsonSchema({"type": "string", "format": "date-time"})


def parse_timestamp(text: str) -> datetime:
    timestamp = datetime.fromisoformat(text)
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError("timestamp is out of range")
    return timestamp.astimezone(UTC)


def format_timestamp(timestamp: datetime) -> str:
    """Returns the canonical form of a UTC timestamp. Canonical strings sort chronologically."""
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_timestamp(text: str) -> str:
    timestamp = parse_timestamp(text)
    is_canonical = len(text) == CANONICAL_LENGTH and text.endswith("Z")
    return text if is_canonical else format_timestamp(timestamp)


def create_validator(convert_text: Callable[[str], object]) -> GetPydanticSchema:
    schema = core_schema.custom_error_schema(
        core_schema.no_info_after_validator_function(convert_text, core_schema.str_schema(pattern=RFC_3339_PATTERN)),
        custom_error_type="timestamp",
        custom_error_message="Input should be an RFC 3339 date-time with an offset, in the years 1970 to 9998",
    )
    return GetPydanticSchema(lambda _source, _handler: schema)


Timestamp = Annotated[datetime, create_validator(parse_timestamp), JSON_SCHEMA]
CanonicalTimestamp = Annotated[str, create_validator(normalize_timestamp), JSON_SCHEMA]
