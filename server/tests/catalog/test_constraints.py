import json
from typing import get_args

import pytest
from sqlalchemy.exc import IntegrityError

from dev.server.database import execute_sql
from tankside.catalog import schemas
from tankside.catalog.service import read_catalog

LIST_COLUMNS = ["active_ingredients", "moa_groups", "tags", "registration_numbers", "aliases"]


@pytest.mark.parametrize(
    ("table", "column", "value"),
    [
        ("products", "id", ""),
        ("products", "name", " "),
        ("products", "category", "nematicide"),
        ("products", "formulation", "ec"),
        ("products", "formulation_source", "user"),
        ("products", "physical_form", "gas"),
        ("products", "signal_word", "poison"),
        ("products", "mix_rank", "0"),
        ("products", "mix_rank", "9"),
        ("products", "default_rate_unit", "cup_ac"),
        ("products", "tags", "{{a},{b}}"),
        *[("products", column, "{a,NULL}") for column in LIST_COLUMNS],
        ("precautions", "id", ""),
        ("precautions", "problem_id", ""),
        ("precautions", "selector_b", "{}"),
        ("precautions", "selector_b", "null"),
        ("precautions", "severity", "danger"),
        ("precautions", "summary", ""),
        ("precautions", "message", "\n"),
        ("precautions", "source", ""),
        ("precautions", "source_url", "example.com"),
    ],
)
def test_rejects_an_invalid_column_value(engine, table, column, value):
    with pytest.raises(IntegrityError, match=f"{table}_{column}_check"):
        execute_sql(engine, f"UPDATE {table} SET {column} = '{value}'")


@pytest.mark.parametrize(
    "selector",
    [
        None,
        "oil",
        ["oil"],
        {},
        {"ingredient": ["dicamba"]},
        {"tags": ["oil"], "product_ids": ["alpha"]},
        {"tags": None},
        {"tags": "oil"},
        {"tags": []},
        {"tags": [""]},
        {"tags": ["oil", None]},
        {"tags": [1]},
        {"tags": [["oil"]]},
        {"formulations": ["XX"]},
        {"categories": ["Herbicide"]},
        {"except": {"tags": ["oil"]}},
        {"tags": ["oil"], "except": None},
        {"tags": ["oil"], "except": {}},
        {"tags": ["oil"], "except": {"tag": ["soap"]}},
        {"tags": ["oil"], "except": {"tags": ["soap"], "except": {"tags": ["zinc"]}}},
    ],
    ids=json.dumps,
)
def test_rejects_a_malformed_selector(engine, selector):
    with pytest.raises(IntegrityError, match="precautions_selector_a_check"):
        execute_sql(engine, f"UPDATE precautions SET selector_a = '{json.dumps(selector)}'")


def test_accepts_a_selector_with_every_key(engine):
    criteria = {
        "productIds": ["alpha"],
        "formulations": ["EC"],
        "categories": ["herbicide"],
        "subcategories": ["pgr"],
        "ingredients": ["dicamba"],
        "moaGroups": ["HRAC 4"],
        "tags": ["auxin"],
    }
    selector = criteria | {"except": criteria}

    execute_sql(engine, f"UPDATE precautions SET selector_b = '{json.dumps(selector)}'")

    assert read_catalog(engine).precautions[0].selector_b.model_dump() == selector


@pytest.mark.parametrize(
    ("column", "literal_type"),
    [
        ("category", schemas.Category),
        ("formulation", schemas.Formulation),
        ("formulation_source", schemas.FormulationSource),
        ("physical_form", schemas.PhysicalForm),
        ("signal_word", schemas.SignalWord),
        ("default_rate_unit", schemas.RateUnit),
    ],
)
def test_accepts_every_enum_value_of_the_api(engine, column, literal_type):
    for value in get_args(literal_type):
        execute_sql(engine, f"UPDATE products SET {column} = '{value}'")

        assert getattr(read_catalog(engine).products[0], column) == value


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("DELETE FROM products", "products must keep at least one row"),
        ("TRUNCATE products", "use DELETE"),
        ("TRUNCATE precautions", "use DELETE"),
        ("DELETE FROM catalog_state", "catalog_state must keep its row"),
        ("UPDATE catalog_state SET version = 1", "must not decrease"),
    ],
)
def test_rejects_a_statement_that_would_break_refresh(engine, statement, expected_message):
    with pytest.raises(IntegrityError, match=expected_message):
        execute_sql(engine, statement)
