from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from braise.models import ProfileRecord, ReportRecord, SubmissionRecord, SubmissionStatus
from braise.schemas.pagination import PageQuery
from braise.services.access import has_status, lock_submission
from braise.services.pagination import Keyset
from braise.services.profiles import lock_profile

# An approved submission cannot be edited, so its updated_at is the time of approval.
NEWEST_FIRST = Keyset(SubmissionRecord, col(SubmissionRecord.updated_at), col(SubmissionRecord.id), is_descending=True)


def list_approved(db: Session, query: PageQuery) -> tuple[list[SubmissionRecord], str | None]:
    return NEWEST_FIRST.fetch_page(db, query, has_status(SubmissionStatus.APPROVED))


def report_recipe(db: Session, reporter: ProfileRecord, submission_id: UUID, reason: str) -> None:
    """Open a report on an approved recipe. A second report by the same account replaces the reason of the first."""
    with db.begin():
        lock_profile(db, reporter)
        lock_submission(db, submission_id, has_status(SubmissionStatus.APPROVED))
        report = ReportRecord(
            submission_id=submission_id, reporter_id=reporter.user_id, reason=reason, created_at=datetime.now(UTC)
        )
        db.exec(
            insert(ReportRecord)
            .values(report.model_dump())
            .on_conflict_do_update(index_elements=["submission_id", "reporter_id"], set_={"reason": reason})
        )
