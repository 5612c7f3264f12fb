import asyncio
import logging
from datetime import UTC, datetime

import httpx2
from pydantic import ValidationError

from tankside.config import Settings
from tankside.weather.caching_client import CachingClient
from tankside.weather.forecast import Forecast, ForecastSource
from tankside.weather.met_norway import MetNorwaySource
from tankside.weather.nws import NwsSource
from tankside.weather.provider import Coordinates, WeatherError
from tankside.weather.schemas import Weather

logger = logging.getLogger(__name__)

MPS_PER_MPH = 0.44704


class ForecastProvider:
    """Queries the US National Weather Service, then MET Norway if that yields no forecast."""

    def __init__(
        self, settings: Settings, transport: httpx2.AsyncBaseTransport | None = None
    ) -> None:
        if settings.weather_contact is None:
            raise ValueError("Both weather services require WEATHER_CONTACT")
        self._http_client = httpx2.AsyncClient(
            headers={"User-Agent": f"Tankside/1.0 ({settings.weather_contact})"},
            follow_redirects=True,
            transport=transport,
        )
        # The sources' timeouts total 7.5 s, so that the route answers within 8 s.
        self._sources: list[ForecastSource] = [
            NwsSource(CachingClient(self._http_client, str(settings.nws_base_url))),
            MetNorwaySource(CachingClient(self._http_client, str(settings.met_norway_base_url))),
        ]

    async def get_weather(self, coordinates: Coordinates) -> Weather:
        failures = []
        for source in self._sources:
            try:
                return await _query_source(source, coordinates)
            except WeatherError as error:
                logger.warning("No forecast from %s: %s", source.name, error)
                failures.append(f"{source.name}: {error}")
        raise WeatherError(f"No weather source returned a forecast ({'; '.join(failures)})")

    async def aclose(self) -> None:
        await self._http_client.aclose()


async def _query_source(source: ForecastSource, coordinates: Coordinates) -> Weather:
    # The library errors are not chained, since their messages can contain coordinates.
    try:
        async with asyncio.timeout(source.timeout_seconds):
            forecast = await source.get_forecast(coordinates, datetime.now(UTC))
        return _convert_forecast(forecast, source)
    except TimeoutError:
        raise WeatherError(f"timeout after {source.timeout_seconds} s") from None
    except httpx2.HTTPError as error:
        raise WeatherError(type(error).__name__) from None
    except ValidationError:
        raise WeatherError("malformed response or value out of range") from None


def _convert_forecast(forecast: Forecast, source: ForecastSource) -> Weather:
    wind_speed_mph = _convert_to_mph(forecast.wind_speed_mps)
    direction_deg = forecast.wind_direction_deg if wind_speed_mph > 0 else None
    return Weather(
        wind_speed_mph=wind_speed_mph,
        wind_dir_deg=None if direction_deg is None else round(direction_deg) % 360,
        gust_mph=None if forecast.gust_mps is None else _convert_to_mph(forecast.gust_mps),
        temp_f=round(forecast.temperature_c * 9 / 5 + 32, 2),
        humidity_pct=forecast.humidity_pct,
        condition_code=forecast.condition.value,
        condition_text=forecast.condition.text,
        source=source.name,
        valid_at=forecast.valid_at,
        attribution=source.attribution,
    )


def _convert_to_mph(speed_mps: float) -> float:
    return round(speed_mps / MPS_PER_MPH, 2)
