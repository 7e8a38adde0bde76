import mimetypes
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from sqlalchemy import Engine

from braise.body_limit import MAX_BODY_BYTES, BodyLimitMiddleware
from braise.database import create_database_engine
from braise.error_handlers import add_error_handlers
from braise.routers import account, auth, catalog, community, events, health, moderation, photos, submissions
from braise.schemas.errors import ErrorBody
from braise.services.event_broker import EventBroker, PostgresEventBroker
from braise.services.event_hub import EventHub
from braise.services.loaded_catalog import load_catalog
from braise.services.mail import Mailer, SmtpMailer
from braise.services.maintenance import create_scheduler
from braise.settings import DatabaseSettings, Settings, SmtpSettings


def create_api() -> FastAPI:
    """Return the routes and middleware without resources, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Braise API",
        version=version("braise"),
        lifespan=_run_background_tasks,
        responses={"default": {"model": ErrorBody, "description": "Any other error."}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs_url=None,
        redoc_url=None,
    )
    for module in (health, catalog, auth, account, submissions, photos, community, moderation, events):
        app.include_router(module.router)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    add_error_handlers(app)
    return app


def create_app(settings: Settings, engine: Engine, mailer: Mailer, broker: EventBroker) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.engine = engine
    app.state.mailer = mailer
    app.state.broker = broker
    app.state.catalog = load_catalog(settings.catalog_directory)
    # Before Python 3.13, this type is known only on systems with a mime.types file.
    mimetypes.add_type("image/webp", ".webp")
    app.mount("/catalog/images", StaticFiles(directory=settings.catalog_directory / "images"))
    return app


def create_production_app() -> FastAPI:
    """The Uvicorn factory. Raises a ValidationError that names a missing or invalid environment variable."""
    database_url = DatabaseSettings().database_url
    return create_app(
        Settings(), create_database_engine(database_url), SmtpMailer(SmtpSettings()), PostgresEventBroker(database_url)
    )


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    app.state.hub = EventHub(app.state.broker)
    scheduler = create_scheduler(app.state.engine)
    scheduler.start()
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(app.state.hub.relay_events)
        yield
        task_group.cancel_scope.cancel()
    scheduler.shutdown()
