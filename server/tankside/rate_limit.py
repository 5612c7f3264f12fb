import math
from ipaddress import IPv6Address, IPv6Network

from cachetools import TTLCache
from fastapi import HTTPException, Request
from pyrate_limiter import Duration, MonotonicClock, Rate, RateItem, StateBucket

MAX_CLIENT_COUNT = 10_000
INTERVAL_SECONDS = 60


def get_client_key(host: str) -> str:
    """Return `host`, or its /64 network for IPv6, where one subscriber has the whole prefix."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


class RateLimiter:
    """A route dependency with one token bucket per client address, in this worker's memory."""

    def __init__(self, requests_per_minute: int) -> None:
        self._rate = Rate(requests_per_minute, Duration.SECOND * INTERVAL_SECONDS)
        # A bucket that is idle for the interval is full again, so it can be evicted.
        self._buckets: TTLCache[str, StateBucket] = TTLCache(MAX_CLIENT_COUNT, ttl=INTERVAL_SECONDS)

    async def __call__(self, request: Request) -> None:
        client_key = get_client_key(request.client.host if request.client else "")
        bucket = self._buckets.get(client_key) or StateBucket([self._rate])
        self._buckets[client_key] = bucket
        if not bucket.put(RateItem(client_key, MonotonicClock().now())):
            raise HTTPException(
                status_code=429,
                detail=f"Rate limit of {self._rate.limit} requests per minute exceeded",
                headers={"Retry-After": str(math.ceil(INTERVAL_SECONDS / self._rate.limit))},
            )
