"""Adapter for the US National Weather Service's forecast grid."""

from datetime import datetime, timedelta
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BeforeValidator, Field

from tankside.schemas import CamelCaseModel
from tankside.weather.caching_client import CachingClient
from tankside.weather.conditions import Condition
from tankside.weather.forecast import Forecast
from tankside.weather.provider import Coordinates, WeatherError

KMH_PER_MPS = 3.6

# Any other coverage, such as "chance" or "isolated", means that the phenomenon is improbable.
PROBABLE_COVERAGES = {
    "areas", "definite", "frequent", "intermittent", "likely",
    "numerous", "occasional", "periods", "widespread",
}  # fmt: skip
CONDITIONS_BY_PHENOMENON = {
    "blowing_dust": Condition.BLOWING_DUST,
    "blowing_sand": Condition.BLOWING_DUST,
    "drizzle": Condition.DRIZZLE,
    "fog": Condition.FOG,
    "freezing_drizzle": Condition.FREEZING_DRIZZLE,
    "freezing_fog": Condition.FOG,
    "freezing_rain": Condition.FREEZING_RAIN,
    "hail": Condition.HAIL,
    "haze": Condition.HAZE,
    "ice_fog": Condition.FOG,
    "rain": Condition.RAIN,
    "rain_showers": Condition.RAIN_SHOWERS,
    "sleet": Condition.SLEET,
    "smoke": Condition.SMOKE,
    "snow": Condition.SNOW,
    "snow_showers": Condition.SNOW_SHOWERS,
    "thunderstorms": Condition.THUNDERSTORMS,
}
RAIN_CONDITIONS_BY_INTENSITY = {
    "very_light": Condition.LIGHT_RAIN,
    "light": Condition.LIGHT_RAIN,
    "heavy": Condition.HEAVY_RAIN,
}
CONDITIONS_BY_MAX_SKY_COVER_PCT = {
    12.5: Condition.CLEAR,
    37.5: Condition.MOSTLY_CLEAR,
    75: Condition.PARTLY_CLOUDY,
    100: Condition.CLOUDY,
}

ValueT = TypeVar("ValueT")
# An ISO 8601 start and duration, such as "2022-02-03T21:00:00+00:00/P1DT6H".
Interval = Annotated[
    tuple[AwareDatetime, timedelta], BeforeValidator(lambda value: str(value).split("/"))
]


class LayerEntry(CamelCaseModel, Generic[ValueT]):
    valid_time: Interval
    value: ValueT | None


class Layer(CamelCaseModel, Generic[ValueT]):
    """The time series of one variable. Each layer has its own intervals."""

    uom: str | None = None
    values: list[LayerEntry[ValueT]] = Field(default_factory=list)

    def get_value(self, time: datetime, expected_unit: str | None = None) -> ValueT | None:
        if self.values and self.uom != expected_unit:
            raise WeatherError(f"expected unit {expected_unit}, got {self.uom}")
        for entry in self.values:
            start, duration = entry.valid_time
            if timedelta(0) <= time - start < duration:
                return entry.value
        return None


class Phenomenon(CamelCaseModel):
    coverage: str | None = None
    weather: str | None = None
    intensity: str | None = None

    def get_condition(self) -> Condition:
        if self.coverage not in PROBABLE_COVERAGES:
            return Condition.UNKNOWN
        if self.weather == "rain" and self.intensity in RAIN_CONDITIONS_BY_INTENSITY:
            return RAIN_CONDITIONS_BY_INTENSITY[self.intensity]
        return CONDITIONS_BY_PHENOMENON.get(self.weather or "", Condition.UNKNOWN)


class GridLayers(CamelCaseModel):
    temperature: Layer[float]
    wind_speed: Layer[float]
    wind_direction: Layer[float] = Layer[float]()
    wind_gust: Layer[float] = Layer[float]()
    relative_humidity: Layer[float] = Layer[float]()
    sky_cover: Layer[float] = Layer[float]()
    weather: Layer[list[Phenomenon]] = Layer[list[Phenomenon]]()


class GridDocument(CamelCaseModel):
    properties: GridLayers


class GridCell(CamelCaseModel):
    grid_id: str = Field(pattern=r"^[A-Z]+$")
    grid_x: int
    grid_y: int


class PointDocument(CamelCaseModel):
    properties: GridCell


class NwsSource:
    name = "nws"
    attribution = "US National Weather Service"
    timeout_seconds = 4.5

    def __init__(self, client: CachingClient) -> None:
        self._client = client

    async def get_forecast(self, coordinates: Coordinates, now: datetime) -> Forecast:
        point_path = f"/points/{coordinates.latitude:g},{coordinates.longitude:g}"
        cell = (await self._client.get_document(point_path, PointDocument)).properties
        # The point document also has an absolute grid URL, but that would bypass NWS_BASE_URL.
        grid_path = f"/gridpoints/{cell.grid_id}/{cell.grid_x},{cell.grid_y}"
        layers = (await self._client.get_document(grid_path, GridDocument)).properties

        wind_speed_kmh = layers.wind_speed.get_value(now, "wmoUnit:km_h-1")
        gust_kmh = layers.wind_gust.get_value(now, "wmoUnit:km_h-1")
        temperature_c = layers.temperature.get_value(now, "wmoUnit:degC")
        if wind_speed_kmh is None or temperature_c is None:
            raise WeatherError("no windSpeed or temperature for the current hour")
        return Forecast(
            valid_at=now.replace(minute=0, second=0, microsecond=0),
            wind_speed_mps=wind_speed_kmh / KMH_PER_MPS,
            wind_direction_deg=layers.wind_direction.get_value(now, "wmoUnit:degree_(angle)"),
            gust_mps=None if gust_kmh is None else gust_kmh / KMH_PER_MPS,
            temperature_c=temperature_c,
            humidity_pct=layers.relative_humidity.get_value(now, "wmoUnit:percent"),
            condition=_select_condition(layers, now),
        )


def _select_condition(layers: GridLayers, now: datetime) -> Condition:
    sky_condition = _classify_sky_cover(layers.sky_cover.get_value(now, "wmoUnit:percent"))
    phenomena = layers.weather.get_value(now) or []
    return max([sky_condition, *(phenomenon.get_condition() for phenomenon in phenomena)])


def _classify_sky_cover(sky_cover_pct: float | None) -> Condition:
    for max_sky_cover_pct, condition in CONDITIONS_BY_MAX_SKY_COVER_PCT.items():
        if sky_cover_pct is not None and sky_cover_pct <= max_sky_cover_pct:
            return condition
    return Condition.UNKNOWN
