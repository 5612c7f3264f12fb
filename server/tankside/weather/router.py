from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response

from tankside.errors import declare_error_responses
from tankside.weather.provider import WeatherError, WeatherProvider, round_coordinates
from tankside.weather.schemas import Weather

router = APIRouter()

CACHE_HEADERS = {"Cache-Control": "no-store"}


@router.get("/weather", responses=declare_error_responses(422, 429, 502, 503))
async def get_weather(
    request: Request,
    response: Response,
    lat: Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False)],
    lon: Annotated[float, Query(ge=-180, le=180, allow_inf_nan=False)],
) -> Weather:
    """Return the forecast for the current hour. `lat` and `lon` are rounded to 2 decimals."""
    provider: WeatherProvider | None = request.app.state.weather_provider
    if provider is None:
        raise HTTPException(503, "WEATHER_CONTACT is not set", headers=CACHE_HEADERS)
    response.headers.update(CACHE_HEADERS)
    try:
        return await provider.get_weather(round_coordinates(lat, lon))
    except WeatherError as error:
        raise HTTPException(502, str(error), headers=CACHE_HEADERS) from error
