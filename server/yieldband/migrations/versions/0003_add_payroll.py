"""Add payroll"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "worked_time",
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("paid_seconds", sa.Integer(), nullable=False),
        sa.Column("rest_seconds", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "rest_seconds BETWEEN 0 AND paid_seconds", name=op.f("worked_time_rest_seconds_check")
        ),
        sa.PrimaryKeyConstraint("worker_id", "work_date", name=op.f("worked_time_pkey")),
    )
    op.create_index(
        op.f("worked_time_company_id_work_date_idx"),
        "worked_time",
        ["company_id", "work_date"],
    )
    op.create_table(
        "wage_rule",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("hourly_minimum", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("test_basis", sa.String(), nullable=False),
        sa.Column("pays_rest_breaks", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "test_basis IN ('day', 'period')", name=op.f("wage_rule_test_basis_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("wage_rule_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("wage_rule_pkey")),
    )
    op.create_index(
        "wage_rule_valid_from_key",
        "wage_rule",
        ["company_id", "valid_from"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "commission",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("percentage", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("commission_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractor.id"], name=op.f("commission_contractor_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("commission_pkey")),
    )
    op.create_index(
        "commission_valid_from_key",
        "commission",
        ["company_id", "contractor_id", "valid_from"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "pay_period",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("totals", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("input_digest", sa.String(), nullable=True),
        sa.CheckConstraint("date_from <= date_to", name=op.f("pay_period_date_to_check")),
        sa.ForeignKeyConstraint(
            ["closed_by"], ["administrator.id"], name=op.f("pay_period_closed_by_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("pay_period_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pay_period_pkey")),
    )
    op.create_index(
        op.f("pay_period_company_id_date_from_idx"),
        "pay_period",
        ["company_id", "date_from"],
    )
    op.create_table(
        "extra_pay",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("kind IN ('bonus', 'other')", name=op.f("extra_pay_kind_check")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("extra_pay_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["administrator.id"], name=op.f("extra_pay_created_by_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["worker.id"], name=op.f("extra_pay_worker_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("extra_pay_pkey")),
    )
    op.create_index(
        op.f("extra_pay_company_id_work_date_idx"),
        "extra_pay",
        ["company_id", "work_date"],
    )
    op.create_table(
        "pay_line",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("period_id", sa.Uuid(), nullable=False),
        sa.Column("source_period_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("work_date", sa.Date(), nullable=True),
        sa.Column("currency", sa.String(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column("cost_center_id", sa.Uuid(), nullable=True),
        sa.Column("extra_pay_id", sa.Uuid(), nullable=True),
        sa.Column("rate", sa.Numeric(), nullable=True),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("paid_seconds", sa.Integer(), nullable=False),
        sa.Column("rest_seconds", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('piece', 'hours', 'minimumWageAdjustment', 'restPay', "
            "'bonus', 'other', 'commission')",
            name=op.f("pay_line_kind_check"),
        ),
        sa.ForeignKeyConstraint(
            ["period_id"], ["pay_period.id"], name=op.f("pay_line_period_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pay_line_pkey")),
    )
    op.create_index(op.f("pay_line_period_id_idx"), "pay_line", ["period_id"])
    op.create_index(op.f("pay_line_source_period_id_idx"), "pay_line", ["source_period_id"])


def downgrade() -> None:
    op.drop_index(op.f("pay_line_source_period_id_idx"), table_name="pay_line")
    op.drop_index(op.f("pay_line_period_id_idx"), table_name="pay_line")
    op.drop_table("pay_line")
    op.drop_index(op.f("extra_pay_company_id_work_date_idx"), table_name="extra_pay")
    op.drop_table("extra_pay")
    op.drop_index(op.f("pay_period_company_id_date_from_idx"), table_name="pay_period")
    op.drop_table("pay_period")
    op.drop_index(
        "commission_valid_from_key", table_name="commission", postgresql_where=sa.text("active")
    )
    op.drop_table("commission")
    op.drop_index(
        "wage_rule_valid_from_key", table_name="wage_rule", postgresql_where=sa.text("active")
    )
    op.drop_table("wage_rule")
    op.drop_index(op.f("worked_time_company_id_work_date_idx"), table_name="worked_time")
    op.drop_table("worked_time")
