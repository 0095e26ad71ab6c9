"""Speed up reports"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "yield_summary_unpriced_idx",
        "yield_summary",
        ["company_id", "work_date"],
        postgresql_where=sa.text("unpriced_entry_count > 0"),
    )
    # Without these, the planner expects six times too many groups in a season's totals by worker,
    # and so does not add them up in parallel.
    op.execute("""
        CREATE STATISTICS yield_summary_worker_groups (ndistinct)
        ON worker_id, unit_id, currency, contractor_id FROM yield_summary
    """)


def downgrade() -> None:
    op.execute("DROP STATISTICS yield_summary_worker_groups")
    op.drop_index("yield_summary_unpriced_idx")
