import pytest
from pydantic import ValidationError

from braise.database import parse_database_url
from braise.main import create_production_app


@pytest.fixture(autouse=True)
def _set_environment(production_environment, monkeypatch):
    for name, value in production_environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "CATALOG_DIRECTORY", "SMTP_HOST", "SMTP_SENDER"])
def test_startup_names_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name):
        create_production_app()


@pytest.mark.parametrize(("name", "value"), [("SECRET_KEY", "x" * 31), ("DATABASE_URL", "mysql://user:secret@db")])
def test_startup_names_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name) as exception_info:
        create_production_app()

    assert value not in str(exception_info.value)


@pytest.mark.parametrize("password", ["hunter%two", "hunter/two", "hunter@two", "hunter two"])
def test_startup_refuses_unencoded_password_without_printing_it(monkeypatch, password):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://cook:{password}@localhost/braise")

    with pytest.raises(ValidationError, match=r"(?s)DATABASE_URL.*percent-encode") as exception_info:
        create_production_app()

    assert "hunter" not in str(exception_info.value)


def test_database_url_is_percent_decoded():
    parameters = parse_database_url("postgres://cook:p%40ss%20w%2Frd@%2Frun%2Fpostgresql/braise")

    assert parameters == {"user": "cook", "password": "p@ss w/rd", "host": "/run/postgresql", "dbname": "braise"}
