import logging

from fastapi import FastAPI

from tankside.app import create_app
from tankside.config import Settings
from tankside.weather.service import ForecastProvider

logger = logging.getLogger(__name__)


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    settings = Settings()
    if settings.weather_contact is None:
        logger.warning("WEATHER_CONTACT is not set, so GET /weather answers 503")
        return create_app(settings, weather_provider=None)
    return create_app(settings, ForecastProvider(settings))
