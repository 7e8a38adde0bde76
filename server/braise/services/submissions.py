"""What an author does with their own submissions."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, func, select

from braise import errors
from braise.models import DeletedSubmissionRecord, ProfileRecord, SubmissionRecord, SubmissionStatus
from braise.services.access import has_status, is_authored_by, lock_submission
from braise.services.event_broker import EventBroker
from braise.services.photos import store_photo
from braise.services.profiles import lock_profile
from braise.services.transitions import publish_status, remove_submission, set_status
from braise.services.uploads import Upload
from braise.settings import Settings


def list_submissions(db: Session, author: ProfileRecord) -> Sequence[SubmissionRecord]:
    statement = select(SubmissionRecord).where(is_authored_by(author)).order_by(col(SubmissionRecord.created_at).desc())
    with db.begin():
        return db.exec(statement).all()


def create_submission(
    db: Session, settings: Settings, broker: EventBroker, author: ProfileRecord, submission_id: UUID, upload: Upload
) -> SubmissionRecord:
    """Store a pending submission. A repeat of the same upload returns the stored one, in its current status."""
    with db.begin():
        lock_profile(db, author)
        repeated_submission = _find_repeated_submission(db, author, submission_id, upload)
        if repeated_submission:
            return repeated_submission
        if db.get(DeletedSubmissionRecord, submission_id):
            raise errors.SubmissionDeletedError

        submission = _insert_submission(db, author, submission_id, upload)
        _check_pending_limit(db, settings, author)
        store_photo(db, submission.id, upload.photo_variants)
        publish_status(db, broker, submission, SubmissionStatus.PENDING)
        return submission


def update_submission(
    db: Session,
    settings: Settings,
    broker: EventBroker,
    author: ProfileRecord,
    submission_id: UUID,
    revision: int,
    upload: Upload,
) -> SubmissionRecord:
    """Replace a rejected revision with a new, pending one. A repeat of the same upload changes nothing."""
    with db.begin():
        lock_profile(db, author)
        submission = lock_submission(db, submission_id, is_authored_by(author))
        if submission.revision == revision + 1 and submission.upload_digest == upload.digest:
            return submission
        if submission.revision != revision:
            raise errors.StaleRevisionError
        if submission.status != SubmissionStatus.REJECTED:
            raise errors.NotEditableError

        submission.revision += 1
        submission.content = upload.content
        submission.upload_digest = upload.digest
        set_status(db, broker, submission, SubmissionStatus.PENDING)
        _check_pending_limit(db, settings, author)
        if upload.photo_variants:
            store_photo(db, submission.id, upload.photo_variants)
        return submission


def delete_submission(db: Session, broker: EventBroker, author: ProfileRecord, submission_id: UUID) -> None:
    with db.begin():
        lock_profile(db, author)
        remove_submission(db, broker, lock_submission(db, submission_id, is_authored_by(author)))


def _find_repeated_submission(
    db: Session, author: ProfileRecord, submission_id: UUID, upload: Upload
) -> SubmissionRecord | None:
    statement = select(SubmissionRecord).where(
        SubmissionRecord.id == submission_id, SubmissionRecord.upload_digest == upload.digest, is_authored_by(author)
    )
    return db.exec(statement).first()


def _insert_submission(db: Session, author: ProfileRecord, submission_id: UUID, upload: Upload) -> SubmissionRecord:
    now = datetime.now(UTC)
    submission = SubmissionRecord(
        id=submission_id,
        author_id=author.user_id,
        author=author,
        content=upload.content,
        upload_digest=upload.digest,
        created_at=now,
        updated_at=now,
    )
    db.add(submission)
    try:
        db.flush()
    except IntegrityError as error:
        raise errors.AlreadySubmittedError from error
    return submission


def _check_pending_limit(db: Session, settings: Settings, author: ProfileRecord) -> None:
    """Raise TooManyPendingError if this transaction took author over the limit. Requires the lock on author."""
    statement = select(func.count()).where(is_authored_by(author), has_status(SubmissionStatus.PENDING))
    if db.exec(statement).one() > settings.max_pending_submissions:
        raise errors.TooManyPendingError
