from contextlib import asynccontextmanager
from uuid import UUID

import anyio
import pytest

from braise.schemas.events import StatusEvent
from braise.services.event_hub import EventHub

EVENT = StatusEvent(submission_id=UUID(int=1), author_id=UUID(int=2), status="pending", revision=1)


class BurstBroker:
    """Delivers 150 events without yielding to the event loop, once `has_subscriber` is set."""

    def __init__(self):
        self.has_subscriber = anyio.Event()

    @asynccontextmanager
    async def open_listener(self):
        yield self._generate_events()

    async def _generate_events(self):
        await self.has_subscriber.wait()
        for _ in range(150):
            yield EVENT
        await anyio.sleep_forever()


@pytest.mark.anyio
@pytest.mark.parametrize("anyio_backend", ["asyncio"])
async def test_subscription_ends_when_its_buffer_is_full():
    broker = BurstBroker()
    hub = EventHub(broker)

    with anyio.fail_after(30):
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(hub.relay_events)
            async with hub.open_subscription(lambda _event: True) as events:
                broker.has_subscriber.set()
                received_events = [event async for event in events]
            task_group.cancel_scope.cancel()

    assert len(received_events) == 100
