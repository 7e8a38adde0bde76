from braise.models.accounts import ProfileRecord, RateLimitRecord, Role, SessionRecord, SignInCodeRecord
from braise.models.submissions import (
    DeletedSubmissionRecord,
    PhotoRecord,
    PhotoVariant,
    ReportRecord,
    SubmissionRecord,
    SubmissionStatus,
)

__all__ = [
    "DeletedSubmissionRecord",
    "PhotoRecord",
    "PhotoVariant",
    "ProfileRecord",
    "RateLimitRecord",
    "ReportRecord",
    "Role",
    "SessionRecord",
    "SignInCodeRecord",
    "SubmissionRecord",
    "SubmissionStatus",
]
