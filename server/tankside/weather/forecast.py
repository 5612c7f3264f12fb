from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from tankside.weather.conditions import Condition
from tankside.weather.provider import Coordinates


@dataclass(frozen=True)
class Forecast:
    """One hour of a source's forecast, in metric units. None means not forecast, never zero."""

    valid_at: datetime
    wind_speed_mps: float
    wind_direction_deg: float | None
    gust_mps: float | None
    temperature_c: float
    humidity_pct: float | None
    condition: Condition


class ForecastSource(Protocol):
    name: str
    attribution: str
    timeout_seconds: float

    async def get_forecast(self, coordinates: Coordinates, now: datetime) -> Forecast:
        """Return the forecast for the hour that contains `now`, or raise WeatherError."""
