"""Finds catalog ingredients in a free-text ingredient name."""

from collections.abc import Iterable
from dataclasses import dataclass

from braise.catalog.descriptors import NEUTRAL_TOKENS, PIECE_UNITS_BY_TOKEN, VARIANT_TOKENS
from braise.catalog.schemas import Ingredient
from braise.catalog.tokens import Tokens, split_words, tokenize_name

# Plurals that name a different food than their singular does.
NAMES_BY_DISTINCT_PLURAL: dict[Tokens, Tokens] = {("peppers",): tokenize_name("bell pepper")}


@dataclass(frozen=True)
class IngredientIndex:
    ingredients_by_id: dict[str, Ingredient]
    ingredients_by_tokens: dict[Tokens, Ingredient]
    allergenic_names: list[tuple[frozenset[str], Ingredient]]
    max_token_count: int


@dataclass(frozen=True)
class Resolution:
    # The one ingredient whose nutrition applies to the text, if there is one.
    ingredient: Ingredient | None
    # Every ingredient that the text names.
    matched_ingredients: list[Ingredient]
    # "slice" for "tomato slices".
    piece_unit: str | None
    # True when the text may name a food that matched_ingredients lacks: "satay beef".
    has_unknown_words: bool


@dataclass(frozen=True)
class _Match:
    ingredient: Ingredient
    token_indexes: frozenset[int]


def create_ingredient_index(ingredients: Iterable[Ingredient]) -> IngredientIndex:
    ingredients_by_id = {ingredient.id: ingredient for ingredient in ingredients}
    ingredients_by_tokens = {
        tokenize_name(name): ingredient
        for ingredient in ingredients_by_id.values()
        for name in (ingredient.name, ingredient.plural_name, *ingredient.aliases)
    }
    allergenic_names = [
        (frozenset(tokens), ingredient)
        for tokens, ingredient in ingredients_by_tokens.items()
        if ingredient.allergens and len(tokens) > 1
    ]
    max_token_count = max(map(len, ingredients_by_tokens), default=0)
    return IngredientIndex(ingredients_by_id, ingredients_by_tokens, allergenic_names, max_token_count)


def resolve_name(index: IngredientIndex, name: str) -> Resolution:
    """Match `name` by whole words against the names and aliases in `index`."""
    tokens = tokenize_name(name)
    matches = _remove_piece_matches(_find_longest_matches(index, split_words(name), tokens), tokens)
    matched_ingredients = list({match.ingredient.id: match.ingredient for match in matches}.values())
    matched_ingredients += _find_noncontiguous_matches(index, tokens, matches)

    matched_indexes = {token_index for match in matches for token_index in match.token_indexes}
    unmatched_tokens = [token for token_index, token in enumerate(tokens) if token_index not in matched_indexes]
    significant_tokens = {token for token in unmatched_tokens if not token.isdigit()} - NEUTRAL_TOKENS
    piece_units = (PIECE_UNITS_BY_TOKEN[token] for token in unmatched_tokens if token in PIECE_UNITS_BY_TOKEN)

    return Resolution(
        ingredient=None if significant_tokens else _find_most_specific(index, matched_ingredients),
        matched_ingredients=matched_ingredients,
        piece_unit=next(piece_units, None),
        has_unknown_words=not matches or not significant_tokens <= VARIANT_TOKENS,
    )


def get_lineage_ids(index: IngredientIndex, ingredient: Ingredient) -> set[str]:
    """Return the ids of `ingredient` and its ancestors."""
    if ingredient.parent_id is None:
        return {ingredient.id}
    return {ingredient.id} | get_lineage_ids(index, index.ingredients_by_id[ingredient.parent_id])


def _find_longest_matches(index: IngredientIndex, words: Tokens, tokens: Tokens) -> list[_Match]:
    """Omit a name inside a longer one ("butter" in "peanut butter"), but keep both of two names that only overlap."""
    matches = []
    for start in range(len(tokens)):
        for end in range(start + 1, min(start + index.max_token_count, len(tokens)) + 1):
            name_tokens = NAMES_BY_DISTINCT_PLURAL.get(words[start:end], tokens[start:end])
            if name_tokens in index.ingredients_by_tokens:
                matches.append(_Match(index.ingredients_by_tokens[name_tokens], frozenset(range(start, end))))
    return [match for match in matches if not any(match.token_indexes < other.token_indexes for other in matches)]


def _remove_piece_matches(matches: list[_Match], tokens: Tokens) -> list[_Match]:
    """Omit a piece word that adjoins another name: "cloves" in "garlic cloves" is not the spice."""
    food_indexes = {
        token_index
        for match in matches
        for token_index in match.token_indexes
        if tokens[token_index] not in PIECE_UNITS_BY_TOKEN
    }
    adjacent_indexes = {token_index + offset for token_index in food_indexes for offset in (-1, 1)} - food_indexes
    return [match for match in matches if not match.token_indexes <= adjacent_indexes]


def _find_noncontiguous_matches(index: IngredientIndex, tokens: Tokens, matches: list[_Match]) -> list[Ingredient]:
    """Return the ingredients that add an allergen when word order is ignored: egg noodles for "egg or rice noodles"."""
    token_set = set(tokens)
    matched_token_sets = [{tokens[token_index] for token_index in match.token_indexes} for match in matches]
    allergens = {allergen for match in matches for allergen in match.ingredient.allergens}
    ingredients = []
    for name_tokens, ingredient in index.allergenic_names:
        is_noncontiguous = name_tokens <= token_set and not any(map(name_tokens.issubset, matched_token_sets))
        if is_noncontiguous and not allergens.issuperset(ingredient.allergens):
            allergens.update(ingredient.allergens)
            ingredients.append(ingredient)
    return ingredients


def _find_most_specific(index: IngredientIndex, ingredients: list[Ingredient]) -> Ingredient | None:
    """Return the ingredient that descends from all the others: cheddar for "cheddar cheese"."""
    ingredient_ids = {ingredient.id for ingredient in ingredients}
    return next((candidate for candidate in ingredients if ingredient_ids <= get_lineage_ids(index, candidate)), None)
