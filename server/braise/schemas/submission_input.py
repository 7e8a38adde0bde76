from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, BeforeValidator, Field, Json

from braise.schemas.base import CamelModel
from braise.schemas.text import MULTILINE_TEXT, SINGLE_LINE_TEXT

MAX_PHOTO_MEGABYTES = 2
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024


def _is_blank(value: object) -> bool:
    if isinstance(value, dict):
        return all(map(_is_blank, value.values()))
    return value is None or (isinstance(value, str) and not value.strip())


def _drop_trailing_blanks(rows: object) -> object:
    if not isinstance(rows, list):
        return rows
    row_count = len(rows)
    while row_count > 0 and _is_blank(rows[row_count - 1]):
        row_count -= 1
    return rows[:row_count]


def _remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


WITHOUT_DUPLICATES = AfterValidator(_remove_duplicates)
WITHOUT_TRAILING_BLANKS = BeforeValidator(_drop_trailing_blanks)

CatalogId = Annotated[str, Field(max_length=40)]
TagIds = Annotated[list[CatalogId], Field(max_length=20), WITHOUT_DUPLICATES]
Label = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE_TEXT]
Cookware = Annotated[list[Label], Field(max_length=10), WITHOUT_TRAILING_BLANKS, WITHOUT_DUPLICATES]
Step = Annotated[str, Field(min_length=5, max_length=1000), MULTILINE_TEXT]
Revision = Annotated[int, Field(ge=1, description="The revision of the submission that the sender last saw.")]
Photo = Annotated[UploadFile, Field(json_schema_extra={"contentMediaType": "image/jpeg", "maxLength": MAX_PHOTO_BYTES})]


class IngredientInput(CamelModel):
    name: Label
    quantity: Annotated[float, Field(gt=0, le=100_000, strict=True)] | None = None
    unit: CatalogId | None = None


class SubmissionInput(CamelModel):
    """A recipe as its author typed it. Tags and units are catalog ids."""

    name: Annotated[str, Field(min_length=3, max_length=80), SINGLE_LINE_TEXT]
    servings: int = Field(ge=1, le=20, strict=True)
    time_min: int = Field(ge=1, le=600, strict=True)
    taste_tags: TagIds = Field(default=[])
    course_tags: TagIds = Field(min_length=1)
    method_tags: TagIds = Field(default=[])
    cookware: Cookware = Field(default=[])
    ingredients: Annotated[list[IngredientInput], Field(min_length=1, max_length=40), WITHOUT_TRAILING_BLANKS]
    steps: Annotated[list[Step], Field(min_length=1, max_length=50), WITHOUT_TRAILING_BLANKS]


class SubmissionCreateForm(CamelModel):
    id: UUID = Field(description="Chosen by the client, so that a repeated upload creates nothing.")
    recipe: Json[SubmissionInput]
    photo: Photo


class SubmissionUpdateForm(CamelModel):
    revision: Revision
    recipe: Json[SubmissionInput]
    photo: Photo | None = Field(default=None, description="Omit to keep the stored photo.")
