"""Each revision needs fixtures/migrations/<revision>.sql, which inserts rows for what that revision adds."""

from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect
from sqlmodel import SQLModel

from braise.database import create_database_engine
from tests.support.databases import build_alembic_config, count_rows, create_temporary_database

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "migrations"
REVISIONS = [script.revision for script in ScriptDirectory.from_config(build_alembic_config()).walk_revisions()][::-1]


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def engine(empty_database_url):
    engine = create_database_engine(empty_database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def config(empty_database_url):
    return build_alembic_config(empty_database_url)


def populate_database(config, engine, last_revision):
    for revision in REVISIONS[: REVISIONS.index(last_revision) + 1]:
        command.upgrade(config, revision)
        with engine.begin() as connection:
            connection.exec_driver_sql((FIXTURE_DIRECTORY / f"{revision}.sql").read_text())


def test_migrations_match_models(config, engine):
    command.upgrade(config, "head")

    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


@pytest.mark.parametrize("revision", REVISIONS)
def test_upgrade_to_newest_revision_keeps_rows(config, engine, revision):
    populate_database(config, engine, revision)
    initial_counts = count_rows(engine)

    command.upgrade(config, "head")

    assert 0 not in initial_counts.values()
    assert count_rows(engine).items() >= initial_counts.items()


def test_migrated_recipe_is_served(config, engine, client):
    populate_database(config, engine, REVISIONS[-1])

    [recipe] = client.get("/community").json()["items"]

    assert (recipe["name"], recipe["authorName"]) == ("Seared Flank Steak", "Sam")


def test_downgrade_removes_all_tables_and_types(config, engine):
    populate_database(config, engine, REVISIONS[-1])

    command.downgrade(config, "base")

    assert (count_rows(engine), inspect(engine).get_enums()) == ({}, [])
