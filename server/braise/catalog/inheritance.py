"""Builds ingredients, applying what each inherits from its parent and components."""

from graphlib import CycleError, TopologicalSorter

from braise.catalog.errors import CatalogError
from braise.catalog.schemas import Ingredient
from braise.catalog.source_schemas import IngredientSource
from braise.catalog.validation import format_record_error


def build_ingredients(sources: list[IngredientSource]) -> dict[str, Ingredient]:
    """Return the ingredients by id, in id order."""
    ingredients_by_id: dict[str, Ingredient] = {}
    for source in _sort_topologically(sources):
        ingredients_by_id[source.id] = _build_ingredient(source, ingredients_by_id)
    return dict(sorted(ingredients_by_id.items()))


def _sort_topologically(sources: list[IngredientSource]) -> list[IngredientSource]:
    sources_by_id = {source.id: source for source in sources}
    sorter = TopologicalSorter({source.id: source.dependency_ids for source in sources})
    try:
        return [sources_by_id[ingredient_id] for ingredient_id in sorter.static_order()]
    except CycleError as error:
        cycle_ids = error.args[1]
        message = f"parentId or componentIds cycle: {' -> '.join(reversed(cycle_ids))}"
        raise CatalogError(format_record_error(sources_by_id[cycle_ids[0]], message)) from error


def _build_ingredient(source: IngredientSource, ingredients_by_id: dict[str, Ingredient]) -> Ingredient:
    dependencies = [ingredients_by_id[ingredient_id] for ingredient_id in source.dependency_ids]
    has_staple_parent = source.parent_id is not None and ingredients_by_id[source.parent_id].is_staple
    return Ingredient(
        **source.model_dump(exclude={"allergens", "is_meat_or_fish", "is_staple"}),
        aisle=source.file_path.stem,
        allergens=sorted(set(source.allergens).union(*(dependency.allergens for dependency in dependencies))),
        is_meat_or_fish=source.is_meat_or_fish or any(dependency.is_meat_or_fish for dependency in dependencies),
        is_staple=source.is_staple or has_staple_parent,
    )
