from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_database_session(engine: Engine) -> Session:
    """Return a session that holds a connection only inside `with db.begin()`.

    A request therefore holds none while it waits for SMTP, a photo decode or a worker thread.
    """
    return Session(engine, autobegin=False, expire_on_commit=False)
