"""Resolves the free-text rows of a community recipe and computes its nutrition and diet tags."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from braise.catalog.diets import compute_diet_tags
from braise.catalog.nutrition import Portion, compute_nutrition, has_unknown_weight, measure_portion
from braise.catalog.resolution import IngredientIndex, Resolution, resolve_name
from braise.catalog.schemas import Nutrition
from braise.schemas.base import CamelModel

WHOLE_UNIT = "whole"


class FreeTextRow(Protocol):
    name: str
    quantity: float | None
    unit: str | None


class CommunityIngredient(CamelModel):
    """`name` is the author's text. With `hasUnknownWords`, it may name a food that `matchedIngredientIds` lacks.

    `pieceUnit` is what a count refers to when `name` says so: "clove" for "garlic cloves".
    """

    ingredient_id: str | None
    name: str
    quantity: float | None
    unit: str | None
    piece_unit: str | None
    note: str | None
    matched_ingredient_ids: list[str]
    has_unknown_words: bool


@dataclass(frozen=True)
class RecipeAnalysis:
    ingredients: list[CommunityIngredient]
    nutrition_per_serving: Nutrition
    is_nutrition_approximate: bool
    diet_tags: list[str]


def analyze_recipe(index: IngredientIndex, rows: Sequence[FreeTextRow], servings: int) -> RecipeAnalysis:
    resolved_rows = [(row, resolve_name(index, row.name)) for row in rows]
    portions = [portion for row, resolution in resolved_rows for portion in _measure_row(row, resolution)]
    nutrition = compute_nutrition(portions, servings)
    has_unknown_words = any(resolution.has_unknown_words for _, resolution in resolved_rows)
    return RecipeAnalysis(
        ingredients=[_build_row(row, resolution) for row, resolution in resolved_rows],
        nutrition_per_serving=nutrition,
        is_nutrition_approximate=has_unknown_words or has_unknown_weight(portions),
        diet_tags=[] if has_unknown_words else compute_diet_tags(portions, nutrition),
    )


def _measure_row(row: FreeTextRow, resolution: Resolution) -> list[Portion]:
    if resolution.ingredient is None:
        return [Portion(ingredient, grams=None) for ingredient in resolution.matched_ingredients]
    count_unit = resolution.piece_unit or WHOLE_UNIT
    unit = count_unit if row.unit in (None, WHOLE_UNIT) else row.unit
    return [measure_portion(resolution.ingredient, row.quantity, unit)]


def _build_row(row: FreeTextRow, resolution: Resolution) -> CommunityIngredient:
    return CommunityIngredient(
        ingredient_id=resolution.ingredient.id if resolution.ingredient else None,
        name=row.name,
        quantity=row.quantity,
        unit=row.unit,
        piece_unit=resolution.piece_unit,
        note=None,
        matched_ingredient_ids=[ingredient.id for ingredient in resolution.matched_ingredients],
        has_unknown_words=resolution.has_unknown_words,
    )
