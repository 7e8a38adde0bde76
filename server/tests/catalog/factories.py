from datetime import date

from braise.catalog.nutrition import Portion
from braise.catalog.schemas import Ingredient, Nutrition

ZERO_NUTRITION = {"kcal": 0, "protein_g": 0, "fat_g": 0, "carbs_g": 0, "fiber_g": 0, "sodium_mg": 0}


def build_nutrition(**overrides):
    return Nutrition(**ZERO_NUTRITION | overrides)


def build_ingredient(**overrides):
    defaults = {
        "id": "onion",
        "name": "onion",
        "plural_name": "onions",
        "is_plural_by_measure": False,
        "aliases": [],
        "aisle": "produce",
        "parent_id": None,
        "component_ids": [],
        "allergens": [],
        "is_staple": False,
        "is_meat_or_fish": False,
        "ndb_number": "11282",
        "is_approximate": False,
        "nutrition_per_100g": build_nutrition(),
        "grams_per_unit": {},
        "tips": [],
    }
    return Ingredient(**defaults | overrides)


def build_portion(grams=100, **ingredient_overrides):
    return Portion(build_ingredient(**ingredient_overrides), grams)


def build_ingredient_source(ingredient_id, **overrides):
    return {
        "id": ingredient_id,
        "name": ingredient_id,
        "pluralName": ingredient_id,
        "ndbNumber": "13065",
        "nutritionPer100g": build_nutrition(kcal=200).model_dump(),
        "tips": ["A tip."],
    } | overrides


def build_row_source(**overrides):
    return {"ingredientId": "beef", "quantity": 500, "unit": "g"} | overrides


def build_recipe_source(**overrides):
    return {
        "name": "Stew",
        "description": "A stew.",
        "cuisine": "french",
        "servings": 4,
        "timeMin": 90,
        "cookware": ["5 l pot"],
        "applianceIds": ["pot"],
        "tasteTags": ["savory"],
        "courseTags": ["main"],
        "methodTags": ["braise"],
        "mealTimes": ["dinner"],
        "ingredients": [build_row_source()],
        "steps": ["Simmer the beef."],
    } | overrides


def build_article_source(**overrides):
    return {
        "title": "Leftovers",
        "summary": "A summary.",
        "publishedAt": date(2026, 10, 7),
        "imageId": "stew",
        "body": "A paragraph.",
    } | overrides


def build_source_files():
    """Return the contents of a minimal valid source, by relative path."""
    unit_names = {"name": "g", "pluralName": "g", "spokenName": "gram", "spokenPluralName": "grams"}
    return {
        "version.yaml": {"catalogVersion": 3},
        "aisles.yaml": [{"id": "meat", "name": "Meat"}, {"id": "sauces", "name": "Sauces"}],
        "units.yaml": [{"id": "g", "kind": "mass", **unit_names}],
        "tags.yaml": [
            {"id": "savory", "group": "taste", "name": "Savory", "imageId": "stew"},
            {"id": "main", "group": "course", "name": "Main"},
            {"id": "braise", "group": "method", "name": "Braise"},
            {"id": "dinner", "group": "mealTime", "name": "Dinner"},
            {"id": "french", "group": "cuisine", "name": "French"},
            {"id": "soy", "group": "allergen", "name": "Soy"},
            {"id": "sesame", "group": "allergen", "name": "Sesame"},
        ],
        "appliances.yaml": [{"id": "pot", "type": "pot", "name": "Pot", "description": "A pot."}],
        "tips.yaml": [],
        "ingredients/meat.yaml": [build_ingredient_source("beef", isMeatOrFish=True)],
        "recipes/stew.yaml": build_recipe_source(),
    }
