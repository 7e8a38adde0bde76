from types import SimpleNamespace

import pytest

from braise.catalog.analysis import analyze_recipe
from braise.catalog.resolution import create_ingredient_index
from tests.catalog.factories import build_ingredient, build_nutrition

ONION = build_ingredient(nutrition_per_100g=build_nutrition(kcal=40), grams_per_unit={"whole": 100, "slice": 10})
PEANUT = build_ingredient(id="peanut", name="peanut", plural_name="peanuts", allergens=["peanuts"])
INDEX = create_ingredient_index([ONION, PEANUT])


def build_row(name, quantity=100, unit="g"):
    return SimpleNamespace(name=name, quantity=quantity, unit=unit)


def test_row_reports_the_piece_that_its_name_counts():
    analysis = analyze_recipe(INDEX, [build_row("onion slices", quantity=3, unit="whole")], servings=1)

    assert analysis.ingredients[0].piece_unit == "slice"


def test_row_keeps_the_typed_name_beside_its_ingredient():
    analysis = analyze_recipe(INDEX, [build_row("Chopped ONIONS")], servings=1)

    assert analysis.ingredients[0].model_dump() == {
        "ingredientId": "onion",
        "name": "Chopped ONIONS",
        "quantity": 100,
        "unit": "g",
        "pieceUnit": None,
        "note": None,
        "matchedIngredientIds": ["onion"],
        "hasUnknownWords": False,
    }


@pytest.mark.parametrize(
    ("row", "expected_kcal"),
    [
        (build_row("onions", 300, "g"), 60),
        (build_row("onions", 2, None), 40),
        (build_row("onion slices", 2, None), 4),
        (build_row("onion slices", 2, "whole"), 4),
        (build_row("onion slices", 300, "g"), 60),
    ],
)
def test_computes_nutrition_per_serving(row, expected_kcal):
    assert analyze_recipe(INDEX, [row], servings=2).nutrition_per_serving.kcal == expected_kcal


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (build_row("peanuts"), False),
        (build_row("peanuts", None, None), True),
        (build_row("peanuts", 1, "cup"), True),
        (build_row("boiled peanuts"), True),
        (build_row("dragon fruit"), True),
    ],
)
def test_nutrition_is_approximate_when_a_row_is_omitted(row, expected):
    assert analyze_recipe(INDEX, [build_row("onion"), row], servings=1).is_nutrition_approximate is expected


@pytest.mark.parametrize("name", ["dragon fruit", "onion bhaji"])
def test_row_with_unknown_words_excludes_every_diet(name):
    assert analyze_recipe(INDEX, [build_row("onion"), build_row(name)], servings=1).diet_tags == []


def test_diet_tags_count_every_ingredient_of_an_unresolved_row():
    analysis = analyze_recipe(INDEX, [build_row("onions and peanuts")], servings=1)

    assert analysis.diet_tags == ["gluten-free", "dairy-free", "vegetarian"]
