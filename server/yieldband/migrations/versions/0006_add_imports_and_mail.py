"""Add worker imports and outgoing mail"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "administrator",
        sa.Column("receives_daily_summary", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.create_table(
        "mail_message",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("administrator_id", sa.Uuid(), sa.ForeignKey("administrator.id"), nullable=False),
        sa.Column("kind", sqlmodel.AutoString(), nullable=False),
        sa.Column("language", sqlmodel.AutoString(), nullable=False),
        sa.Column("summary_date", sa.Date()),
        sa.Column("status", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("kind IN ('invitation', 'passwordReset', 'dailySummary')", name="kind"),
        sa.CheckConstraint("status IN ('queued', 'sent', 'failed')", name="status"),
        sa.UniqueConstraint("administrator_id", "summary_date"),
    )
    op.create_table(
        "worker_import",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("company.id"), nullable=False),
        sa.Column("file_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("status", sqlmodel.AutoString(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("read_row_count", sa.Integer()),
        sa.Column("options", JSONB(), nullable=False),
        sa.Column("layout", JSONB()),
        sa.Column("failure", JSONB()),
        sa.Column("counts", JSONB(), nullable=False),
        sa.Column("planned_at", sqlmodel.UTCDateTime()),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "status IN ('processing', 'ready', 'failed', 'committed')", name="status"
        ),
        sa.Index("worker_import_company_id_created_at_idx", "company_id", "created_at"),
    )
    op.create_table(
        "worker_import_row",
        sa.Column(
            "import_id",
            sa.Uuid(),
            sa.ForeignKey("worker_import.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("row_number", sa.Integer(), primary_key=True),
        sa.Column("cells", JSONB(), nullable=False),
        sa.Column("outcome", sqlmodel.AutoString(), nullable=False),
        sa.Column("worker_id", sa.Uuid()),
        sa.Column("full_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("assignments", JSONB(), nullable=False),
        sa.Column("changes", JSONB(), nullable=False),
        sa.Column("problem", JSONB()),
        sa.CheckConstraint("outcome IN ('new', 'changed', 'unchanged', 'refused')", name="outcome"),
    )


def downgrade() -> None:
    op.drop_table("worker_import_row")
    op.drop_table("worker_import")
    op.drop_table("mail_message")
    op.drop_column("administrator", "receives_daily_summary")
