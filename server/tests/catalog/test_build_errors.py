import pytest

from tests.catalog.factories import build_article_source, build_ingredient_source, build_recipe_source, build_row_source


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"ingredients": [build_row_source(ingredientId="anise")]}, 'unknown ingredientId "anise"'),
        ({"ingredients": [build_row_source(unit="pint")]}, 'unknown unit "pint"'),
        ({"applianceIds": ["tandoor"]}, 'unknown applianceIds "tandoor"'),
        ({"cuisine": "welsh"}, 'unknown cuisine "welsh"'),
        ({"tasteTags": ["bitter"]}, 'unknown tasteTags "bitter"'),
        ({"courseTags": ["dinner"]}, 'unknown courseTags "dinner"'),
        ({"methodTags": ["poach"]}, 'unknown methodTags "poach"'),
        ({"mealTimes": ["tea"]}, 'unknown mealTimes "tea"'),
    ],
)
def test_rejects_unknown_recipe_reference(workspace, overrides, expected_message):
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(**overrides))

    assert workspace.get_build_error() == f'recipes/stew.yaml: "stew": {expected_message}'


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"parentId": "soybean"}, 'unknown parentId "soybean"'),
        ({"componentIds": ["koji"]}, 'unknown componentIds "koji"'),
        ({"allergens": ["soya"]}, 'unknown allergens "soya"'),
        ({"gramsPerUnit": {"scoop": 20}}, 'unknown gramsPerUnit "scoop"'),
        ({"alergens": ["soy"]}, 'unknown key "alergens"'),
        ({"name": "beef"}, 'name or alias "beef" also belongs to "beef"'),
        ({"aliases": ["Béefs"]}, 'name or alias "Béefs" also belongs to "beef"'),
        ({"componentIds": ["miso"]}, "parentId or componentIds cycle: miso -> miso"),
    ],
)
def test_rejects_invalid_ingredient(workspace, overrides, expected_message):
    workspace.write_yaml("ingredients/sauces.yaml", [build_ingredient_source("miso", **overrides)])

    assert workspace.get_build_error() == f'ingredients/sauces.yaml: "miso": {expected_message}'


@pytest.mark.parametrize(
    ("overrides", "expected_prefix"),
    [
        ({"dietTags": ["low-carb"]}, 'unknown key "dietTags"'),
        ({"id": "ragout"}, 'unknown key "id"'),
        ({"ingredients": [build_row_source(sliced=None)]}, 'unknown key "ingredients.0.sliced"'),
        ({"servings": 0}, "invalid servings 0"),
        ({"steps": [" "]}, "invalid steps.0 ' '"),
        ({"ingredients": [build_row_source(quantity="1/2")]}, "invalid ingredients.0.quantity '1/2'"),
        ({"ingredients": [build_row_source(quantity=float("inf"))]}, "invalid ingredients.0.quantity inf"),
        ({"ingredients": [build_row_source(eatenFraction=60)]}, "invalid ingredients.0.eatenFraction 60"),
    ],
)
def test_rejects_invalid_recipe_field(workspace, overrides, expected_prefix):
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(**overrides))

    assert workspace.get_build_error().startswith(f"recipes/stew.yaml: {expected_prefix}")


@pytest.mark.parametrize(
    ("relative_path", "text", "expected_prefix"),
    [
        ("recipes/stew.yaml", "", "expected a mapping, got None"),
        ("recipes/stew.yaml", "name: [Stew", "while parsing a flow sequence"),
        ("recipes/stew.yaml", "name: Stew\nname: Ragout", 'duplicate key "name"'),
        ("recipes/stew.yaml", "name: Stew", 'missing key "description"'),
        ("recipes/ragout.yml", "name: Ragout", 'expected the extension ".yaml", got ".yml"'),
        ("tips.yaml", "id: rest-meat", "expected a list, got dict"),
        ("version.yaml", "catalogVersion: 1.5", "invalid catalogVersion 1.5"),
    ],
)
def test_rejects_malformed_file(workspace, relative_path, text, expected_prefix):
    workspace.write_text(relative_path, text)

    assert workspace.get_build_error().startswith(f"{relative_path}: {expected_prefix}")


def test_rejects_quantity_without_unit(workspace):
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(ingredients=[build_row_source(unit=None)]))

    assert workspace.get_build_error().endswith('"beef" must have both quantity and unit, or neither')


def test_rejects_ingredient_file_of_unknown_aisle(workspace):
    workspace.write_yaml("ingredients/deli.yaml", [build_ingredient_source("ham")])

    assert workspace.get_build_error() == 'ingredients/deli.yaml: "ham": unknown aisle "deli"'


def test_rejects_id_defined_in_two_files(workspace):
    workspace.write_yaml("ingredients/sauces.yaml", [build_ingredient_source("beef")])

    assert workspace.get_build_error() == 'ingredients/sauces.yaml: "beef": duplicate id, first defined in meat.yaml'


def test_rejects_recipe_with_the_id_of_an_appliance(workspace):
    workspace.write_yaml("recipes/pot.yaml", build_recipe_source())

    assert workspace.get_build_error() == 'recipes/pot.yaml: "pot": duplicate id, first defined in appliances.yaml'


def test_rejects_parent_cycle(workspace):
    miso = build_ingredient_source("miso", parentId="paste")
    paste = build_ingredient_source("paste", parentId="miso")
    workspace.write_yaml("ingredients/sauces.yaml", [miso, paste])

    assert workspace.get_build_error() == (
        'ingredients/sauces.yaml: "miso": parentId or componentIds cycle: miso -> paste -> miso'
    )


def test_rejects_missing_image(workspace):
    workspace.write_yaml("recipes/ragout.yaml", build_recipe_source())

    assert workspace.get_build_error() == 'recipes/ragout.yaml: "ragout": missing image "images/ragout.webp"'


def test_rejects_unknown_cover(workspace):
    workspace.write_yaml("articles/leftovers.yaml", build_article_source(imageId="ragout"))

    assert workspace.get_build_error() == 'articles/leftovers.yaml: "leftovers": unknown imageId "ragout"'


def test_reports_every_unknown_reference_at_once(workspace):
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(cuisine="welsh", mealTimes=["tea"]))

    assert len(workspace.get_build_error().splitlines()) == 2


def test_failed_build_keeps_the_previous_output(workspace):
    workspace.catalog_path.write_text("previous output")
    workspace.write_yaml("recipes/stew.yaml", build_recipe_source(cuisine="welsh"))

    workspace.get_build_error()

    assert workspace.catalog_path.read_text() == "previous output"
