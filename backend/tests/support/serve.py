"""Serves a throwaway database until standard input closes. The argument is a JSON object of environment variables."""

import json
import signal
import sys

from tests.support.servers import create_migrated_database, run_flask_server

if __name__ == "__main__":
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    environment = {name: str(value) for name, value in json.loads(sys.argv[1]).items()}
    with create_migrated_database() as database_url, run_flask_server(database_url, **environment) as server:
        print(json.dumps({"url": server.url, "databaseUrl": database_url}), flush=True)
        sys.stdin.read()
