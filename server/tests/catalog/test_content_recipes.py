import re

import pytest

from braise.catalog.nutrition import GRAMS_PER_MASS_UNIT
from braise.catalog.resolution import get_lineage_ids
from braise.catalog.source import read_source
from braise.catalog.tokens import tokenize_name
from tests.catalog.bundled_catalog import CATALOG, INDEX, INGREDIENTS_BY_ID, SOURCE_DIRECTORY, parametrize_records

UNIT_NAMES = {
    name for unit in CATALOG.units for name in (unit.name, unit.plural_name, unit.spoken_name, unit.spoken_plural_name)
}
AMOUNT_PATTERN = re.compile(rf"[\d¼½¾] ?({'|'.join(UNIT_NAMES)})\b|\b(tea|table)spoons? of\b", re.IGNORECASE)
# Captures the lower bound of a range.
DURATION_PATTERN = re.compile(r"(\d+)(?: to \d+)? (second|minute|hour)")
MINUTES_PER_TIME_UNIT = {"second": 1 / 60, "minute": 1, "hour": 60}
COOKING_VERB_PATTERN = re.compile(r"\b(Bake|Boil|Braise|Brown|Cook|Fry|Grill|Roast|Sear|Simmer|Steam|Stir-fry|Toast)\b")
RARE_TEMPERATURE_PATTERN = re.compile(r"\b(4[5-9]|5\d|6[0-2]) °C")
WHOLE_CUT_IDS = ["steak", "top-round", "rib-roast", "lamb-chop"]
BONE_IN_IDS = ["beef-bones", "beef-short-ribs", "oxtail", "rib-roast", "lamb-chop"]
ENGLISH_NAMED_CUISINES = ["american", "british", "chinese-american", "italian-american", "tex-mex"]

parametrize_recipes = parametrize_records("recipe", CATALOG.recipes)


def get_ingredients(recipe):
    return [INGREDIENTS_BY_ID[row.ingredient_id] for row in recipe.ingredients]


def find_recipes(*ancestor_ids):
    return [
        recipe
        for recipe in CATALOG.recipes
        if any(get_lineage_ids(INDEX, ingredient) & set(ancestor_ids) for ingredient in get_ingredients(recipe))
    ]


def find_whole_cut_recipes():
    """Omit braises, which are done when tender, far above the minimum temperature."""
    return [recipe for recipe in find_recipes(*WHOLE_CUT_IDS) if "braise" not in recipe.method_tags]


def join_steps(recipe):
    return " ".join(recipe.steps)


def get_longest_duration_minutes(recipe):
    durations = DURATION_PATTERN.findall(join_steps(recipe))
    return max(int(count) * MINUTES_PER_TIME_UNIT[time_unit] for count, time_unit in durations)


def is_named_in_steps(ingredient, recipe):
    """Accept the full name, or a word of it that no other ingredient of `recipe` has: "rice" for jasmine rice."""
    step_tokens = tokenize_name(join_steps(recipe))
    name_tokens = tokenize_name(ingredient.name)
    other_names = " ".join(other.name for other in get_ingredients(recipe) if other is not ingredient)
    distinct_tokens = set(name_tokens) - set(tokenize_name(other_names))
    return f" {' '.join(name_tokens)} " in f" {' '.join(step_tokens)} " or bool(distinct_tokens & set(step_tokens))


@parametrize_recipes
def test_description_is_one_sentence(recipe):
    assert re.fullmatch(r"[^.!?]+\.", recipe.description)


@parametrize_recipes
def test_cookware_gives_a_size(recipe):
    assert re.search(r"\d (cm|l)\b|\d-(cup|hole)\b", " ".join(recipe.cookware), re.IGNORECASE)


@parametrize_records("recipe", [recipe for recipe in CATALOG.recipes if recipe.cuisine not in ENGLISH_NAMED_CUISINES])
def test_has_an_alias_for_its_native_name(recipe):
    assert recipe.aliases != []


@parametrize_recipes
def test_has_5_to_10_steps(recipe):
    assert 5 <= len(recipe.steps) <= 10


@parametrize_recipes
def test_steps_have_at_most_50_words(recipe):
    assert [step for step in recipe.steps if len(step.split()) > 50] == []


@parametrize_recipes
def test_steps_hold_no_amounts(recipe):
    assert [step for step in recipe.steps if AMOUNT_PATTERN.search(step)] == []


@parametrize_recipes
def test_cooking_steps_give_a_duration(recipe):
    cooking_steps = filter(COOKING_VERB_PATTERN.search, recipe.steps)

    assert [step for step in cooking_steps if not DURATION_PATTERN.search(step)] == []


@parametrize_recipes
def test_total_time_exceeds_the_longest_duration(recipe):
    assert recipe.time_min > get_longest_duration_minutes(recipe)


@parametrize_recipes
def test_every_ingredient_is_named_in_a_step(recipe):
    assert [ingredient.id for ingredient in get_ingredients(recipe) if not is_named_in_steps(ingredient, recipe)] == []


@parametrize_recipes
def test_metric_amounts_have_at_most_2_significant_figures(recipe):
    quantities = [row.quantity for row in recipe.ingredients if row.unit in ("g", "kg", "ml", "l")]

    assert [quantity for quantity in quantities if float(f"{quantity:.2g}") != quantity] == []


@parametrize_recipes
def test_every_measured_row_converts_to_grams(recipe):
    assert recipe.is_nutrition_approximate is any(row.quantity is None for row in recipe.ingredients)


@parametrize_recipes
def test_kcal_per_serving_is_plausible(recipe):
    assert 50 <= recipe.nutrition_per_serving.kcal <= 1000


@parametrize_recipes
def test_kcal_agrees_with_the_macronutrients(recipe):
    nutrition = recipe.nutrition_per_serving
    atwater_kcal = 4 * nutrition.protein_g + 9 * nutrition.fat_g + 4 * nutrition.carbs_g

    assert nutrition.kcal == pytest.approx(atwater_kcal, rel=0.15)


@parametrize_records("recipe", find_recipes("ground-beef"))
def test_ground_beef_is_cooked_to_71_celsius(recipe):
    assert "71 °C" in join_steps(recipe)


@parametrize_records("recipe", find_whole_cut_recipes())
def test_whole_cut_is_cooked_to_63_celsius(recipe):
    assert "63 °C" in join_steps(recipe)


@parametrize_records("recipe", find_whole_cut_recipes())
def test_whole_cut_rests_at_least_3_minutes(recipe):
    assert re.search(r"63 °C.*\b[Rr]est\b(?! of)[^.]*\b([3-9]|\d\d) minutes", join_steps(recipe))


@parametrize_recipes
def test_rare_temperature_is_marked_as_below_the_minimum(recipe):
    rare_steps = filter(RARE_TEMPERATURE_PATTERN.search, recipe.steps)

    assert [step for step in rare_steps if "below the USDA minimum" not in step] == []


def test_bones_are_not_counted_as_eaten():
    fully_counted_rows = [
        (recipe.id, row.ingredient_id)
        for recipe in read_source(SOURCE_DIRECTORY).recipes
        for row in recipe.ingredients
        if row.ingredient_id in BONE_IN_IDS and row.unit in GRAMS_PER_MASS_UNIT and row.eaten_fraction == 1
    ]

    assert fully_counted_rows == []
