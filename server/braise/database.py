from psycopg import ProgrammingError
from psycopg.abc import ConnDict
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import Engine
from sqlmodel import Session, create_engine

CONNECT_TIMEOUT_SECONDS = 5
INVALID_URL_MESSAGE = "invalid URL; check its parameters, and percent-encode @, /, % and space in the password"


def parse_database_url(database_url: str) -> ConnDict:
    """Return the connection parameters as libpq reads them. SQLAlchemy's parser differs from the event listener's."""
    try:
        parameters = conninfo_to_dict(database_url)
    except ProgrammingError:
        # libpq's message can contain the password.
        raise ValueError(INVALID_URL_MESSAGE) from None
    # An unencoded "@" or "/" moves the rest of the password into one of these parameters.
    if any("@" in str(parameters.get(name)) for name in ("host", "port", "dbname")):
        raise ValueError(INVALID_URL_MESSAGE)
    return parameters


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        "postgresql+psycopg://",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, **parse_database_url(database_url)},
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_database_session(engine: Engine) -> Session:
    """Return a session that holds a connection only inside `with db.begin()`.

    A request therefore holds none while it waits for SMTP, a photo decode or a worker thread.
    """
    return Session(engine, autobegin=False, expire_on_commit=False)
