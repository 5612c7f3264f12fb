"""The catalog's JSON shape. Field order is the key order of the bundled catalog file."""

from collections import Counter
from typing import Annotated, Literal, TypeVar

from pydantic import ConfigDict, Field, field_validator
from pydantic.json_schema import SkipJsonSchema

from tankside.schemas import CamelCaseModel

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_CATALOG_VERSION = 2**53 - 1

Category = Literal["herbicide", "fungicide", "insecticide", "adjuvant", "foliar_nutrition"]
Formulation = Literal[
    "CA", "WS", "WP", "WG", "DF", "SP", "SG", "SC", "CS", "SE", "ZC",
    "EC", "EW", "OIL", "OD", "ME", "DC", "SL", "ADJ",
]  # fmt: skip
FormulationSource = Literal["name", "registry", "model", "model_inferred", "uncertain"]
PhysicalForm = Literal["liquid", "dry"]
RateUnit = Literal[
    "fl_oz_ac", "pt_ac", "qt_ac", "gal_ac", "oz_ac", "lb_ac",
    "fl_oz_100gal", "pt_100gal", "qt_100gal", "gal_100gal", "oz_100gal", "lb_100gal",
    "ml_ha", "l_ha", "g_ha", "kg_ha",
    "ml_100l", "l_100l", "g_100l", "kg_100l",
    "pct_vv",
]  # fmt: skip
Severity = Literal["avoid", "caution", "info"]
SignalWord = Literal["caution", "warning", "danger"]

NonEmptyString = Annotated[str, Field(min_length=1)]

ValueT = TypeVar("ValueT")
# A key that is omitted from the JSON when its value is None.
Omittable = Annotated[ValueT | SkipJsonSchema[None], Field(exclude_if=lambda value: value is None)]
NonEmptyList = Annotated[list[ValueT], Field(min_length=1)]


class Criteria(CamelCaseModel):
    model_config = ConfigDict(extra="forbid")

    product_ids: Omittable[NonEmptyList[NonEmptyString]] = None
    formulations: Omittable[NonEmptyList[Formulation]] = None
    categories: Omittable[NonEmptyList[Category]] = None
    subcategories: Omittable[NonEmptyList[NonEmptyString]] = None
    ingredients: Omittable[NonEmptyList[NonEmptyString]] = None
    moa_groups: Omittable[NonEmptyList[NonEmptyString]] = None
    tags: Omittable[NonEmptyList[NonEmptyString]] = None


class Selector(Criteria):
    """Matches a product that has a value from every list, and none from a list under `except`."""

    except_: Omittable[Criteria] = Field(default=None, alias="except")


class CatalogRecord(CamelCaseModel):
    model_config = ConfigDict(extra="forbid", from_attributes=True)

    id: NonEmptyString


class Product(CatalogRecord):
    name: NonEmptyString
    manufacturer: str
    category: Category
    subcategory: str | None
    formulation: Formulation
    formulation_source: FormulationSource
    physical_form: PhysicalForm
    active_ingredients: list[str]
    ingredient_statement: str
    moa_groups: list[str]
    tags: list[str]
    registration_numbers: list[str]
    is_restricted_use: bool | None
    signal_word: SignalWord | None
    aliases: list[str]
    mix_rank: Annotated[int, Field(ge=1, le=8)] | None
    default_rate_unit: RateUnit
    catalog_version: int = Field(ge=0, le=MAX_CATALOG_VERSION)


class Precaution(CatalogRecord):
    problem_id: NonEmptyString
    selector_a: Selector
    selector_b: Selector | None
    severity: Severity
    summary: NonEmptyString
    message: NonEmptyString
    source: NonEmptyString
    source_url: str | None
    published: bool


class Catalog(CamelCaseModel):
    catalog_version: int = Field(
        gt=0, le=MAX_CATALOG_VERSION, description="Unix time in seconds of the last change."
    )
    products: NonEmptyList[Product]
    precautions: list[Precaution]

    @field_validator("products", "precautions")
    @classmethod
    def reject_duplicate_ids(cls, records: list[CatalogRecord]) -> list[CatalogRecord]:
        id_counts = Counter(record.id for record in records)
        duplicate_ids = [record_id for record_id, count in id_counts.items() if count > 1]
        if duplicate_ids:
            raise ValueError(f"duplicate ids: {', '.join(duplicate_ids)}")
        return records
