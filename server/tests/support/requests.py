"""API calls with valid defaults."""

import json
from uuid import uuid4

from tests.support.factories import build_photo, build_recipe

EMAIL = "cook@example.com"
PHOTO = build_photo()


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def post_submission(client, submission_id=None, photo=PHOTO, **recipe_fields):
    data = {"id": submission_id or str(uuid4()), "recipe": json.dumps(build_recipe(**recipe_fields))}
    return client.post("/submissions", data=data, files=_build_files(photo))


def put_submission(client, submission_id, revision=1, photo=None, **recipe_fields):
    data = {"revision": revision, "recipe": json.dumps(build_recipe(**recipe_fields))}
    return client.put(f"/submissions/{submission_id}", data=data, files=_build_files(photo))


def approve_submission(client, submission_id, revision=1):
    return client.post(f"/moderation/{submission_id}/approve", json={"revision": revision})


def reject_submission(client, submission_id, revision=1, reason="blurry photo"):
    return client.post(f"/moderation/{submission_id}/reject", json={"revision": revision, "reason": reason})


def report_recipe(client, submission_id, reason="Not a recipe"):
    return client.post(f"/community/{submission_id}/report", json={"reason": reason})


def _build_files(photo):
    return {} if photo is None else {"photo": ("photo.jpg", photo, "image/jpeg")}
