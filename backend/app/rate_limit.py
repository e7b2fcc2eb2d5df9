"""Fixed-window rate limits, counted in PostgreSQL so that all workers and hosts share them."""

import hmac
from ipaddress import IPv6Address, ip_address

from sqlalchemy import Connection, text

from app.config import Settings
from app.errors import ApiError
from app.limits import RATE_LIMIT_WINDOW

# Every request locks its address row before its token row, so two requests cannot deadlock.
COUNT_REQUEST = text("""
    INSERT INTO rate_limit_windows AS stored (key, ends_at, request_count)
    VALUES (:address_key, now() + :window, 1), (:token_key, now() + :window, 1)
    ON CONFLICT (key) DO UPDATE SET
        ends_at = CASE WHEN stored.ends_at > now() THEN stored.ends_at ELSE excluded.ends_at END,
        request_count = CASE WHEN stored.ends_at > now() THEN stored.request_count + 1 ELSE 1 END
    RETURNING key, request_count, ceil(extract(epoch FROM ends_at - clock_timestamp()))::int AS remaining_seconds
""")

DELETE_ENDED_WINDOWS = text("""
    DELETE FROM rate_limit_windows
    WHERE key IN (SELECT key FROM rate_limit_windows WHERE ends_at <= now() FOR UPDATE SKIP LOCKED)
""")


def get_network_prefix(client_address: str) -> bytes:
    """Returns an IPv4 address whole and an IPv6 address as its /64, which one subscriber controls."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address.encode()
    if isinstance(address, IPv6Address):
        return address.ipv4_mapped.packed if address.ipv4_mapped else address.packed[:8]
    return address.packed


def enforce_rate_limits(connection: Connection, settings: Settings, client_address: str, token_hash: bytes) -> None:
    # Keyed with a value that the database does not hold: a plain hash of an IPv4 address is reversible by enumeration.
    secret = (settings.rate_limit_secret or settings.database_url).encode()
    address_key = hmac.digest(secret, b"address:" + get_network_prefix(client_address), "sha256")
    token_key = hmac.digest(secret, b"token:" + token_hash, "sha256")

    parameters = {"address_key": address_key, "token_key": token_key, "window": RATE_LIMIT_WINDOW}
    windows = {window.key: window for window in connection.execute(COUNT_REQUEST, parameters)}
    if any(window.request_count == 1 for window in windows.values()):
        connection.execute(DELETE_ENDED_WINDOWS)

    for scope, window, limit in (
        ("address", windows[address_key], settings.address_requests_per_minute),
        ("token", windows[token_key], settings.token_requests_per_minute),
    ):
        if window.request_count > limit:
            message = f"The limit of {limit} requests per minute per {scope} is exceeded."
            headers = {"Retry-After": str(max(window.remaining_seconds, 1))}
            raise ApiError("rate-limited", message, limit=limit, headers=headers)
