from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from tankside.catalog.response_cache import CatalogResponseCache
from tankside.catalog.router import router as catalog_router
from tankside.config import Settings
from tankside.database import create_database_engine
from tankside.errors import register_error_handlers
from tankside.feedback.router import router as feedback_router
from tankside.health import router as health_router
from tankside.log_redaction import redact_coordinates_from_logs
from tankside.rate_limit import RateLimiter
from tankside.weather.provider import WeatherProvider
from tankside.weather.router import router as weather_router

MAX_BODY_SIZE_BYTES = 64 * 1024


def create_app(settings: Settings, weather_provider: WeatherProvider | None) -> FastAPI:
    """Build the API. `GET /weather` answers 503 when `weather_provider` is None."""
    redact_coordinates_from_logs()
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def close_connections_on_shutdown(_: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()
        if weather_provider is not None:
            await weather_provider.aclose()

    app = FastAPI(
        title="Tankside API",
        version="1.0.0",
        lifespan=close_connections_on_shutdown,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.state.engine = engine
    app.state.catalog_response_cache = CatalogResponseCache(engine)
    app.state.weather_provider = weather_provider

    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
    register_error_handlers(app)

    feedback_rate_limiter = RateLimiter(settings.feedback_requests_per_minute)
    weather_rate_limiter = RateLimiter(settings.weather_requests_per_minute)
    app.include_router(catalog_router)
    app.include_router(feedback_router, dependencies=[Depends(feedback_rate_limiter)])
    app.include_router(weather_router, dependencies=[Depends(weather_rate_limiter)])
    app.include_router(health_router)
    return app
