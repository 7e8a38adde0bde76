from uuid import UUID

from sqlmodel import Session, col, delete, select

from braise.errors import NotFoundError, StaleRevisionError
from braise.models import ReportRecord, SubmissionRecord, SubmissionStatus
from braise.schemas.pagination import PageQuery
from braise.services.access import has_status, lock_submission
from braise.services.event_broker import EventBroker
from braise.services.pagination import Keyset
from braise.services.transitions import set_status

QUEUE_ORDER = Keyset(SubmissionRecord, col(SubmissionRecord.updated_at), col(SubmissionRecord.id))
REPORT_ORDER = Keyset(ReportRecord, col(ReportRecord.created_at), col(ReportRecord.id))


def list_pending(db: Session, query: PageQuery) -> tuple[list[SubmissionRecord], str | None]:
    return QUEUE_ORDER.fetch_page(db, query, has_status(SubmissionStatus.PENDING))


def approve_submission(db: Session, broker: EventBroker, submission_id: UUID, revision: int) -> SubmissionRecord:
    with db.begin():
        submission = _lock_pending_revision(db, submission_id, revision)
        set_status(db, broker, submission, SubmissionStatus.APPROVED)
        return submission


def reject_submission(
    db: Session, broker: EventBroker, submission_id: UUID, revision: int, reason: str
) -> SubmissionRecord:
    with db.begin():
        submission = _lock_pending_revision(db, submission_id, revision)
        set_status(db, broker, submission, SubmissionStatus.REJECTED, reason)
        return submission


def list_reports(db: Session, query: PageQuery) -> tuple[list[ReportRecord], str | None]:
    return REPORT_ORDER.fetch_page(db, query)


def dismiss_report(db: Session, report_id: UUID) -> None:
    with db.begin():
        if db.exec(delete(ReportRecord).where(col(ReportRecord.id) == report_id)).rowcount == 0:
            raise NotFoundError


def take_down_recipe(db: Session, broker: EventBroker, report_id: UUID, reason: str) -> SubmissionRecord:
    """Reject the reported recipe and close all of its reports."""
    with db.begin():
        submission_id = db.exec(select(ReportRecord.submission_id).where(ReportRecord.id == report_id)).first()
        if submission_id is None:
            raise NotFoundError
        submission = lock_submission(db, submission_id, has_status(SubmissionStatus.APPROVED))
        set_status(db, broker, submission, SubmissionStatus.REJECTED, reason)
        db.exec(delete(ReportRecord).where(col(ReportRecord.submission_id) == submission_id))
        return submission


def _lock_pending_revision(db: Session, submission_id: UUID, revision: int) -> SubmissionRecord:
    """Raise StaleRevisionError if the author resubmitted, or another moderator decided, after revision was read."""
    submission = lock_submission(db, submission_id)
    if submission.revision != revision or submission.status != SubmissionStatus.PENDING:
        raise StaleRevisionError
    return submission
