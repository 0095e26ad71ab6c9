"""One query per kind of exception, over the work dates from :date_from to :date_to.

Each selects some of `FACT_COLUMNS`. The selected values identify the exception, so an acceptance
lapses when one of them changes. None reads a period's entries without narrowing them first.

Most also cover earlier dates, because a change to a closed period is paid in this one.
`READ_LAST_CLOSING` gives the parameters that say which records arrived late.
"""

from yieldband.hours.queries import CORRECTIONS_IN_FORCE, IS_IN_RANGE, IS_INCOMPLETE
from yieldband.payroll_exceptions.schemas import ExceptionKind

FACT_COLUMNS = """
    date date, worker_id uuid, task_id uuid, device_id text, entry_id uuid, entry_count int,
    is_voided boolean, occurred_at timestamptz, quantity numeric, other_quantity numeric,
    other_worker_id uuid, seconds bigint, lacks_clock_in boolean
"""
IS_COUNTED = "entry.status = 'active' AND NOT entry.is_excluded"

# Always one row. Without an earlier closed period, its first two columns are null.
# `scanned_date_from` goes back to the first closed period that was written to since the closing.
READ_LAST_CLOSING = """
    SELECT max(date_to) AS closed_date_to,
        (array_agg(closed_at ORDER BY date_to DESC))[1] AS closed_at,
        least(
            min(date_from) FILTER (WHERE id IN (SELECT period_id FROM pay_input_change)), :date_from
        ) AS scanned_date_from
    FROM pay_period
    WHERE company_id = :company_id AND date_to < :date_from AND closed_at IS NOT NULL
"""
IS_SCANNED = "work_date BETWEEN :scanned_date_from AND :date_to"
IS_SCANNED_SUMMARY = f"summary.company_id = :company_id AND {IS_SCANNED}"
IS_LATE = "(work_date <= :closed_date_to AND received_at > :closed_at)"
IS_IN_PERIOD_OR_LATE = f"(work_date >= :date_from OR {IS_LATE})"

# A replacement counts on the side that its original came from.
HAND_ENTERED_DUPLICATE = f"""
    WITH tally AS (
        SELECT entry.worker_id, date, entry.task_id,
            count(*) AS entry_count, sum(entry.quantity) AS quantity
        FROM correction_item AS item
        JOIN yield_entry AS entry ON entry.id = item.entry_id
        JOIN yield_entry AS original ON original.id = coalesce(original_entry_id, item.entry_id)
        JOIN work_session ON work_session.id = entry.session_id
        WHERE item.company_id = :company_id AND action = 'added' AND date <= :date_to
            AND original.device_id IS NULL AND {IS_COUNTED}
        GROUP BY entry.worker_id, date, entry.task_id
    )
    SELECT tally.worker_id, date, tally.task_id, tally.quantity AS other_quantity,
        sum(summary.entry_count) - tally.entry_count AS entry_count,
        sum(summary.quantity) - tally.quantity AS quantity
    FROM tally
    JOIN yield_summary AS summary
        ON (summary.worker_id, work_date, summary.task_id) = (tally.worker_id, date, tally.task_id)
    WHERE summary.company_id = :company_id
    GROUP BY tally.worker_id, date, tally.task_id, tally.entry_count, tally.quantity
    HAVING sum(summary.entry_count) > tally.entry_count
"""

# A void agrees with the exclusion, unless a replacement is being paid.
CHANGED_AFTER_CORRECTION = f"""
    SELECT changed.id AS entry_id, worker_id, date, changed.task_id, quantity,
        changed.status = 'voided' AS is_voided, changed.updated_at AS occurred_at
    FROM correction_item AS item
    JOIN yield_entry AS changed
        ON (changed.id, changed.correction_id) = (item.entry_id, item.correction_id)
    JOIN work_session ON work_session.id = session_id
    WHERE item.company_id = :company_id AND action = 'excluded' AND date <= :date_to
        AND changed.updated_at > item.entry_updated_at
        AND (changed.status = 'active' OR EXISTS (
            SELECT FROM correction_item JOIN yield_entry AS entry ON entry.id = entry_id
            WHERE original_entry_id = changed.id AND {IS_COUNTED}
        ))
"""

# A phone cannot record once its token has expired, so one that was silent for longer is omitted.
UNSYNCED_DEVICE = """
    SELECT id AS device_id, last_contact_at AS occurred_at, pending_count AS entry_count,
        CAST(:date_to AS date) AS date
    FROM device
    WHERE company_id = :company_id AND :period_end <= now()
        AND last_contact_at >= CAST(:period_start AS timestamptz) - :token_lifetime
        AND (last_contact_at < :period_end OR pending_count > 0)
"""

# Unpriced work stays unpaid, so every closed period keeps its rows here. They have the facts of
# that period's own review, and so its acceptances.
NO_RATE = """
    SELECT task_id, min(work_date) AS date, sum(unpriced_entry_count) AS entry_count,
        sum(quantity) AS quantity
    FROM yield_summary AS summary
    LEFT JOIN pay_period AS closed
        ON closed.company_id = :company_id AND closed_at IS NOT NULL
        AND work_date BETWEEN date_from AND date_to AND work_date < :date_from
    WHERE summary.company_id = :company_id AND unpriced_entry_count > 0
        AND (work_date BETWEEN :date_from AND :date_to OR closed.id IS NOT NULL)
    GROUP BY task_id, closed.id
"""

# The shifts of closed dates with an event that arrived after the last closing. The clock-out of a
# night shift has the next date.
LATE_SHIFTS = """
    SELECT shift.*
    FROM (
        SELECT worker_id, work_date, occurred_at FROM clock_event
        WHERE company_id = :company_id AND received_at > :closed_at
            AND work_date <= CAST(:closed_date_to AS date) + 1
    ) AS event, LATERAL (
        SELECT * FROM shift
        WHERE worker_id = event.worker_id AND work_date <= :closed_date_to
            AND work_date BETWEEN event.work_date - 1 AND event.work_date
            AND (work_date = event.work_date OR ended_at = event.occurred_at)
    ) AS shift
"""

UNCORRECTED_SHIFTS = f"""
    SELECT * FROM (SELECT * FROM shift WHERE {IS_IN_RANGE} UNION {LATE_SHIFTS}) AS shift
    WHERE (worker_id, work_date) NOT IN (
        SELECT worker_id, work_date FROM ({CORRECTIONS_IN_FORCE}) AS corrected
    )
"""

MISSING_CLOCK_OUT = f"""
    SELECT worker_id, work_date AS date, coalesce(started_at, ended_at) AS occurred_at,
        started_at IS NULL AS lacks_clock_in
    FROM ({UNCORRECTED_SHIFTS}) AS shift
    WHERE {IS_INCOMPLETE}
"""

# A break that nobody ended lasts until the clock-out.
LONG_BREAK = f"""
    SELECT worker_id, work_date AS date, greatest(meal_seconds, rest_seconds) AS seconds
    FROM ({UNCORRECTED_SHIFTS}) AS shift
    WHERE greatest(meal_seconds, rest_seconds) > :long_break_seconds
"""

LONG_SHIFT = f"""
    SELECT worker_id, work_date AS date, started_at AS occurred_at, paid_seconds AS seconds
    FROM ({UNCORRECTED_SHIFTS}) AS shift
    WHERE paid_seconds > :long_shift_seconds
"""

MERGED_HOURS = f"""
    SELECT worker_id, work_date AS date, paid_seconds AS seconds
    FROM ({CORRECTIONS_IN_FORCE}) AS corrected
    WHERE is_merged_sum AND work_date <= :date_to
"""

# Hours are expected under an hourly minimum, and on a date on which other workers have them.
YIELD_WITHOUT_HOURS = f"""
    WITH guaranteed_date AS (
        SELECT work_date FROM (
            SELECT DISTINCT work_date FROM yield_summary AS summary WHERE {IS_SCANNED_SUMMARY}
        ) AS day
        WHERE 0 < (
            SELECT hourly_minimum FROM wage_rule
            WHERE company_id = :company_id AND active AND valid_from <= work_date
            ORDER BY valid_from DESC LIMIT 1
        )
    )
    SELECT worker_id, work_date AS date, sum(entry_count) AS entry_count
    FROM yield_summary AS summary
    WHERE {IS_SCANNED_SUMMARY} AND entry_count > 0
        AND (
            work_date IN (TABLE guaranteed_date)
            OR work_date IN (
                SELECT work_date FROM worked_time WHERE company_id = :company_id AND {IS_SCANNED}
            )
        )
        AND NOT EXISTS (
            SELECT FROM worked_time
            WHERE (worker_id, work_date) = (summary.worker_id, summary.work_date)
                AND paid_seconds > 0
        )
        AND (worker_id, work_date) NOT IN (SELECT worker_id, date FROM ({MISSING_CLOCK_OUT}) AS day)
    GROUP BY worker_id, work_date
    HAVING bool_or(work_date >= :date_from OR EXISTS (
        SELECT FROM yield_entry AS entry
        WHERE session_id = summary.session_id AND worker_id = summary.worker_id
            AND {IS_COUNTED} AND {IS_LATE}
    ))
"""

TWO_DEVICES = f"""
    WITH worker_day AS (
        SELECT worker_id, work_date, array_agg(session_id) AS session_ids
        FROM yield_summary AS summary JOIN work_session ON work_session.id = session_id
        WHERE {IS_SCANNED_SUMMARY} AND entry_count > 0 AND device_id IS NOT NULL
        GROUP BY worker_id, work_date
        HAVING min(device_id) <> max(device_id)
    )
    SELECT worker_id, work_date AS date, task_id, entry.id AS entry_id, quantity,
        captured_at AS occurred_at, round(extract(epoch FROM gap)) AS seconds
    FROM worker_day, LATERAL (
        SELECT id, task_id, quantity, captured_at,
            device_id <> lag(device_id) OVER capture_order AS is_other_device,
            captured_at - lag(captured_at) OVER capture_order AS gap,
            greatest(received_at, lag(received_at) OVER capture_order) AS received_at
        FROM yield_entry AS entry
        WHERE session_id = ANY(session_ids) AND worker_id = worker_day.worker_id AND {IS_COUNTED}
        WINDOW capture_order AS (ORDER BY captured_at, id)
    ) AS entry
    WHERE is_other_device AND gap <= :two_devices_window AND {IS_IN_PERIOD_OR_LATE}
"""

# Only a tag's previous holder can be credited by a phone that has not heard of the move.
MOVED_TAG = f"""
    WITH lost_tag AS (
        SELECT coalesce(merged_into_id, worker.id) AS worker_id, kind, value,
            min(taken.linked_at) AS taken_at
        FROM tag_link AS lost
        JOIN tag_link AS taken USING (company_id, kind, value)
        JOIN worker ON worker.id = lost.previous_worker_id
        WHERE lost.company_id = :company_id
            AND taken.worker_id <> worker.id AND taken.linked_at >= lost.linked_at
        GROUP BY 1, kind, value
    )
    SELECT entry.id AS entry_id, entry.worker_id, work_date AS date, entry.task_id, entry.quantity,
        captured_at AS occurred_at, holder.id AS other_worker_id
    FROM lost_tag
    JOIN yield_summary AS summary USING (worker_id)
    JOIN yield_entry AS entry USING (session_id, worker_id),
    LATERAL (
        SELECT coalesce(merged_into_id, worker.id) AS id
        FROM tag_link LEFT JOIN worker ON worker.id = tag_link.worker_id
        WHERE tag_link.company_id = :company_id AND kind = lost_tag.kind AND value = lost_tag.value
            AND linked_at <= captured_at
        ORDER BY linked_at DESC, worker.id NULLS LAST
        LIMIT 1
    ) AS holder
    WHERE {IS_SCANNED_SUMMARY} AND {IS_IN_PERIOD_OR_LATE} AND {IS_COUNTED}
        AND entry.tag_value = lost_tag.value AND captured_at >= taken_at
        AND holder.id <> entry.worker_id
"""

EDITED_WEIGHT = f"""
    SELECT entry.id AS entry_id, worker_id, date, entry.task_id, quantity,
        original_quantity AS other_quantity
    FROM (SELECT *, date AS work_date FROM work_session) AS work_session
    JOIN yield_entry AS entry ON entry.session_id = work_session.id
    JOIN unit ON unit.id = unit_id
    WHERE work_session.company_id = :company_id AND {IS_SCANNED} AND {IS_IN_PERIOD_OR_LATE}
        AND is_weight AND original_quantity <> quantity AND {IS_COUNTED}
"""

# A phone that worked offline reports its clock only after the period.
WRONG_CLOCK = """
    SELECT DISTINCT ON (device_id) device_id, reported_on AS date, offset_seconds AS seconds
    FROM device_clock_offset
    WHERE company_id = :company_id
        AND reported_on BETWEEN :date_from AND CAST(:date_to AS date) + :token_lifetime
        AND (reported_on <= :date_to OR device_id IN (
            SELECT device_id FROM work_session
            WHERE company_id = :company_id AND date BETWEEN :date_from AND :date_to
        ))
    ORDER BY device_id, reported_on
"""

QUERY_BY_KIND: dict[ExceptionKind, str] = {
    "handEnteredDuplicate": HAND_ENTERED_DUPLICATE,
    "changedAfterCorrection": CHANGED_AFTER_CORRECTION,
    "unsyncedDevice": UNSYNCED_DEVICE,
    "noRate": NO_RATE,
    "missingClockOut": MISSING_CLOCK_OUT,
    "longBreak": LONG_BREAK,
    "longShift": LONG_SHIFT,
    "mergedHours": MERGED_HOURS,
    "yieldWithoutHours": YIELD_WITHOUT_HOURS,
    "twoDevices": TWO_DEVICES,
    "movedTag": MOVED_TAG,
    "editedWeight": EDITED_WEIGHT,
    "wrongClock": WRONG_CLOCK,
}
