import os
from contextlib import contextmanager
from urllib.parse import quote, urlencode
from uuid import uuid4

import psycopg
from alembic.config import Config
from sqlalchemy import event, inspect, select, text, update
from sqlmodel import SQLModel

from braise.database import parse_database_url
from tests.support.paths import SERVER_DIRECTORY

# Only the server's address and credentials are used. The database that it names is never opened.
CLUSTER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost")


def build_unique_database_url():
    parameters = parse_database_url(CLUSTER_URL) | {"dbname": f"braise_test_{uuid4().hex}"}
    return f"postgresql://?{urlencode(parameters, quote_via=quote)}"


@contextmanager
def create_temporary_database():
    database_url = build_unique_database_url()
    name = parse_database_url(database_url)["dbname"]
    with psycopg.connect(CLUSTER_URL, dbname="postgres", autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        try:
            yield database_url
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def build_alembic_config(database_url=None):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in SQLModel.metadata.sorted_tables:
            connection.execute(table.delete())


def count_rows(engine):
    """Return the row count of every table, by table name."""
    table_names = set(inspect(engine).get_table_names()) - {"alembic_version"}
    with engine.connect() as connection:
        return {name: connection.scalar(text(f"SELECT count(*) FROM {name}")) for name in table_names}


def read_rows(engine, record_type):
    with engine.connect() as connection:
        return connection.execute(select(record_type)).all()


def advance_expiry(engine, record_type, duration):
    """Move every expiry in a table earlier, as if duration had passed."""
    with engine.begin() as connection:
        connection.execute(update(record_type).values(expires_at=record_type.expires_at - duration))


@contextmanager
def record_statements(engine):
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
