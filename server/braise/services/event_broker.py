"""Transport of status events between workers."""

from collections.abc import AsyncIterable, AsyncIterator
from contextlib import AbstractAsyncContextManager, aclosing, asynccontextmanager
from typing import Protocol

from psycopg import AsyncConnection
from sqlmodel import Session, func, select

from braise.database import CONNECT_TIMEOUT_SECONDS
from braise.schemas.events import StatusEvent

CHANNEL = "submission_status"
# The listener never writes, so only TCP keepalives can detect that its connection was dropped.
KEEPALIVE_IDLE_SECONDS = 30


class EventBroker(Protocol):
    def publish_event(self, db: Session, event: StatusEvent) -> None:
        """Send event to every worker when the transaction of db commits, and never if it rolls back."""

    def open_listener(self) -> AbstractAsyncContextManager[AsyncIterable[StatusEvent]]:
        """Provide the events that any worker publishes while the context is open."""


class PostgresEventBroker:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url

    def publish_event(self, db: Session, event: StatusEvent) -> None:
        db.exec(select(func.pg_notify(CHANNEL, event.model_dump_json())))

    @asynccontextmanager
    async def open_listener(self) -> AsyncIterator[AsyncIterable[StatusEvent]]:
        connection = await AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        )
        async with connection, aclosing(connection.notifies()) as notifications:
            await connection.execute(f"LISTEN {CHANNEL}")
            yield (StatusEvent.model_validate_json(notification.payload) async for notification in notifications)
