"""Nutrition per serving, from the edible weight of each ingredient."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import fsum

from braise.catalog.schemas import Ingredient, Nutrition

GRAMS_PER_MASS_UNIT = {"g": 1, "kg": 1000, "oz": 28.35, "lb": 453.6}
# US customary spoons and cup, which the USDA gram weights refer to.
MILLILITERS_PER_VOLUME_UNIT = {"ml": 1, "l": 1000, "cup": 236.64, "tbsp": 14.79, "tsp": 4.93}


@dataclass(frozen=True)
class Portion:
    """An ingredient's edible weight in a whole recipe. `grams` is None when it is unknown."""

    ingredient: Ingredient
    grams: float | None


def measure_portion(
    ingredient: Ingredient, quantity: float | None, unit: str | None, eaten_fraction: float = 1
) -> Portion:
    if eaten_fraction == 0:
        return Portion(ingredient, grams=0)
    unit_grams = _get_unit_grams(ingredient, unit) if unit else None
    if quantity is None or unit_grams is None:
        return Portion(ingredient, grams=None)
    return Portion(ingredient, grams=quantity * unit_grams * eaten_fraction)


def compute_nutrition(portions: Sequence[Portion], servings: int) -> Nutrition:
    """Return the nutrition of one serving. Portions of unknown weight are omitted."""

    def sum_nutrient(field_name: str) -> float:
        amounts: list[float] = [
            getattr(portion.ingredient.nutrition_per_100g, field_name) * portion.grams / 100
            for portion in portions
            if portion.grams is not None
        ]
        return fsum(amounts) / servings

    return Nutrition(
        kcal=round(sum_nutrient("kcal")),
        protein_g=round(sum_nutrient("protein_g"), 1),
        fat_g=round(sum_nutrient("fat_g"), 1),
        carbs_g=round(sum_nutrient("carbs_g"), 1),
        fiber_g=round(sum_nutrient("fiber_g"), 1),
        sodium_mg=round(sum_nutrient("sodium_mg")),
    )


def has_unknown_weight(portions: Sequence[Portion]) -> bool:
    return any(portion.grams is None for portion in portions)


def _get_unit_grams(ingredient: Ingredient, unit: str) -> float | None:
    if unit in GRAMS_PER_MASS_UNIT:
        return GRAMS_PER_MASS_UNIT[unit]
    if unit in ingredient.grams_per_unit:
        return ingredient.grams_per_unit[unit]
    grams_per_milliliter = _get_density(ingredient)
    if unit in MILLILITERS_PER_VOLUME_UNIT and grams_per_milliliter is not None:
        return grams_per_milliliter * MILLILITERS_PER_VOLUME_UNIT[unit]
    return None


def _get_density(ingredient: Ingredient) -> float | None:
    for unit, milliliters in MILLILITERS_PER_VOLUME_UNIT.items():
        if unit in ingredient.grams_per_unit:
            return ingredient.grams_per_unit[unit] / milliliters
    return None
