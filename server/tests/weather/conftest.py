from datetime import UTC, datetime

import pytest

from tankside.config import Settings
from tankside.weather.service import ForecastProvider
from tests.weather.fake_services import FakeWeatherServices


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2026, 6, 1, 15, 30, tzinfo=UTC), tick=False)


@pytest.fixture
def services():
    return FakeWeatherServices()


@pytest.fixture
def client(create_client, services, unreachable_database_url):
    settings = Settings(
        database_url=unreachable_database_url,
        weather_contact="ops@example.com",
        nws_base_url="https://nws.test",
        met_norway_base_url="https://met.test",
    )
    return create_client(weather_provider=ForecastProvider(settings, transport=services))
