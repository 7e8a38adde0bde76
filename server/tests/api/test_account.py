from unittest.mock import Mock

import pytest

from tests.support.concurrency import send_in_parallel
from tests.support.databases import count_rows
from tests.support.requests import approve_submission, post_submission, report_recipe, request_code
from tests.support.responses import get_error, get_field_errors


def test_display_name_is_stored_normalized(author_client):
    author_client.patch("/account", json={"displayName": "  Sam \n O'Neil\u202e "})

    assert author_client.get("/account").json()["displayName"] == "Sam O'Neil"


@pytest.mark.parametrize(
    ("display_name", "expected_message"),
    [
        ("S", "Use at least 2 characters."),
        ("S" * 41, "Use at most 40 characters."),
        ("\u200b \u200e", "This is required."),
        ("\u200d\u200c", "This is required."),
    ],
)
def test_invalid_display_name_is_refused(author_client, display_name, expected_message):
    response = author_client.patch("/account", json={"displayName": display_name})

    assert get_field_errors(response) == {"displayName": expected_message}


@pytest.fixture
def populated_client(moderator_client):
    """The only account, with a row in every table that holds personal data."""
    submission_id = post_submission(moderator_client).json()["id"]
    approve_submission(moderator_client, submission_id)
    report_recipe(moderator_client, submission_id).raise_for_status()
    request_code(moderator_client, "moderator@example.com").raise_for_status()
    return moderator_client


def test_deletion_leaves_only_anonymous_rows(populated_client, engine):
    populated_client.delete("/account")

    assert count_rows(engine) == {
        "profiles": 0,
        "sessions": 0,
        "sign_in_codes": 0,
        "submissions": 0,
        "photos": 0,
        "reports": 0,
        "deleted_submissions": 1,
        "rate_limits": 2,
    }


def test_failed_deletion_removes_nothing(populated_client, app, engine, monkeypatch):
    expected_counts = count_rows(engine)
    monkeypatch.setattr(app.state.broker, "publish_event", Mock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        populated_client.delete("/account")

    assert count_rows(engine) == expected_counts


def test_deletion_removes_reports_on_recipes_of_other_authors(other_client, approved_id, engine):
    report_recipe(other_client, approved_id).raise_for_status()

    other_client.delete("/account")

    assert count_rows(engine)["reports"] == 0


def test_deletion_ends_sessions_on_other_devices(author_client, sign_in):
    sign_in("author@example.com").delete("/account")

    assert get_error(author_client.get("/account")) == (401, "unauthenticated")


def test_sign_in_after_deletion_creates_new_account(author_client, sign_in):
    deleted_user_id = author_client.get("/account").json()["userId"]
    author_client.delete("/account")

    assert sign_in("author@example.com").get("/account").json()["userId"] != deleted_user_id


def test_uploads_parallel_to_deletion_leave_no_submission(author_client, engine):
    send_in_parallel([lambda: post_submission(author_client)] * 6 + [lambda: author_client.delete("/account")])

    assert count_rows(engine)["submissions"] == 0
