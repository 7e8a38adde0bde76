from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlmodel import Field, Relationship, SQLModel

from braise.models.accounts import ProfileRecord


class SubmissionStatus(StrEnum):
    """The states on the server. Draft and queued exist only on the author's device."""

    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class SubmissionRecord(SQLModel, table=True):
    __tablename__ = "submissions"
    __table_args__ = (Index("ix_submissions_keyset", "status", "updated_at", "id"),)

    id: UUID = Field(primary_key=True)
    author_id: UUID = Field(foreign_key="profiles.user_id", ondelete="CASCADE", index=True)
    status: SubmissionStatus = SubmissionStatus.PENDING
    revision: int = 1
    reject_reason: str | None = None
    content: dict[str, Any] = Field(sa_type=JSON, description="A serialized SubmissionInput.")
    upload_digest: str = Field(description="Identifies the upload that produced this revision.")
    created_at: datetime
    updated_at: datetime

    author: ProfileRecord = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})


class PhotoRecord(SQLModel, table=True):
    __tablename__ = "photos"

    submission_id: UUID = Field(primary_key=True, foreign_key="submissions.id", ondelete="CASCADE")
    variant: PhotoVariant = Field(primary_key=True)
    jpeg: bytes


class DeletedSubmissionRecord(SQLModel, table=True):
    """A tombstone that stops a late retry from creating a deleted submission again."""

    __tablename__ = "deleted_submissions"

    id: UUID = Field(primary_key=True)


class ReportRecord(SQLModel, table=True):
    """An open report on an approved submission. Resolving a report deletes it."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("submission_id", "reporter_id"), Index("ix_reports_keyset", "created_at", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    submission_id: UUID = Field(foreign_key="submissions.id", ondelete="CASCADE")
    reporter_id: UUID = Field(foreign_key="profiles.user_id", ondelete="CASCADE", index=True)
    reason: str
    created_at: datetime

    submission: SubmissionRecord = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})
