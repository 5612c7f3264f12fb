"""Increment the catalog version and record reviewer edits in the transaction that makes a change.

An import sets `tankside.is_importing`, and assigns the version itself.
"""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLES = """
CREATE TABLE catalog_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version bigint NOT NULL DEFAULT 0 CHECK (version BETWEEN 0 AND 9007199254740991),
    imported_file_version bigint NOT NULL DEFAULT 0
);
INSERT INTO catalog_state DEFAULT VALUES;

CREATE TABLE reviewer_edits (
    table_name text,
    record_id text,
    PRIMARY KEY (table_name, record_id)
);
"""

VERSION_TRIGGERS = """
CREATE FUNCTION is_importing() RETURNS boolean STABLE
RETURN current_setting('tankside.is_importing', true) IS NOT DISTINCT FROM 'on';

-- Increments once per transaction: once per row, a bulk update would move the version hours ahead
-- of the clock. The row lock makes concurrent transactions commit in version order.
CREATE FUNCTION increment_catalog_version() RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
    IF current_setting('tankside.is_version_incremented', true) IS DISTINCT FROM 'on' THEN
        UPDATE catalog_state
        SET version = greatest(version + 1, floor(extract(epoch FROM clock_timestamp())));
        PERFORM set_config('tankside.is_version_incremented', 'on', true);
    END IF;
    RETURN (SELECT version FROM catalog_state);
END $$;

-- old_id is null for an insert and new_id for a delete. They differ when an id is renamed.
CREATE PROCEDURE record_reviewer_edit(table_name text, old_id text, new_id text)
BEGIN ATOMIC
    INSERT INTO reviewer_edits
    SELECT table_name, unnest(array_remove(ARRAY[old_id, new_id], NULL))
    ON CONFLICT DO NOTHING;
END;

CREATE FUNCTION track_product_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW IS NOT DISTINCT FROM OLD THEN
        RETURN NEW;
    END IF;
    CALL record_reviewer_edit(TG_TABLE_NAME, OLD.id, NEW.id);
    IF TG_OP = 'DELETE' THEN
        PERFORM increment_catalog_version();
        RETURN OLD;
    END IF;
    NEW.catalog_version = increment_catalog_version();
    RETURN NEW;
END $$;

CREATE TRIGGER track_change BEFORE INSERT OR UPDATE OR DELETE ON products
FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION track_product_change();

CREATE FUNCTION track_precaution_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW IS DISTINCT FROM OLD THEN
        CALL record_reviewer_edit(TG_TABLE_NAME, OLD.id, NEW.id);
        IF OLD.published OR NEW.published THEN
            PERFORM increment_catalog_version();
        END IF;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER track_change AFTER INSERT OR UPDATE OR DELETE ON precautions
FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION track_precaution_change();
"""

GUARD_TRIGGERS = """
CREATE FUNCTION reject_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = TG_ARGV[0];
END $$;

CREATE TRIGGER reject_truncate BEFORE TRUNCATE ON products
EXECUTE FUNCTION reject_statement('TRUNCATE bypasses change tracking; use DELETE');

CREATE TRIGGER reject_truncate BEFORE TRUNCATE ON precautions
EXECUTE FUNCTION reject_statement('TRUNCATE bypasses change tracking; use DELETE');

CREATE TRIGGER reject_delete BEFORE DELETE OR TRUNCATE ON catalog_state
EXECUTE FUNCTION reject_statement('catalog_state must keep its row');

CREATE TRIGGER reject_version_decrease BEFORE UPDATE ON catalog_state
FOR EACH ROW WHEN (NEW.version < OLD.version)
EXECUTE FUNCTION reject_statement('catalog_state.version must not decrease');

CREATE FUNCTION require_product() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM products) THEN
        RAISE integrity_constraint_violation USING MESSAGE = 'products must keep at least one row';
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER require_product AFTER DELETE ON products EXECUTE FUNCTION require_product();
"""


def upgrade() -> None:
    op.execute(TABLES)
    op.execute(VERSION_TRIGGERS)
    op.execute(GUARD_TRIGGERS)


def downgrade() -> None:
    # CASCADE drops the triggers.
    op.execute("""
        DROP ROUTINE require_product, reject_statement, track_precaution_change,
            track_product_change, record_reviewer_edit, increment_catalog_version, is_importing
            CASCADE;
        DROP TABLE reviewer_edits, catalog_state;
    """)
