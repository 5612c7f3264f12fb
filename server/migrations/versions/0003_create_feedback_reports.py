"""Create the feedback table and the reviewer's view of open reports."""

from alembic import op

revision = "0003"
down_revision = "0002"

TABLE = """
CREATE TABLE feedback_reports (
    id uuid PRIMARY KEY,
    product_ids text[] NOT NULL,
    product_names text[],
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'accepted', 'declined')),
    review_note text
);
"""

# Ordered by received_at, because created_at comes from the phone's clock.
VIEW = """
CREATE VIEW open_feedback_reports AS
SELECT
    report.id,
    report.received_at,
    ARRAY(
        SELECT coalesce(
            products.name,
            coalesce(nullif(reported.name, ''), reported.id) || ' (not in catalog)'
        )
        FROM unnest(report.product_ids, report.product_names)
            WITH ORDINALITY AS reported (id, name, position)
        LEFT JOIN products ON products.id = reported.id
        ORDER BY reported.position
    ) AS product_names,
    report.text,
    report.product_ids
FROM feedback_reports AS report
WHERE report.status = 'open'
ORDER BY report.received_at;
"""


def upgrade() -> None:
    op.execute(TABLE)
    op.execute(VIEW)


def downgrade() -> None:
    op.execute("DROP VIEW open_feedback_reports; DROP TABLE feedback_reports")
