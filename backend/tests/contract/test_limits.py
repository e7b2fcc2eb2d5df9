import pytest

from tests.support.client import (
    EARLIER,
    LATER,
    MEBIBYTE,
    SyncClient,
    create_record,
    create_records,
    get_error,
    get_rejected_fields,
)

# Three records of 256 bytes of overhead and a 4-byte payload.
QUOTA_BYTES = 3 * 260


def create_body(byte_count, is_chunked):
    body = b'{"records": []}'.ljust(byte_count)
    return iter([body]) if is_chunked else body


def test_more_than_1000_records_are_rejected(client):
    response = client.push_records(create_records(1001))

    assert (*get_error(response), response.json()["limit"]) == (413, "too-many-records", 1000)


def test_payload_over_1_mebibyte_is_rejected(client):
    response = client.push_records([create_record(0), create_record(1, payload="A" * (MEBIBYTE + 4))])

    assert (*get_error(response), response.json()["limit"]) == (413, "payload-too-large", MEBIBYTE)
    assert get_rejected_fields(response) == ["records.1.payload"]


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_of_8_mebibytes_is_accepted(client, is_chunked):
    assert client.push_body(create_body(8 * MEBIBYTE, is_chunked)).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("byte_count", [8 * MEBIBYTE + 1, 12 * MEBIBYTE])
def test_body_over_8_mebibytes_is_rejected(client, byte_count, is_chunked):
    response = client.push_body(create_body(byte_count, is_chunked))

    assert (*get_error(response), response.json()["limit"]) == (413, "request-too-large", 8 * MEBIBYTE)


class TestQuota:
    @pytest.fixture(scope="class")
    @staticmethod
    def quota_server_url(run_server):
        with run_server(MAX_DATA_SET_BYTES=str(QUOTA_BYTES)) as url:
            yield url

    @pytest.fixture
    def full_client(self, quota_server_url):
        client = SyncClient(quota_server_url)
        client.store_records(create_records(3))
        return client

    def test_growth_is_rejected_and_nothing_is_stored(self, full_client):
        response = full_client.push_records([create_record(0, updatedAt=LATER), create_record(3)])

        assert (*get_error(response), response.json()["limit"]) == (413, "quota-exceeded", QUOTA_BYTES)
        assert get_rejected_fields(response) == ["records.1.payload"]
        assert full_client.load_all_records() == create_records(3)

    def test_replacement_of_equal_size_succeeds(self, full_client):
        assert full_client.store_records(create_records(3, updatedAt=LATER)) == 3

    def test_larger_stale_record_does_not_count(self, full_client):
        assert full_client.store_records([create_record(updatedAt="2020-01-01T00:00:00Z", payload="A" * 400)]) == 0

    def test_smaller_replacement_frees_space(self, full_client):
        full_client.store_records([create_record(0, updatedAt=LATER, payload="")])

        assert full_client.store_records([create_record(1, updatedAt=LATER, payload="A" * 8)]) == 1

    def test_expired_record_frees_space(self, full_client):
        full_client.store_records([create_record(0, updatedAt=LATER, expiresAt=EARLIER)])

        assert full_client.store_records([create_record(3)]) == 1


def test_token_rate_limit_affects_only_that_token(run_server):
    with run_server(TOKEN_REQUESTS_PER_MINUTE="2") as url:
        client = SyncClient(url)
        responses = [client.push_records([]) for _ in range(3)] + [SyncClient(url).push_records([])]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]
    assert 1 <= int(responses[2].headers["Retry-After"]) <= 60


def test_address_rate_limit_spans_tokens_and_ignores_untrusted_forwarded_for(run_server):
    with run_server(ADDRESS_REQUESTS_PER_MINUTE="2") as url:
        clients = [SyncClient(url, headers={"X-Forwarded-For": f"192.0.2.{index}"}) for index in range(3)]
        responses = [client.push_records([]) for client in clients]

    assert [get_error(response) for response in responses] == [(200, None), (200, None), (429, "rate-limited")]
