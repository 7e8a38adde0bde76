"""Test logins and sample submissions."""

from io import BytesIO
from pathlib import Path
from uuid import uuid4

import yaml
from fastapi import FastAPI
from PIL import Image
from sqlmodel import select

from braise.catalog.images import get_image_path
from braise.database import create_database_session
from braise.models import ProfileRecord, Role
from braise.schemas.base import CamelModel
from braise.schemas.submission_input import SubmissionInput
from braise.services.moderation import approve_submission
from braise.services.submissions import create_submission
from braise.services.uploads import prepare_upload

CONTRIBUTOR_EMAIL = "cook@example.com"
MODERATOR_EMAIL = "moderator@example.com"


class Sample(CamelModel):
    author_email: str
    image_id: str
    is_approved: bool
    recipe: SubmissionInput


def read_samples() -> list[Sample]:
    return [Sample.model_validate(item) for item in yaml.safe_load(Path(__file__).with_suffix(".yaml").read_bytes())]


def seed_samples(app: FastAPI) -> None:
    """Add the test logins and their submissions, unless the database already has an account."""
    settings, broker = app.state.settings, app.state.broker
    profiles_by_email = {profile.email: profile for profile in _build_profiles()}
    with create_database_session(app.state.engine) as db:
        with db.begin():
            if db.exec(select(ProfileRecord).limit(1)).first():
                return
            db.add_all(profiles_by_email.values())
        for sample in read_samples():
            photo = _convert_to_jpeg(get_image_path(settings.catalog_directory, sample.image_id))
            upload = prepare_upload(app.state.catalog, sample.recipe, photo)
            author = profiles_by_email[sample.author_email]
            submission = create_submission(db, settings, broker, author, uuid4(), upload)
            if sample.is_approved:
                approve_submission(db, broker, submission.id, submission.revision)


def _build_profiles() -> list[ProfileRecord]:
    return [
        ProfileRecord(email=CONTRIBUTOR_EMAIL, display_name="Sam"),
        ProfileRecord(email=MODERATOR_EMAIL, display_name="Morgan", role=Role.MODERATOR),
        ProfileRecord(email="ines@example.com", display_name="Inés"),
        ProfileRecord(email="minjun@example.com", display_name="Min-jun"),
    ]


def _convert_to_jpeg(image_path: Path) -> bytes:
    output = BytesIO()
    with Image.open(image_path) as image:
        image.convert("RGB").save(output, "JPEG", quality=90)
    return output.getvalue()
