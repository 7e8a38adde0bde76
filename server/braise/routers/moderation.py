from uuid import UUID

from fastapi import APIRouter, Depends

from braise.dependencies import BrokerDep, CatalogDep, DatabaseDep, PageQueryDep, require_moderator
from braise.errors import ForbiddenError, InvalidFieldsError, NotFoundError, StaleRevisionError, UnauthenticatedError
from braise.schemas.errors import describe_errors
from braise.schemas.moderation import ApprovalInput, ReasonInput, RejectionInput, ReportPage
from braise.schemas.submissions import Submission, SubmissionPage
from braise.services import moderation
from braise.services.serialization import build_report, build_submission

DECISION_RESPONSES = describe_errors(NotFoundError, StaleRevisionError, InvalidFieldsError)

router = APIRouter(
    prefix="/moderation",
    tags=["moderation"],
    dependencies=[Depends(require_moderator)],
    responses=describe_errors(UnauthenticatedError, ForbiddenError),
)


@router.get("/pending", responses=describe_errors(InvalidFieldsError))
def list_pending_submissions(query: PageQueryDep, db: DatabaseDep, catalog: CatalogDep) -> SubmissionPage:
    """Lists pending submissions, oldest first."""
    records, next_cursor = moderation.list_pending(db, query)
    return SubmissionPage(items=[build_submission(catalog, record) for record in records], next_cursor=next_cursor)


@router.post("/{id}/approve", responses=DECISION_RESPONSES)
def approve_submission(
    id: UUID, body: ApprovalInput, db: DatabaseDep, broker: BrokerDep, catalog: CatalogDep
) -> Submission:
    submission = moderation.approve_submission(db, broker, id, body.revision)
    return build_submission(catalog, submission)


@router.post("/{id}/reject", responses=DECISION_RESPONSES)
def reject_submission(
    id: UUID, body: RejectionInput, db: DatabaseDep, broker: BrokerDep, catalog: CatalogDep
) -> Submission:
    submission = moderation.reject_submission(db, broker, id, body.revision, body.reason)
    return build_submission(catalog, submission)


@router.get("/reports", responses=describe_errors(InvalidFieldsError))
def list_reports(query: PageQueryDep, db: DatabaseDep, catalog: CatalogDep) -> ReportPage:
    """Lists open reports, oldest first."""
    records, next_cursor = moderation.list_reports(db, query)
    return ReportPage(items=[build_report(catalog, record) for record in records], next_cursor=next_cursor)


@router.post("/reports/{id}/dismiss", status_code=204, responses=describe_errors(NotFoundError))
def dismiss_report(id: UUID, db: DatabaseDep) -> None:
    """Closes one report and leaves the recipe published."""
    moderation.dismiss_report(db, id)


@router.post("/reports/{id}/take-down", responses=describe_errors(NotFoundError, InvalidFieldsError))
def take_down_recipe(
    id: UUID, body: ReasonInput, db: DatabaseDep, broker: BrokerDep, catalog: CatalogDep
) -> Submission:
    """Rejects the reported recipe, with a reason for its author, and closes all of its reports."""
    submission = moderation.take_down_recipe(db, broker, id, body.reason)
    return build_submission(catalog, submission)
