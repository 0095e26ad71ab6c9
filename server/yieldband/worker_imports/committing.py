"""Applies a preview with a fixed number of statements, whatever its number of rows."""

from datetime import date, timedelta

from sqlalchemy import text

from yieldband.clock import get_current_date
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.writing import MasterWrite
from yieldband.models import AuditLog, Company, WorkerImport
from yieldband.pricing.repricing import reprice_entries
from yieldband.worker_imports.previews import build_plan, load_plan, save_plan

HAS_ROSTER_CHANGED = text("""
    SELECT EXISTS (SELECT FROM worker WHERE company_id = :company_id AND updated_at > :planned_at)
        OR EXISTS (
            SELECT FROM contractor WHERE company_id = :company_id AND updated_at > :planned_at
        )
""")

INSERT_WORKERS = text("""
    INSERT INTO worker (
        id, company_id, updated_at, provisional, active,
        full_name, national_id, employee_code, contractor_id, nfc_uid, qr_code
    )
    SELECT row.worker_id, :company_id, :timestamp, false, coalesce(new.active, true),
        new.full_name, new.national_id, new.employee_code, new.contractor_id, new.nfc_uid,
        new.qr_code
    FROM worker_import_row AS row, jsonb_populate_record(NULL::worker, row.assignments) AS new
    WHERE row.import_id = :import_id AND row.outcome = 'new'
""")

# Runs before UPDATE_WORKERS, while the rows still have the tags that are being replaced.
INSERT_TAG_LINKS = text("""
    INSERT INTO tag_link (
        id, company_id, administrator_id, linked_at, kind, value, worker_id, previous_worker_id
    )
    SELECT gen_random_uuid(), :company_id, :administrator_id, :timestamp, tag.kind, link.*
    FROM worker_import_row AS row
    JOIN worker ON worker.id = row.worker_id,
    LATERAL (
        VALUES ('nfc', row.assignments ->> 'nfc_uid', worker.nfc_uid),
            ('qr', row.assignments ->> 'qr_code', worker.qr_code)
    ) AS tag(kind, new_value, old_value),
    LATERAL (
        VALUES (tag.new_value, worker.id, NULL::uuid),
            (nullif(tag.old_value, tag.new_value), NULL, worker.id)
    ) AS link(value, worker_id, previous_worker_id)
    WHERE row.import_id = :import_id AND tag.new_value IS NOT NULL AND link.value IS NOT NULL
""")

# The set-based form of `change_worker_contractor`, for a change that applies from today.
INSERT_CONTRACTOR_ASSIGNMENTS = text("""
    WITH change AS (
        SELECT worker.id, worker.contractor_id AS old_id,
            (row.assignments ->> 'contractor_id')::uuid AS new_id
        FROM worker_import_row AS row JOIN worker ON worker.id = row.worker_id
        WHERE row.import_id = :import_id
            AND row.outcome = 'changed' AND row.assignments ? 'contractor_id'
    ),
    first_assignment AS (
        INSERT INTO contractor_assignment (worker_id, valid_from, contractor_id)
        SELECT id, :first_date, old_id FROM change
        ON CONFLICT DO NOTHING
    )
    INSERT INTO contractor_assignment (worker_id, valid_from, contractor_id)
    SELECT id, :today, new_id FROM change
    ON CONFLICT (worker_id, valid_from) DO UPDATE SET contractor_id = excluded.contractor_id
""")

# The short code is printed on the card, so it goes when the card is replaced.
UPDATE_WORKERS = text("""
    UPDATE worker
    SET (full_name, national_id, employee_code, contractor_id, nfc_uid, qr_code, active) = (
            SELECT full_name, national_id, employee_code, contractor_id, nfc_uid, qr_code, active
            FROM jsonb_populate_record(worker, row.assignments)
        ),
        card_code = CASE WHEN row.assignments ? 'qr_code' THEN NULL ELSE card_code END,
        updated_at = :timestamp
    FROM worker_import_row AS row
    WHERE row.import_id = :import_id AND row.outcome = 'changed' AND worker.id = row.worker_id
""")

INSERT_AUDIT_RECORDS = text("""
    INSERT INTO audit_log (
        id, company_id, administrator_id, created_at,
        record_type, record_id, record_name, action, changes
    )
    SELECT gen_random_uuid(), :company_id, :administrator_id, :timestamp,
        'worker', worker_id, full_name,
        CASE outcome WHEN 'new' THEN 'created' ELSE 'updated' END,
        changes || jsonb_build_object(
            'importFile', jsonb_build_object('before', NULL, 'after', CAST(:file_name AS text))
        )
    FROM worker_import_row
    WHERE import_id = :import_id AND outcome IN ('new', 'changed')
""")


def apply_plan(write: MasterWrite, worker_import: WorkerImport) -> None:
    session = write.session
    today = get_current_date(session.get_one(Company, write.company_id).time_zone)
    parameters = {
        "import_id": worker_import.id,
        "file_name": worker_import.file_name,
        "company_id": write.company_id,
        "administrator_id": write.administrator.id,
        "timestamp": write.timestamp,
        "first_date": date.min,
        "today": today,
    }
    execute = session.connection().execute
    execute(INSERT_WORKERS, parameters)
    execute(INSERT_TAG_LINKS, parameters)
    contractor_change_count = execute(INSERT_CONTRACTOR_ASSIGNMENTS, parameters).rowcount
    execute(UPDATE_WORKERS, parameters)
    execute(INSERT_AUDIT_RECORDS, parameters)
    if contractor_change_count:
        reprice_entries(session, write.company_id, date_from=today)


def log_import(write: MasterWrite, worker_import: WorkerImport) -> None:
    """The later time lists this record above those of the import's workers."""
    write.session.add(
        AuditLog(
            company_id=write.company_id,
            administrator_id=write.administrator.id,
            record_type="workerImport",
            record_id=worker_import.id,
            record_name=worker_import.file_name,
            action="created",
            changes={
                f"{outcome}RowCount": {"before": None, "after": count}
                for outcome, count in worker_import.counts.items()
            },
            created_at=write.timestamp + timedelta(microseconds=1),
        )
    )


def require_current_plan(write: MasterWrite, worker_import: WorkerImport) -> None:
    """When the records now give another plan, commit that as the next preview and raise."""
    session = write.session
    parameters = {"company_id": write.company_id, "planned_at": worker_import.planned_at}
    if not session.connection().execute(HAS_ROSTER_CHANGED, parameters).scalar_one():
        return
    previewed_plan = load_plan(session, worker_import.id)
    plan = build_plan(
        session, worker_import, ((row.row_number, row.cells) for row in previewed_plan)
    )
    if plan != previewed_plan:
        save_plan(session, worker_import, plan)
        worker_import.planned_at = write.timestamp
        worker_import.revision += 1
        session.commit()
        raise ApiError(ErrorCode.STALE_PREVIEW, "Workers or contractors changed after the preview")


def commit_import(write: MasterWrite, worker_import: WorkerImport) -> None:
    """Apply exactly the stored preview. The caller has locked `worker_import`, and commits."""
    require_current_plan(write, worker_import)
    apply_plan(write, worker_import)
    log_import(write, worker_import)
    worker_import.status = "committed"
