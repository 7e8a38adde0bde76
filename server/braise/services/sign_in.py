"""Sign-in by a one-time code sent to an email address."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, update

from braise.errors import ExpiredCodeError, IncorrectCodeError, MailUnavailableError
from braise.models import ProfileRecord, SignInCodeRecord
from braise.schemas.accounts import CODE_LENGTH, Profile, SignInResult
from braise.services.mail import Mailer
from braise.services.profiles import find_profile
from braise.services.rate_limits import consume_quota, release_quota
from braise.services.sessions import start_session
from braise.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5


def send_code(db: Session, settings: Settings, mailer: Mailer, email: str, client_host: str) -> None:
    """Mail a new code, which replaces the previous one. Never reads profiles, so it cannot reveal an account."""
    address_key = _compute_keyed_hash(settings, "address", email)
    with db.begin():
        consume_quota(db, _compute_keyed_hash(settings, "client", client_host), settings.hourly_codes_per_client)
        consume_quota(db, address_key, settings.hourly_codes_per_address)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        mailer.send_code(email, code, CODE_LIFETIME_MINUTES)
    except MailUnavailableError:
        # Retries during a mail outage must not lock the address out after the outage ends.
        with db.begin():
            release_quota(db, address_key)
        raise

    with db.begin():
        _store_code_hash(db, email, _compute_keyed_hash(settings, "code", email, code))


def redeem_code(db: Session, settings: Settings, email: str, code: str) -> SignInResult:
    """Exchange a code for a session, creating the profile on the first sign-in."""
    with db.begin():
        expected_hash = _consume_attempt(db, email)
        if hmac.compare_digest(expected_hash, _compute_keyed_hash(settings, "code", email, code)):
            delete_code(db, email)
            profile = find_profile(db, email) or ProfileRecord(email=email)
            return SignInResult(token=start_session(db, settings, profile), profile=Profile.model_validate(profile))
    # Raised after the commit, so that the failed attempt stays counted.
    raise IncorrectCodeError


def delete_code(db: Session, email: str) -> None:
    db.exec(delete(SignInCodeRecord).where(col(SignInCodeRecord.email) == email))


def _store_code_hash(db: Session, email: str, code_hash: str) -> None:
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"email": email, "code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    db.exec(insert(SignInCodeRecord).values(values).on_conflict_do_update(index_elements=["email"], set_=values))


def _consume_attempt(db: Session, email: str) -> str:
    """Count an attempt and return the stored hash. The update's row lock serializes parallel attempts."""
    code_hash: str | None = db.scalar(
        update(SignInCodeRecord)
        .where(
            col(SignInCodeRecord.email) == email,
            col(SignInCodeRecord.expires_at) > datetime.now(UTC),
            col(SignInCodeRecord.attempt_count) < MAX_ATTEMPTS,
        )
        .values(attempt_count=SignInCodeRecord.attempt_count + 1)
        .returning(col(SignInCodeRecord.code_hash))
    )
    if code_hash is None:
        raise ExpiredCodeError
    return code_hash


def _compute_keyed_hash(settings: Settings, purpose: str, *values: str) -> str:
    message = "\0".join([purpose, *values])
    return hmac.new(settings.secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
