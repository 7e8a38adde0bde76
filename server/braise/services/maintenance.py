from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine
from sqlmodel import Session, col, delete, select

from braise.models import RateLimitRecord, SessionRecord, SignInCodeRecord

PURGE_INTERVAL_MINUTES = 10


def check_database(db: Session) -> None:
    with db.begin():
        db.exec(select(1))


def purge_expired_rows(engine: Engine) -> None:
    """Delete expired codes, sessions and rate limits. Idempotent, because every worker runs it."""
    for record_type in (SignInCodeRecord, SessionRecord, RateLimitRecord):
        with engine.begin() as connection:
            connection.execute(delete(record_type).where(col(record_type.expires_at) <= datetime.now(UTC)))


def create_scheduler(engine: Engine) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(purge_expired_rows, "interval", [engine], minutes=PURGE_INTERVAL_MINUTES, misfire_grace_time=None)
    return scheduler
