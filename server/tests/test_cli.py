import shutil

import pytest
from click.testing import CliRunner

from braise.cli import cli
from tests.support.factories import build_photo
from tests.support.paths import CATALOG_DIRECTORY, OPENAPI_PATH


def run_command(*arguments, database_url=None):
    return CliRunner().invoke(
        cli, list(map(str, arguments)), env={"DATABASE_URL": database_url}, catch_exceptions=False
    )


@pytest.fixture
def output_directory(tmp_path):
    shutil.copytree(CATALOG_DIRECTORY / "images", tmp_path / "images")
    return tmp_path


def test_export_openapi_reproduces_committed_file(tmp_path):
    run_command("export-openapi", tmp_path / "openapi.json")

    assert (tmp_path / "openapi.json").read_bytes() == OPENAPI_PATH.read_bytes()


def test_build_catalog_writes_catalog_file(output_directory):
    run_command("build-catalog", "--output-directory", output_directory)

    assert b'"mongolian-beef"' in (output_directory / "catalog.json").read_bytes()


def test_import_image_writes_webp_file(output_directory):
    (output_directory / "photo.jpg").write_bytes(build_photo())

    run_command("import-image", "new-stew", output_directory / "photo.jpg", "--output-directory", output_directory)

    assert (output_directory / "images" / "new-stew.webp").exists()


def test_catalog_error_exits_with_its_message(tmp_path):
    result = run_command("import-image", "new-stew", tmp_path / "missing.jpg", "--output-directory", tmp_path)

    assert result.exit_code == 1
    assert "missing.jpg" in result.stderr


def test_grant_moderator_sets_role(author_client, database_url):
    run_command("grant-moderator", "Author@Example.com", database_url=database_url)

    assert author_client.get("/account").json()["role"] == "moderator"


def test_revoke_moderator_removes_role(moderator_client, database_url):
    run_command("revoke-moderator", "moderator@example.com", database_url=database_url)

    assert moderator_client.get("/account").json()["role"] == "user"


def test_grant_moderator_names_unknown_email(database_url):
    result = run_command("grant-moderator", "nobody@example.com", database_url=database_url)

    assert result.exit_code == 1
    assert 'no account has email "nobody@example.com"' in result.stderr


def test_grant_moderator_names_missing_setting():
    result = run_command("grant-moderator", "cook@example.com")

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.stderr
