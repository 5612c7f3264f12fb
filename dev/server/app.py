"""The server's development entry."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.database import get_development_database_url
from dev.server.sample_weather import SampleWeatherProvider
from tankside.app import create_app
from tankside.config import Settings
from tankside.weather.service import ForecastProvider


class DevelopmentSettings(Settings):
    # The origin of the browser preview. A native app sends no Origin header.
    preview_origin: str


def create_development_app(settings: DevelopmentSettings | None = None) -> FastAPI:
    settings = settings or DevelopmentSettings(database_url=get_development_database_url())
    weather_provider = (
        ForecastProvider(settings) if settings.weather_contact else SampleWeatherProvider()
    )
    app = create_app(settings, weather_provider)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[settings.preview_origin],
        allow_methods=["GET", "POST"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
