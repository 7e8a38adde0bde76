"""The WebSocket that reports status changes. Its token travels in the first message, because URLs are logged."""

from collections.abc import Awaitable, Callable
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from braise.dependencies import DatabaseDep, HubDep, SettingsDep
from braise.models import ProfileRecord
from braise.schemas.events import AuthenticationMessage, ReadyMessage
from braise.services.access import can_view_unapproved
from braise.services.event_hub import EventHub
from braise.services.sessions import find_session

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

ProfileLoader = Callable[[], Awaitable[ProfileRecord | None]]

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, db: DatabaseDep, settings: SettingsDep, hub: HubDep) -> None:
    await websocket.accept()
    token = await _receive_token(websocket)
    if token is None:
        return

    async def load_profile() -> ProfileRecord | None:
        session = await run_in_threadpool(find_session, db, settings, token)
        return session.profile if session else None

    async with anyio.create_task_group() as task_group:
        task_group.start_soon(_cancel_on_disconnect, websocket, task_group.cancel_scope)
        with suppress(WebSocketDisconnect):
            close_code = await _forward_events(websocket, hub, load_profile)
            await websocket.close(close_code)
        task_group.cancel_scope.cancel()


async def _receive_token(websocket: WebSocket) -> str | None:
    """Return the token of the first message, or None if the client disconnects before sending one."""
    try:
        with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return None
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION) from error


async def _forward_events(websocket: WebSocket, hub: EventHub, load_profile: ProfileLoader) -> int:
    """Send events until the session or the subscription ends, and return the close code."""
    profile = await load_profile()
    if profile is None:
        return UNAUTHENTICATED_CLOSE_CODE
    async with hub.open_subscription(lambda event: can_view_unapproved(profile, event.author_id)) as events:
        await websocket.send_text(ReadyMessage().model_dump_json())
        async for event in events:
            # The session or the moderator role can end while the connection is open.
            current_profile = await load_profile()
            if current_profile is None:
                return UNAUTHENTICATED_CLOSE_CODE
            if can_view_unapproved(current_profile, event.author_id):
                await websocket.send_text(event.model_dump_json())
    return status.WS_1012_SERVICE_RESTART


async def _cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()
