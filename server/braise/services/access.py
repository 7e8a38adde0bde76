"""Who can change or see a submission. One that is out of reach is reported as not found."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from braise.errors import NotFoundError
from braise.models import ProfileRecord, SubmissionRecord, SubmissionStatus


def is_authored_by(profile: ProfileRecord) -> ColumnElement[bool]:
    """Return the ownership condition, which every query for an author's submissions uses."""
    return col(SubmissionRecord.author_id) == profile.user_id


def has_status(status: SubmissionStatus) -> ColumnElement[bool]:
    return col(SubmissionRecord.status) == status


def can_view_unapproved(viewer: ProfileRecord | None, author_id: UUID) -> bool:
    return viewer is not None and (viewer.is_moderator or viewer.user_id == author_id)


def lock_submission(db: Session, submission_id: UUID, *conditions: ColumnElement[bool]) -> SubmissionRecord:
    """Return the submission, locked until the caller's transaction ends, if it satisfies conditions."""
    statement = select(SubmissionRecord).where(SubmissionRecord.id == submission_id, *conditions)
    submission = db.exec(statement.with_for_update(of=SubmissionRecord)).first()
    if submission is None:
        raise NotFoundError
    return submission
