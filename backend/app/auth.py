"""Bearer tokens. The server keeps only their SHA-256."""

import hashlib
import re

from flask import request

from app.errors import ApiError

AUTHORIZATION_PATTERN = re.compile("Bearer ([0-9a-f]{64})", re.IGNORECASE | re.ASCII)


def get_token_hash() -> bytes:
    match = AUTHORIZATION_PATTERN.fullmatch(request.headers.get("Authorization", ""))
    if match is None:
        message = "Authorization must be 'Bearer' followed by 64 hexadecimal characters."
        raise ApiError("unauthorized", message, headers={"WWW-Authenticate": "Bearer"})
    return hashlib.sha256(bytes.fromhex(match[1])).digest()
