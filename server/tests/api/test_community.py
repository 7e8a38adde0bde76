from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from braise.models import SubmissionRecord
from tests.support.databases import record_statements
from tests.support.requests import approve_submission, post_submission
from tests.support.responses import get_field_errors, get_item_values


@pytest.fixture
def recipe_ids(publish_recipe):
    """Four approved recipes, newest first."""
    return [publish_recipe() for _ in range(4)][::-1]


def fetch_first_page(client):
    return client.get("/community", params={"limit": 2})


def fetch_next_page(client, page):
    return client.get("/community", params={"limit": 2, "cursor": page.json()["nextCursor"]})


def test_empty_community_has_no_next_page(client):
    assert client.get("/community").json() == {"items": [], "nextCursor": None}


@pytest.mark.usefixtures("pending_id", "rejected_id")
def test_community_lists_only_approved_recipes(client, approved_id):
    assert get_item_values(client.get("/community"), "id") == [approved_id]


@pytest.mark.usefixtures("approved_id")
def test_author_without_display_name_has_default_name(client):
    assert get_item_values(client.get("/community"), "authorName") == ["Braise cook"]


@pytest.mark.usefixtures("approved_id")
def test_recipe_shows_current_display_name(client, author_client):
    author_client.patch("/account", json={"displayName": "Sam"})

    assert get_item_values(client.get("/community"), "authorName") == ["Sam"]


def test_pages_list_recipes_newest_first(client, recipe_ids):
    first_page = fetch_first_page(client)
    second_page = fetch_next_page(client, first_page)

    assert get_item_values(first_page, "id") + get_item_values(second_page, "id") == recipe_ids


@pytest.mark.usefixtures("recipe_ids")
def test_full_last_page_has_no_cursor(client):
    assert fetch_next_page(client, fetch_first_page(client)).json()["nextCursor"] is None


def test_next_page_is_unchanged_by_new_approval(client, recipe_ids, publish_recipe):
    first_page = fetch_first_page(client)
    publish_recipe()

    assert get_item_values(fetch_next_page(client, first_page), "id") == recipe_ids[2:]


def test_cursor_stays_valid_after_its_recipe_is_deleted(client, author_client, recipe_ids):
    first_page = fetch_first_page(client)
    author_client.delete(f"/submissions/{recipe_ids[1]}")

    assert get_item_values(fetch_next_page(client, first_page), "id") == recipe_ids[2:]


def test_equal_timestamps_are_ordered_by_id(client, engine, recipe_ids):
    with engine.begin() as connection:
        connection.execute(update(SubmissionRecord).values(updated_at=datetime(2027, 1, 1, tzinfo=UTC)))

    second_page = fetch_next_page(client, fetch_first_page(client))

    assert get_item_values(second_page, "id") == sorted(recipe_ids, reverse=True)[2:]


@pytest.mark.usefixtures("recipe_ids")
def test_page_with_several_authors_takes_one_query(client, other_client, moderator_client, engine):
    approve_submission(moderator_client, post_submission(other_client).json()["id"])

    with record_statements(engine) as statements:
        client.get("/community")

    assert len(statements) == 1


@pytest.mark.parametrize(
    ("name", "value"), [("cursor", "text"), ("cursor", f"{'9' * 18}-{'0' * 32}"), ("limit", 0), ("limit", 51)]
)
def test_invalid_page_parameter_returns_422(client, name, value):
    assert list(get_field_errors(client.get("/community", params={name: value}))) == [name]
