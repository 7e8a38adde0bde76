import pytest
from sqlmodel import func, select

from tests.support.concurrency import send_in_parallel
from tests.support.requests import approve_submission, post_submission, put_submission, reject_submission
from tests.support.responses import get_error, get_field_errors, get_item_values

DECISIONS = [approve_submission, reject_submission]


@pytest.mark.usefixtures("approved_id", "rejected_id")
def test_queue_lists_only_pending_submissions(moderator_client, pending_id):
    assert get_item_values(moderator_client.get("/moderation/pending"), "id") == [pending_id]


def test_queue_is_paginated_oldest_first(moderator_client, other_client, pending_id):
    newer_id = post_submission(other_client).json()["id"]

    first_page = moderator_client.get("/moderation/pending", params={"limit": 1})
    second_page = moderator_client.get("/moderation/pending", params={"cursor": first_page.json()["nextCursor"]})

    assert (get_item_values(first_page, "id"), get_item_values(second_page, "id")) == ([pending_id], [newer_id])


def test_resubmission_joins_end_of_queue(author_client, moderator_client, rejected_id, pending_id):
    put_submission(author_client, rejected_id)

    assert get_item_values(moderator_client.get("/moderation/pending"), "id") == [pending_id, rejected_id]


def test_author_sees_approval(author_client, moderator_client, pending_id):
    approve_submission(moderator_client, pending_id)

    assert get_item_values(author_client.get("/submissions/mine"), "status") == ["approved"]


def test_author_sees_rejection_with_reason(author_client, moderator_client, pending_id):
    reject_submission(moderator_client, pending_id, reason=" blurry photo ")

    [submission] = author_client.get("/submissions/mine").json()["items"]
    assert (submission["status"], submission["rejectReason"]) == ("rejected", "blurry photo")


@pytest.mark.parametrize(
    ("reason", "expected_message"),
    [(" ", "This is required."), ("a" * 501, "Use at most 500 characters.")],
    ids=["blank", "too long"],
)
def test_rejection_requires_valid_reason(moderator_client, pending_id, reason, expected_message):
    response = reject_submission(moderator_client, pending_id, reason=reason)

    assert get_field_errors(response) == {"reason": expected_message}


@pytest.mark.parametrize("send_decision", DECISIONS)
def test_decision_on_outdated_revision_returns_409(author_client, moderator_client, rejected_id, send_decision):
    put_submission(author_client, rejected_id, name="Unseen Content")

    assert get_error(send_decision(moderator_client, rejected_id, revision=1)) == (409, "stale_revision")


def test_approval_after_rejection_returns_409(moderator_client, rejected_id):
    assert get_error(approve_submission(moderator_client, rejected_id)) == (409, "stale_revision")


@pytest.mark.parametrize("send_decision", DECISIONS)
def test_decision_on_deleted_submission_returns_404(author_client, moderator_client, pending_id, send_decision):
    author_client.delete(f"/submissions/{pending_id}")

    assert get_error(send_decision(moderator_client, pending_id)) == (404, "not_found")


def test_one_of_parallel_decisions_succeeds(app, moderator_client, pending_id, monkeypatch):
    # Keeps the first transaction open while the others read the submission.
    monkeypatch.setattr(app.state.broker, "publish_event", lambda db, _event: db.exec(select(func.pg_sleep(0.2))))
    requests = [
        lambda: approve_submission(moderator_client, pending_id),
        lambda: reject_submission(moderator_client, pending_id),
    ]

    assert send_in_parallel(requests * 5) == {200: 1, 409: 9}
