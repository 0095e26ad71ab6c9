"""Review late and merged hours"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "clock_event_company_id_received_at_idx", "clock_event", ["company_id", "received_at"]
    )
    op.add_column(
        "hours_correction",
        sa.Column("is_merged_sum", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("hours_correction", "is_merged_sum")
    op.drop_index("clock_event_company_id_received_at_idx")
