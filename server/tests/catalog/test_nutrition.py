import pytest

from braise.catalog.nutrition import compute_nutrition, measure_portion
from tests.catalog.factories import build_ingredient, build_nutrition, build_portion


@pytest.mark.parametrize(
    ("grams_per_unit", "quantity", "unit", "expected_grams"),
    [
        ({}, 500, "g", 500),
        ({}, 1.5, "kg", 1500),
        ({}, 2, "oz", 56.7),
        ({}, 1, "lb", 453.6),
        ({"clove": 3}, 4, "clove", 12),
        ({"tbsp": 18}, 1, "tsp", 6),
        ({"tbsp": 16}, 0.5, "cup", 128),
        ({"cup": 237}, 100, "ml", 100.15),
        ({"cup": 237}, 1, "l", 1001.52),
        ({"cup": 292, "tsp": 6}, 1, "tsp", 6),
    ],
)
def test_converts_an_amount_to_grams(grams_per_unit, quantity, unit, expected_grams):
    ingredient = build_ingredient(grams_per_unit=grams_per_unit)

    assert measure_portion(ingredient, quantity, unit).grams == pytest.approx(expected_grams, abs=0.01)


@pytest.mark.parametrize(
    ("grams_per_unit", "quantity", "unit"),
    [({"whole": 110}, None, None), ({}, None, "g"), ({"whole": 110}, 1, "cup"), ({"cup": 160}, 1, "whole")],
)
def test_weight_is_unknown_without_quantity_or_conversion(grams_per_unit, quantity, unit):
    ingredient = build_ingredient(grams_per_unit=grams_per_unit)

    assert measure_portion(ingredient, quantity, unit).grams is None


def test_uneaten_ingredient_weighs_zero_without_a_conversion():
    assert measure_portion(build_ingredient(), 24, "whole", eaten_fraction=0).grams == 0


def test_sums_each_nutrient_by_weight_and_divides_by_servings():
    beef = build_nutrition(kcal=165, protein_g=21.2, fat_g=8.3, sodium_mg=54)
    onion = build_nutrition(kcal=40, protein_g=1.1, fat_g=0.1, carbs_g=9.4, fiber_g=1.8, sodium_mg=5)
    portions = [build_portion(500, nutrition_per_100g=beef), build_portion(200, nutrition_per_100g=onion)]

    nutrition = compute_nutrition(portions, servings=3)

    assert nutrition == build_nutrition(kcal=302, protein_g=36.1, fat_g=13.9, carbs_g=6.3, fiber_g=1.2, sodium_mg=93)


def test_omits_a_portion_of_unknown_weight():
    butter = build_nutrition(kcal=700)
    portions = [build_portion(50, nutrition_per_100g=butter), build_portion(None, nutrition_per_100g=butter)]

    assert compute_nutrition(portions, servings=1).kcal == 350
