import re
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response

from tankside.catalog.response_cache import CatalogBody, CatalogResponseCache
from tankside.catalog.schemas import MAX_CATALOG_VERSION, Catalog
from tankside.catalog.service import EmptyCatalogError, read_catalog_version
from tankside.database import EngineDependency
from tankside.errors import declare_error_responses

router = APIRouter()

CACHE_HEADERS = {"Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
# Matches "gzip" in Accept-Encoding unless its quality value is 0.
GZIP_ACCEPTED_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


def create_catalog_response(request: Request, body: CatalogBody) -> Response:
    if GZIP_ACCEPTED_PATTERN.search(request.headers.get("Accept-Encoding", "")):
        headers = CACHE_HEADERS | {"Content-Encoding": "gzip"}
        return Response(body.gzip_bytes, media_type="application/json", headers=headers)
    return Response(body.json_bytes, media_type="application/json", headers=CACHE_HEADERS)


@router.get(
    "/catalog",
    response_model=Catalog,
    responses={
        204: {"description": "`since` is the current version or newer"},
        **declare_error_responses(422, 503),
    },
)
def get_catalog(
    request: Request,
    engine: EngineDependency,
    since: Annotated[int, Query(ge=0, le=MAX_CATALOG_VERSION)] = 0,
) -> Response:
    """Return every product and published precaution if the catalog is newer than `since`."""
    response_cache: CatalogResponseCache = request.app.state.catalog_response_cache
    try:
        current_version = read_catalog_version(engine)
        if since >= current_version:
            return Response(status_code=204, headers=CACHE_HEADERS)
        return create_catalog_response(request, response_cache.get_body(current_version))
    except EmptyCatalogError as error:
        raise HTTPException(status_code=503, detail=str(error)) from error
