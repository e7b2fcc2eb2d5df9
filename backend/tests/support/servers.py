"""Throwaway databases and server processes for tests and benchmarks."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests
from dotenv import dotenv_values
from sqlalchemy import make_url, text

from app.config import Settings
from app.database import connect_to_maintenance_database

BACKEND_DIRECTORY = Path(__file__).parents[2]
ROOT_DIRECTORY = BACKEND_DIRECTORY.parent
TIMEOUT_SECONDS = 60
DEFAULT_ENVIRONMENT = {
    "WEB_CONCURRENCY": "1",
    "TOKEN_REQUESTS_PER_MINUTE": "1000000",
    "ADDRESS_REQUESTS_PER_MINUTE": "1000000",
}
TERMINATE_OWN_SESSIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name AND usename = current_user"
)


def find_database_url() -> str:
    for variables in (os.environ, *(dotenv_values(ROOT_DIRECTORY / name) for name in (".env", ".env.example"))):
        if database_url := variables.get("DATABASE_URL"):
            return database_url
    raise RuntimeError("DATABASE_URL is not set in the environment, .env or .env.example")


@contextmanager
def reserve_database_url() -> Iterator[str]:
    """Yields the URL of a database that does not exist yet, and drops that database afterwards."""
    name = f"dogear_test_{secrets.token_hex(8)}"
    url = make_url(Settings(database_url=find_database_url()).database_url).set(database=name)
    try:
        yield url.set(drivername="postgresql").render_as_string(hide_password=False)
    finally:
        with connect_to_maintenance_database(url) as connection:
            # WITH (FORCE) would also signal an autovacuum worker, which a role with only CREATEDB may not do.
            connection.execute(TERMINATE_OWN_SESSIONS, {"name": name})
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")


def run_module(database_url: str, *arguments: str, check: bool = True) -> subprocess.CompletedProcess[str]:
    """Runs `python -m ARGUMENTS` in the backend directory."""
    result = subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=BACKEND_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )
    if check and result.returncode:
        raise RuntimeError(f"{' '.join(arguments)} exited with code {result.returncode}: {result.stderr}")
    return result


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with reserve_database_url() as database_url:
        run_module(database_url, "flask", "prepare-database")
        yield database_url


@dataclass
class FlaskServer:
    url: str
    process: subprocess.Popen[bytes]
    log_path: Path

    def kill(self) -> None:
        """Sends SIGKILL to the master and its workers."""
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


@contextmanager
def run_flask_server(database_url: str, **environment: str) -> Iterator[FlaskServer]:
    """Runs gunicorn with the production configuration on an ephemeral loopback port."""
    with tempfile.NamedTemporaryFile(suffix=".log") as log_file:
        with socket.create_server(("127.0.0.1", 0)) as listener:
            process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}", "app:create_app()"],
                cwd=BACKEND_DIRECTORY,
                env={**os.environ, **DEFAULT_ENVIRONMENT, "DATABASE_URL": database_url, **environment},
                pass_fds=[listener.fileno()],
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )
            server = FlaskServer(f"http://127.0.0.1:{listener.getsockname()[1]}", process, Path(log_file.name))
        try:
            try:
                # The socket already listens, so this request waits in its backlog until a worker is ready.
                requests.get(f"{server.url}/health", timeout=TIMEOUT_SECONDS)
            except requests.RequestException as error:
                raise RuntimeError(f"gunicorn did not start:\n{server.log_path.read_text()}") from error
            yield server
        finally:
            server.kill()


@contextmanager
def run_memory_server(**environment: str) -> Iterator[str]:
    """Runs the app's in-memory server and yields its URL. It exits when its standard input closes."""
    script_path = ROOT_DIRECTORY / "frontend/dev/syncServer/serve.mjs"
    with subprocess.Popen(
        ["node", "--disable-warning=MODULE_TYPELESS_PACKAGE_JSON", script_path],
        env={**os.environ, **DEFAULT_ENVIRONMENT, **environment},
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        yield process.stdout.readline().strip()
