"""Messages of the `/events` WebSocket."""

from typing import Literal
from uuid import UUID

from braise.models import SubmissionStatus
from braise.schemas.base import CamelModel


class AuthenticationMessage(CamelModel):
    token: str


class ReadyMessage(CamelModel):
    type: Literal["ready"] = "ready"


class StatusEvent(CamelModel):
    type: Literal["statusChanged"] = "statusChanged"
    submission_id: UUID
    author_id: UUID
    status: SubmissionStatus | Literal["deleted"]
    revision: int
