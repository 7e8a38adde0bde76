from uuid import UUID

from fastapi import APIRouter, Response

from braise.dependencies import DatabaseDep, OptionalProfile
from braise.errors import NotFoundError
from braise.models import PhotoVariant
from braise.schemas.errors import describe_errors
from braise.services.photos import StoredPhoto, get_photo

JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSE = {
    "description": "Public once the submission is approved; until then, for its author and moderators.",
    "content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(
    prefix="/submissions",
    tags=["submissions"],
    default_response_class=Response,
    responses={200: JPEG_RESPONSE, **describe_errors(NotFoundError)},
)


@router.get("/{id}/photo")
def get_submission_photo(id: UUID, viewer: OptionalProfile, db: DatabaseDep) -> Response:
    return _build_photo_response(get_photo(db, viewer, id, PhotoVariant.FULL))


@router.get("/{id}/thumbnail")
def get_submission_thumbnail(id: UUID, viewer: OptionalProfile, db: DatabaseDep) -> Response:
    return _build_photo_response(get_photo(db, viewer, id, PhotoVariant.THUMBNAIL))


def _build_photo_response(photo: StoredPhoto) -> Response:
    cache_control = "public, max-age=3600" if photo.is_public else "private, no-store"
    return Response(photo.jpeg, media_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": cache_control})
