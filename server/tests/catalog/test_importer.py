import time

import pytest
from sqlalchemy.exc import IntegrityError

from dev.server.database import execute_sql
from tankside.catalog.importer import ImportResult, OutdatedCatalogError, import_catalog
from tankside.catalog.service import read_catalog, read_catalog_version
from tests.factories import (
    FILE_VERSION,
    FUTURE_VERSION,
    build_catalog,
    build_precaution,
    build_product,
    import_test_catalog,
)

REVIEWER_STATEMENTS = [
    "UPDATE products SET name = 'Edited' WHERE id = 'alpha'",
    "UPDATE products SET id = 'renamed' WHERE id = 'alpha'",
    "DELETE FROM products WHERE id = 'alpha'",
    "UPDATE precautions SET severity = 'avoid'",
    "UPDATE precautions SET published = false",
    "UPDATE precautions SET id = 'renamed'",
    "DELETE FROM precautions",
]


def test_a_repeated_import_changes_nothing(engine):
    assert import_test_catalog(engine) == ImportResult(
        written_count=0, deleted_count=0, conflicting_ids=[], catalog_version=FILE_VERSION
    )


def test_a_newer_file_inserts_updates_and_deletes_records(engine):
    overrides = {
        "catalogVersion": FILE_VERSION + 1,
        "products": [build_product("alpha", signalWord=None), build_product("gamma")],
        "precautions": [build_precaution("gelling", selectorB={"moaGroups": ["HRAC 4"]})],
    }

    import_test_catalog(engine, **overrides)

    assert read_catalog(engine).model_dump() == overrides


@pytest.mark.parametrize("statement", REVIEWER_STATEMENTS)
@pytest.mark.parametrize("file_version", [FILE_VERSION, FUTURE_VERSION])
def test_keeps_a_reviewer_edit(engine, statement, file_version):
    execute_sql(engine, statement)
    expected_records = read_catalog(engine).model_dump(exclude={"catalog_version"})

    import_test_catalog(engine, catalogVersion=file_version)

    assert read_catalog(engine).model_dump(exclude={"catalog_version"}) == expected_records


def test_keeps_an_edit_that_was_reverted_after_the_export(engine):
    execute_sql(engine, "UPDATE precautions SET severity = 'avoid'")
    exported_catalog = read_catalog(engine)
    execute_sql(engine, "UPDATE precautions SET severity = 'caution'")

    import_catalog(engine, exported_catalog)

    assert read_catalog(engine).precautions[0].severity == "caution"


def test_reports_the_ids_that_conflict_with_the_file(engine):
    execute_sql(engine, "DELETE FROM products WHERE id = 'alpha'; DELETE FROM precautions")

    assert import_test_catalog(engine).conflicting_ids == ["alpha", "antagonism"]


def test_version_exceeds_a_newer_file_that_lacks_a_reviewer_edit(engine):
    execute_sql(engine, "DELETE FROM precautions")

    results = [import_test_catalog(engine, catalogVersion=FUTURE_VERSION) for _ in range(2)]

    assert [result.catalog_version for result in results] == [FUTURE_VERSION + 1] * 2


def test_version_increases_when_the_file_predates_a_reviewer_edit(engine):
    execute_sql(engine, "DELETE FROM precautions")
    edited_version = read_catalog_version(engine)

    import_test_catalog(engine, catalogVersion=FILE_VERSION + 1, products=[build_product("gamma")])

    assert read_catalog_version(engine) > edited_version


def test_version_becomes_the_current_time_when_a_changed_file_keeps_its_version(engine):
    import_test_catalog(engine, precautions=[])

    assert read_catalog_version(engine) == pytest.approx(time.time(), abs=60)


def test_importing_an_export_keeps_the_version(engine):
    execute_sql(engine, "UPDATE products SET name = 'Edited'")
    exported_catalog = read_catalog(engine)

    import_catalog(engine, exported_catalog)

    assert read_catalog_version(engine) == exported_catalog.catalog_version


def test_rejects_a_file_older_than_the_last_import(engine):
    with pytest.raises(OutdatedCatalogError, match=f"last imported version, {FILE_VERSION}"):
        import_test_catalog(engine, catalogVersion=FILE_VERSION - 1)


def test_a_constraint_violation_rolls_back_the_whole_import(engine):
    with pytest.raises(IntegrityError, match="precautions_selector_a_check"):
        import_test_catalog(
            engine,
            products=[build_product("gamma")],
            precautions=[build_precaution("invalid", selectorA={})],
        )

    assert read_catalog(engine).model_dump() == build_catalog()
