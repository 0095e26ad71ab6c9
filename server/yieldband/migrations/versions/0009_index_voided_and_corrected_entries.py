"""Index voided and corrected entries"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "yield_summary",
        sa.Column("is_office_session", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.execute("""
        UPDATE yield_summary SET is_office_session = true
        WHERE session_id IN (SELECT id FROM work_session WHERE device_id IS NULL)
    """)
    op.create_index(
        "yield_summary_corrected_idx",
        "yield_summary",
        ["company_id", "work_date"],
        postgresql_where=sa.text("excluded_entry_count > 0 OR is_office_session"),
    )
    op.create_index(
        "yield_summary_voided_idx",
        "yield_summary",
        ["company_id", "work_date"],
        postgresql_where=sa.text("voided_entry_count > 0"),
    )


def downgrade() -> None:
    op.drop_index("yield_summary_voided_idx")
    op.drop_index("yield_summary_corrected_idx")
    op.drop_column("yield_summary", "is_office_session")
