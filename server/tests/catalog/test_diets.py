import pytest

from braise.catalog.diets import compute_diet_tags
from braise.catalog.nutrition import Portion
from tests.catalog.bundled_catalog import INGREDIENTS_BY_ID, get_tags
from tests.catalog.factories import build_nutrition, build_portion


def test_can_assign_exactly_the_diet_tags_of_the_catalog():
    diet_tags = compute_diet_tags([build_portion()], build_nutrition(protein_g=30))

    assert diet_tags == [tag.id for tag in get_tags("diet")]


@pytest.mark.parametrize("grams", [100, 0, None])
@pytest.mark.parametrize(
    ("overrides", "diet"),
    [
        ({"allergens": ["gluten"]}, "gluten-free"),
        ({"allergens": ["milk"]}, "dairy-free"),
        ({"allergens": ["peanuts"]}, "nut-free"),
        ({"allergens": ["tree-nuts"]}, "nut-free"),
        ({"is_meat_or_fish": True}, "vegetarian"),
    ],
)
def test_ingredient_excludes_a_diet_at_any_weight(overrides, diet, grams):
    portions = [build_portion(), build_portion(grams, **overrides)]

    assert diet not in compute_diet_tags(portions, build_nutrition())


@pytest.mark.parametrize(
    ("nutrients", "diet", "expected"),
    [
        ({"carbs_g": 20}, "low-carb", True),
        ({"carbs_g": 20.1}, "low-carb", False),
        ({"protein_g": 30}, "high-protein", True),
        ({"protein_g": 29.9}, "high-protein", False),
        ({"sodium_mg": 600}, "lower-sodium", True),
        ({"sodium_mg": 601}, "lower-sodium", False),
    ],
)
def test_thresholds_are_inclusive(nutrients, diet, expected):
    assert (diet in compute_diet_tags([build_portion()], build_nutrition(**nutrients))) is expected


@pytest.mark.parametrize("diet", ["low-carb", "lower-sodium"])
def test_unweighed_ingredient_excludes_a_diet_with_an_upper_limit(diet):
    assert diet not in compute_diet_tags([build_portion(None)], build_nutrition())


@pytest.mark.parametrize(
    ("staple_id", "diet", "expected"),
    [("salt", "low-carb", True), ("salt", "lower-sodium", False), ("black-pepper", "lower-sodium", True)],
)
def test_unweighed_staple_excludes_only_a_diet_that_it_could_exceed(staple_id, diet, expected):
    portion = Portion(INGREDIENTS_BY_ID[staple_id], grams=None)

    assert (diet in compute_diet_tags([portion], build_nutrition())) is expected
