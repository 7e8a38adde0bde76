from uuid import UUID

from fastapi import APIRouter

from braise.dependencies import CatalogDep, CurrentProfile, DatabaseDep, PageQueryDep
from braise.errors import InvalidFieldsError, NotFoundError, UnauthenticatedError
from braise.schemas.errors import describe_errors
from braise.schemas.moderation import ReasonInput
from braise.schemas.submissions import CommunityPage
from braise.services import community
from braise.services.serialization import build_recipe

router = APIRouter(prefix="/community", tags=["community"])


@router.get("", responses=describe_errors(InvalidFieldsError))
def list_community_recipes(query: PageQueryDep, db: DatabaseDep, catalog: CatalogDep) -> CommunityPage:
    """Lists approved recipes, most recently approved first."""
    records, next_cursor = community.list_approved(db, query)
    return CommunityPage(items=[build_recipe(catalog, record) for record in records], next_cursor=next_cursor)


@router.post(
    "/{id}/report", status_code=204, responses=describe_errors(UnauthenticatedError, NotFoundError, InvalidFieldsError)
)
def report_recipe(id: UUID, body: ReasonInput, reporter: CurrentProfile, db: DatabaseDep) -> None:
    """Reports an approved recipe to the moderators, who are not told who reported it."""
    community.report_recipe(db, reporter, id, body.reason)
