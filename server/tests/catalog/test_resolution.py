import pytest

from braise.catalog.resolution import resolve_name
from tests.catalog.bundled_catalog import CATALOG, INDEX


def get_matched_ids(name):
    return [ingredient.id for ingredient in resolve_name(INDEX, name).matched_ingredients]


def get_allergens(name):
    return {
        allergen for ingredient in resolve_name(INDEX, name).matched_ingredients for allergen in ingredient.allergens
    }


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("  Soy   SAUCE ", "soy-sauce"),
        ("soy\N{NO-BREAK SPACE}sauce", "soy-sauce"),
        ("pea\N{SOFT HYPHEN}nuts", "peanuts"),
        ("JALAPENOS", "jalapeno"),
        ("jalapeños", "jalapeno"),
        ("tomatoes", "tomato"),
        ("laurel leaves", "bay-leaf"),
        ("spring onions", "scallion"),
        ("rib-eye steaks", "ribeye-steak"),
        ("bird\N{RIGHT SINGLE QUOTATION MARK}s eye chillies", "red-chili"),
        ("mince", "ground-beef"),
        ("minced garlic", "garlic"),
        ("500g lean minced beef", "lean-ground-beef"),
        ("onion, peeled and finely diced", "onion"),
        ("mature cheddar cheese (grated)", "cheddar"),
        ("beef oxtail", "oxtail"),
        ("pepper", "black-pepper"),
        ("sliced peppers", "bell-pepper"),
        ("red peppers", "red-bell-pepper"),
        ("cloves", "cloves"),
        ("stock cube", "bouillon-cube"),
        ("soya milk", "soy-milk"),
        ("tuna steaks", "tuna-steak"),
        ("pitted black olives", "black-olive"),
        ("a knob of butter", "butter"),
    ],
)
def test_resolves_a_name_as_typed(name, expected_id):
    assert resolve_name(INDEX, name).ingredient.id == expected_id


def test_every_name_and_alias_resolves_to_its_own_ingredient():
    misresolved_names = [
        name
        for ingredient in CATALOG.ingredients
        for name in (ingredient.name, ingredient.plural_name, *ingredient.aliases)
        if resolve_name(INDEX, name).ingredient is not ingredient
    ]

    assert misresolved_names == []


@pytest.mark.parametrize("name", ["salt and pepper", "cooked rice", "satay beef", "dragon fruit", ""])
def test_resolves_no_ingredient_when_no_single_nutrition_applies(name):
    assert resolve_name(INDEX, name).ingredient is None


@pytest.mark.parametrize(
    ("name", "expected_ids"),
    [
        ("baby eggplants", ["eggplant"]),
        ("Crushed PEANUTS (salted)", ["peanuts"]),
        ("organic peanut butter", ["peanut-butter"]),
        ("large bell pepper", ["bell-pepper"]),
        ("thick coconut milk", ["coconut-milk"]),
        ("coconut, milk", ["coconut", "milk"]),
        ("salt & pepper to taste", ["salt", "black-pepper"]),
        ("garlic cloves, minced", ["garlic"]),
        ("cloves of garlic", ["garlic"]),
        ("cinnamon and cloves", ["cinnamon", "cloves"]),
        ("butter, plus more butter for greasing", ["butter"]),
        ("dragon fruit", []),
    ],
)
def test_matches_whole_words_longest_name_first(name, expected_ids):
    assert get_matched_ids(name) == expected_ids


@pytest.mark.parametrize(
    ("name", "expected_allergens"),
    [
        ("peanut oil", {"peanuts"}),
        ("oil (groundnut)", {"peanuts"}),
        ("vegetable or sesame oil", {"sesame"}),
        ("peanut/butter", {"peanuts", "milk"}),
        ("coconut cream cheese", {"milk"}),
        ("rice, flour", {"gluten"}),
        ("fresh egg noodles", {"egg", "gluten"}),
        ("shrimp paste", {"shellfish"}),
        ("walnut oil", {"tree-nuts"}),
        ("chopped nuts", {"peanuts", "tree-nuts"}),
        ("anchovies in olive oil", {"fish"}),
        ("silken tofu", {"soy"}),
        ("salted black beans", {"soy"}),
        ("can of cream of mushroom", {"gluten", "milk", "soy"}),
        ("egg or rice noodles", {"egg", "gluten"}),
        ("vinegar (black)", {"gluten"}),
        ("pasta, fresh", {"egg", "gluten"}),
    ],
)
def test_keeps_the_allergens_of_every_named_ingredient(name, expected_allergens):
    assert get_allergens(name) == expected_allergens


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("baby eggplants", False),
        ("free-range eggs", False),
        ("low-sodium soy sauce", False),
        ("½ lemon, juiced", False),
        ("satay beef", True),
        ("buttered noodles", True),
        ("dashi cubes", True),
        ("frozen onion rings", True),
        ("cream of celery", True),
        ("beef-free mince", True),
        ("beef 花生", True),
        ("beef \N{PEANUTS}", True),
        ("finely chopped", True),
        ("", True),
    ],
)
def test_reports_words_that_may_name_another_food(name, expected):
    assert resolve_name(INDEX, name).has_unknown_words is expected
