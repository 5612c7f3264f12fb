from collections.abc import Sequence

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from tankside.catalog.models import CatalogStateRow, PrecautionRow, ProductRow
from tankside.catalog.schemas import Catalog, CatalogRecord, Precaution, Product

# The "C" collation sorts by code point, whatever the database's locale.
PRODUCT_QUERY = select(ProductRow).order_by(ProductRow.id.collate("C"))
PRECAUTION_QUERY = (
    select(PrecautionRow).where(PrecautionRow.published).order_by(PrecautionRow.id.collate("C"))
)


class EmptyCatalogError(Exception):
    def __init__(self) -> None:
        super().__init__("The catalog has no products; run import-catalog")


def read_catalog_version(engine: Engine) -> int:
    with engine.connect() as connection:
        version = connection.execute(select(CatalogStateRow.version)).scalar_one()
    if version == 0:
        raise EmptyCatalogError
    return version


def read_catalog(engine: Engine) -> Catalog:
    """Read the version, the products and the published precautions from one database snapshot."""
    with Session(engine.execution_options(isolation_level="REPEATABLE READ")) as session:
        version = session.scalars(select(CatalogStateRow.version)).one()
        products = [Product.model_validate(row) for row in session.scalars(PRODUCT_QUERY)]
        precautions = [Precaution.model_validate(row) for row in session.scalars(PRECAUTION_QUERY)]
    if not products:
        raise EmptyCatalogError
    return Catalog(catalog_version=version, products=products, precautions=precautions)


def serialize_catalog(catalog: Catalog) -> bytes:
    """Return UTF-8 JSON with one record a line, so that exports diff by record."""
    lines = [
        f'{{"catalogVersion":{catalog.catalog_version},"products":[',
        *_serialize_records(catalog.products),
        '],"precautions":[',
        *_serialize_records(catalog.precautions),
        "]}\n",
    ]
    return "\n".join(lines).encode()


def _serialize_records(records: Sequence[CatalogRecord]) -> list[str]:
    lines = [record.model_dump_json() for record in records]
    return [f"{line}," for line in lines[:-1]] + lines[-1:]
