from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlmodel import Session, col, delete

from braise.models import ProfileRecord, SessionRecord
from braise.settings import Settings

ALGORITHM = "HS256"


def start_session(db: Session, settings: Settings, profile: ProfileRecord) -> str:
    """Add a session, and profile if it is new, to the caller's transaction. Return the session's token."""
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    session = SessionRecord(user_id=profile.user_id, expires_at=expires_at)
    db.add_all([profile, session])
    claims = {"sub": str(profile.user_id), "jti": str(session.id), "exp": expires_at}
    return jwt.encode(claims, _load_key(settings))


def find_session(db: Session, settings: Settings, token: str) -> SessionRecord | None:
    """Return the token's session with its current profile, or None if the token is invalid, expired or revoked."""
    try:
        claims = jwt.decode(token, _load_key(settings), options={"require": ["exp", "sub", "jti"]})
    except jwt.InvalidTokenError:
        return None
    with db.begin():
        return db.get(SessionRecord, UUID(claims["jti"]), populate_existing=True)


def end_session(db: Session, session: SessionRecord) -> None:
    with db.begin():
        db.exec(delete(SessionRecord).where(col(SessionRecord.id) == session.id))


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)
