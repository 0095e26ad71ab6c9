-- Adds the crew clock and pay terms to a generated farm, in the form of farm.sql.
-- About a fifth of the worker-days earn less than this minimum.
INSERT INTO wage_rule (
    id, company_id, active, updated_at, valid_from, hourly_minimum, currency, test_basis,
    pays_rest_breaks
)
SELECT gen_random_uuid(), id, true, updated_at, '2020-01-01', 5, 'USD', 'day', true FROM company;

INSERT INTO commission (id, company_id, active, updated_at, contractor_id, valid_from, percentage)
SELECT gen_random_uuid(), company_id, true, updated_at, id, '2020-01-01', 8 FROM contractor;

-- Every shift lasts 8 hours, with a rest of 15 minutes and a meal of 30. One in 500 has no
-- clock-out, and so no paid time.
CREATE TEMPORARY TABLE worker_day ON COMMIT DROP AS
SELECT summary.company_id, worker_id, work_date, device_id, supervisor_id,
    work_date + timetz '10:00Z' AS started_at, random() >= 0.002 AS is_complete
FROM yield_summary AS summary JOIN work_session ON work_session.id = session_id
ORDER BY work_date, device_id;

-- Only the last four weeks get their events, which take the longest to store.
INSERT INTO clock_event (
    id, company_id, device_id, supervisor_id, worker_id, kind, occurred_at, work_date, status,
    updated_at, received_at
)
SELECT gen_random_uuid(), company_id, device_id, supervisor_id, worker_id, kind,
    started_at + elapsed, work_date, 'active', started_at + elapsed, started_at + elapsed
FROM worker_day, LATERAL (
    VALUES ('clockIn', interval '0:00'), ('restStart', '2:00'), ('breakEnd', '2:15'),
        ('mealStart', '4:00'), ('breakEnd', '4:30'), ('clockOut', '8:00')
) AS event(kind, elapsed)
WHERE (is_complete OR kind = 'clockIn') AND work_date > CAST(:last_date AS date) - 28
ORDER BY work_date;

INSERT INTO shift (
    id, company_id, worker_id, work_date, started_at, ended_at,
    paid_seconds, rest_seconds, meal_seconds
)
SELECT gen_random_uuid(), company_id, worker_id, work_date, started_at,
    CASE WHEN is_complete THEN started_at + interval '8:00' END,
    27000 * is_complete::int, 900 * is_complete::int, 1800 * is_complete::int
FROM worker_day;

INSERT INTO worked_time (worker_id, work_date, company_id, paid_seconds, rest_seconds)
SELECT worker_id, work_date, company_id, paid_seconds, rest_seconds FROM shift
WHERE paid_seconds > 0;
