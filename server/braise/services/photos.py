from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, col, delete, select

from braise.errors import NotFoundError
from braise.models import PhotoRecord, PhotoVariant, ProfileRecord, SubmissionRecord, SubmissionStatus
from braise.services.access import can_view_unapproved


@dataclass(frozen=True)
class StoredPhoto:
    jpeg: bytes
    is_public: bool


def store_photo(db: Session, submission_id: UUID, variants: Mapping[PhotoVariant, bytes]) -> None:
    """Replace the submission's photo in the caller's transaction."""
    db.exec(delete(PhotoRecord).where(col(PhotoRecord.submission_id) == submission_id))
    for variant, jpeg in variants.items():
        db.add(PhotoRecord(submission_id=submission_id, variant=variant, jpeg=jpeg))


def get_photo(db: Session, viewer: ProfileRecord | None, submission_id: UUID, variant: PhotoVariant) -> StoredPhoto:
    with db.begin():
        row = db.exec(
            select(PhotoRecord.jpeg, SubmissionRecord.status, SubmissionRecord.author_id)
            .join_from(PhotoRecord, SubmissionRecord)
            .where(PhotoRecord.submission_id == submission_id, PhotoRecord.variant == variant)
        ).first()
    if row is None:
        raise NotFoundError
    jpeg, status, author_id = row
    is_public = status == SubmissionStatus.APPROVED
    if not (is_public or can_view_unapproved(viewer, author_id)):
        raise NotFoundError
    return StoredPhoto(jpeg, is_public)
