from alembic import context

from tankside.catalog import models as catalog_models  # noqa: F401 (registers tables)
from tankside.config import Settings
from tankside.database import Base, open_database_engine
from tankside.feedback import models as feedback_models  # noqa: F401 (registers tables)

# A caller of Alembic's Python API passes the URL as an attribute; the command reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or Settings().database_url

with open_database_engine(database_url) as engine, engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
