from concurrent.futures import ThreadPoolExecutor

import pytest

from tankside.weather.caching_client import BACKOFF_SECONDS, DEFAULT_MAX_AGE_SECONDS
from tests.weather.fake_services import WEATHER_URL, build_grid

LAST_MODIFIED = "Mon, 01 Jun 2026 15:10:00 GMT"


@pytest.mark.parametrize(
    ("headers", "lifetime_seconds"),
    [
        ({"Cache-Control": "public, max-age=120, s-maxage=3600"}, 120),
        ({"Cache-Control": "max-age=120", "Age": "100"}, 20),
        ({"Expires": "Mon, 01 Jun 2026 15:50:00 GMT"}, 1200),
        ({"Expires": "invalid"}, DEFAULT_MAX_AGE_SECONDS),
        ({}, DEFAULT_MAX_AGE_SECONDS),
    ],
)
def test_caches_a_response_until_it_expires(
    client, services, time_machine, headers, lifetime_seconds
):
    services.nws_grid.set_response(json=build_grid(), headers=headers)

    request_counts = []
    for elapsed_seconds in (0, lifetime_seconds - 1, 1):
        time_machine.shift(elapsed_seconds)
        client.get(WEATHER_URL)
        request_counts.append(len(services.nws_grid.requests))

    assert request_counts == [1, 1, 2]


def test_revalidates_an_expired_response(client, services, time_machine):
    services.nws_grid.set_response(json=build_grid(), headers={"Last-Modified": LAST_MODIFIED})
    expected_weather = client.get(WEATHER_URL).json()
    services.nws_grid.set_response(304)
    time_machine.shift(DEFAULT_MAX_AGE_SECONDS)

    assert client.get(WEATHER_URL).json() == expected_weather
    assert services.nws_grid.requests[1].headers["If-Modified-Since"] == LAST_MODIFIED


def test_does_not_serve_a_past_hour_from_a_cached_series(client, services, time_machine):
    services.nws_grid.set_response(json=build_grid(), headers={"Cache-Control": "max-age=86400"})
    client.get(WEATHER_URL)
    time_machine.shift(30 * 60)

    assert client.get(WEATHER_URL).status_code == 502


def test_concurrent_requests_share_one_upstream_request(client, services):
    services.nws_grid.delay_seconds = 0.2

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(client.get, [WEATHER_URL] * 8))

    assert [response.json()["source"] for response in responses] == ["nws"] * 8
    assert len(services.nws_grid.requests) == 1


def test_does_not_cache_a_malformed_response(client, services):
    services.nws_grid.set_response(html="<h1>Maintenance</h1>")
    client.get(WEATHER_URL)
    services.nws_grid.set_response(json=build_grid())

    assert client.get(WEATHER_URL).json()["source"] == "nws"


@pytest.mark.parametrize("status_code", [403, 429])
@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_request_count"), [(BACKOFF_SECONDS - 1, 1), (BACKOFF_SECONDS, 2)]
)
def test_backs_off_after_throttling(
    client, services, time_machine, status_code, elapsed_seconds, expected_request_count
):
    services.nws_point.set_response(status_code)
    client.get(WEATHER_URL)
    time_machine.shift(elapsed_seconds)

    client.get(WEATHER_URL)

    assert len(services.nws_point.requests) == expected_request_count
