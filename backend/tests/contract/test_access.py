import pytest

from tests.support.client import LATER, SyncClient, create_record, get_error

CALLS = [("POST", "/sync/push"), ("GET", "/sync/pull"), ("DELETE", "/sync")]
INVALID_AUTHORIZATIONS = [
    None,
    "a" * 64,
    "Basic " + "a" * 64,
    *("Bearer " + token for token in ("a" * 63, "a" * 65, "g" * 64, "é" * 64)),
]


def test_health_needs_no_token(client):
    response = client.send_request("GET", "/health", {"Authorization": None})

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize(("method", "path"), CALLS)
@pytest.mark.parametrize("authorization", INVALID_AUTHORIZATIONS)
def test_invalid_authorization_is_rejected(client, method, path, authorization):
    assert get_error(client.send_request(method, path, {"Authorization": authorization})) == (401, "unauthorized")


def test_token_cannot_read_other_records(client, server_url):
    client.store_records([create_record()])
    other_client = SyncClient(server_url)
    other_client.store_records([])

    assert other_client.load_all_records() == []


def test_token_cannot_replace_other_records(client, server_url):
    client.store_records([create_record()])

    SyncClient(server_url).store_records([create_record(updatedAt=LATER)])

    assert client.load_all_records() == [create_record()]


def test_token_cannot_delete_other_records(client, server_url):
    client.store_records([create_record()])
    other_client = SyncClient(server_url)
    other_client.store_records([create_record()])

    assert other_client.delete_records().status_code == 204
    assert client.load_all_records() == [create_record()]


@pytest.mark.parametrize("has_data_set", [True, False])
def test_every_call_after_deletion_is_gone(client, has_data_set):
    if has_data_set:
        client.store_records([create_record()])
    assert client.delete_records().status_code == 204

    responses = [client.push_records([]), client.pull_records(), client.delete_records()]

    assert [get_error(response) for response in responses] == [(410, "data-set-deleted")] * 3


def test_unknown_path_has_a_different_code_than_an_unknown_data_set(client):
    assert get_error(client.send_request("GET", "/sync/unknown")) == (404, "not-found")


def test_unsupported_method_is_rejected(client):
    assert get_error(client.send_request("GET", "/sync/push")) == (405, "method-not-allowed")
