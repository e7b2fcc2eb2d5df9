"""Size, media type and syntax checks that precede schema validation."""

from typing import Any

import pydantic_core
from flask import Flask, request
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import BadRequest

from app.errors import ApiError
from app.limits import MAX_BODY_BYTES


class StrictJsonProvider(DefaultJSONProvider):
    """Parses with pydantic's parser, which limits nesting depth and rejects NaN and unpaired surrogates."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return pydantic_core.from_json(s, allow_inf_nan=False)


def configure_request_body(app: Flask) -> None:
    app.json = StrictJsonProvider(app)
    # Werkzeug truncates a chunked body at this length. The extra byte distinguishes an oversized body from a full one.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1


def check_request_body() -> None:
    if not request.is_json:
        raise ApiError("unsupported-media-type", "Content-Type must be application/json.")
    if (request.content_length or len(request.get_data())) > MAX_BODY_BYTES:
        raise ApiError("request-too-large", f"The request body exceeds {MAX_BODY_BYTES} bytes.", limit=MAX_BODY_BYTES)
    try:
        body = request.get_json()
    except BadRequest:
        body = None
    if not isinstance(body, dict):
        raise ApiError("malformed-request", "The request body must be a JSON object in UTF-8.")
