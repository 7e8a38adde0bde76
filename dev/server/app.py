"""The production application, with development resources passed in and development routes added."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import DirectoryPath, PositiveInt, SecretStr
from sqlalchemy import Engine

from braise.database import create_database_engine
from braise.main import create_app
from braise.services.event_broker import EventBroker, PostgresEventBroker
from braise.settings import Settings
from dev.server import logins
from dev.server.faults import add_fault_injection
from dev.server.in_memory import InMemoryEventBroker, create_in_memory_engine

CATALOG_DIRECTORY = Path(__file__).parents[2] / "assets" / "catalog"


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    catalog_directory: DirectoryPath = CATALOG_DIRECTORY
    hourly_codes_per_address: PositiveInt = 1_000
    hourly_codes_per_client: PositiveInt = 100_000


def create_dev_app(database_url: str) -> FastAPI:
    app = _create_app_with_logins(create_database_engine(database_url), PostgresEventBroker(database_url))
    _allow_browser_preview(app)
    return app


def create_fake_app() -> FastAPI:
    app = _create_app_with_logins(create_in_memory_engine(), InMemoryEventBroker())
    add_fault_injection(app)
    _allow_browser_preview(app)
    return app


def _create_app_with_logins(engine: Engine, broker: EventBroker) -> FastAPI:
    app = create_app(DevSettings(), engine, logins.ConsoleMailer(), broker)
    app.include_router(logins.router)
    return app


def _allow_browser_preview(app: FastAPI) -> None:
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["Retry-After"]
    )
