"""Diet tags, from a recipe's ingredients and its nutrition per serving."""

from collections.abc import Sequence

from braise.catalog.nutrition import Portion
from braise.catalog.schemas import Nutrition

LOW_CARB_MAX_CARBS_G = 20
HIGH_PROTEIN_MIN_PROTEIN_G = 30
LOWER_SODIUM_MAX_SODIUM_MG = 600
NEGLIGIBLE_SODIUM_MG_PER_100G = 140


def compute_diet_tags(portions: Sequence[Portion], nutrition: Nutrition) -> list[str]:
    """Return diet tag ids. An upper limit is not claimed when a portion of unknown weight could exceed it."""
    allergens = {allergen for portion in portions for allergen in portion.ingredient.allergens}
    unweighed_ingredients = [portion.ingredient for portion in portions if portion.grams is None]
    has_uncounted_food = any(not ingredient.is_staple for ingredient in unweighed_ingredients)
    has_uncounted_sodium = has_uncounted_food or any(
        ingredient.nutrition_per_100g.sodium_mg > NEGLIGIBLE_SODIUM_MG_PER_100G for ingredient in unweighed_ingredients
    )
    is_met_by_diet = {
        "gluten-free": "gluten" not in allergens,
        "dairy-free": "milk" not in allergens,
        "nut-free": allergens.isdisjoint({"peanuts", "tree-nuts"}),
        "vegetarian": not any(portion.ingredient.is_meat_or_fish for portion in portions),
        "low-carb": nutrition.carbs_g <= LOW_CARB_MAX_CARBS_G and not has_uncounted_food,
        "high-protein": nutrition.protein_g >= HIGH_PROTEIN_MIN_PROTEIN_G,
        "lower-sodium": nutrition.sodium_mg <= LOWER_SODIUM_MAX_SODIUM_MG and not has_uncounted_sodium,
    }
    return [diet for diet, is_met in is_met_by_diet.items() if is_met]
