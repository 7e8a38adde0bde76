from typing import Generic, TypeVar

from pydantic import Field

from braise.schemas.base import CamelModel

ItemT = TypeVar("ItemT")


class PageQuery(CamelModel):
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,17}-[0-9a-f]{32}$", description="The `nextCursor` of the previous page."
    )
    limit: int = Field(default=20, ge=1, le=50)


class Page(CamelModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = Field(description="Null on the last page.")
