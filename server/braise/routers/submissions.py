from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from braise import errors
from braise.dependencies import BrokerDep, CatalogDep, CurrentProfile, DatabaseDep, SettingsDep, limit_concurrency
from braise.schemas.errors import describe_errors
from braise.schemas.submission_input import SubmissionCreateForm, SubmissionUpdateForm
from braise.schemas.submissions import Submission, SubmissionList
from braise.services import submissions
from braise.services.serialization import build_submission
from braise.services.uploads import prepare_upload

# Decoded photos dominate a worker's memory.
MAX_CONCURRENT_DECODES = 2
DECODE_LIMIT = limit_concurrency(MAX_CONCURRENT_DECODES)
UPLOAD_ERRORS = (errors.TooManyPendingError, errors.BodyTooLargeError, errors.InvalidFieldsError)

router = APIRouter(prefix="/submissions", tags=["submissions"], responses=describe_errors(errors.UnauthenticatedError))


@router.post(
    "",
    status_code=201,
    dependencies=[DECODE_LIMIT],
    responses=describe_errors(errors.AlreadySubmittedError, errors.SubmissionDeletedError, *UPLOAD_ERRORS),
)
def create_submission(
    form: Annotated[SubmissionCreateForm, File()],
    author: CurrentProfile,
    db: DatabaseDep,
    settings: SettingsDep,
    broker: BrokerDep,
    catalog: CatalogDep,
) -> Submission:
    """Creates a pending submission. Repeating the request returns the same submission."""
    upload = prepare_upload(catalog, form.recipe, form.photo.file.read())
    submission = submissions.create_submission(db, settings, broker, author, form.id, upload)
    return build_submission(catalog, submission)


@router.get("/mine")
def list_my_submissions(author: CurrentProfile, db: DatabaseDep, catalog: CatalogDep) -> SubmissionList:
    """Lists all of the caller's submissions, newest first."""
    records = submissions.list_submissions(db, author)
    return SubmissionList(items=[build_submission(catalog, record) for record in records])


@router.put(
    "/{id}",
    dependencies=[DECODE_LIMIT],
    responses=describe_errors(errors.NotFoundError, errors.StaleRevisionError, errors.NotEditableError, *UPLOAD_ERRORS),
)
def update_submission(
    id: UUID,
    form: Annotated[SubmissionUpdateForm, File()],
    author: CurrentProfile,
    db: DatabaseDep,
    settings: SettingsDep,
    broker: BrokerDep,
    catalog: CatalogDep,
) -> Submission:
    """Edits a rejected submission and returns it to pending. Repeating the request changes nothing."""
    upload = prepare_upload(catalog, form.recipe, form.photo.file.read() if form.photo else None)
    submission = submissions.update_submission(db, settings, broker, author, id, form.revision, upload)
    return build_submission(catalog, submission)


@router.delete("/{id}", status_code=204, responses=describe_errors(errors.NotFoundError))
def delete_submission(id: UUID, author: CurrentProfile, db: DatabaseDep, broker: BrokerDep) -> None:
    """Deletes a submission in any status, with its photo."""
    submissions.delete_submission(db, broker, author, id)
