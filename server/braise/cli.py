import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from sqlalchemy.exc import OperationalError

from braise.catalog import build, images
from braise.catalog.errors import CatalogError
from braise.database import create_database_engine, create_database_session
from braise.errors import NotFoundError
from braise.main import create_api
from braise.models import Role
from braise.schemas.accounts import normalize_email
from braise.services.profiles import set_role
from braise.settings import DatabaseSettings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
DIRECTORY_TYPE = click.Path(exists=True, file_okay=False, path_type=Path)
FILE_TYPE = click.Path(dir_okay=False, path_type=Path)

output_directory_option = click.option(
    "--output-directory", type=DIRECTORY_TYPE, default=REPOSITORY_DIRECTORY / "assets" / "catalog"
)


@click.group()
def cli() -> None:
    """Build and operate the Braise server."""


@cli.command()
@click.argument("path", type=FILE_TYPE)
def export_openapi(path: Path) -> None:
    """Write the OpenAPI document to PATH."""
    with _exit_on_error(OSError):
        path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", newline="\n")


@cli.command()
@click.option("--source-directory", type=DIRECTORY_TYPE, default=REPOSITORY_DIRECTORY / "catalog")
@output_directory_option
def build_catalog(source_directory: Path, output_directory: Path) -> None:
    """Build catalog.json from the YAML source."""
    with _exit_on_error(CatalogError):
        catalog = build.build_catalog(source_directory, output_directory)
    click.echo(f"Built catalog version {catalog.catalog_version} with {len(catalog.recipes)} recipes")


@cli.command()
@click.argument("image_id")
@click.argument("photo", type=FILE_TYPE)
@output_directory_option
def import_image(image_id: str, photo: Path, output_directory: Path) -> None:
    """Store PHOTO as the image of the recipe or appliance IMAGE_ID."""
    with _exit_on_error(CatalogError):
        click.echo(f"Wrote {images.import_image(photo, image_id, output_directory)}")


@cli.command()
@click.argument("email")
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account of EMAIL."""
    _change_role(email, Role.MODERATOR)


@cli.command()
@click.argument("email")
def revoke_moderator(email: str) -> None:
    """Remove the moderator role from the account of EMAIL."""
    _change_role(email, Role.USER)


def _change_role(email: str, role: Role) -> None:
    with _exit_on_error(ValueError, OperationalError):
        engine = create_database_engine(DatabaseSettings().database_url)
        try:
            with create_database_session(engine) as db:
                set_role(db, normalize_email(email.strip()), role)
        except NotFoundError as error:
            raise click.ClickException(f'no account has email "{email}"; its first sign-in creates it') from error
        finally:
            engine.dispose()
    click.echo(f"{email} now has role {role}")


@contextmanager
def _exit_on_error(*error_types: type[Exception]) -> Iterator[None]:
    try:
        yield
    except error_types as error:
        raise click.ClickException(str(error)) from error
