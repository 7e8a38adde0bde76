"""Keyset pagination: a page costs one index range scan, however many rows precede it."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import Session, asc, desc, select, tuple_

from braise.schemas.pagination import PageQuery

RecordT = TypeVar("RecordT")

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class Keyset(Generic[RecordT]):
    """A total order of a table: by timestamp, with ties broken by id."""

    record_type: type[RecordT]
    timestamp_column: Mapped[datetime]
    id_column: Mapped[UUID]
    is_descending: bool = False

    def fetch_page(
        self, db: Session, query: PageQuery, *conditions: ColumnElement[bool]
    ) -> tuple[list[RecordT], str | None]:
        """Return the page's records and the cursor of the next page, which is None on the last one."""
        direction = desc if self.is_descending else asc
        statement = (
            select(self.record_type, self.timestamp_column, self.id_column)
            .where(*conditions)
            .order_by(direction(self.timestamp_column), direction(self.id_column))
            .limit(query.limit + 1)
        )
        if query.cursor:
            key, cursor_key = tuple_(self.timestamp_column, self.id_column), _decode_cursor(query.cursor)
            statement = statement.where(key < cursor_key if self.is_descending else key > cursor_key)
        with db.begin():
            rows = db.exec(statement).all()

        records = [record for record, _, _ in rows[: query.limit]]
        if len(rows) <= query.limit:
            return records, None
        _, last_timestamp, last_id = rows[query.limit - 1]
        return records, encode_cursor(last_timestamp, last_id)


def encode_cursor(timestamp: datetime, record_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}-{record_id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, record_id = cursor.split("-")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(record_id)
