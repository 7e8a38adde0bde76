from collections import Counter

import pytest

from braise.catalog.resolution import resolve_name
from tests.catalog.bundled_catalog import CATALOG, INDEX, INGREDIENTS_BY_ID, get_tags


def test_has_at_least_250_ingredients():
    assert len(CATALOG.ingredients) >= 250


def test_every_tip_is_a_sentence():
    tips = [tip for ingredient in CATALOG.ingredients for tip in ingredient.tips]

    assert [tip for tip in tips if tip[0].islower() or not tip.endswith(".")] == []


def test_no_two_ingredients_share_a_tip():
    tip_counts = Counter(tip for ingredient in CATALOG.ingredients for tip in ingredient.tips)

    assert [tip for tip, count in tip_counts.items() if count > 1] == []


def test_ingredients_of_one_usda_row_have_equal_nutrition():
    nutrition_by_ndb_number = {item.ndb_number: item.nutrition_per_100g for item in CATALOG.ingredients}

    mismatched_ids = [
        item.id for item in CATALOG.ingredients if item.nutrition_per_100g != nutrition_by_ndb_number[item.ndb_number]
    ]

    assert mismatched_ids == []


@pytest.mark.parametrize(("ingredient_id", "expected"), [("gochujang", True), ("mirin", True), ("miso", False)])
def test_substitute_usda_row_is_marked_approximate(ingredient_id, expected):
    assert INGREDIENTS_BY_ID[ingredient_id].is_approximate is expected


@pytest.mark.parametrize(
    ("ingredient_id", "allergen"),
    [
        ("soy-sauce", "gluten"),
        ("soy-sauce", "soy"),
        ("pearl-barley", "gluten"),
        ("beer", "gluten"),
        ("worcestershire-sauce", "fish"),
        ("fish-sauce", "fish"),
        ("oyster-sauce", "shellfish"),
        ("parmesan", "milk"),
        ("mayonnaise", "egg"),
        ("tahini", "sesame"),
    ],
)
def test_ingredient_has_its_allergen_as_usually_sold(ingredient_id, allergen):
    assert allergen in INGREDIENTS_BY_ID[ingredient_id].allergens


def test_every_allergen_has_an_ingredient():
    allergens = {allergen for ingredient in CATALOG.ingredients for allergen in ingredient.allergens}

    assert allergens == {tag.id for tag in get_tags("allergen")}


def test_meat_aisle_and_seafood_are_marked_meat_or_fish():
    unmarked_ids = [
        ingredient.id
        for ingredient in CATALOG.ingredients
        if ingredient.aisle == "meat" or {"fish", "shellfish"} & set(ingredient.allergens)
        if not ingredient.is_meat_or_fish
    ]

    assert unmarked_ids == []


def test_staples_are_salt_water_and_black_pepper():
    root_ids = {ingredient.parent_id or ingredient.id for ingredient in CATALOG.ingredients if ingredient.is_staple}

    assert root_ids == {"salt", "water", "black-pepper"}


@pytest.mark.parametrize(
    ("uk_name", "expected_us_name"),
    [
        ("beef mince", "ground beef"),
        ("coriander", "cilantro"),
        ("aubergine", "eggplant"),
        ("courgette", "zucchini"),
        ("cornflour", "cornstarch"),
        ("double cream", "heavy cream"),
        ("rocket", "arugula"),
    ],
)
def test_uk_name_is_an_alias(uk_name, expected_us_name):
    assert resolve_name(INDEX, uk_name).ingredient.name == expected_us_name
