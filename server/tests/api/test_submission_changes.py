import pytest

from tests.support.databases import count_rows
from tests.support.factories import build_photo, decode_image
from tests.support.requests import post_submission, put_submission, reject_submission
from tests.support.responses import get_error, get_field_errors, get_item_values


def test_edit_returns_rejected_submission_to_pending(author_client, rejected_id):
    submission = put_submission(author_client, rejected_id).json()

    assert (submission["status"], submission["revision"], submission["rejectReason"]) == ("pending", 2, None)


def test_edit_replaces_recipe(author_client, rejected_id):
    put_submission(author_client, rejected_id, name="Better Steak")

    assert author_client.get("/submissions/mine").json()["items"][0]["recipe"]["name"] == "Better Steak"


@pytest.mark.parametrize(
    ("photo", "expected_size"), [(None, (40, 30)), (build_photo((80, 60)), (80, 60))], ids=["omitted", "sent"]
)
def test_edit_replaces_photo_only_when_one_is_sent(author_client, rejected_id, photo, expected_size):
    photo_uri = put_submission(author_client, rejected_id, photo=photo).json()["recipe"]["photoUri"]

    assert decode_image(author_client.get(photo_uri).content).size == expected_size


def test_photo_uri_changes_with_revision(author_client, rejected_id):
    recipe = put_submission(author_client, rejected_id).json()["recipe"]

    assert recipe["photoUri"] == f"/submissions/{rejected_id}/photo?v=2"


def test_invalid_edit_leaves_submission_rejected(author_client, rejected_id):
    response = put_submission(author_client, rejected_id, photo=b"text")

    assert list(get_field_errors(response)) == ["photo"]
    assert get_item_values(author_client.get("/submissions/mine"), "status") == ["rejected"]


def test_repeated_edit_changes_nothing(author_client, rejected_id):
    first_response = put_submission(author_client, rejected_id, name="Better Steak")

    second_response = put_submission(author_client, rejected_id, name="Better Steak")

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_edit_of_outdated_revision_returns_409(author_client, moderator_client, rejected_id):
    put_submission(author_client, rejected_id, name="Second Revision")
    reject_submission(moderator_client, rejected_id, revision=2)

    response = put_submission(author_client, rejected_id, revision=1, name="From Another Device")

    assert get_error(response) == (409, "stale_revision")


@pytest.mark.parametrize("fixture_name", ["pending_id", "approved_id"])
def test_only_rejected_submission_is_editable(author_client, request, fixture_name):
    response = put_submission(author_client, request.getfixturevalue(fixture_name))

    assert get_error(response) == (409, "not_editable")


@pytest.mark.settings(max_pending_submissions=1)
def test_edit_over_pending_limit_returns_409(author_client, rejected_id):
    post_submission(author_client)

    assert get_error(put_submission(author_client, rejected_id)) == (409, "too_many_pending")


@pytest.mark.parametrize("fixture_name", ["pending_id", "approved_id", "rejected_id"])
def test_delete_removes_submission_and_photos(author_client, engine, request, fixture_name):
    response = author_client.delete(f"/submissions/{request.getfixturevalue(fixture_name)}")

    row_counts = count_rows(engine)
    assert (response.status_code, row_counts["submissions"], row_counts["photos"]) == (204, 0, 0)


def test_edit_cannot_restore_deleted_submission(author_client, rejected_id):
    author_client.delete(f"/submissions/{rejected_id}")

    assert get_error(put_submission(author_client, rejected_id)) == (404, "not_found")
