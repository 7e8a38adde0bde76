"""State changes of a locked submission. Each runs in the caller's transaction and publishes its event."""

from datetime import UTC, datetime
from typing import Literal

from sqlmodel import Session

from braise.models import DeletedSubmissionRecord, SubmissionRecord, SubmissionStatus
from braise.schemas.events import StatusEvent
from braise.services.event_broker import EventBroker


def set_status(
    db: Session,
    broker: EventBroker,
    submission: SubmissionRecord,
    status: SubmissionStatus,
    reject_reason: str | None = None,
) -> None:
    submission.status = status
    submission.reject_reason = reject_reason
    submission.updated_at = datetime.now(UTC)
    publish_status(db, broker, submission, status)


def remove_submission(db: Session, broker: EventBroker, submission: SubmissionRecord) -> None:
    db.delete(submission)
    db.add(DeletedSubmissionRecord(id=submission.id))
    publish_status(db, broker, submission, "deleted")


def publish_status(
    db: Session, broker: EventBroker, submission: SubmissionRecord, status: SubmissionStatus | Literal["deleted"]
) -> None:
    event = StatusEvent(
        submission_id=submission.id, author_id=submission.author_id, status=status, revision=submission.revision
    )
    broker.publish_event(db, event)
