from unittest.mock import ANY

import pytest

from tests.support.concurrency import send_in_parallel
from tests.support.databases import count_rows
from tests.support.factories import build_photo, build_row
from tests.support.requests import post_submission
from tests.support.responses import get_error, get_item_values

SUBMISSION_ID = "0b0f6a52-6d3e-4c39-9d55-3f0c1f1f7a11"


def test_new_submission_is_pending_at_revision_1(author_client):
    response = post_submission(author_client, SUBMISSION_ID)

    assert response.status_code == 201
    assert response.json() == {
        "id": SUBMISSION_ID,
        "status": "pending",
        "revision": 1,
        "rejectReason": None,
        "createdAt": ANY,
        "updatedAt": ANY,
        "recipe": ANY,
    }


def test_submission_carries_full_community_recipe(author_client):
    profile = author_client.patch("/account", json={"displayName": "Sam"}).json()

    assert post_submission(author_client, SUBMISSION_ID).json()["recipe"] == {
        "id": SUBMISSION_ID,
        "name": "Seared Flank Steak",
        "description": "",
        "aliases": [],
        "cuisine": None,
        "photoUri": f"/submissions/{SUBMISSION_ID}/photo?v=1",
        "thumbnailUri": f"/submissions/{SUBMISSION_ID}/thumbnail?v=1",
        "servings": 4,
        "timeMin": 20,
        "cookware": ["skillet"],
        "tasteTags": ["savory"],
        "courseTags": ["main"],
        "methodTags": ["fry"],
        "dietTags": ANY,
        "mealTimes": [],
        "applianceIds": [],
        "ingredients": [ANY],
        "steps": ["Sear the steak."],
        "nutritionPerServing": ANY,
        "isNutritionApproximate": False,
        "source": "community",
        "authorId": profile["userId"],
        "authorName": "Sam",
    }


@pytest.mark.parametrize(
    ("name", "expected_id"), [("Flank STEAK", "flank-steak"), ("onions", "onion"), ("spring onions", "scallion")]
)
def test_typed_name_resolves_to_catalog_id(author_client, name, expected_id):
    [row] = post_submission(author_client, ingredients=[build_row(name=name)]).json()["recipe"]["ingredients"]

    assert (row["name"], row["ingredientId"]) == (name, expected_id)


def test_free_text_row_lists_matched_ingredients(author_client):
    recipe = post_submission(author_client, ingredients=[{"name": "Crushed PEANUTS (salted)"}]).json()["recipe"]

    assert recipe["ingredients"][0]["matchedIngredientIds"] == ["peanuts"]


def test_nutrition_of_100_g_serving_is_that_of_catalog_ingredient(author_client, app):
    flank_steak = app.state.catalog.ingredient_index.ingredients_by_id["flank-steak"]

    recipe = post_submission(author_client, servings=5, ingredients=[build_row(quantity=500)]).json()["recipe"]

    assert recipe["nutritionPerServing"]["kcal"] == flank_steak.nutrition_per_100g.kcal


@pytest.mark.parametrize(("name", "is_gluten_free"), [("flank steak", True), ("soy sauce", False)])
def test_diet_tags_follow_ingredients(author_client, name, is_gluten_free):
    recipe = post_submission(author_client, ingredients=[build_row(name=name)]).json()["recipe"]

    assert ("gluten-free" in recipe["dietTags"]) is is_gluten_free


def test_unknown_ingredient_makes_nutrition_approximate_and_removes_diet_tags(author_client):
    recipe = post_submission(author_client, ingredients=[build_row(), build_row(name="xyzzy")]).json()["recipe"]

    assert (recipe["isNutritionApproximate"], recipe["dietTags"]) == (True, [])


def test_own_submissions_are_listed_newest_first(author_client, pending_id):
    post_submission(author_client, SUBMISSION_ID)

    assert get_item_values(author_client.get("/submissions/mine"), "id") == [SUBMISSION_ID, pending_id]


def test_repeated_upload_returns_same_submission(author_client):
    first_response = post_submission(author_client, SUBMISSION_ID)

    second_response = post_submission(author_client, SUBMISSION_ID)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_repeated_upload_keeps_moderation_decision(author_client, rejected_id):
    assert post_submission(author_client, rejected_id).json()["status"] == "rejected"


def test_parallel_duplicate_uploads_store_one_submission(author_client, engine):
    status_counts = send_in_parallel([lambda: post_submission(author_client, SUBMISSION_ID)] * 20)

    assert status_counts == {201: 20}
    assert count_rows(engine)["submissions"] == 1


@pytest.mark.parametrize("changes", [{"name": "Another Name"}, {"photo": build_photo((80, 60))}])
def test_different_upload_with_stored_id_returns_409(author_client, pending_id, changes):
    assert get_error(post_submission(author_client, pending_id, **changes)) == (409, "already_submitted")


def test_late_retry_cannot_restore_deleted_submission(author_client, pending_id):
    author_client.delete(f"/submissions/{pending_id}")

    assert get_error(post_submission(author_client, pending_id)) == (410, "submission_deleted")


@pytest.mark.settings(max_pending_submissions=1)
def test_upload_over_pending_limit_is_not_stored(author_client, pending_id):
    response = post_submission(author_client)

    assert get_error(response) == (409, "too_many_pending")
    assert get_item_values(author_client.get("/submissions/mine"), "id") == [pending_id]


@pytest.mark.settings(max_pending_submissions=1)
def test_repeated_upload_succeeds_at_pending_limit(author_client, pending_id):
    assert post_submission(author_client, pending_id).status_code == 201


@pytest.mark.settings(max_pending_submissions=1)
@pytest.mark.usefixtures("approved_id", "rejected_id")
def test_pending_limit_counts_only_own_pending_submissions(author_client, other_client):
    post_submission(other_client)

    assert post_submission(author_client).status_code == 201


def test_pending_limit_holds_under_parallel_uploads(author_client):
    assert send_in_parallel([lambda: post_submission(author_client)] * 14) == {201: 10, 409: 4}
