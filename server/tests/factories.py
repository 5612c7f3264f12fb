"""Records in the JSON shape of the API."""

from uuid import uuid4

from tankside.catalog.importer import import_catalog
from tankside.catalog.schemas import Catalog

FILE_VERSION = 1_700_000_000
FUTURE_VERSION = 9_000_000_000


def build_product(product_id, **overrides):
    return {
        "id": product_id,
        "name": product_id.capitalize(),
        "manufacturer": "Acme",
        "category": "herbicide",
        "subcategory": None,
        "formulation": "SL",
        "formulationSource": "name",
        "physicalForm": "liquid",
        "activeIngredients": ["glyphosate"],
        "ingredientStatement": "glyphosate 41%",
        "moaGroups": ["HRAC 9"],
        "tags": [],
        "registrationNumbers": ["1-2"],
        "isRestrictedUse": None,
        "signalWord": "caution",
        "aliases": [],
        "mixRank": None,
        "defaultRateUnit": "fl_oz_ac",
        "catalogVersion": FILE_VERSION,
    } | overrides


def build_precaution(precaution_id, **overrides):
    return {
        "id": precaution_id,
        "problemId": precaution_id,
        "selectorA": {"ingredients": ["glyphosate"], "except": {"productIds": ["beta"]}},
        "selectorB": None,
        "severity": "caution",
        "summary": "Summary.",
        "message": "Message.",
        "source": "Label",
        "sourceUrl": None,
        "published": True,
    } | overrides


def build_catalog(**overrides):
    return {
        "catalogVersion": FILE_VERSION,
        "products": [build_product("alpha"), build_product("beta")],
        "precautions": [build_precaution("antagonism")],
    } | overrides


def import_test_catalog(engine, **overrides):
    return import_catalog(engine, Catalog.model_validate(build_catalog(**overrides)))


def build_report(**overrides):
    return {
        "id": str(uuid4()),
        "productIds": ["alpha", "beta"],
        "text": "The mix turned to gel.",
        "createdAt": "2026-06-01T09:30:00-05:00",
    } | overrides
