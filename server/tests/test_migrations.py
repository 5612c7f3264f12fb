from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.server.database import create_alembic_config, execute_sql
from tankside.database import Base


def test_models_match_the_migrated_schema(empty_engine):
    with empty_engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table_and_function(engine, database_url):
    command.downgrade(create_alembic_config(database_url), "base")

    function_query = "SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace"
    assert inspect(engine).get_table_names() == ["alembic_version"]
    assert execute_sql(engine, function_query) == []
