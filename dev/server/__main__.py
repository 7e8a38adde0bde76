import click
import psycopg
import uvicorn

from dev.server.app import create_dev_app, create_fake_app
from dev.server.postgres import DEFAULT_DATABASE_URL, drop_database, prepare_database
from dev.server.samples import CONTRIBUTOR_EMAIL, MODERATOR_EMAIL, seed_samples


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--database-url", envvar="DATABASE_URL", default=DEFAULT_DATABASE_URL, show_default=True)
@click.option("--fake", is_flag=True, help="Keep all data in memory, and accept faults at /dev/fault.")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--samples/--no-samples", default=True, help="Add test logins and recipes to an empty database.")
def run_server(host: str, port: int, database_url: str, fake: bool, reset: bool, samples: bool) -> None:
    """Run the API for development. Sign-in codes are printed and never mailed."""
    if not fake:
        _set_up_database(database_url, reset)
    app = create_fake_app() if fake else create_dev_app(database_url)
    if samples:
        seed_samples(app)
        click.echo(f"Test logins: {CONTRIBUTOR_EMAIL} and {MODERATOR_EMAIL}. Sign-in codes appear here.")
    uvicorn.run(app, host=host, port=port, access_log=False)


def _set_up_database(database_url: str, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        prepare_database(database_url)
    except (psycopg.Error, ValueError) as error:
        raise click.ClickException(
            f"Cannot use PostgreSQL at DATABASE_URL: {str(error).splitlines()[0]}\n"
            f"Start PostgreSQL, set DATABASE_URL (default: {DEFAULT_DATABASE_URL}), or run `npm run dev:fake`."
        ) from error


if __name__ == "__main__":
    run_server()
