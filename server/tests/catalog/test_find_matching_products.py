import json

import pytest

from dev.server.database import execute_sql
from tests.factories import build_product, import_test_catalog

PRODUCTS = [
    build_product("herbicide"),
    build_product(
        "oil",
        category="adjuvant",
        subcategory="crop_oil",
        formulation="OIL",
        activeIngredients=["paraffinic oil"],
        moaGroups=[],
        tags=["oil"],
    ),
]


@pytest.mark.parametrize(
    ("selector", "expected_ids"),
    [
        ({"productIds": ["oil"]}, ["oil"]),
        ({"formulations": ["SL", "OIL"]}, ["herbicide", "oil"]),
        ({"categories": ["adjuvant"]}, ["oil"]),
        ({"subcategories": ["crop_oil"]}, ["oil"]),
        ({"ingredients": ["glyphosate"]}, ["herbicide"]),
        ({"ingredients": ["Glyphosate"]}, []),
        ({"moaGroups": ["HRAC 9"]}, ["herbicide"]),
        ({"tags": ["oil"], "formulations": ["SL"]}, []),
        ({"tag": ["oil"]}, []),
        (
            {"formulations": ["SL", "OIL"], "except": {"tags": ["oil"], "productIds": ["other"]}},
            ["herbicide"],
        ),
    ],
    ids=json.dumps,
)
def test_returns_the_products_that_match_the_selector(empty_engine, selector, expected_ids):
    import_test_catalog(empty_engine, products=PRODUCTS)

    query = f"SELECT id FROM find_matching_products('{json.dumps(selector)}')"

    assert [row["id"] for row in execute_sql(empty_engine, query)] == expected_ids
