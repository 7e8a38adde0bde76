import pytest

from tests.support.requests import report_recipe
from tests.support.responses import get_error, get_field_errors, get_item_values


@pytest.fixture
def report_id(other_client, moderator_client, approved_id):
    report_recipe(other_client, approved_id, reason="Spam")
    return moderator_client.get("/moderation/reports").json()["items"][0]["id"]


def take_down_recipe(client, report_id, reason="Advertising"):
    return client.post(f"/moderation/reports/{report_id}/take-down", json={"reason": reason})


def test_report_carries_reason_and_recipe(other_client, moderator_client, approved_id):
    report_recipe(other_client, approved_id, reason="Spam")

    [report] = moderator_client.get("/moderation/reports").json()["items"]
    assert (report["reason"], report["submission"]["recipe"]["name"]) == ("Spam", "Seared Flank Steak")


@pytest.mark.usefixtures("report_id")
def test_report_does_not_identify_reporter(other_client, moderator_client):
    assert other_client.get("/account").json()["userId"] not in moderator_client.get("/moderation/reports").text


@pytest.mark.usefixtures("report_id")
def test_second_report_by_same_account_replaces_reason(other_client, moderator_client, approved_id):
    report_recipe(other_client, approved_id, reason="Unsafe")

    assert get_item_values(moderator_client.get("/moderation/reports"), "reason") == ["Unsafe"]


@pytest.mark.usefixtures("report_id")
def test_reports_are_paginated_oldest_first(moderator_client, approved_id):
    report_recipe(moderator_client, approved_id, reason="Unsafe")
    cursor = moderator_client.get("/moderation/reports", params={"limit": 1}).json()["nextCursor"]

    second_page = moderator_client.get("/moderation/reports", params={"cursor": cursor})

    assert get_item_values(second_page, "reason") == ["Unsafe"]


def test_report_requires_reason(other_client, approved_id):
    assert get_field_errors(report_recipe(other_client, approved_id, reason="")) == {"reason": "This is required."}


def test_dismissal_closes_report_and_keeps_recipe(moderator_client, report_id, approved_id):
    moderator_client.post(f"/moderation/reports/{report_id}/dismiss")

    assert get_item_values(moderator_client.get("/moderation/reports"), "id") == []
    assert get_item_values(moderator_client.get("/community"), "id") == [approved_id]


def test_takedown_rejects_recipe_with_reason(author_client, moderator_client, report_id):
    take_down_recipe(moderator_client, report_id, reason="Advertising")

    [submission] = author_client.get("/submissions/mine").json()["items"]
    assert (submission["status"], submission["rejectReason"]) == ("rejected", "Advertising")


def test_takedown_closes_all_reports_of_that_recipe(moderator_client, report_id, approved_id, publish_recipe):
    report_recipe(moderator_client, approved_id, reason="Same recipe")
    report_recipe(moderator_client, publish_recipe(), reason="Another recipe")

    take_down_recipe(moderator_client, report_id)

    assert get_item_values(moderator_client.get("/moderation/reports"), "reason") == ["Another recipe"]


def test_takedown_requires_reason(moderator_client, report_id):
    assert get_field_errors(take_down_recipe(moderator_client, report_id, " ")) == {"reason": "This is required."}


@pytest.mark.parametrize("action", ["dismiss", "take-down"])
def test_action_on_closed_report_returns_404(moderator_client, report_id, action):
    moderator_client.post(f"/moderation/reports/{report_id}/dismiss")

    response = moderator_client.post(f"/moderation/reports/{report_id}/{action}", json={"reason": "Spam"})

    assert get_error(response) == (404, "not_found")
