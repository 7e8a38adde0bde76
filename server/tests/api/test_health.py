from braise.database import create_database_engine
from tests.support.databases import build_unique_database_url
from tests.support.responses import get_error


def test_health_is_ok_when_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_returns_503_when_database_connection_fails(app, client):
    app.state.engine = create_database_engine(build_unique_database_url())

    assert get_error(client.get("/health")) == (503, "database_unavailable")
