from fastapi import APIRouter, Request

from braise import errors
from braise.dependencies import CurrentSession, DatabaseDep, MailerDep, SettingsDep, limit_concurrency
from braise.schemas.accounts import CodeRequestInput, SignInResult, VerificationInput
from braise.schemas.errors import describe_errors
from braise.services import sessions, sign_in

# Leaves worker threads for the other routes while an SMTP server is slow.
MAX_CONCURRENT_SENDS = 10

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=204,
    dependencies=[limit_concurrency(MAX_CONCURRENT_SENDS)],
    responses=describe_errors(errors.InvalidFieldsError, errors.RateLimitedError, errors.MailUnavailableError),
)
def request_code(
    body: CodeRequestInput, request: Request, db: DatabaseDep, settings: SettingsDep, mailer: MailerDep
) -> None:
    """Mails a one-time code. A 429 response gives the wait in seconds in `Retry-After`."""
    client_host = request.client.host if request.client else ""
    sign_in.send_code(db, settings, mailer, body.email, client_host)


@router.post(
    "/verify", responses=describe_errors(errors.IncorrectCodeError, errors.ExpiredCodeError, errors.InvalidFieldsError)
)
def verify_code(body: VerificationInput, db: DatabaseDep, settings: SettingsDep) -> SignInResult:
    """Exchanges a code for a bearer token, and creates the account on its first sign-in."""
    return sign_in.redeem_code(db, settings, body.email, body.code)


@router.post("/signout", status_code=204, responses=describe_errors(errors.UnauthenticatedError))
def sign_out(session: CurrentSession, db: DatabaseDep) -> None:
    """Ends this token's session. Other devices stay signed in."""
    sessions.end_session(db, session)
