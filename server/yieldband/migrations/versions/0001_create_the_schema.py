"""Create the schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "company",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.AutoString(), nullable=False),
        sa.Column("language", sqlmodel.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("master_updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("language IN ('en', 'es', 'pt')", name=op.f("company_language_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("company_pkey")),
        sa.UniqueConstraint("code", name=op.f("company_code_key")),
    )
    op.create_table(
        "sign_in_attempt",
        sa.Column("account_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("client_address", sqlmodel.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint(
            "account_hash", "client_address", name=op.f("sign_in_attempt_pkey")
        ),
    )
    op.create_index(
        op.f("sign_in_attempt_expires_at_idx"), "sign_in_attempt", ["expires_at"], unique=False
    )
    op.create_table(
        "yield_summary",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("cost_center_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("rate_id", sa.Uuid(), nullable=True),
        sa.Column("price_per_unit", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("currency", sqlmodel.AutoString(), nullable=True),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("unpriced_entry_count", sa.Integer(), nullable=False),
        sa.Column("voided_entry_count", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("amount", sa.Numeric(precision=24, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("session_id", "worker_id", name=op.f("yield_summary_pkey")),
    )
    op.create_index(
        op.f("yield_summary_company_id_work_date_idx"),
        "yield_summary",
        ["company_id", "work_date"],
        unique=False,
    )
    op.create_index(
        op.f("yield_summary_worker_id_idx"), "yield_summary", ["worker_id"], unique=False
    )
    op.create_table(
        "administrator",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("administrator_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("administrator_pkey")),
        sa.UniqueConstraint("email", name=op.f("administrator_email_key")),
    )
    op.create_table(
        "contractor",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("tax_id", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("contractor_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("contractor_pkey")),
    )
    op.create_index(
        op.f("contractor_company_id_updated_at_idx"),
        "contractor",
        ["company_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "cost_center",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("code", sqlmodel.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("cost_center_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("cost_center_pkey")),
        sa.UniqueConstraint("company_id", "code", name="cost_center_code_key"),
    )
    op.create_index(
        op.f("cost_center_company_id_updated_at_idx"),
        "cost_center",
        ["company_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "field",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("code", sqlmodel.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("field_company_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("field_pkey")),
        sa.UniqueConstraint("company_id", "code", name="field_code_key"),
    )
    op.create_index(
        op.f("field_company_id_updated_at_idx"), "field", ["company_id", "updated_at"], unique=False
    )
    op.create_table(
        "reference_mapping",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sqlmodel.AutoString(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("reference_mapping_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "kind", "source_id", name=op.f("reference_mapping_pkey")
        ),
    )
    op.create_table(
        "supervisor",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("username", sqlmodel.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("can_link_tags", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("supervisor_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("supervisor_pkey")),
        sa.UniqueConstraint("company_id", "username", name="supervisor_username_key"),
    )
    op.create_index(
        op.f("supervisor_company_id_updated_at_idx"),
        "supervisor",
        ["company_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "unit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("is_weight", sa.Boolean(), nullable=False),
        sa.Column("mass_unit", sqlmodel.AutoString(), nullable=True),
        sa.Column("decimals", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "mass_unit IN ('kg', 'g', 'lb', 'oz')", name=op.f("unit_mass_unit_check")
        ),
        sa.CheckConstraint("decimals BETWEEN 0 AND 3", name=op.f("unit_decimals_check")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("unit_company_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("unit_pkey")),
    )
    op.create_index(
        op.f("unit_company_id_updated_at_idx"), "unit", ["company_id", "updated_at"], unique=False
    )
    op.create_table(
        "administrator_session",
        sa.Column("token_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrator.id"],
            name=op.f("administrator_session_administrator_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("administrator_session_pkey")),
    )
    op.create_index(
        op.f("administrator_session_administrator_id_idx"),
        "administrator_session",
        ["administrator_id"],
        unique=False,
    )
    op.create_table(
        "audit_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=True),
        sa.Column("supervisor_id", sa.Uuid(), nullable=True),
        sa.Column("record_type", sqlmodel.AutoString(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("record_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("action", sqlmodel.AutoString(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("action IN ('created', 'updated')", name=op.f("audit_log_action_check")),
        sa.ForeignKeyConstraint(
            ["administrator_id"], ["administrator.id"], name=op.f("audit_log_administrator_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("audit_log_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["supervisor_id"], ["supervisor.id"], name=op.f("audit_log_supervisor_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("audit_log_pkey")),
    )
    op.create_index(
        op.f("audit_log_company_id_created_at_idx"),
        "audit_log",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("audit_log_record_id_idx"), "audit_log", ["record_id"], unique=False)
    op.create_table(
        "device",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.AutoString(), nullable=False),
        sa.Column("last_supervisor_id", sa.Uuid(), nullable=False),
        sa.Column("supervisor_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("last_contact_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("app_version", sqlmodel.AutoString(), nullable=True),
        sa.Column("pending_count", sa.Integer(), nullable=True),
        sa.Column("device_time", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("reported_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("signed_out_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("checkpoint", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("device_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["last_supervisor_id"], ["supervisor.id"], name=op.f("device_last_supervisor_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("device_pkey")),
    )
    op.create_table(
        "refused_entry",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("code", sqlmodel.AutoString(), nullable=False),
        sa.Column("message", sqlmodel.AutoString(), nullable=False),
        sa.Column("entry_payload", sqlmodel.AutoString(), nullable=False),
        sa.Column("session_payload", sqlmodel.AutoString(), nullable=True),
        sa.Column("refused_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("refused_entry_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["supervisor.id"], name=op.f("refused_entry_uploaded_by_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("refused_entry_pkey")),
    )
    op.create_table(
        "task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("capture_mode", sqlmodel.AutoString(), nullable=False),
        sa.Column("fixed_quantity", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("container_tare", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("minimum_quantity", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("maximum_quantity", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("duplicate_window_seconds", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "capture_mode IN ('quantity', 'fixed', 'weigh')", name=op.f("task_capture_mode_check")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("task_company_id_fkey")),
        sa.ForeignKeyConstraint(["unit_id"], ["unit.id"], name=op.f("task_unit_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("task_pkey")),
    )
    op.create_index(
        op.f("task_company_id_updated_at_idx"), "task", ["company_id", "updated_at"], unique=False
    )
    op.create_table(
        "worker",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("full_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("national_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("employee_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("nfc_uid", sqlmodel.AutoString(), nullable=True),
        sa.Column("qr_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("card_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("provisional", sa.Boolean(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=True),
        sa.Column("added_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["added_by"], ["supervisor.id"], name=op.f("worker_added_by_fkey")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("worker_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractor.id"], name=op.f("worker_contractor_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["worker.id"], name=op.f("worker_merged_into_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("worker_pkey")),
        sa.UniqueConstraint("company_id", "card_code", name="worker_card_code_key"),
        sa.UniqueConstraint("company_id", "employee_code", name="worker_employee_code_key"),
        sa.UniqueConstraint("company_id", "nfc_uid", name="worker_nfc_uid_key"),
        sa.UniqueConstraint("company_id", "qr_code", name="worker_qr_code_key"),
    )
    op.create_index(
        op.f("worker_company_id_updated_at_idx"),
        "worker",
        ["company_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        "worker_national_id_key",
        "worker",
        ["company_id", sa.text("upper(translate(national_id, '.-/ ', ''))")],
        unique=True,
        postgresql_where=sa.text("NOT provisional AND merged_into_id IS NULL"),
    )
    op.create_table(
        "contractor_assignment",
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["contractor_id"],
            ["contractor.id"],
            name=op.f("contractor_assignment_contractor_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["worker.id"], name=op.f("contractor_assignment_worker_id_fkey")
        ),
        sa.PrimaryKeyConstraint("worker_id", "valid_from", name=op.f("contractor_assignment_pkey")),
    )
    op.create_table(
        "rate",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column("price_per_unit", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("currency", sqlmodel.AutoString(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=True),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("rate_valid_to_check")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("rate_company_id_fkey")),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractor.id"], name=op.f("rate_contractor_id_fkey")
        ),
        sa.ForeignKeyConstraint(["field_id"], ["field.id"], name=op.f("rate_field_id_fkey")),
        sa.ForeignKeyConstraint(["task_id"], ["task.id"], name=op.f("rate_task_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_pkey")),
    )
    op.create_index(
        op.f("rate_company_id_updated_at_idx"), "rate", ["company_id", "updated_at"], unique=False
    )
    op.create_index(op.f("rate_task_id_idx"), "rate", ["task_id"], unique=False)
    op.create_table(
        "tag_link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sqlmodel.AutoString(), nullable=False),
        sa.Column("value", sqlmodel.AutoString(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("previous_worker_id", sa.Uuid(), nullable=True),
        sa.Column("linked_by", sa.Uuid(), nullable=True),
        sa.Column("administrator_id", sa.Uuid(), nullable=True),
        sa.Column("linked_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("kind IN ('nfc', 'qr')", name=op.f("tag_link_kind_check")),
        sa.ForeignKeyConstraint(
            ["administrator_id"], ["administrator.id"], name=op.f("tag_link_administrator_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("tag_link_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["linked_by"], ["supervisor.id"], name=op.f("tag_link_linked_by_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["previous_worker_id"], ["worker.id"], name=op.f("tag_link_previous_worker_id_fkey")
        ),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"], name=op.f("tag_link_worker_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("tag_link_pkey")),
    )
    op.create_index(
        op.f("tag_link_previous_worker_id_idx"), "tag_link", ["previous_worker_id"], unique=False
    )
    op.create_index(op.f("tag_link_worker_id_idx"), "tag_link", ["worker_id"], unique=False)
    op.create_table(
        "work_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("supervisor_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("cost_center_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("contractor_filter", sa.Uuid(), nullable=True),
        sa.Column("all_crews", sa.Boolean(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("closed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("status IN ('open', 'closed')", name=op.f("work_session_status_check")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("work_session_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["contractor_filter"],
            ["contractor.id"],
            name=op.f("work_session_contractor_filter_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["cost_center_id"], ["cost_center.id"], name=op.f("work_session_cost_center_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["field_id"], ["field.id"], name=op.f("work_session_field_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["supervisor_id"], ["supervisor.id"], name=op.f("work_session_supervisor_id_fkey")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["task.id"], name=op.f("work_session_task_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("work_session_pkey")),
    )
    op.create_index(
        op.f("work_session_company_id_date_idx"),
        "work_session",
        ["company_id", "date"],
        unique=False,
    )
    op.create_table(
        "yield_entry",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column("status", sqlmodel.AutoString(), nullable=False),
        sa.Column("void_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("rate_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("received_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("source", sqlmodel.AutoString(), nullable=False),
        sa.Column("gross_weight", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("tare", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("scale_device_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("original_quantity", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("identification_method", sqlmodel.AutoString(), nullable=True),
        sa.Column("tag_value", sqlmodel.AutoString(), nullable=True),
        sa.Column("captured_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("payable_rate_id", sa.Uuid(), nullable=True),
        sa.Column("payable_amount", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("currency", sqlmodel.AutoString(), nullable=True),
        sa.CheckConstraint("source IN ('manual', 'scale')", name=op.f("yield_entry_source_check")),
        sa.CheckConstraint("status IN ('active', 'voided')", name=op.f("yield_entry_status_check")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["work_session.id"], name=op.f("yield_entry_session_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["worker.id"], name=op.f("yield_entry_worker_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("yield_entry_pkey")),
    )
    op.create_index(
        op.f("yield_entry_group_id_idx"),
        "yield_entry",
        ["group_id"],
        unique=False,
        postgresql_where=sa.text("group_id IS NOT NULL"),
    )
    op.create_index(
        op.f("yield_entry_session_id_worker_id_idx"),
        "yield_entry",
        ["session_id", "worker_id"],
        unique=False,
    )
    op.create_table(
        "yield_entry_version",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column("status", sqlmodel.AutoString(), nullable=False),
        sa.Column("void_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("rate_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("received_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["yield_entry.id"], name=op.f("yield_entry_version_entry_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["work_session.id"], name=op.f("yield_entry_version_session_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["worker.id"], name=op.f("yield_entry_version_worker_id_fkey")
        ),
        sa.PrimaryKeyConstraint("entry_id", "updated_at", name=op.f("yield_entry_version_pkey")),
    )


def downgrade() -> None:
    op.drop_table("yield_entry_version")
    op.drop_index(op.f("yield_entry_session_id_worker_id_idx"), table_name="yield_entry")
    op.drop_index(
        op.f("yield_entry_group_id_idx"),
        table_name="yield_entry",
        postgresql_where=sa.text("group_id IS NOT NULL"),
    )
    op.drop_table("yield_entry")
    op.drop_index(op.f("work_session_company_id_date_idx"), table_name="work_session")
    op.drop_table("work_session")
    op.drop_index(op.f("tag_link_worker_id_idx"), table_name="tag_link")
    op.drop_index(op.f("tag_link_previous_worker_id_idx"), table_name="tag_link")
    op.drop_table("tag_link")
    op.drop_index(op.f("rate_task_id_idx"), table_name="rate")
    op.drop_index(op.f("rate_company_id_updated_at_idx"), table_name="rate")
    op.drop_table("rate")
    op.drop_table("contractor_assignment")
    op.drop_index(
        "worker_national_id_key",
        table_name="worker",
        postgresql_where=sa.text("NOT provisional AND merged_into_id IS NULL"),
    )
    op.drop_index(op.f("worker_company_id_updated_at_idx"), table_name="worker")
    op.drop_table("worker")
    op.drop_index(op.f("task_company_id_updated_at_idx"), table_name="task")
    op.drop_table("task")
    op.drop_table("refused_entry")
    op.drop_table("device")
    op.drop_index(op.f("audit_log_record_id_idx"), table_name="audit_log")
    op.drop_index(op.f("audit_log_company_id_created_at_idx"), table_name="audit_log")
    op.drop_table("audit_log")
    op.drop_index(
        op.f("administrator_session_administrator_id_idx"), table_name="administrator_session"
    )
    op.drop_table("administrator_session")
    op.drop_index(op.f("unit_company_id_updated_at_idx"), table_name="unit")
    op.drop_table("unit")
    op.drop_index(op.f("supervisor_company_id_updated_at_idx"), table_name="supervisor")
    op.drop_table("supervisor")
    op.drop_table("reference_mapping")
    op.drop_index(op.f("field_company_id_updated_at_idx"), table_name="field")
    op.drop_table("field")
    op.drop_index(op.f("cost_center_company_id_updated_at_idx"), table_name="cost_center")
    op.drop_table("cost_center")
    op.drop_index(op.f("contractor_company_id_updated_at_idx"), table_name="contractor")
    op.drop_table("contractor")
    op.drop_table("administrator")
    op.drop_index(op.f("yield_summary_worker_id_idx"), table_name="yield_summary")
    op.drop_index(op.f("yield_summary_company_id_work_date_idx"), table_name="yield_summary")
    op.drop_table("yield_summary")
    op.drop_index(op.f("sign_in_attempt_expires_at_idx"), table_name="sign_in_attempt")
    op.drop_table("sign_in_attempt")
    op.drop_table("company")
