import re
from collections import Counter

import pytest
from PIL import Image

from braise.catalog.build import compile_catalog
from braise.catalog.nutrition import GRAMS_PER_MASS_UNIT, MILLILITERS_PER_VOLUME_UNIT
from tests.catalog.bundled_catalog import (
    CATALOG,
    OUTPUT_DIRECTORY,
    RECIPES_BY_ID,
    SOURCE_DIRECTORY,
    get_tags,
    parametrize_records,
)

IMAGE_PATHS = sorted((OUTPUT_DIRECTORY / "images").glob("[!.]*"))


def get_tag_ids(recipe):
    tag_lists = [recipe.taste_tags, recipe.course_tags, recipe.method_tags, recipe.meal_times, recipe.diet_tags]
    return [tag_id for tag_ids in tag_lists for tag_id in tag_ids]


def get_amounts(recipe):
    return [(row.quantity, row.unit, row.ingredient_id) for row in recipe.ingredients]


def read_image_size(path):
    with Image.open(path) as image:
        return image.size


def test_catalog_json_matches_its_source():
    assert compile_catalog(SOURCE_DIRECTORY, OUTPUT_DIRECTORY) == CATALOG


def test_has_at_least_60_recipes():
    assert len(CATALOG.recipes) >= 60


def test_has_the_featured_recipes():
    assert RECIPES_BY_ID.keys() >= {"mongolian-beef", "beef-curry", "orange-beef", "beef-tamales"}


def test_has_at_least_15_cuisines():
    assert len({recipe.cuisine for recipe in CATALOG.recipes}) >= 15


def test_every_cuisine_has_a_recipe():
    assert {tag.id for tag in get_tags("cuisine")} == {recipe.cuisine for recipe in CATALOG.recipes}


@pytest.mark.parametrize(
    ("group", "expected_ids"),
    [
        ("taste", {"spicy", "sour", "salty", "sweet", "savory", "smoky", "fresh"}),
        ("course", {"starter", "soup", "salad", "main", "side", "dessert"}),
        ("method", {"fry", "stir-fry", "boil", "bake", "roast", "grill", "braise", "steam", "slow-cook"}),
        ("mealTime", {"breakfast", "lunch", "dinner", "snack"}),
        ("allergen", {"gluten", "milk", "egg", "peanuts", "tree-nuts", "soy", "sesame", "fish", "shellfish"}),
    ],
)
def test_group_has_the_required_tags(group, expected_ids):
    assert {tag.id for tag in get_tags(group)} >= expected_ids


@parametrize_records("tag", get_tags("taste", "course", "method", "mealTime", "diet"))
def test_tag_has_at_least_3_recipes(tag):
    assert sum(tag.id in get_tag_ids(recipe) for recipe in CATALOG.recipes) >= 3


@parametrize_records("tag", get_tags("taste", "course", "method"))
def test_category_cover_shows_one_of_its_recipes(tag):
    assert tag.photo_uri in [recipe.photo_uri for recipe in CATALOG.recipes if tag.id in get_tag_ids(recipe)]


def test_no_image_is_the_cover_of_two_categories_or_articles():
    cover_counts = Counter(record.photo_uri for record in [*get_tags("taste", "course", "method"), *CATALOG.articles])

    assert [photo_uri for photo_uri, count in cover_counts.items() if count > 1] == []


def test_has_at_least_12_appliances():
    assert len(CATALOG.appliances) >= 12


@parametrize_records("appliance", CATALOG.appliances)
def test_appliance_has_at_least_2_recipes(appliance):
    assert sum(appliance.id in recipe.appliance_ids for recipe in CATALOG.recipes) >= 2


def test_mongolian_beef_serves_4_in_5_steps():
    recipe = RECIPES_BY_ID["mongolian-beef"]

    assert (recipe.servings, len(recipe.steps)) == (4, 5)


@pytest.mark.parametrize(
    ("recipe_id", "amount"),
    [
        ("mongolian-beef", (500, "g", "flank-steak")),
        ("beef-satay", (1, "tbsp", "soy-sauce")),
        ("thai-beef-salad", (1, "tbsp", "soy-sauce")),
    ],
)
def test_recipe_has_the_amount_that_acceptance_tests_use(recipe_id, amount):
    assert amount in get_amounts(RECIPES_BY_ID[recipe_id])


def test_corned_beef_hash_has_8_ingredients():
    assert len(RECIPES_BY_ID["corned-beef-hash"].ingredients) == 8


@pytest.mark.parametrize("area", ["food", "beauty", "wellness", "household"])
def test_area_has_at_least_10_tips(area):
    assert sum(tip.area == area for tip in CATALOG.tips) >= 10


def test_has_at_least_8_articles():
    assert len(CATALOG.articles) >= 8


@parametrize_records("article", CATALOG.articles)
def test_article_has_400_to_700_words(article):
    assert 400 <= len(re.findall(r"\w\S*", article.body)) <= 700


@parametrize_records("article", CATALOG.articles)
def test_article_has_headings(article):
    assert article.body.count("\n\n## ") >= 3


def test_every_mass_and_volume_unit_has_a_conversion():
    unit_ids = {unit.id for unit in CATALOG.units if unit.kind != "count"}

    assert unit_ids == {*GRAMS_PER_MASS_UNIT, *MILLILITERS_PER_VOLUME_UNIT}


def test_every_image_has_the_catalog_size():
    assert [path.name for path in IMAGE_PATHS if read_image_size(path) != (1080, 810)] == []


def test_every_image_is_used():
    catalog_json = CATALOG.model_dump_json()

    assert [path.name for path in IMAGE_PATHS if f"/catalog/images/{path.name}?" not in catalog_json] == []
