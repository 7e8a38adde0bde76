import asyncio
import logging
from collections.abc import AsyncIterable, AsyncIterator, Callable
from contextlib import asynccontextmanager

import anyio
from anyio.streams.memory import MemoryObjectSendStream

from braise.schemas.events import StatusEvent
from braise.services.event_broker import EventBroker

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
MAX_BUFFERED_EVENTS = 100

EventFilter = Callable[[StatusEvent], bool]


class EventHub:
    """Distributes the events of one broker listener to this worker's subscribers.

    A subscription ends whenever it may have missed an event, so that its client reconnects and refetches.
    """

    def __init__(self, broker: EventBroker) -> None:
        self._broker = broker
        self._is_listening = asyncio.Event()
        self._subscribers: dict[MemoryObjectSendStream[StatusEvent], EventFilter] = {}

    async def relay_events(self) -> None:
        """Run until cancelled, reopening the listener after a failure."""
        while True:
            try:
                async with self._broker.open_listener() as events:
                    self._is_listening.set()
                    async for event in events:
                        self._dispatch_event(event)
            except Exception as error:
                logger.warning("Event listener failed; reconnecting in %d s: %s", RECONNECT_DELAY_SECONDS, error)
            self._is_listening.clear()
            for stream in list(self._subscribers):
                self._end_subscription(stream)
            await anyio.sleep(RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def open_subscription(self, event_filter: EventFilter) -> AsyncIterator[AsyncIterable[StatusEvent]]:
        await self._is_listening.wait()
        send_stream, receive_stream = anyio.create_memory_object_stream[StatusEvent](MAX_BUFFERED_EVENTS)
        self._subscribers[send_stream] = event_filter
        with receive_stream:
            try:
                yield receive_stream
            finally:
                self._end_subscription(send_stream)

    def _dispatch_event(self, event: StatusEvent) -> None:
        streams = [stream for stream, event_filter in self._subscribers.items() if event_filter(event)]
        for stream in streams:
            try:
                stream.send_nowait(event)
            except anyio.WouldBlock:
                self._end_subscription(stream)

    def _end_subscription(self, stream: MemoryObjectSendStream[StatusEvent]) -> None:
        self._subscribers.pop(stream, None)
        stream.close()
