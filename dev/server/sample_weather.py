from datetime import UTC, datetime

from tankside.weather.conditions import Condition
from tankside.weather.provider import Coordinates
from tankside.weather.schemas import Weather


class SampleWeatherProvider:
    """Returns the same values for every location, without calling a weather service."""

    async def get_weather(self, coordinates: Coordinates) -> Weather:
        return Weather(
            wind_speed_mph=7,
            wind_dir_deg=225,
            gust_mph=9,
            temp_f=72,
            humidity_pct=55,
            condition_code=Condition.PARTLY_CLOUDY.value,
            condition_text=Condition.PARTLY_CLOUDY.text,
            source="sample",
            valid_at=datetime.now(UTC).replace(minute=0, second=0, microsecond=0),
            attribution="Sample data, not a forecast",
        )

    async def aclose(self) -> None:
        """There are no connections to release."""
