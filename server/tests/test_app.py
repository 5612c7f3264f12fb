import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from dev.server.__main__ import cli as development_cli
from dev.server.app import create_development_app
from tankside.main import create_production_app
from tankside.weather.service import ForecastProvider
from tests.factories import build_report

PREVIEW_ORIGIN = "http://localhost:8082"


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("GET", "/health", None), ("GET", "/catalog", None), ("POST", "/feedback", build_report())],
)
def test_returns_503_when_the_database_is_unreachable(create_client, method, path, body):
    response = create_client().request(method, path, json=body)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable"}


class TestEntryPoints:
    @pytest.fixture(autouse=True)
    def set_environment(self, monkeypatch, unreachable_database_url):
        monkeypatch.setenv("DATABASE_URL", unreachable_database_url)
        monkeypatch.setenv("PREVIEW_ORIGIN", PREVIEW_ORIGIN)

    def test_production_weather_is_unavailable_without_a_contact(self):
        response = TestClient(create_production_app()).get("/weather?lat=40&lon=-90")

        assert response.status_code == 503
        assert response.json() == {"detail": "WEATHER_CONTACT is not set"}

    def test_development_weather_is_a_sample_without_a_contact(self):
        response = TestClient(create_development_app()).get("/weather?lat=40&lon=-90")

        assert response.json()["source"] == "sample"

    @pytest.mark.parametrize("app_factory", [create_production_app, create_development_app])
    def test_a_contact_enables_the_forecast_provider(self, monkeypatch, app_factory):
        monkeypatch.setenv("WEATHER_CONTACT", "ops@example.com")

        assert isinstance(app_factory().state.weather_provider, ForecastProvider)

    @pytest.mark.parametrize(
        ("app_factory", "expected_origin"),
        [(create_production_app, None), (create_development_app, PREVIEW_ORIGIN)],
    )
    def test_only_development_allows_the_preview_origin(self, app_factory, expected_origin):
        headers = {"Origin": PREVIEW_ORIGIN, "Access-Control-Request-Method": "POST"}

        response = TestClient(app_factory()).options("/feedback", headers=headers)

        assert response.headers.get("Access-Control-Allow-Origin") == expected_origin

    def test_development_reports_an_unreachable_database_in_one_line(self):
        result = CliRunner().invoke(development_cli, ["serve-development", "--port", "0"])

        [line] = result.output.splitlines()
        assert line.startswith("Cannot connect to PostgreSQL at DATABASE_URL")
