from typing import Any

from sqlalchemy import ARRAY, BigInteger, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tankside.database import Base


class CatalogRecordRow(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(Text, primary_key=True)


class ProductRow(CatalogRecordRow):
    __tablename__ = "products"

    name: Mapped[str] = mapped_column(Text)
    manufacturer: Mapped[str] = mapped_column(Text)
    category: Mapped[str] = mapped_column(Text)
    subcategory: Mapped[str | None] = mapped_column(Text)
    formulation: Mapped[str] = mapped_column(Text)
    formulation_source: Mapped[str] = mapped_column(Text)
    physical_form: Mapped[str] = mapped_column(Text)
    active_ingredients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    ingredient_statement: Mapped[str] = mapped_column(Text)
    moa_groups: Mapped[list[str]] = mapped_column(ARRAY(Text))
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    registration_numbers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_restricted_use: Mapped[bool | None]
    signal_word: Mapped[str | None] = mapped_column(Text)
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    mix_rank: Mapped[int | None]
    default_rate_unit: Mapped[str] = mapped_column(Text)
    catalog_version: Mapped[int] = mapped_column(BigInteger)


class PrecautionRow(CatalogRecordRow):
    __tablename__ = "precautions"

    problem_id: Mapped[str] = mapped_column(Text)
    selector_a: Mapped[dict[str, Any]] = mapped_column(JSONB)
    selector_b: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    severity: Mapped[str] = mapped_column(Text)
    summary: Mapped[str] = mapped_column(Text)
    message: Mapped[str] = mapped_column(Text)
    source: Mapped[str] = mapped_column(Text)
    source_url: Mapped[str | None] = mapped_column(Text)
    published: Mapped[bool]


class CatalogStateRow(Base):
    """The table's only row. Both versions are 0 before the first import."""

    __tablename__ = "catalog_state"

    is_singleton: Mapped[bool] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    imported_file_version: Mapped[int] = mapped_column(BigInteger)


class ReviewerEditRow(Base):
    """Marks a record that was inserted, updated or deleted outside an import. Set by a trigger."""

    __tablename__ = "reviewer_edits"

    table_name: Mapped[str] = mapped_column(Text, primary_key=True)
    record_id: Mapped[str] = mapped_column(Text, primary_key=True)
