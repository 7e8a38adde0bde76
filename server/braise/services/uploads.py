"""Checks of an uploaded recipe and photo that come before any database write."""

from dataclasses import dataclass
from hashlib import sha256
from typing import Any

from braise.errors import InvalidFieldsError
from braise.models import PhotoVariant
from braise.schemas.submission_input import SubmissionInput
from braise.services.loaded_catalog import LoadedCatalog
from braise.services.photo_encoding import encode_photo


@dataclass(frozen=True)
class Upload:
    content: dict[str, Any]
    photo_variants: dict[PhotoVariant, bytes]
    digest: str


def prepare_upload(catalog: LoadedCatalog, recipe: SubmissionInput, photo: bytes | None) -> Upload:
    """Return the storable form of recipe and photo, or raise InvalidFieldsError."""
    field_errors = _find_unknown_tags(catalog, recipe) | _find_unknown_units(catalog, recipe)
    if field_errors:
        raise InvalidFieldsError(field_errors)
    return Upload(
        content=recipe.model_dump(),
        photo_variants={} if photo is None else encode_photo(photo),
        digest=sha256(recipe.model_dump_json().encode() + (photo or b"")).hexdigest(),
    )


def _find_unknown_tags(catalog: LoadedCatalog, recipe: SubmissionInput) -> dict[str, str]:
    tag_ids_by_group = {"taste": recipe.taste_tags, "course": recipe.course_tags, "method": recipe.method_tags}
    return {
        f"{group}Tags": f"Choose a {group} from the list."
        for group, tag_ids in tag_ids_by_group.items()
        if any(catalog.groups_by_tag_id.get(tag_id) != group for tag_id in tag_ids)
    }


def _find_unknown_units(catalog: LoadedCatalog, recipe: SubmissionInput) -> dict[str, str]:
    return {
        f"ingredients.{index}.unit": "Choose a unit from the list."
        for index, row in enumerate(recipe.ingredients)
        if row.unit is not None and row.unit not in catalog.unit_ids
    }
