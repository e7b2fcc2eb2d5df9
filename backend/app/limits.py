"""Limits that are part of the protocol. Limits that an operator may change are in config.py."""

from datetime import timedelta

MEBIBYTE = 1024 * 1024

MAX_RECORD_COUNT = 1000
MAX_BODY_BYTES = 8 * MEBIBYTE
MAX_PAYLOAD_BYTES = MEBIBYTE
MAX_CLOCK_SKEW = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(minutes=1)

# A record's size is the length of its payload plus this constant, which exceeds the JSON length of its other fields.
RECORD_OVERHEAD_BYTES = 256
