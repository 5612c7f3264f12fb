"""Adapter for MET Norway's Locationforecast 2.0."""

from datetime import datetime, timedelta
from typing import Literal

from pydantic import AliasPath, AwareDatetime, BaseModel, Field, FiniteFloat

from tankside.weather.caching_client import CachingClient
from tankside.weather.conditions import Condition
from tankside.weather.forecast import Forecast
from tankside.weather.provider import Coordinates, WeatherError

# Symbol codes are compounds, such as "lightrainshowersandthunder_day". The first match applies.
CONDITIONS_BY_SYMBOL_SUBSTRING = {
    "thunder": Condition.THUNDERSTORMS,
    "sleet": Condition.RAIN_AND_SNOW,
    "snowshowers": Condition.SNOW_SHOWERS,
    "snow": Condition.SNOW,
    "rainshowers": Condition.RAIN_SHOWERS,
    "lightrain": Condition.LIGHT_RAIN,
    "heavyrain": Condition.HEAVY_RAIN,
    "rain": Condition.RAIN,
    "fog": Condition.FOG,
    "partlycloudy": Condition.PARTLY_CLOUDY,
    "cloudy": Condition.CLOUDY,
    "fair": Condition.MOSTLY_CLEAR,
    "clearsky": Condition.CLEAR,
}


class Units(BaseModel):
    air_temperature: Literal["celsius"]
    wind_speed: Literal["m/s"]
    wind_speed_of_gust: Literal["m/s"] = "m/s"


class InstantDetails(BaseModel):
    air_temperature: FiniteFloat | None = None
    relative_humidity: FiniteFloat | None = None
    wind_from_direction: FiniteFloat | None = None
    wind_speed: FiniteFloat | None = None
    wind_speed_of_gust: FiniteFloat | None = None


class TimeStep(BaseModel):
    time: AwareDatetime
    details: InstantDetails = Field(validation_alias=AliasPath("data", "instant", "details"))
    symbol_code: str = Field(
        default="", validation_alias=AliasPath("data", "next_1_hours", "summary", "symbol_code")
    )


class ForecastDocument(BaseModel):
    units: Units = Field(validation_alias=AliasPath("properties", "meta", "units"))
    time_steps: list[TimeStep] = Field(validation_alias=AliasPath("properties", "timeseries"))


class MetNorwaySource:
    name = "met_norway"
    attribution = (
        "MET Norway, CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/), units converted"
    )
    timeout_seconds = 3.0

    def __init__(self, client: CachingClient) -> None:
        self._client = client

    async def get_forecast(self, coordinates: Coordinates, now: datetime) -> Forecast:
        query = f"lat={coordinates.latitude:g}&lon={coordinates.longitude:g}"
        path = f"/weatherapi/locationforecast/2.0/complete?{query}"
        document = await self._client.get_document(path, ForecastDocument)

        time_step = _select_time_step(document.time_steps, now)
        details = time_step.details
        if details.wind_speed is None or details.air_temperature is None:
            raise WeatherError("no wind_speed or air_temperature for the current hour")
        return Forecast(
            valid_at=time_step.time,
            wind_speed_mps=details.wind_speed,
            wind_direction_deg=details.wind_from_direction,
            gust_mps=details.wind_speed_of_gust,
            temperature_c=details.air_temperature,
            humidity_pct=details.relative_humidity,
            condition=_classify_symbol(time_step.symbol_code),
        )


def _select_time_step(time_steps: list[TimeStep], now: datetime) -> TimeStep:
    """Return the current hour's step, or the next hour's if the series starts there."""
    for time_step in time_steps:
        if abs(time_step.time - now) < timedelta(hours=1):
            return time_step
    raise WeatherError("no time step for the current hour")


def _classify_symbol(symbol_code: str) -> Condition:
    for substring, condition in CONDITIONS_BY_SYMBOL_SUBSTRING.items():
        if substring in symbol_code:
            return condition
    return Condition.UNKNOWN
