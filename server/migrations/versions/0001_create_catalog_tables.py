"""Create the catalog tables.

The app discards a catalog response that has one invalid record, so the constraints are at least
as strict as the app's schemas.
"""

from alembic import op

revision = "0001"
down_revision = None

VALIDATION_FUNCTIONS = r"""
CREATE FUNCTION is_nonblank(value text) RETURNS boolean IMMUTABLE
RETURN value ~ '\S';

CREATE FUNCTION is_text_list(value text[]) RETURNS boolean IMMUTABLE
RETURN CASE WHEN array_ndims(value) > 1 THEN false ELSE array_position(value, NULL) IS NULL END;

CREATE FUNCTION is_category(value text) RETURNS boolean IMMUTABLE
RETURN value IN ('herbicide', 'fungicide', 'insecticide', 'adjuvant', 'foliar_nutrition');

CREATE FUNCTION is_formulation(value text) RETURNS boolean IMMUTABLE
RETURN value IN (
    'CA', 'WS', 'WP', 'WG', 'DF', 'SP', 'SG', 'SC', 'CS', 'SE', 'ZC',
    'EC', 'EW', 'OIL', 'OD', 'ME', 'DC', 'SL', 'ADJ'
);

-- True for a known key with a non-empty array of the strings that the key permits.
CREATE FUNCTION is_criterion(key text, items jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN CASE WHEN jsonb_typeof(items) <> 'array' OR items = '[]' THEN false ELSE (
    SELECT bool_and(jsonb_typeof(item) = 'string' AND CASE
        WHEN key = 'formulations' THEN is_formulation(item #>> '{}')
        WHEN key = 'categories' THEN is_category(item #>> '{}')
        WHEN key IN ('productIds', 'subcategories', 'ingredients', 'moaGroups', 'tags')
            THEN is_nonblank(item #>> '{}')
        ELSE false
    END)
    FROM jsonb_array_elements(items) AS item
) END;

CREATE FUNCTION is_criteria(criteria jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN CASE WHEN jsonb_typeof(criteria) <> 'object' OR criteria = '{}' THEN false ELSE (
    SELECT bool_and(is_criterion(key, value)) FROM jsonb_each(criteria)
) END;

CREATE FUNCTION is_selector(selector jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN CASE WHEN jsonb_typeof(selector) <> 'object' THEN false ELSE
    is_criteria(selector - 'except') AND coalesce(is_criteria(selector -> 'except'), true)
END;
"""

TABLES = r"""
CREATE TABLE products (
    id text PRIMARY KEY CHECK (is_nonblank(id)),
    name text NOT NULL CHECK (is_nonblank(name)),
    manufacturer text NOT NULL,
    category text NOT NULL CHECK (is_category(category)),
    subcategory text,
    formulation text NOT NULL CHECK (is_formulation(formulation)),
    formulation_source text NOT NULL
        CHECK (formulation_source IN ('name', 'registry', 'model', 'model_inferred', 'uncertain')),
    physical_form text NOT NULL CHECK (physical_form IN ('liquid', 'dry')),
    active_ingredients text[] NOT NULL DEFAULT '{}' CHECK (is_text_list(active_ingredients)),
    ingredient_statement text NOT NULL DEFAULT '',
    moa_groups text[] NOT NULL DEFAULT '{}' CHECK (is_text_list(moa_groups)),
    tags text[] NOT NULL DEFAULT '{}' CHECK (is_text_list(tags)),
    registration_numbers text[] NOT NULL DEFAULT '{}' CHECK (is_text_list(registration_numbers)),
    is_restricted_use boolean,
    signal_word text CHECK (signal_word IN ('caution', 'warning', 'danger')),
    aliases text[] NOT NULL DEFAULT '{}' CHECK (is_text_list(aliases)),
    mix_rank integer CHECK (mix_rank BETWEEN 1 AND 8),
    default_rate_unit text NOT NULL CHECK (default_rate_unit IN (
        'fl_oz_ac', 'pt_ac', 'qt_ac', 'gal_ac', 'oz_ac', 'lb_ac',
        'fl_oz_100gal', 'pt_100gal', 'qt_100gal', 'gal_100gal', 'oz_100gal', 'lb_100gal',
        'ml_ha', 'l_ha', 'g_ha', 'kg_ha',
        'ml_100l', 'l_100l', 'g_100l', 'kg_100l',
        'pct_vv'
    )),
    -- The upper bound is JavaScript's Number.MAX_SAFE_INTEGER.
    catalog_version bigint NOT NULL CHECK (catalog_version BETWEEN 0 AND 9007199254740991)
);

CREATE TABLE precautions (
    id text PRIMARY KEY CHECK (is_nonblank(id)),
    problem_id text NOT NULL CHECK (is_nonblank(problem_id)),
    selector_a jsonb NOT NULL CHECK (is_selector(selector_a)),
    selector_b jsonb CHECK (is_selector(selector_b)),
    severity text NOT NULL CHECK (severity IN ('avoid', 'caution', 'info')),
    summary text NOT NULL CHECK (is_nonblank(summary)),
    message text NOT NULL CHECK (is_nonblank(message)),
    source text NOT NULL CHECK (is_nonblank(source)),
    source_url text CHECK (source_url ~ '^https?://\S+$'),
    published boolean NOT NULL DEFAULT false
);
"""

# Lets a reviewer preview a selector. The app applies the same rule in matchesSelector.ts.
MATCHING_FUNCTIONS = """
CREATE FUNCTION matches_criterion(product products, key text, items jsonb) RETURNS boolean IMMUTABLE
RETURN items ?| CASE key
    WHEN 'productIds' THEN ARRAY[product.id]
    WHEN 'formulations' THEN ARRAY[product.formulation]
    WHEN 'categories' THEN ARRAY[product.category]
    WHEN 'subcategories' THEN ARRAY[product.subcategory]
    WHEN 'ingredients' THEN product.active_ingredients
    WHEN 'moaGroups' THEN product.moa_groups
    WHEN 'tags' THEN product.tags
    ELSE '{}'
END;

CREATE FUNCTION find_matching_products(selector jsonb) RETURNS TABLE (id text, name text) STABLE
BEGIN ATOMIC
    SELECT product.id, product.name
    FROM products AS product
    WHERE NOT EXISTS (
        SELECT FROM jsonb_each(selector - 'except') WHERE NOT matches_criterion(product, key, value)
    ) AND NOT EXISTS (
        SELECT FROM jsonb_each(selector -> 'except') WHERE matches_criterion(product, key, value)
    )
    ORDER BY product.name;
END;
"""


def upgrade() -> None:
    op.execute(VALIDATION_FUNCTIONS)
    op.execute(TABLES)
    op.execute(MATCHING_FUNCTIONS)


def downgrade() -> None:
    op.execute("""
        DROP FUNCTION find_matching_products, matches_criterion;
        DROP TABLE precautions, products;
        DROP FUNCTION is_selector, is_criteria, is_criterion,
            is_formulation, is_category, is_text_list, is_nonblank;
    """)
