"""Creates the development database, and the temporary databases of tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine, make_url, text

from tankside.catalog.importer import ImportResult, import_catalog
from tankside.catalog.schemas import Catalog
from tankside.database import open_database_engine

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
BUNDLED_CATALOG_PATH = REPOSITORY_DIRECTORY / "assets/catalog/catalog.json"
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/tankside"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def _connect_to_cluster(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database, in autocommit mode as CREATE DATABASE requires."""
    maintenance_url = replace_database_name(database_url, "postgres")
    with open_database_engine(maintenance_url) as engine, engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(
        make_url(database_url).database or ""
    )


def create_database_if_missing(database_url: str, template_url: str | None = None) -> None:
    with _connect_to_cluster(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": make_url(database_url).database}):
            return
        name = _quote_database_name(connection, database_url)
        template = _quote_database_name(connection, template_url) if template_url else "template0"
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'")


def drop_database(database_url: str) -> None:
    with _connect_to_cluster(database_url) as connection:
        name = _quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def create_temporary_database(template_url: str | None = None) -> Iterator[str]:
    """Yield the URL of a new database in the development cluster, and drop it on exit."""
    database_name = f"tankside_temporary_{uuid4().hex}"
    database_url = replace_database_name(get_development_database_url(), database_name)
    create_database_if_missing(database_url, template_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def prepare_database(database_url: str) -> ImportResult:
    """Create the database if it is missing, migrate it and import the bundled catalog."""
    create_database_if_missing(database_url)
    migrate_database(database_url)
    with open_database_engine(database_url) as engine:
        return import_catalog(
            engine, Catalog.model_validate_json(BUNDLED_CATALOG_PATH.read_bytes())
        )


def execute_sql(engine: Engine, sql: str) -> list[dict[str, Any]]:
    """Execute `sql` verbatim, as a SQL console does, and return the first statement's rows."""
    with engine.begin() as connection:
        result = connection.exec_driver_sql(sql, execution_options={"no_parameters": True})
        return [dict(row) for row in result.mappings()] if result.returns_rows else []
