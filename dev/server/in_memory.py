"""Replacements for PostgreSQL, for the fake API."""

import asyncio
from collections.abc import AsyncIterable, AsyncIterator, Callable
from contextlib import asynccontextmanager
from functools import partial
from math import inf

import anyio
from sqlalchemy import Engine, QueuePool
from sqlalchemy.event import listen
from sqlmodel import Session, SQLModel, create_engine

from braise.schemas.events import StatusEvent


def create_in_memory_engine() -> Engine:
    # The database exists only in its one connection. Lending that to one thread at a time serializes transactions.
    engine = create_engine(
        "sqlite://", poolclass=QueuePool, pool_size=1, max_overflow=0, connect_args={"check_same_thread": False}
    )
    listen(engine, "connect", lambda connection, _: connection.execute("PRAGMA foreign_keys = ON"))
    SQLModel.metadata.create_all(engine)
    return engine


class InMemoryEventBroker:
    def __init__(self) -> None:
        self._listeners: list[Callable[[StatusEvent], object]] = []

    def publish_event(self, db: Session, event: StatusEvent) -> None:
        listen(db, "after_commit", lambda _: self._notify_listeners(event), once=True)

    @asynccontextmanager
    async def open_listener(self) -> AsyncIterator[AsyncIterable[StatusEvent]]:
        send_stream, receive_stream = anyio.create_memory_object_stream[StatusEvent](inf)
        listener = partial(asyncio.get_running_loop().call_soon_threadsafe, send_stream.send_nowait)
        self._listeners.append(listener)
        with send_stream, receive_stream:
            try:
                yield receive_stream
            finally:
                self._listeners.remove(listener)

    def _notify_listeners(self, event: StatusEvent) -> None:
        for listener in self._listeners:
            listener(event)
