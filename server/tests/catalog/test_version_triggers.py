import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from dev.server.database import execute_sql
from tankside.catalog.service import read_catalog, read_catalog_version
from tests.factories import FILE_VERSION, FUTURE_VERSION, import_test_catalog

INSERT_PRODUCT = """
    INSERT INTO products (id, name, manufacturer, category, formulation, formulation_source,
        physical_form, default_rate_unit)
    VALUES ('gamma', 'Gamma', 'Acme', 'fungicide', 'WG', 'name', 'dry', 'oz_ac')
"""
INSERT_PRECAUTION = """
    INSERT INTO precautions (id, problem_id, selector_a, severity, summary, message, source,
        published)
    SELECT 'copy', problem_id, selector_a, severity, summary, message, source, {published}
    FROM precautions
"""
INSERT_DRAFT = INSERT_PRECAUTION.format(published="false")


@pytest.mark.parametrize(
    "statement",
    [
        INSERT_PRODUCT,
        "UPDATE products SET mix_rank = 2 WHERE id = 'alpha'",
        "DELETE FROM products WHERE id = 'alpha'",
        INSERT_PRECAUTION.format(published="true"),
        "UPDATE precautions SET message = 'Edited.'",
        "UPDATE precautions SET published = false",
        "DELETE FROM precautions",
    ],
)
def test_a_visible_change_sets_the_version_to_the_current_time(engine, statement):
    execute_sql(engine, statement)

    assert read_catalog_version(engine) == pytest.approx(time.time(), abs=60)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE products SET name = name",
        "UPDATE precautions SET published = true",
        "DELETE FROM products WHERE id = 'missing'",
        INSERT_DRAFT,
        f"{INSERT_DRAFT}; UPDATE precautions SET message = 'Edited.' WHERE NOT published",
        f"{INSERT_DRAFT}; DELETE FROM precautions WHERE NOT published",
        "DELETE FROM precautions; ROLLBACK",
    ],
)
def test_an_invisible_change_keeps_the_version(engine, statement):
    execute_sql(engine, statement)

    assert read_catalog_version(engine) == FILE_VERSION


def test_a_transaction_increments_the_version_once(engine):
    import_test_catalog(engine, catalogVersion=FUTURE_VERSION)

    execute_sql(engine, "UPDATE products SET mix_rank = 2; DELETE FROM precautions")

    assert read_catalog_version(engine) == FUTURE_VERSION + 1


def test_concurrent_transactions_each_increment_the_version(engine):
    import_test_catalog(engine, catalogVersion=FUTURE_VERSION)
    statements = [INSERT_PRODUCT.replace("gamma", f"gamma-{index}") for index in range(12)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(partial(execute_sql, engine), statements))

    assert read_catalog_version(engine) == FUTURE_VERSION + 12


def test_only_the_edited_product_gets_the_new_version(engine):
    execute_sql(engine, "UPDATE products SET mix_rank = 2 WHERE id = 'alpha'")

    product_versions = [product.catalog_version for product in read_catalog(engine).products]
    assert product_versions == [read_catalog_version(engine), FILE_VERSION]
