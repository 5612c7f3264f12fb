import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from tankside.app import create_app
from tankside.catalog.importer import ImportResult, OutdatedCatalogError, import_catalog
from tankside.catalog.schemas import Catalog
from tankside.catalog.service import EmptyCatalogError, read_catalog, serialize_catalog
from tankside.config import Settings
from tankside.database import open_database_engine
from tankside.errors import format_validation_errors

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Convert an expected failure into a message on stderr and exit status 1."""
    try:
        yield
    except ValidationError as error:
        causes = format_validation_errors(error.errors())
        raise SystemExit(f"Invalid {error.title.lower()}: {causes}") from error
    except DBAPIError as error:
        raise SystemExit(f"Error from the database at DATABASE_URL: {error.orig}") from error
    except (EmptyCatalogError, OSError) as error:
        raise SystemExit(str(error)) from error


def format_import_result(result: ImportResult) -> str:
    summary = (
        f"Catalog version {result.catalog_version}: "
        f"{result.written_count} records written, {result.deleted_count} deleted"
    )
    conflicts = [f"Kept the reviewer's edit of {record_id}" for record_id in result.conflicting_ids]
    return "\n".join([summary, *conflicts])


@cli.command("import-catalog")
def import_catalog_file(file: Path) -> None:
    """Merge FILE into the database, keeping every reviewer edit."""
    with exit_on_error(), open_database_engine(Settings().database_url) as engine:
        catalog = Catalog.model_validate_json(file.read_bytes())
        try:
            typer.echo(format_import_result(import_catalog(engine, catalog)))
        except OutdatedCatalogError as error:
            # Exit status 0, so that a rollback to an earlier release can deploy.
            typer.echo(f"Skipped {file}: {error}")


@cli.command("export-catalog")
def export_catalog_file(file: Path) -> None:
    """Write the products and published precautions to FILE, as the app bundles them."""
    with exit_on_error(), open_database_engine(Settings().database_url) as engine:
        file.write_bytes(serialize_catalog(read_catalog(engine)))


@cli.command("export-openapi")
def export_openapi_file(file: Path) -> None:
    """Write the OpenAPI document to FILE. Requires no database."""
    # The engine connects on first use, so this URL is never opened.
    app = create_app(Settings(database_url="postgresql://"), weather_provider=None)
    with exit_on_error():
        file.write_bytes(f"{json.dumps(app.openapi(), indent=2)}\n".encode())


if __name__ == "__main__":
    cli()
