"""Every failure leaves the server as an ErrorResponse."""

import re
import traceback
from collections.abc import Sequence
from datetime import datetime
from typing import NoReturn

from flask import Flask, Response, current_app, request
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException

from app.limits import MAX_PAYLOAD_BYTES, MAX_RECORD_COUNT
from app.schemas import RECORD_ID_PATTERN, ErrorCode, ErrorResponse, FieldError

STATUS_BY_CODE: dict[ErrorCode, int] = {
    "malformed-request": 400,
    "unauthorized": 401,
    "not-found": 404,
    "unknown-data-set": 404,
    "method-not-allowed": 405,
    "data-set-deleted": 410,
    "request-too-large": 413,
    "too-many-records": 413,
    "payload-too-large": 413,
    "quota-exceeded": 413,
    "unsupported-media-type": 415,
    "invalid-field": 422,
    "clock-skew": 422,
    "rate-limited": 429,
    "internal-error": 500,
    "database-unavailable": 503,
}
CODE_BY_ROUTING_STATUS: dict[int | None, ErrorCode] = {404: "not-found", 405: "method-not-allowed"}


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        errors: Sequence[FieldError] = (),
        limit: int | None = None,
        server_time: datetime | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, errors=list(errors), limit=limit, serverTime=server_time)
        self.headers = headers


def describe_record_field(index: int, record_id: str, field: str, message: str) -> FieldError:
    return FieldError(field=f"records.{index}.{field}", message=message, recordId=record_id)


def find_record_id(location: tuple[int | str, ...]) -> str | None:
    """Returns the id of the request's record that contains location, if that id is valid."""
    match location:
        case ("records", int(index), _):
            record_id = request.get_json()["records"][index].get("id")
            if isinstance(record_id, str) and re.fullmatch(RECORD_ID_PATTERN, record_id):
                return record_id
    return None


def describe_fields(details: Sequence[ErrorDetails]) -> list[FieldError]:
    return [
        FieldError(
            field=".".join(map(str, detail["loc"])), message=detail["msg"], recordId=find_record_id(detail["loc"])
        )
        for detail in details
    ]


def raise_validation_error(error: ValidationError) -> NoReturn:
    """Reports exceeded size limits as 413 and every other schema violation as 422."""
    details = error.errors(include_input=False, include_url=False)
    if long_lists := [detail for detail in details if detail["type"] == "too_long"]:
        message = f"records has more than {MAX_RECORD_COUNT} elements."
        raise ApiError("too-many-records", message, errors=describe_fields(long_lists), limit=MAX_RECORD_COUNT)
    if long_strings := [detail for detail in details if detail["type"] == "string_too_long"]:
        message = f"A payload exceeds {MAX_PAYLOAD_BYTES} bytes."
        raise ApiError("payload-too-large", message, errors=describe_fields(long_strings), limit=MAX_PAYLOAD_BYTES)
    raise ApiError("invalid-field", "The request has invalid fields.", errors=describe_fields(details))


def handle_api_error(error: ApiError) -> Response:
    body = error.body.model_dump_json(by_alias=True, exclude_none=True)
    return Response(body, STATUS_BY_CODE[error.body.code], error.headers, mimetype="application/json")


def handle_http_exception(error: HTTPException) -> Response:
    code = CODE_BY_ROUTING_STATUS.get(error.code, "malformed-request")
    return handle_api_error(ApiError(code, error.description or error.name, headers=dict(error.get_headers())))


def log_exception(error: Exception) -> None:
    """Omits the exception's message, since database errors quote row values and client addresses."""
    cause = error.orig if isinstance(error, sqlalchemy_errors.DBAPIError) else error
    stack = "".join(traceback.format_tb(error.__traceback__))
    current_app.logger.error("%s in %s\n%s", type(cause).__name__, request.endpoint, stack)


def handle_database_outage(error: Exception) -> Response:
    log_exception(error)
    return handle_api_error(ApiError("database-unavailable", "The database did not answer."))


def handle_unexpected_error(error: Exception) -> Response:
    log_exception(error)
    return handle_api_error(ApiError("internal-error", "The server failed to process the request."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(sqlalchemy_errors.OperationalError, handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
