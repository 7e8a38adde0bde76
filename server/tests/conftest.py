"""Fixtures on a real PostgreSQL database. None is autouse, so tests that request none need no database."""

import pytest
from alembic import command
from fastapi.testclient import TestClient

from braise.database import create_database_engine, create_database_session
from braise.main import create_app
from braise.models import Role
from braise.services.event_broker import PostgresEventBroker
from braise.services.profiles import set_role
from tests.support.databases import build_alembic_config, create_temporary_database, delete_all_rows
from tests.support.factories import SECRET_KEY, RecordingMailer, build_settings
from tests.support.paths import CATALOG_DIRECTORY
from tests.support.requests import approve_submission, post_submission, reject_submission, request_code, verify_code


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), "head")
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(shared_engine):
    delete_all_rows(shared_engine)
    return shared_engine


@pytest.fixture
def db(engine):
    with create_database_session(engine) as session:
        yield session


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def settings(request):
    """Default settings, with the overrides of a `@pytest.mark.settings(...)` marker."""
    marker = request.node.get_closest_marker("settings")
    return build_settings(**(marker.kwargs if marker else {}))


@pytest.fixture
def production_environment(database_url):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "CATALOG_DIRECTORY": str(CATALOG_DIRECTORY),
        "SMTP_HOST": "localhost",
        "SMTP_SENDER": "braise@example.com",
    }


@pytest.fixture(scope="session")
def shared_app(shared_engine, database_url):
    return create_app(build_settings(), shared_engine, RecordingMailer(), PostgresEventBroker(database_url))


@pytest.fixture
def app(shared_app, settings, engine, mailer):
    """The shared app with this test's resources. Creating an app takes longer than most tests."""
    shared_app.state.settings = settings
    shared_app.state.engine = engine
    shared_app.state.mailer = mailer
    return shared_app


@pytest.fixture
def client(app):
    return TestClient(app)


@pytest.fixture
def sign_in(app, client, mailer):
    def create_signed_in_client(email):
        request_code(client, email)
        token = verify_code(client, mailer.codes_by_email[email], email).json()["token"]
        return TestClient(app, headers={"Authorization": f"Bearer {token}"})

    return create_signed_in_client


@pytest.fixture
def author_client(sign_in):
    return sign_in("author@example.com")


@pytest.fixture
def other_client(sign_in):
    return sign_in("other@example.com")


@pytest.fixture
def moderator_client(sign_in, db):
    client = sign_in("moderator@example.com")
    set_role(db, "moderator@example.com", Role.MODERATOR)
    return client


@pytest.fixture
def pending_id(author_client):
    return post_submission(author_client).json()["id"]


@pytest.fixture
def rejected_id(author_client, moderator_client):
    return reject_submission(moderator_client, post_submission(author_client).json()["id"]).json()["id"]


@pytest.fixture
def publish_recipe(author_client, moderator_client):
    def create_approved_submission(**recipe_fields):
        submission_id = post_submission(author_client, **recipe_fields).json()["id"]
        return approve_submission(moderator_client, submission_id).json()["id"]

    return create_approved_submission


@pytest.fixture
def approved_id(publish_recipe):
    return publish_recipe()
