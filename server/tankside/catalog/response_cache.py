import gzip
from dataclasses import dataclass
from threading import Lock

from sqlalchemy import Engine

from tankside.catalog.service import read_catalog, serialize_catalog

GZIP_LEVEL = 6


@dataclass(frozen=True)
class CatalogBody:
    version: int
    json_bytes: bytes
    gzip_bytes: bytes


def build_catalog_body(engine: Engine) -> CatalogBody:
    catalog = read_catalog(engine)
    json_bytes = serialize_catalog(catalog)
    gzip_bytes = gzip.compress(json_bytes, GZIP_LEVEL, mtime=0)
    return CatalogBody(catalog.catalog_version, json_bytes, gzip_bytes)


class CatalogResponseCache:
    """Holds the encoded body of one catalog version. Concurrent misses share one build."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._lock = Lock()
        self._body: CatalogBody | None = None

    def get_body(self, current_version: int) -> CatalogBody:
        with self._lock:
            if self._body is None or self._body.version != current_version:
                self._body = build_catalog_body(self._engine)
            return self._body
