"""Authentication, roles and isolation between accounts. The route lists come from OpenAPI, so they cover new routes."""

import json
from uuid import UUID

import pytest

from tests.support.paths import OPENAPI_PATH
from tests.support.requests import post_submission, put_submission, report_recipe
from tests.support.responses import get_error, get_item_values

ALL_ROUTES = {
    (method, path)
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method in operations
}
PHOTO_PATHS = ["/submissions/{id}/photo", "/submissions/{id}/thumbnail"]
PUBLIC_PATHS = ["/health", "/catalog", "/catalog/version", "/auth/code", "/auth/verify", "/community", *PHOTO_PATHS]
PRIVATE_ROUTES = sorted((method, path) for method, path in ALL_ROUTES if path not in PUBLIC_PATHS)
MODERATION_ROUTES = [(method, path) for method, path in PRIVATE_ROUTES if path.startswith("/moderation/")]


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_requires_token(client, method, path):
    assert get_error(client.request(method, path.format(id=UUID(int=0)))) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), MODERATION_ROUTES)
def test_moderation_route_requires_moderator_role(author_client, pending_id, method, path):
    assert get_error(author_client.request(method, path.format(id=pending_id))) == (403, "forbidden")


@pytest.fixture(params=["other_client", "moderator_client"])
def non_author_client(request):
    return request.getfixturevalue(request.param)


@pytest.mark.usefixtures("pending_id")
def test_list_omits_submissions_of_other_accounts(non_author_client):
    assert non_author_client.get("/submissions/mine").json() == {"items": []}


def test_repeated_upload_does_not_return_submission_of_other_account(non_author_client, pending_id):
    assert get_error(post_submission(non_author_client, pending_id)) == (409, "already_submitted")


def test_only_author_can_edit(non_author_client, rejected_id):
    assert get_error(put_submission(non_author_client, rejected_id)) == (404, "not_found")


def test_only_author_can_delete(non_author_client, approved_id):
    assert get_error(non_author_client.delete(f"/submissions/{approved_id}")) == (404, "not_found")


def test_unapproved_submission_cannot_be_reported(other_client, pending_id):
    assert get_error(report_recipe(other_client, pending_id)) == (404, "not_found")


def test_profile_update_does_not_affect_other_accounts(author_client, other_client):
    other_client.patch("/account", json={"displayName": "Alex"})

    assert author_client.get("/account").json()["displayName"] is None


def test_profile_update_cannot_set_role(author_client):
    assert author_client.patch("/account", json={"displayName": "Sam", "role": "moderator"}).json()["role"] == "user"


def test_account_deletion_does_not_affect_other_accounts(author_client, non_author_client, approved_id):
    non_author_client.delete("/account")

    assert get_item_values(author_client.get("/submissions/mine"), "id") == [approved_id]


@pytest.mark.parametrize("path", PHOTO_PATHS)
@pytest.mark.parametrize(
    ("submission_fixture", "client_fixture", "expected_status"),
    [
        ("pending_id", "author_client", 200),
        ("pending_id", "moderator_client", 200),
        ("pending_id", "other_client", 404),
        ("pending_id", "client", 404),
        ("rejected_id", "author_client", 200),
        ("rejected_id", "other_client", 404),
        ("approved_id", "client", 200),
    ],
)
def test_photo_is_private_until_approved(request, path, submission_fixture, client_fixture, expected_status):
    submission_id = request.getfixturevalue(submission_fixture)

    response = request.getfixturevalue(client_fixture).get(path.format(id=submission_id))

    assert response.status_code == expected_status


@pytest.mark.usefixtures("pending_id")
@pytest.mark.parametrize("path", ["/community", "/moderation/pending", "/moderation/reports"])
def test_list_contains_no_email_address(moderator_client, other_client, approved_id, path):
    report_recipe(other_client, approved_id)

    [item] = moderator_client.get(path).json()["items"]

    assert "@" not in json.dumps(item)
