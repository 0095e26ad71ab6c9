"""Reads what the server stored, independently of the code under test."""

from sqlalchemy import text

from yieldband.database import get_engine

TOTALS_FROM_ENTRIES = """
    SELECT session_id, worker_id, entry.company_id, date, field_id, cost_center_id,
        entry.task_id, unit_id, contractor_id, payable_rate_id, currency,
        count(*) FILTER (WHERE is_counted),
        count(*) FILTER (WHERE is_counted AND payable_amount IS NULL),
        count(*) FILTER (WHERE entry.status = 'voided' AND NOT is_excluded),
        count(*) FILTER (WHERE is_excluded),
        coalesce(sum(quantity) FILTER (WHERE is_counted), 0),
        coalesce(sum(payable_amount) FILTER (WHERE is_counted), 0),
        bool_and(work_session.device_id IS NULL)
    FROM yield_entry AS entry JOIN work_session ON work_session.id = session_id,
        LATERAL (SELECT entry.status = 'active' AND NOT is_excluded AS is_counted) AS state
    GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11
    ORDER BY 1, 2
"""
TOTALS_FROM_SUMMARY = """
    SELECT session_id, worker_id, company_id, work_date, field_id, cost_center_id,
        task_id, unit_id, contractor_id, rate_id, currency,
        entry_count, unpriced_entry_count, voided_entry_count, excluded_entry_count,
        quantity, amount, is_office_session
    FROM yield_summary
    ORDER BY 1, 2
"""


def run_query(statement):
    with get_engine().connect() as connection:
        return connection.execute(text(statement)).all()


def read_rows(model):
    return run_query(f'SELECT * FROM "{model.__tablename__}"')


def read_only_row(model):
    (row,) = read_rows(model)
    return row


def assert_summary_equals_entries():
    assert run_query(TOTALS_FROM_SUMMARY) == run_query(TOTALS_FROM_ENTRIES)
