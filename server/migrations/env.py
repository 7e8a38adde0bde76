from alembic import context
from sqlmodel import SQLModel

import braise.models  # noqa: F401 - registers the tables on SQLModel.metadata
from braise.database import create_database_engine
from braise.settings import DatabaseSettings

engine = create_database_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=SQLModel.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
