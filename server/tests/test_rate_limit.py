import pytest
from fastapi.testclient import TestClient

from tankside.rate_limit import get_client_key
from tests.factories import build_report

WEATHER_URL = "/weather?lat=40&lon=-90"


def test_limits_weather_requests(create_client):
    client = create_client(weather_requests_per_minute=2)

    assert [client.get(WEATHER_URL).status_code for _ in range(3)] == [200, 200, 429]


def test_limits_feedback_requests(database_url, create_client):
    client = create_client(database_url, feedback_requests_per_minute=2)

    responses = [client.post("/feedback", json=build_report()) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.fixture
def throttled_client(database_url, create_client):
    client = create_client(
        database_url, weather_requests_per_minute=1, feedback_requests_per_minute=1
    )
    client.get(WEATHER_URL)
    return client


def test_a_429_names_the_limit_and_the_retry_delay(throttled_client):
    response = throttled_client.get(WEATHER_URL)

    assert response.json() == {"detail": "Rate limit of 1 requests per minute exceeded"}
    assert response.headers["Retry-After"] == "60"


def test_each_route_has_its_own_limit(throttled_client):
    assert throttled_client.post("/feedback", json=build_report()).status_code == 200


def test_each_client_has_its_own_limit(throttled_client):
    other_client = TestClient(throttled_client.app, client=("192.0.2.1", 50000))

    assert other_client.get(WEATHER_URL).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_a_client_is_an_ipv4_address_or_an_ipv6_prefix(host, expected_key):
    assert get_client_key(host) == expected_key
