"""Index corrected entries"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index(
        "yield_summary_excluded_idx",
        "yield_summary",
        ["company_id", "work_date"],
        postgresql_where=sa.text("excluded_entry_count > 0"),
    )
    op.create_index(
        "work_session_office_idx",
        "work_session",
        ["company_id"],
        postgresql_where=sa.text("device_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("work_session_office_idx")
    op.drop_index("yield_summary_excluded_idx")
