from dataclasses import dataclass
from typing import Protocol

from tankside.weather.schemas import Weather

# About 1 km, which is finer than either source's grid.
COORDINATE_DECIMAL_COUNT = 2


@dataclass(frozen=True, repr=False)
class Coordinates:
    latitude: float
    longitude: float


def round_coordinates(latitude: float, longitude: float) -> Coordinates:
    # Adding 0.0 normalizes -0.0.
    return Coordinates(
        latitude=round(latitude, COORDINATE_DECIMAL_COUNT) + 0.0,
        longitude=round(longitude, COORDINATE_DECIMAL_COUNT) + 0.0,
    )


class WeatherError(Exception):
    """No usable forecast. The message is logged, so it must not contain a URL or coordinates."""


class WeatherProvider(Protocol):
    async def get_weather(self, coordinates: Coordinates) -> Weather:
        """Return the weather for the current hour, or raise WeatherError."""

    async def aclose(self) -> None:
        """Release the provider's connections."""
