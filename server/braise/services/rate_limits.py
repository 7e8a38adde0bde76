"""Fixed-window rate limits that all workers share. Functions run in the caller's transaction."""

import math
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, update

from braise.errors import RateLimitedError
from braise.models import RateLimitRecord

WINDOW = timedelta(hours=1)


def consume_quota(db: Session, key: str, hourly_limit: int) -> None:
    """Count one request against key, and raise RateLimitedError when the count exceeds hourly_limit."""
    now = datetime.now(UTC)
    db.exec(delete(RateLimitRecord).where(col(RateLimitRecord.key) == key, col(RateLimitRecord.expires_at) <= now))
    request_count, expires_at = db.exec(
        insert(RateLimitRecord)
        .values(key=key, request_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(index_elements=["key"], set_={"request_count": RateLimitRecord.request_count + 1})
        .returning(col(RateLimitRecord.request_count), col(RateLimitRecord.expires_at))
    ).one()
    if request_count > hourly_limit:
        raise RateLimitedError(retry_after_seconds=math.ceil((expires_at - now).total_seconds()))


def release_quota(db: Session, key: str) -> None:
    db.exec(
        update(RateLimitRecord)
        .where(col(RateLimitRecord.key) == key)
        .values(request_count=RateLimitRecord.request_count - 1)
    )
