"""The shape of the YAML files under catalog/."""

from datetime import date
from pathlib import Path
from typing import Self

from pydantic import BaseModel, ConfigDict, Field, NonNegativeFloat, PositiveFloat, PositiveInt, model_validator
from pydantic.alias_generators import to_camel

from braise.catalog.schemas import ApplianceType, TagGroup, TipArea, UnitKind

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"


class SourceModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        strict=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
        str_min_length=1,
    )


class VersionSource(SourceModel):
    catalog_version: PositiveInt


class SourceRecord(SourceModel):
    id: str = Field(pattern=SLUG_PATTERN)
    # Set by the reader, for error messages.
    file_path: Path = Field(exclude=True)


class NutritionSource(SourceModel):
    kcal: NonNegativeFloat
    protein_g: NonNegativeFloat
    fat_g: NonNegativeFloat
    carbs_g: NonNegativeFloat
    fiber_g: NonNegativeFloat
    sodium_mg: NonNegativeFloat


class IngredientSource(SourceRecord):
    name: str
    plural_name: str
    is_plural_by_measure: bool = False
    aliases: list[str] = Field(default_factory=list)
    parent_id: str | None = None
    component_ids: list[str] = Field(default_factory=list)
    allergens: list[str] = Field(default_factory=list)
    is_staple: bool = False
    is_meat_or_fish: bool = False
    ndb_number: str = Field(pattern=r"^\d{5}$")
    is_approximate: bool = False
    nutrition_per_100g: NutritionSource = Field(alias="nutritionPer100g")
    grams_per_unit: dict[str, PositiveFloat] = Field(default_factory=dict)
    tips: list[str] = Field(min_length=1)

    @property
    def dependency_ids(self) -> list[str]:
        """The parent and components, which this ingredient inherits from."""
        return [self.parent_id, *self.component_ids] if self.parent_id else self.component_ids


class RecipeIngredientSource(SourceModel):
    ingredient_id: str
    quantity: PositiveFloat | None = None
    unit: str | None = None
    note: str | None = None
    eaten_fraction: float = Field(default=1, ge=0, le=1, exclude=True)

    @model_validator(mode="after")
    def validate_amount(self) -> Self:
        if (self.quantity is None) != (self.unit is None):
            raise ValueError(f'"{self.ingredient_id}" must have both quantity and unit, or neither')
        return self


class RecipeSource(SourceRecord):
    name: str
    aliases: list[str] = Field(default_factory=list)
    description: str
    cuisine: str
    servings: int = Field(ge=1, le=20)
    time_min: PositiveInt
    cookware: list[str] = Field(min_length=1)
    appliance_ids: list[str]
    taste_tags: list[str] = Field(min_length=1)
    course_tags: list[str] = Field(min_length=1)
    method_tags: list[str]
    meal_times: list[str] = Field(min_length=1)
    ingredients: list[RecipeIngredientSource] = Field(min_length=1)
    steps: list[str] = Field(min_length=1)


class ApplianceSource(SourceRecord):
    type: ApplianceType
    name: str
    description: str


class TipSource(SourceRecord):
    area: TipArea
    title: str
    body: str


class ArticleSource(SourceRecord):
    title: str
    summary: str
    published_at: date
    image_id: str
    body: str


class TagSource(SourceRecord):
    group: TagGroup
    name: str
    aliases: list[str] = Field(default_factory=list)
    image_id: str | None = Field(default=None, exclude=True)


class UnitSource(SourceRecord):
    kind: UnitKind
    name: str
    plural_name: str
    spoken_name: str
    spoken_plural_name: str
    aliases: list[str] = Field(default_factory=list)


class AisleSource(SourceRecord):
    name: str
