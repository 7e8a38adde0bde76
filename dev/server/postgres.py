from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier

from braise.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

DEFAULT_DATABASE_URL = "postgresql://localhost/braise_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the newest revision."""
    name = _get_database_name(database_url)
    with _connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(Identifier(name)))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def drop_database(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_cluster(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))


def _get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).get("dbname")
    if not name:
        raise ValueError("the URL has no database name")
    return str(name)


def _connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
