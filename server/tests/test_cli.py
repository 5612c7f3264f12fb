import json

import pytest
from typer.testing import CliRunner

from dev.server.database import BUNDLED_CATALOG_PATH, SERVER_DIRECTORY
from tankside.cli import cli
from tests.factories import FILE_VERSION, build_catalog, build_precaution, build_product


@pytest.fixture
def file_path(tmp_path):
    return tmp_path / "file.json"


def run_command(command_name, file_path, database_url):
    return CliRunner().invoke(
        cli, [command_name, str(file_path)], env={"DATABASE_URL": database_url}
    )


def test_export_reproduces_the_bundled_catalog_byte_for_byte(database_url, file_path):
    assert run_command("import-catalog", BUNDLED_CATALOG_PATH, database_url).exit_code == 0

    run_command("export-catalog", file_path, database_url)

    assert file_path.read_bytes().split(b"\n") == BUNDLED_CATALOG_PATH.read_bytes().split(b"\n")


def test_export_sorts_by_code_point_and_does_not_escape_non_ascii(database_url, file_path):
    products = [build_product(product_id) for product_id in ["é", "ab", "a-c", "Z"]]
    file_path.write_text(json.dumps(build_catalog(products=products, precautions=[])))
    run_command("import-catalog", file_path, database_url)

    run_command("export-catalog", file_path, database_url)

    lines = file_path.read_text(encoding="utf-8").split("\n")
    assert [line.partition(',"name"')[0] for line in lines] == [
        f'{{"catalogVersion":{FILE_VERSION},"products":[',
        '{"id":"Z"',
        '{"id":"a-c"',
        '{"id":"ab"',
        '{"id":"é"',
        '],"precautions":[',
        "]}",
        "",
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"products": []}, "products: List should have at least 1 item"),
        ({"products": [build_product("alpha")] * 2}, "duplicate ids: alpha"),
        ({"products": [build_product("alpha", formulation="XX")]}, "products.0.formulation"),
        ({"precautions": [build_precaution("a", selectorA={"tag": ["oil"]})]}, "selectorA.tag"),
        ({"precautions": [build_precaution("a", selectorA={})]}, "precautions_selector_a_check"),
    ],
)
def test_import_names_the_cause_of_an_invalid_file(
    database_url, file_path, overrides, expected_message
):
    file_path.write_text(json.dumps(build_catalog(**overrides)))

    result = run_command("import-catalog", file_path, database_url)

    assert result.exit_code == 1
    assert expected_message in result.output


@pytest.mark.usefixtures("engine")
def test_import_skips_an_outdated_file_without_failing(database_url, file_path):
    file_path.write_text(json.dumps(build_catalog(catalogVersion=1)))

    result = run_command("import-catalog", file_path, database_url)

    assert result.exit_code == 0
    assert result.output.startswith(f"Skipped {file_path}: catalogVersion 1 is older")


def test_an_unreachable_database_is_reported_with_the_setting(unreachable_database_url, file_path):
    result = run_command("export-catalog", file_path, unreachable_database_url)

    assert result.exit_code == 1
    assert result.output.startswith("Error from the database at DATABASE_URL")


def test_the_committed_openapi_document_is_current(file_path):
    run_command("export-openapi", file_path, database_url=None)

    assert file_path.read_text() == (SERVER_DIRECTORY / "openapi.json").read_text()
