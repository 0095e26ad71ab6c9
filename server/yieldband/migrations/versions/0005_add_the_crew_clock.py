"""Add the crew clock"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "shift",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_seconds", sa.Integer(), nullable=False),
        sa.Column("rest_seconds", sa.Integer(), nullable=False),
        sa.Column("meal_seconds", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("shift_pkey")),
    )
    op.create_index(
        op.f("shift_company_id_work_date_idx"), "shift", ["company_id", "work_date"], unique=False
    )
    op.create_index(
        op.f("shift_worker_id_work_date_idx"), "shift", ["worker_id", "work_date"], unique=False
    )
    op.create_table(
        "clock_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("supervisor_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('clockIn', 'restStart', 'mealStart', 'breakEnd', 'clockOut')",
            name=op.f("clock_event_kind_check"),
        ),
        sa.CheckConstraint("status IN ('active', 'voided')", name=op.f("clock_event_status_check")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("clock_event_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["supervisor_id"], ["supervisor.id"], name=op.f("clock_event_supervisor_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["worker.id"], name=op.f("clock_event_worker_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("clock_event_pkey")),
    )
    op.create_index(
        op.f("clock_event_worker_id_work_date_idx"),
        "clock_event",
        ["worker_id", "work_date"],
        unique=False,
    )
    op.create_table(
        "hours_correction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("paid_seconds", sa.Integer(), nullable=True),
        sa.Column("rest_seconds", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrator.id"],
            name=op.f("hours_correction_administrator_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("hours_correction_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["worker.id"], name=op.f("hours_correction_worker_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("hours_correction_pkey")),
    )
    op.create_index(
        op.f("hours_correction_company_id_work_date_idx"),
        "hours_correction",
        ["company_id", "work_date"],
        unique=False,
    )
    op.create_index(
        op.f("hours_correction_worker_id_work_date_idx"),
        "hours_correction",
        ["worker_id", "work_date"],
        unique=False,
    )
    op.add_column(
        "company",
        sa.Column("uses_crew_clock", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "refused_entry",
        sa.Column("record_kind", sa.String(), server_default="entry", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("refused_entry", "record_kind")
    op.drop_column("company", "uses_crew_clock")
    op.drop_index(op.f("hours_correction_worker_id_work_date_idx"), table_name="hours_correction")
    op.drop_index(op.f("hours_correction_company_id_work_date_idx"), table_name="hours_correction")
    op.drop_table("hours_correction")
    op.drop_index(op.f("clock_event_worker_id_work_date_idx"), table_name="clock_event")
    op.drop_table("clock_event")
    op.drop_index(op.f("shift_worker_id_work_date_idx"), table_name="shift")
    op.drop_index(op.f("shift_company_id_work_date_idx"), table_name="shift")
    op.drop_table("shift")
