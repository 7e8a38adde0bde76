import json
from datetime import date

import pytest

from tests.catalog.factories import build_article_source, build_ingredient_source, build_recipe_source, build_row_source


def test_writes_every_recipe_key_in_camel_case(workspace):
    workspace.build_catalog()

    assert json.loads(workspace.catalog_path.read_bytes())["recipes"][0] == {
        "id": "stew",
        "name": "Stew",
        "description": "A stew.",
        "aliases": [],
        "photoUri": "/catalog/images/stew.webp?v=6105d6cc",
        "cuisine": "french",
        "servings": 4,
        "timeMin": 90,
        "cookware": ["5 l pot"],
        "tasteTags": ["savory"],
        "courseTags": ["main"],
        "methodTags": ["braise"],
        "dietTags": ["gluten-free", "dairy-free", "nut-free", "low-carb", "lower-sodium"],
        "mealTimes": ["dinner"],
        "applianceIds": ["pot"],
        "ingredients": [{"ingredientId": "beef", "quantity": 500, "unit": "g", "note": None}],
        "steps": ["Simmer the beef."],
        "nutritionPerServing": {"kcal": 250, "proteinG": 0, "fatG": 0, "carbsG": 0, "fiberG": 0, "sodiumMg": 0},
        "isNutritionApproximate": False,
        "source": "catalog",
        "authorId": None,
    }


def test_reads_catalog_version(workspace):
    assert workspace.build_catalog().catalog_version == 3


def test_output_does_not_depend_on_ingredient_order(workspace):
    miso = build_ingredient_source("miso")
    ketchup = build_ingredient_source("ketchup")
    workspace.write_yaml("ingredients/sauces.yaml", [miso, ketchup])
    workspace.build_catalog()
    first_output = workspace.catalog_path.read_bytes()
    workspace.write_yaml("ingredients/sauces.yaml", [ketchup, miso])

    workspace.build_catalog()

    assert workspace.catalog_path.read_bytes() == first_output


def test_nutrition_counts_only_the_eaten_fraction(workspace):
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(ingredients=[build_row_source(eatenFraction=0.6)]))

    assert workspace.build_catalog().recipes[0].nutrition_per_serving.kcal == 150


def test_row_without_quantity_marks_nutrition_approximate(workspace):
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(ingredients=[{"ingredientId": "beef"}]))

    assert workspace.build_catalog().recipes[0].is_nutrition_approximate


def test_tag_cover_is_the_photo_uri_of_its_image(workspace):
    assert workspace.build_catalog().tags[0].photo_uri == "/catalog/images/stew.webp?v=6105d6cc"


def test_allergens_are_inherited_through_parents_and_components(workspace):
    workspace.write_yaml(
        "ingredients/sauces.yaml",
        [
            build_ingredient_source("glaze", componentIds=["dark-soy"], allergens=["sesame"]),
            build_ingredient_source("dark-soy", parentId="soy-sauce"),
            build_ingredient_source("soy-sauce", allergens=["soy"]),
        ],
    )

    assert workspace.build_ingredients_by_id()["glaze"].allergens == ["sesame", "soy"]


def test_is_meat_or_fish_is_inherited_from_a_component(workspace):
    workspace.write_yaml("ingredients/sauces.yaml", [build_ingredient_source("gravy", componentIds=["beef"])])

    assert workspace.build_ingredients_by_id()["gravy"].is_meat_or_fish


@pytest.mark.parametrize(("relation", "expected"), [({"parentId": "salt"}, True), ({"componentIds": ["salt"]}, False)])
def test_is_staple_is_inherited_only_from_the_parent(workspace, relation, expected):
    salt = build_ingredient_source("salt", isStaple=True)
    workspace.write_yaml("ingredients/sauces.yaml", [salt, build_ingredient_source("seasoning", **relation)])

    assert workspace.build_ingredients_by_id()["seasoning"].is_staple is expected


def test_articles_are_sorted_newest_first(workspace):
    workspace.write_yaml("articles/autumn.yaml", build_article_source(publishedAt=date(2026, 10, 1)))
    workspace.write_yaml("articles/winter.yaml", build_article_source(publishedAt=date(2027, 1, 1)))

    assert [article.id for article in workspace.build_catalog().articles] == ["winter", "autumn"]


def test_article_paragraphs_and_bullets_are_unwrapped(workspace):
    body = "## Cooling\n\nCool it\nquickly.\n\n- Use shallow\n  containers.\n- Stir.\n"
    workspace.write_yaml("articles/leftovers.yaml", build_article_source(body=body))

    article = workspace.build_catalog().articles[0]

    assert article.body == "## Cooling\n\nCool it quickly.\n\n- Use shallow containers.\n- Stir."


def test_reading_time_rounds_up(workspace):
    workspace.write_yaml("articles/leftovers.yaml", build_article_source(body="word " * 401))

    assert workspace.build_catalog().articles[0].reading_time_min == 3
