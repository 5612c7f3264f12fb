"""Development commands. Run from the repository root with PYTHONPATH=server."""

from typing import Annotated

import typer
import uvicorn
from pydantic_core import to_json
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.server.app import DevelopmentSettings, create_development_app
from dev.server.database import (
    SERVER_DIRECTORY,
    drop_database,
    execute_sql,
    get_development_database_url,
    prepare_database,
    replace_database_name,
)
from tankside.catalog.importer import OutdatedCatalogError
from tankside.cli import format_import_result
from tankside.database import open_database_engine

E2E_DATABASE_NAME = "tankside_e2e"
# Every end-to-end test connects from the same address.
E2E_REQUESTS_PER_MINUTE = 10_000

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def get_e2e_database_url() -> str:
    return replace_database_name(get_development_database_url(), E2E_DATABASE_NAME)


@cli.command()
def serve_development(port: Annotated[int, typer.Option()]) -> None:
    """Prepare the development database and serve on every interface. Reads PREVIEW_ORIGIN."""
    database_url = get_development_database_url()
    try:
        typer.echo(format_import_result(prepare_database(database_url)))
    except OutdatedCatalogError as error:
        typer.echo(f"Skipped the bundled catalog: {error}")
    except ArgumentError as error:
        raise SystemExit("DATABASE_URL is not a URL; the app uses its bundled catalog.") from error
    except OperationalError as error:
        # The string form of a SQLAlchemy URL masks the password.
        raise SystemExit(
            f"Cannot connect to PostgreSQL at DATABASE_URL ({make_url(database_url)}); "
            "the app uses its bundled catalog."
        ) from error
    uvicorn.run(
        "dev.server.app:create_development_app",
        factory=True,
        host="0.0.0.0",
        port=port,
        # On Ctrl+C both the terminal and `concurrently` send SIGINT. The second signal would abort
        # the lifespan handler, which only closes connections, with a traceback.
        lifespan="off",
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / "tankside")],
    )


@cli.command()
def serve_e2e(port: Annotated[int, typer.Option()], origin: Annotated[str, typer.Option()]) -> None:
    """Recreate the end-to-end database and serve it on loopback with sample weather."""
    database_url = get_e2e_database_url()
    drop_database(database_url)
    prepare_database(database_url)
    settings = DevelopmentSettings(
        database_url=database_url,
        preview_origin=origin,
        weather_contact=None,
        feedback_requests_per_minute=E2E_REQUESTS_PER_MINUTE,
        weather_requests_per_minute=E2E_REQUESTS_PER_MINUTE,
    )
    uvicorn.run(create_development_app(settings), host="127.0.0.1", port=port, log_level="warning")


@cli.command()
def execute_e2e_sql(sql: str) -> None:
    """Execute and commit SQL in the end-to-end database, and print the rows as JSON."""
    with open_database_engine(get_e2e_database_url()) as engine:
        typer.echo(to_json(execute_sql(engine, sql)))


if __name__ == "__main__":
    cli()
