"""An HTTP client for one token, and record factories."""

import secrets
from datetime import UTC, datetime, timedelta

import requests

from app.timestamps import format_timestamp
from tests.support.servers import TIMEOUT_SECONDS

MEBIBYTE = 1024 * 1024
EARLIER = "2025-01-01T00:00:00.000Z"
LATER = "2025-01-01T00:00:00.001Z"


def create_record(index: int = 0, **fields: object) -> dict:
    return {"id": f"{index:064x}", "type": "feed", "updatedAt": EARLIER, "payload": "AAAA", **fields}


def create_records(count: int, start_index: int = 0, **fields: object) -> list[dict]:
    return [create_record(index, **fields) for index in range(start_index, start_index + count)]


def format_time_from_now(**duration: float) -> str:
    return format_timestamp(datetime.now(UTC) + timedelta(**duration))


def get_error(response: requests.Response) -> tuple[int, str]:
    return response.status_code, response.json().get("code")


def get_rejected_fields(response: requests.Response) -> list[str]:
    return [error["field"] for error in response.json()["errors"]]


class SyncClient:
    def __init__(self, url: str, token: str | None = None, headers: dict[str, str] | None = None) -> None:
        self.url = url
        self.token = token or secrets.token_hex(32)
        self.headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}

    def send_request(self, method: str, path: str, headers: dict | None = None, **options) -> requests.Response:
        headers = {**self.headers, **(headers or {})}
        return requests.request(method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options)

    def push_body(self, body, content_type: str = "application/json") -> requests.Response:
        return self.send_request("POST", "/sync/push", {"Content-Type": content_type}, data=body)

    def push_records(self, records: object) -> requests.Response:
        return self.send_request("POST", "/sync/push", json={"records": records})

    def store_records(self, records: list[dict]) -> int:
        """Pushes, requires success, and returns acceptedCount."""
        response = self.push_records(records)
        response.raise_for_status()
        return response.json()["acceptedCount"]

    def pull_records(self, **query: object) -> requests.Response:
        return self.send_request("GET", "/sync/pull", params=query)

    def load_page(self, **query: object) -> dict:
        response = self.pull_records(**query)
        response.raise_for_status()
        return response.json()

    def load_all_records(self, limit: int | None = None) -> list[dict]:
        pages = [self.load_page(limit=limit)]
        while pages[-1]["hasMore"]:
            pages.append(self.load_page(since=pages[-1]["nextSince"], limit=limit))
        return [record for page in pages for record in page["records"]]

    def delete_records(self) -> requests.Response:
        return self.send_request("DELETE", "/sync")
