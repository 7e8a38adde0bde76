from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, params
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from braise.database import create_database_session
from braise.errors import ForbiddenError, UnauthenticatedError
from braise.models import ProfileRecord, SessionRecord
from braise.schemas.pagination import PageQuery
from braise.services.event_broker import EventBroker
from braise.services.event_hub import EventHub
from braise.services.loaded_catalog import LoadedCatalog
from braise.services.mail import Mailer
from braise.services.sessions import find_session
from braise.settings import Settings


def limit_concurrency(max_concurrency: int) -> params.Depends:
    """Return a dependency that admits max_concurrency requests per worker. The others wait without a thread."""

    async def hold_slot() -> AsyncIterator[None]:
        yield

    return params.Depends(hold_slot, scope="function", max_concurrency=max_concurrency)


def _depend_on_state(attribute_name: str) -> object:
    async def get_attribute(connection: HTTPConnection) -> object:
        return getattr(connection.app.state, attribute_name)

    return Depends(get_attribute)


async def _open_database_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    with create_database_session(connection.app.state.engine) as db:
        yield db


SettingsDep = Annotated[Settings, _depend_on_state("settings")]
CatalogDep = Annotated[LoadedCatalog, _depend_on_state("catalog")]
MailerDep = Annotated[Mailer, _depend_on_state("mailer")]
BrokerDep = Annotated[EventBroker, _depend_on_state("broker")]
HubDep = Annotated[EventHub, _depend_on_state("hub")]
DatabaseDep = Annotated[Session, Depends(_open_database_session)]
PageQueryDep = Annotated[PageQuery, Query()]
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def _find_session(db: DatabaseDep, settings: SettingsDep, credentials: CredentialsDep) -> SessionRecord | None:
    return find_session(db, settings, credentials.credentials) if credentials else None


OptionalSession = Annotated[SessionRecord | None, Depends(_find_session)]


async def _find_profile(session: OptionalSession) -> ProfileRecord | None:
    return session.profile if session else None


async def _require_session(session: OptionalSession) -> SessionRecord:
    if session is None:
        raise UnauthenticatedError
    return session


OptionalProfile = Annotated[ProfileRecord | None, Depends(_find_profile)]
CurrentSession = Annotated[SessionRecord, Depends(_require_session)]


async def _require_profile(session: CurrentSession) -> ProfileRecord:
    return session.profile


CurrentProfile = Annotated[ProfileRecord, Depends(_require_profile)]


async def require_moderator(profile: CurrentProfile) -> None:
    if not profile.is_moderator:
        raise ForbiddenError
