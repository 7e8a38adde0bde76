"""Domain exceptions. Each declares the status, code and user-facing message of its response."""

from collections.abc import Mapping
from typing import ClassVar


class DomainError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[str]

    def __init__(self, field_errors: Mapping[str, str] | None = None) -> None:
        super().__init__(self.code)
        self.field_errors = dict(field_errors or {})
        self.headers: dict[str, str] = {}


class MalformedRequestError(DomainError):
    status_code = 400
    code = "malformed_request"
    message = "We couldn't read that request. Try again."


class IncorrectCodeError(DomainError):
    status_code = 400
    code = "incorrect_code"
    message = "That code isn't right. Check the email and try again."


class ExpiredCodeError(DomainError):
    status_code = 400
    code = "expired_code"
    message = "That code has expired. Ask for a new one."


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in to continue."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    message = "Only moderators can do that."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that. It may have been removed."


class MethodNotAllowedError(DomainError):
    status_code = 405
    code = "method_not_allowed"
    message = "That action isn't available."


class AlreadySubmittedError(DomainError):
    status_code = 409
    code = "already_submitted"
    message = "An earlier version of this recipe was already submitted. You can send this one as a new recipe."


class NotEditableError(DomainError):
    status_code = 409
    code = "not_editable"
    message = "A recipe can't be edited while it is pending or approved."


class StaleRevisionError(DomainError):
    status_code = 409
    code = "stale_revision"
    message = "This recipe was changed or reviewed after you opened it. Refresh to see where it stands."


class TooManyPendingError(DomainError):
    status_code = 409
    code = "too_many_pending"
    message = "You have too many recipes waiting for review. Send this one after some have been reviewed."


class SubmissionDeletedError(DomainError):
    status_code = 410
    code = "submission_deleted"
    message = "This recipe was deleted."


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"
    message = "That upload is too large. Choose a smaller photo."


class InvalidFieldsError(DomainError):
    status_code = 422
    code = "invalid_fields"
    message = "Some details need fixing. Check them and try again."


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"
    message = "You've asked for too many codes. Wait a while and try again."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again in a few minutes."


class MailUnavailableError(DomainError):
    status_code = 503
    code = "mail_unavailable"
    message = "We couldn't send the email. Check the address, or try again in a few minutes."


class DatabaseUnavailableError(DomainError):
    status_code = 503
    code = "database_unavailable"
    message = "Braise is unavailable right now. Try again in a few minutes."
