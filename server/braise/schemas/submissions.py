from datetime import datetime
from typing import Literal
from uuid import UUID

from braise.catalog.analysis import CommunityIngredient
from braise.catalog.schemas import RecipeBase
from braise.models import SubmissionStatus
from braise.schemas.base import CamelModel
from braise.schemas.pagination import Page


class CommunityRecipe(RecipeBase):
    cuisine: None = None
    ingredients: list[CommunityIngredient]
    source: Literal["community"] = "community"
    author_id: UUID
    author_name: str
    thumbnail_uri: str


class CommunityPage(Page[CommunityRecipe]):
    pass


class Submission(CamelModel):
    id: UUID
    status: SubmissionStatus
    revision: int
    reject_reason: str | None
    created_at: datetime
    updated_at: datetime
    recipe: CommunityRecipe


class SubmissionList(CamelModel):
    items: list[Submission]


class SubmissionPage(Page[Submission]):
    pass
