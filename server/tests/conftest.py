from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from dev.server.database import create_temporary_database, migrate_database
from dev.server.sample_weather import SampleWeatherProvider
from tankside.app import create_app
from tankside.config import Settings
from tankside.database import open_database_engine
from tests.factories import import_test_catalog


@pytest.fixture(autouse=True)
def clear_optional_settings(monkeypatch):
    for field_name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture(scope="session")
def template_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def database_url(template_url):
    """A migrated, empty database for one test."""
    with create_temporary_database(template_url) as url:
        yield url


@pytest.fixture
def unreachable_database_url(tmp_path):
    """Names a Unix socket directory that has no socket."""
    return f"postgresql:///tankside?host={tmp_path}"


@pytest.fixture
def empty_engine(database_url):
    with open_database_engine(database_url) as engine:
        yield engine


@pytest.fixture
def engine(empty_engine):
    """The test's database after an import of `build_catalog()`."""
    import_test_catalog(empty_engine)
    return empty_engine


@pytest.fixture
def create_client(unreachable_database_url):
    with ExitStack() as exit_stack:

        def create_client(database_url=unreachable_database_url, weather_provider=None, **settings):
            app = create_app(
                Settings(database_url=database_url, **settings),
                weather_provider or SampleWeatherProvider(),
            )
            return exit_stack.enter_context(TestClient(app))

        yield create_client


@pytest.fixture
def client(engine, database_url, create_client):
    return create_client(database_url)
