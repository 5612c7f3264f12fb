import logging
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 10
ERROR_DESCRIPTIONS = {
    400: "The body cannot be parsed",
    422: "A parameter or field is invalid",
    429: "The client exceeded the rate limit",
    502: "Every upstream service failed",
    503: "A dependency is unavailable or not configured",
}


class ErrorResponse(BaseModel):
    detail: str


def declare_error_responses(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` argument for a route that answers with `status_codes`."""
    return {
        status_code: {"model": ErrorResponse, "description": ERROR_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and the cause. The input is omitted: JSON cannot encode NaN."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'input'}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return JSONResponse({"detail": format_validation_errors(error.errors())}, status_code=422)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return JSONResponse({"detail": "The database is unavailable"}, status_code=503)
