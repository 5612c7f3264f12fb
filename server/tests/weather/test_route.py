import httpx2
import pytest

from tests.weather.fake_services import WEATHER_URL, build_met_forecast, build_time_step


def test_forbids_caching_by_the_client(client):
    assert client.get(WEATHER_URL).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("query", "parameter_name"),
    [
        ("lat=90.1&lon=0", "lat"),
        ("lat=NaN&lon=0", "lat"),
        ("lat=%00&lon=0", "lat"),
        ("lat=0&lon=-180.1", "lon"),
        ("lat=0&lon=1e999", "lon"),
        ("lat=0", "lon"),
    ],
)
def test_rejects_invalid_coordinates(client, query, parameter_name):
    response = client.get(f"/weather?{query}")

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"query.{parameter_name}: ")


def test_sends_only_rounded_coordinates(client, services):
    services.nws_grid.set_response(500)

    client.get(WEATHER_URL)

    endpoints = [services.nws_point, services.nws_grid, services.met_norway]
    assert [str(endpoint.requests[0].url) for endpoint in endpoints] == [
        "https://nws.test/points/41.59,-93.62",
        "https://nws.test/gridpoints/DMX/73,49",
        "https://met.test/weatherapi/locationforecast/2.0/complete?lat=41.59&lon=-93.62",
    ]


def test_identifies_the_operator(client, services):
    client.get(WEATHER_URL)

    assert services.nws_grid.requests[0].headers["User-Agent"] == "Tankside/1.0 (ops@example.com)"


@pytest.mark.parametrize(
    "response_arguments",
    [
        {"status_code": 404, "json": {"type": "https://nws.test/problems/InvalidPoint"}},
        {"status_code": 403, "html": "<h1>Access denied</h1>"},
        {"status_code": 500},
        {"status_code": 301, "headers": {"Location": "/points/41.59,-93.62"}},
        {"html": "<h1>Maintenance</h1>"},
        {"json": {"properties": {"gridId": None, "gridX": None, "gridY": None}}},
    ],
)
def test_falls_back_to_met_norway_when_nws_fails(client, services, response_arguments):
    services.nws_point.set_response(**response_arguments)

    assert client.get(WEATHER_URL).json()["source"] == "met_norway"


def test_accepts_a_203_and_logs_the_deprecation(client, services, caplog):
    services.nws_point.set_response(404)
    services.met_norway.set_response(203, json=build_met_forecast(build_time_step()))

    assert client.get(WEATHER_URL).json()["source"] == "met_norway"
    assert "https://met.test answered 203: this API version is deprecated" in caplog.messages


def test_returns_502_with_the_causes_when_both_sources_fail(client, services):
    services.nws_point.error = httpx2.ConnectError("Connection refused")
    services.met_norway.set_response(503)

    response = client.get(WEATHER_URL)

    assert response.status_code == 502
    assert response.json() == {
        "detail": "No weather source returned a forecast (nws: ConnectError; met_norway: HTTP 503)"
    }


def test_both_sources_time_out_within_8_seconds(client, services):
    services.nws_grid.delay_seconds = services.met_norway.delay_seconds = 60

    detail = client.get(WEATHER_URL).json()["detail"]

    assert detail.endswith("(nws: timeout after 4.5 s; met_norway: timeout after 3.0 s)")
