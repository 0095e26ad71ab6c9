"""Add corrections"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "device_clock_offset",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("reported_on", sa.Date(), nullable=False),
        sa.Column("offset_seconds", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("device_clock_offset_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "device_id", "reported_on", name=op.f("device_clock_offset_pkey")
        ),
    )
    op.create_table(
        "correction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('addition', 'exclusion', 'replacement', 'restoration')",
            name=op.f("correction_kind_check"),
        ),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrator.id"],
            name=op.f("correction_administrator_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("correction_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("correction_pkey")),
    )
    op.create_table(
        "payroll_exception_acceptance",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrator.id"],
            name=op.f("payroll_exception_acceptance_administrator_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("payroll_exception_acceptance_company_id_fkey"),
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "key", name=op.f("payroll_exception_acceptance_pkey")
        ),
    )
    op.create_table(
        "correction_item",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("correction_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(), nullable=False),
        sa.Column("entry_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("original_entry_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "action IN ('added', 'excluded', 'restored')", name=op.f("correction_item_action_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("correction_item_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["correction_id"], ["correction.id"], name=op.f("correction_item_correction_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["yield_entry.id"], name=op.f("correction_item_entry_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["original_entry_id"],
            ["yield_entry.id"],
            name=op.f("correction_item_original_entry_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("entry_id", "correction_id", name=op.f("correction_item_pkey")),
    )
    op.create_index(
        op.f("correction_item_company_id_idx"), "correction_item", ["company_id"], unique=False
    )
    op.create_index(
        op.f("correction_item_original_entry_id_idx"),
        "correction_item",
        ["original_entry_id"],
        unique=False,
    )
    op.alter_column("work_session", "device_id", existing_type=sa.VARCHAR(), nullable=True)
    op.alter_column("work_session", "supervisor_id", existing_type=sa.UUID(), nullable=True)
    op.add_column(
        "yield_entry",
        sa.Column("is_excluded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("yield_entry", sa.Column("correction_id", sa.Uuid(), nullable=True))
    op.alter_column("yield_entry", "device_id", existing_type=sa.VARCHAR(), nullable=True)
    op.add_column(
        "yield_summary",
        sa.Column("excluded_entry_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.create_index(
        "yield_entry_session_id_idx",
        "yield_entry",
        ["session_id"],
        postgresql_where=sa.text("original_quantity IS NOT NULL"),
    )
    op.create_index("tag_link_company_id_value_idx", "tag_link", ["company_id", "value"])


def downgrade() -> None:
    op.drop_index("tag_link_company_id_value_idx")
    op.drop_index("yield_entry_session_id_idx")
    op.drop_column("yield_summary", "excluded_entry_count")
    op.alter_column("yield_entry", "device_id", existing_type=sa.VARCHAR(), nullable=False)
    op.drop_column("yield_entry", "correction_id")
    op.drop_column("yield_entry", "is_excluded")
    op.alter_column("work_session", "supervisor_id", existing_type=sa.UUID(), nullable=False)
    op.alter_column("work_session", "device_id", existing_type=sa.VARCHAR(), nullable=False)
    op.drop_index(op.f("correction_item_original_entry_id_idx"), table_name="correction_item")
    op.drop_index(op.f("correction_item_company_id_idx"), table_name="correction_item")
    op.drop_table("correction_item")
    op.drop_table("payroll_exception_acceptance")
    op.drop_table("correction")
    op.drop_table("device_clock_offset")
