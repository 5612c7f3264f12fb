"""Merges a catalog file into the database. Records listed in `reviewer_edits` are never changed."""

import time
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy import Engine, delete, insert, select, text, update
from sqlalchemy.orm import Session

from tankside.catalog.models import (
    CatalogRecordRow,
    CatalogStateRow,
    PrecautionRow,
    ProductRow,
    ReviewerEditRow,
)
from tankside.catalog.schemas import Catalog, CatalogRecord, Precaution, Product


class OutdatedCatalogError(Exception):
    """The file is older than one that was already imported."""


@dataclass(frozen=True)
class MergeResult:
    written_count: int
    deleted_count: int
    # Records in which the database differs from the file because of a reviewer edit.
    conflicting_ids: list[str]


@dataclass(frozen=True)
class ImportResult(MergeResult):
    catalog_version: int


def import_catalog(engine: Engine, catalog: Catalog) -> ImportResult:
    """Merge `catalog` in one transaction. Repeating an import changes nothing."""
    file_version = catalog.catalog_version
    with Session(engine) as session, session.begin():
        # Blocks reviewers and other imports until the commit, but not readers.
        session.execute(text("LOCK TABLE products, precautions IN EXCLUSIVE MODE"))
        # Disables the triggers that record a reviewer edit and increment the version.
        session.execute(text("SET LOCAL tankside.is_importing = 'on'"))

        state = session.scalars(select(CatalogStateRow)).one()
        if file_version < state.imported_file_version:
            raise OutdatedCatalogError(
                f"catalogVersion {file_version} is older than "
                f"the last imported version, {state.imported_file_version}"
            )

        products = _merge_table(session, ProductRow, Product, catalog.products)
        precautions = _merge_table(session, PrecautionRow, Precaution, catalog.precautions)
        written_count = products.written_count + precautions.written_count
        deleted_count = products.deleted_count + precautions.deleted_count
        conflicting_ids = products.conflicting_ids + precautions.conflicting_ids

        state.imported_file_version = file_version
        state.version = _calculate_version(
            database_version=state.version,
            file_version=file_version,
            has_changes=written_count + deleted_count > 0,
            has_conflicts=bool(conflicting_ids),
        )
        return ImportResult(written_count, deleted_count, conflicting_ids, state.version)


def _calculate_version(
    *, database_version: int, file_version: int, has_changes: bool, has_conflicts: bool
) -> int:
    """Return a version above that of every copy, bundled or downloaded, whose content differs."""
    if file_version > database_version and not has_conflicts:
        return file_version
    if has_changes or (has_conflicts and file_version >= database_version):
        return max(database_version + 1, file_version + 1, int(time.time()))
    return database_version


def _merge_table(
    session: Session,
    row_type: type[CatalogRecordRow],
    record_type: type[CatalogRecord],
    records: Sequence[CatalogRecord],
) -> MergeResult:
    file_records = {record.id: record for record in records}
    stored_records = {
        row.id: record_type.model_validate(row) for row in session.scalars(select(row_type))
    }
    edited_ids = set(
        session.scalars(
            select(ReviewerEditRow.record_id).filter_by(table_name=row_type.__tablename__)
        )
    )
    differing_ids = {
        record_id
        for record_id in file_records.keys() | stored_records.keys()
        if file_records.get(record_id) != stored_records.get(record_id)
    }
    changed_ids = differing_ids - edited_ids
    inserted_ids = changed_ids - stored_records.keys()
    deleted_ids = changed_ids - file_records.keys()
    updated_ids = changed_ids - inserted_ids - deleted_ids

    if inserted_ids:
        # render_nulls keeps rows with different null columns in one batch.
        statement = insert(row_type).execution_options(render_nulls=True)
        session.execute(statement, _get_column_values(records, inserted_ids))
    if updated_ids:
        session.execute(update(row_type), _get_column_values(records, updated_ids))
    if deleted_ids:
        session.execute(delete(row_type).where(row_type.id.in_(deleted_ids)))

    return MergeResult(
        written_count=len(inserted_ids) + len(updated_ids),
        deleted_count=len(deleted_ids),
        conflicting_ids=sorted(differing_ids & edited_ids),
    )


def _get_column_values(
    records: Sequence[CatalogRecord], record_ids: set[str]
) -> list[dict[str, Any]]:
    """Return values by snake_case column name. Keys inside a selector stay camelCase."""
    return [to_jsonable_python(dict(record)) for record in records if record.id in record_ids]
