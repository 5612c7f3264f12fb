"""HTTP caching and backoff, as the terms of both weather services require."""

import asyncio
import logging
import re
import time
from dataclasses import dataclass
from email.utils import parsedate_to_datetime
from typing import TypeVar
from weakref import WeakValueDictionary

import httpx2
from cachetools import TTLCache
from pydantic import BaseModel

from tankside.weather.provider import WeatherError

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=BaseModel)

MAX_CACHE_SIZE_BYTES = 16 * 1024 * 1024
# An expired response is retained for revalidation with If-Modified-Since.
RETENTION_SECONDS = 24 * 60 * 60
DEFAULT_MAX_AGE_SECONDS = 10 * 60
BACKOFF_SECONDS = 30
THROTTLING_STATUS_CODES = {403, 429}


@dataclass(frozen=True)
class CacheEntry:
    content: bytes
    last_modified: str | None
    expires_at: float


def calculate_expiry_time(headers: httpx2.Headers) -> float:
    """Return the Unix time at which a response with `headers` becomes stale."""
    if max_age := re.search(r"\bmax-age=(\d{1,10})", headers.get("Cache-Control", "")):
        age = headers.get("Age", "")
        return time.time() + int(max_age[1]) - (int(age) if age.isdecimal() else 0)
    try:
        return parsedate_to_datetime(headers["Expires"]).timestamp()
    except (KeyError, ValueError):
        return time.time() + DEFAULT_MAX_AGE_SECONDS


class CachingClient:
    """Reads JSON documents from one service. Concurrent reads of a path share one response."""

    def __init__(self, http_client: httpx2.AsyncClient, base_url: str) -> None:
        self._http_client = http_client
        self._base_url = base_url.rstrip("/")
        self._entries: TTLCache[str, CacheEntry] = TTLCache(
            MAX_CACHE_SIZE_BYTES, RETENTION_SECONDS, getsizeof=lambda entry: len(entry.content)
        )
        self._locks = WeakValueDictionary[str, asyncio.Lock]()
        self._backoff_ends_at = 0.0

    async def get_document(self, path: str, model_type: type[ModelT]) -> ModelT:
        async with self._locks.setdefault(path, asyncio.Lock()):
            entry = self._entries.get(path)
            if entry is not None and time.time() < entry.expires_at:
                return model_type.model_validate_json(entry.content)

            entry = await self._fetch_entry(path, stale_entry=entry)
            # Validation comes first, so that a malformed response is not cached.
            document = model_type.model_validate_json(entry.content)
            self._entries[path] = entry
            return document

    async def _fetch_entry(self, path: str, stale_entry: CacheEntry | None) -> CacheEntry:
        if time.time() < self._backoff_ends_at:
            raise WeatherError("backoff after throttling")

        headers = {}
        if stale_entry is not None and stale_entry.last_modified is not None:
            headers["If-Modified-Since"] = stale_entry.last_modified
        response = await self._http_client.get(self._base_url + path, headers=headers)

        expires_at = calculate_expiry_time(response.headers)
        if response.is_success:
            if response.status_code == 203:
                logger.warning("%s answered 203: this API version is deprecated", self._base_url)
            return CacheEntry(response.content, response.headers.get("Last-Modified"), expires_at)
        if response.status_code == 304 and stale_entry is not None:
            return CacheEntry(stale_entry.content, stale_entry.last_modified, expires_at)
        if response.status_code in THROTTLING_STATUS_CODES:
            self._backoff_ends_at = time.time() + BACKOFF_SECONDS
        raise WeatherError(f"HTTP {response.status_code}")
