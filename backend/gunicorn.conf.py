"""Loaded by gunicorn from the working directory. Command-line options and GUNICORN_CMD_ARGS override it."""

import gc
import logging
import os

worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY") or min(os.cpu_count() or 1, 8))
# A thread holds at most one database connection at a time.
threads = 4
# Longer than the usual 60-second idle timeout of a load balancer, which must be the side that closes first.
keepalive = 75
control_socket_disable = True
# An access log would record client addresses.
accesslog = None


def post_worker_init(_worker: object) -> None:
    """Excludes the loaded modules from garbage collection, which would otherwise pause large pushes to scan them."""
    gc.freeze()


def redact_invalid_request(record: logging.LogRecord) -> bool:
    """Gunicorn's warning about unparsable HTTP quotes the client address and the offending header."""
    if record.getMessage().startswith("Invalid request from"):
        record.msg, record.args = "Invalid HTTP request", ()
    return True


logging.getLogger("gunicorn.error").addFilter(redact_invalid_request)
