from uuid import uuid4

import pytest

from tests.support.databases import count_rows
from tests.support.factories import build_row
from tests.support.requests import PHOTO, post_submission
from tests.support.responses import get_field_errors

HIDDEN_CHARACTER_MESSAGE = "This contains a hidden character that we can't save. Try typing it again."


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"name": " ab "}, {"name": "Use at least 3 characters."}),
        ({"name": "a" * 81}, {"name": "Use at most 80 characters."}),
        ({"name": "Stew\0"}, {"name": HIDDEN_CHARACTER_MESSAGE}),
        ({"name": "Stew\ud800"}, {"recipe": "This isn't valid JSON."}),
        ({"servings": 0}, {"servings": "Enter 1 or more."}),
        ({"servings": 21}, {"servings": "Enter 20 or less."}),
        ({"servings": True}, {"servings": "Enter a whole number."}),
        ({"timeMin": 0}, {"timeMin": "Enter 1 or more."}),
        ({"timeMin": 601}, {"timeMin": "Enter 600 or less."}),
        ({"courseTags": []}, {"courseTags": "Add at least 1."}),
        ({"courseTags": ["spicy"]}, {"courseTags": "Choose a course from the list."}),
        ({"tasteTags": ["unknown"]}, {"tasteTags": "Choose a taste from the list."}),
        ({"methodTags": ["\0"]}, {"methodTags": "Choose a method from the list."}),
        ({"ingredients": []}, {"ingredients": "Add at least 1."}),
        ({"ingredients": [build_row()] * 41}, {"ingredients": "Add no more than 40."}),
        ({"ingredients": [build_row(name=" ")]}, {"ingredients.0.name": "This is required."}),
        ({"ingredients": [build_row(unit="bucket")]}, {"ingredients.0.unit": "Choose a unit from the list."}),
        ({"steps": []}, {"steps": "Add at least 1."}),
        ({"steps": ["Stir it."] * 51}, {"steps": "Add no more than 50."}),
        ({"steps": ["Stir it.", "Stir"]}, {"steps.1": "Use at least 5 characters."}),
        ({"steps": ["a" * 1001]}, {"steps.0": "Use at most 1,000 characters."}),
        ({"steps": ["", "Stir it."]}, {"steps.0": "This is required."}),
        ({"name": "", "steps": [" "]}, {"name": "This is required.", "steps": "Add at least 1."}),
    ],
)
def test_invalid_recipe_is_refused_by_field(author_client, engine, fields, expected_errors):
    response = post_submission(author_client, **fields)

    assert get_field_errors(response) == expected_errors
    assert count_rows(engine)["submissions"] == 0


@pytest.mark.parametrize(
    ("quantity", "expected_message"),
    [
        (0, "Enter a number above 0."),
        (100_001, "Enter 100,000 or less."),
        (float("nan"), "Enter a number."),
        (float("inf"), "Enter a number."),
        ("2", "Enter a number."),
    ],
)
def test_invalid_quantity_is_reported_on_its_row(author_client, quantity, expected_message):
    response = post_submission(author_client, ingredients=[build_row(), build_row(), build_row(quantity=quantity)])

    assert get_field_errors(response) == {"ingredients.2.quantity": expected_message}


def test_malformed_recipe_json_is_refused(author_client):
    response = author_client.post("/submissions", data={"id": str(uuid4()), "recipe": "{"}, files={"photo": PHOTO})

    assert get_field_errors(response) == {"recipe": "This isn't valid JSON."}


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "Pho", "servings": 1, "timeMin": 1, "ingredients": [{"name": "salt"}], "steps": ["Stir."]},
        {
            "name": "a" * 80,
            "servings": 20,
            "timeMin": 600,
            "ingredients": [build_row()] * 40,
            "steps": ["a" * 1000] * 50,
        },
    ],
    ids=["minimum", "maximum"],
)
def test_recipe_at_limits_is_accepted(author_client, fields):
    assert post_submission(author_client, **fields).status_code == 201


def test_trailing_blank_rows_are_dropped(author_client):
    rows = [build_row(), {"name": " ", "quantity": None, "unit": None}]

    recipe = post_submission(author_client, ingredients=rows, steps=["Stir it.", "", " "]).json()["recipe"]

    assert (len(recipe["ingredients"]), recipe["steps"]) == (1, ["Stir it."])


def test_repeated_tag_is_stored_once(author_client):
    assert post_submission(author_client, courseTags=["main", "main"]).json()["recipe"]["courseTags"] == ["main"]


@pytest.mark.parametrize(
    "name", ["Bò Lúc Lắc 🥩", "Saute\u0301", "<b>Stew</b>", "'); DROP TABLE submissions; --", "{name} 100%s"]
)
def test_text_is_stored_as_typed(author_client, name):
    post_submission(author_client, name=name)

    assert author_client.get("/submissions/mine").json()["items"][0]["recipe"]["name"] == name
