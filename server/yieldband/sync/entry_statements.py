"""The one statement that stores a batch of entries, their history and their totals."""

from sqlalchemy import text

from yieldband.pricing.prices import IS_COUNTED, PRICE_COLUMNS

# `now()` is from before the wait for the company lock, so it can precede a closing that the
# upload follows. The review list would then not see the upload as late.
RECEIVED_AT = "statement_timestamp()"

# The entries of one worker in one session share these, so the statement receives them once.
WORK_COLUMNS = ("session_id", "worker_id", "task_id", "unit_id")
ENTRY_COLUMN_TYPES = {
    "id": "uuid",
    "quantity": "numeric",
    "source": "text",
    "gross_weight": "numeric",
    "tare": "numeric",
    "scale_device_id": "text",
    "rate_id": "uuid",
    "amount": "numeric",
    "captured_at": "timestamptz",
    "status": "text",
    "void_reason": "text",
    "updated_at": "timestamptz",
    "group_id": "uuid",
    "original_quantity": "numeric",
    "identification_method": "text",
    "tag_value": "text",
}
# Each entry is a JSON array in this order. Objects take longer to parse.
ENTRY_COLUMNS = ", ".join(
    f"CAST(entry ->> {index} AS {column_type}) AS {name}"
    for index, (name, column_type) in enumerate(ENTRY_COLUMN_TYPES.items())
)
WRITTEN_COLUMNS = [
    *ENTRY_COLUMN_TYPES,
    *WORK_COLUMNS,
    *("contractor_id", "payable_rate_id", "payable_amount", "currency", "received_at"),
]
ASSIGNMENTS = ", ".join(f"{name} = excluded.{name}" for name in WRITTEN_COLUMNS if name != "id")
VERSION_COLUMNS = """
    session_id, worker_id, task_id, quantity, status, void_reason,
    rate_id, amount, received_at, updated_at
"""
SUMMED_COLUMNS = f"""
    session_id, worker_id, unit_id, quantity, payable_amount, is_excluded,
    {IS_COUNTED} AS is_counted
"""
IS_EMPTY = "entry_count + voided_entry_count + excluded_entry_count = 0"

# Completes an INSERT INTO yield_summary AS summary.
ADD_TO_SUMMARY = """
    ON CONFLICT (session_id, worker_id) DO UPDATE SET
        entry_count = summary.entry_count + excluded.entry_count,
        unpriced_entry_count = summary.unpriced_entry_count + excluded.unpriced_entry_count,
        voided_entry_count = summary.voided_entry_count + excluded.voided_entry_count,
        excluded_entry_count = summary.excluded_entry_count + excluded.excluded_entry_count,
        quantity = summary.quantity + excluded.quantity,
        amount = summary.amount + excluded.amount
"""
SUMMARY_COLUMNS = """
    session_id, worker_id, company_id, work_date, field_id, cost_center_id, task_id, unit_id,
    is_office_session, contractor_id, rate_id, price_per_unit, currency,
    entry_count, unpriced_entry_count, voided_entry_count, excluded_entry_count, quantity, amount
"""

# `:works` has an object per worker and session, with its price and its entries.
# Every part reads the snapshot from before the statement, so `previous` holds the old versions.
# The lock on the device's row keeps them from changing meanwhile. LIMIT keeps each lookup on the
# primary key, even with a plan that was cached while the table was small.
UPSERT_ENTRIES = text(f"""
    WITH work AS (
        SELECT * FROM jsonb_to_recordset(CAST(:works AS jsonb))
            AS work({PRICE_COLUMNS}, task_id uuid, unit_id uuid, entries jsonb)
    ),
    uploaded AS (
        SELECT {ENTRY_COLUMNS}, {", ".join(WORK_COLUMNS)},
            contractor_id, rate_id AS payable_rate_id, price_per_unit, currency
        FROM work, jsonb_array_elements(entries) AS entry
    ),
    previous AS (
        SELECT entry.* FROM uploaded, LATERAL (
            SELECT * FROM yield_entry WHERE id = uploaded.id LIMIT 1
        ) AS entry
        WHERE entry.company_id = :company_id AND entry.device_id = :device_id
    ),
    written AS (
        INSERT INTO yield_entry AS entry ({", ".join(WRITTEN_COLUMNS)}, company_id, device_id)
        SELECT {", ".join([*ENTRY_COLUMN_TYPES, *WORK_COLUMNS])},
            contractor_id, payable_rate_id, round(quantity * price_per_unit, 2), currency,
            {RECEIVED_AT}, :company_id, :device_id
        FROM uploaded
        ON CONFLICT (id) DO UPDATE SET {ASSIGNMENTS}
        WHERE entry.company_id = excluded.company_id
            AND entry.device_id = excluded.device_id
            AND entry.updated_at < excluded.updated_at
        RETURNING id, session_id, worker_id, unit_id, status, is_excluded, quantity, payable_amount
    ),
    replaced AS (
        SELECT * FROM previous WHERE id IN (SELECT id FROM written)
    ),
    history AS (
        INSERT INTO yield_entry_version (entry_id, {VERSION_COLUMNS})
        SELECT id, {VERSION_COLUMNS} FROM replaced
    ),
    difference AS (
        SELECT session_id, worker_id, unit_id,
            sum(sign * is_counted::int) AS entry_count,
            sum(sign * (is_counted AND payable_amount IS NULL)::int) AS unpriced_entry_count,
            sum(sign * (NOT is_counted AND NOT is_excluded)::int) AS voided_entry_count,
            sum(sign * is_excluded::int) AS excluded_entry_count,
            sum(sign * is_counted::int * quantity) AS quantity,
            sum(sign * is_counted::int * coalesce(payable_amount, 0)) AS amount
        FROM (
            SELECT 1 AS sign, {SUMMED_COLUMNS} FROM written
            UNION ALL
            SELECT -1, {SUMMED_COLUMNS} FROM replaced
        ) AS change
        GROUP BY session_id, worker_id, unit_id
    ),
    total AS (
        INSERT INTO yield_summary AS summary ({SUMMARY_COLUMNS})
        SELECT session_id, worker_id, company_id, date, field_id, cost_center_id,
            work_session.task_id, difference.unit_id, device_id IS NULL,
            contractor_id, rate_id, price_per_unit, currency,
            entry_count, unpriced_entry_count, voided_entry_count, excluded_entry_count,
            quantity, amount
        FROM difference
        LEFT JOIN work USING (session_id, worker_id),
        LATERAL (SELECT * FROM work_session WHERE id = session_id LIMIT 1) AS work_session
        ORDER BY session_id, worker_id
        {ADD_TO_SUMMARY}
        RETURNING session_id, {IS_EMPTY} AS is_empty
    ),
    accepted AS (
        SELECT id FROM written UNION ALL SELECT id FROM previous
    ),
    no_longer_refused AS (
        DELETE FROM refused_entry
        WHERE company_id = :company_id AND id IN (SELECT id FROM accepted)
    )
    SELECT
        ARRAY(SELECT id FROM uploaded EXCEPT SELECT id FROM accepted) AS foreign_entry_ids,
        ARRAY(SELECT session_id FROM total WHERE is_empty) AS emptied_session_ids
""")

DELETE_EMPTY_SUMMARY_ROWS = text(f"""
    DELETE FROM yield_summary
    WHERE session_id = ANY(:session_ids) AND {IS_EMPTY}
""")
