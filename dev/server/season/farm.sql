-- Fills the database's one company. A semicolon and an empty line separate the statements.
INSERT INTO field (id, company_id, active, updated_at, name, code)
SELECT gen_random_uuid(), id, true, updated_at, 'Block ' || number, number
FROM company, generate_series(0, 39) AS number;

INSERT INTO cost_center (id, company_id, active, updated_at, name, code)
SELECT gen_random_uuid(), id, true, updated_at, 'Orchard ' || number, number
FROM company, generate_series(0, 3) AS number;

INSERT INTO contractor (id, company_id, active, updated_at, name)
SELECT gen_random_uuid(), id, true, updated_at, 'Contractor ' || number
FROM company, generate_series(1, 4) AS number;

INSERT INTO task (
    id, company_id, active, updated_at, name, unit_id, capture_mode, duplicate_window_seconds
)
SELECT gen_random_uuid(), company_id, true, updated_at, 'Picking ' || number, id, 'quantity', 30
FROM unit JOIN (VALUES (0, 'kg'), (1, 'box'), (2, 'kg'), (3, 'box')) AS plan(number, name)
    USING (name);

-- Each task has a general rate, and one for each contractor.
INSERT INTO rate (
    id, company_id, active, updated_at, task_id, contractor_id, price_per_unit, currency, valid_from
)
SELECT gen_random_uuid(), company_id, true, updated_at, task.id, employer.id,
    0.5 + random(), 'USD', '2020-01-01'
FROM task, (SELECT id FROM contractor UNION ALL SELECT NULL) AS employer;

CREATE TEMPORARY TABLE crew ON COMMIT DROP AS
SELECT number AS crew_number, gen_random_uuid() AS supervisor_id, 'phone-' || number AS device_id,
    (SELECT id FROM contractor WHERE name = 'Contractor ' || number % 5) AS contractor_id
FROM generate_series(0, CAST(:worker_count AS int) / :crew_size - 1) AS number;

INSERT INTO supervisor (
    id, company_id, active, updated_at, name, username, password_hash, can_link_tags, token_version
)
SELECT supervisor_id, company.id, true, company.updated_at, 'Supervisor ' || crew_number,
    'supervisor' || crew_number, password_hash, false, 0
FROM crew, company, administrator;

CREATE TEMPORARY TABLE member ON COMMIT DROP AS
SELECT number AS worker_number, gen_random_uuid() AS worker_id, crew.*,
    upper(left(md5('nfc' || number), 14)) AS nfc_uid
FROM generate_series(0, CAST(:worker_count AS int) - 1) AS number
JOIN crew ON crew_number = number / :crew_size;

INSERT INTO worker (
    id, company_id, active, updated_at, full_name, national_id, employee_code, contractor_id,
    nfc_uid, provisional
)
SELECT worker_id, id, true, updated_at,
    (ARRAY['José', 'María', 'Rosa', 'Mateo', 'Inés', 'João', 'Ana'])[worker_number % 7 + 1] || ' '
        || initcap(translate(left(md5(worker_number::text), 12), '0123456789', 'aeioumnrst')),
    10000000 + worker_number, 'E' || worker_number, contractor_id, nfc_uid, false
FROM member, company;

-- Every crew works every day, in another field, and changes its task every third day.
CREATE TEMPORARY TABLE crew_day ON COMMIT DROP AS
SELECT gen_random_uuid() AS session_id, day_number, crew.*, task.company_id,
    CAST(:last_date AS date) - (CAST(:day_count AS int) - 1 - day_number) AS work_date,
    field.id AS field_id, cost_center.id AS cost_center_id, task.id AS task_id, unit_id, is_weight,
    rate.id AS rate_id, price_per_unit, currency
FROM generate_series(0, CAST(:day_count AS int) - 1) AS day_number
CROSS JOIN crew
JOIN field ON field.code = ((crew_number + day_number) % 40)::text
JOIN cost_center ON cost_center.code = ((crew_number + day_number) % 4)::text
JOIN task ON task.name = 'Picking ' || (crew_number + day_number / 3) % 4
JOIN unit ON unit.id = task.unit_id
JOIN rate ON rate.task_id = task.id AND rate.contractor_id IS NOT DISTINCT FROM crew.contractor_id;

ANALYZE member, crew_day;

INSERT INTO work_session (
    id, company_id, device_id, supervisor_id, field_id, cost_center_id, task_id, contractor_filter,
    all_crews, date, status, created_at, closed_at, updated_at
)
SELECT session_id, company_id, device_id, supervisor_id, field_id, cost_center_id, task_id,
    contractor_id, false, work_date, 'closed', work_date + timetz '10:00Z',
    work_date + timetz '19:00Z', work_date + timetz '19:00Z'
FROM crew_day ORDER BY work_date;

-- Entries are dealt out evenly to the days and workers, and stored in the order that phones
-- which sync every two hours would upload them.
WITH delivery AS MATERIALIZED (
    SELECT number % :worker_count AS worker_number,
        number / :worker_count % :day_count AS day_number,
        floor(random() * 8 * 3600)::int AS second,
        round((5 + random() * 20)::numeric, 2) AS weight,
        random() < 0.008 AS is_voided
    FROM generate_series(0, CAST(:entry_count AS int) - 1) AS number
)
INSERT INTO yield_entry (
    id, company_id, device_id, session_id, worker_id, task_id, unit_id, quantity, source,
    gross_weight, tare, identification_method, tag_value, status, void_reason,
    captured_at, updated_at, received_at,
    rate_id, amount, contractor_id, payable_rate_id, payable_amount, currency
)
SELECT gen_random_uuid(), company_id, member.device_id, session_id, worker_id, task_id, unit_id,
    quantity, CASE WHEN is_weight THEN 'scale' ELSE 'manual' END,
    CASE WHEN is_weight THEN weight + 0.5 END, CASE WHEN is_weight THEN 0.5 END, 'nfc', nfc_uid,
    CASE WHEN is_voided THEN 'voided' ELSE 'active' END, CASE WHEN is_voided THEN 'Wrong worker' END,
    captured_at, captured_at, captured_at,
    rate_id, amount, member.contractor_id, rate_id, amount, currency
FROM delivery JOIN member USING (worker_number) JOIN crew_day USING (day_number, crew_number),
    LATERAL (SELECT CASE WHEN is_weight THEN weight ELSE ceil(weight / 5) END AS quantity) AS q,
    LATERAL (
        SELECT round(quantity * price_per_unit, 2) AS amount,
            work_date + timetz '10:00Z' + second * interval '1 second' AS captured_at
    ) AS derived
ORDER BY day_number, second / 7200, crew_number, second;

INSERT INTO yield_summary (
    session_id, worker_id, company_id, work_date, field_id, cost_center_id, task_id, unit_id,
    contractor_id, rate_id, price_per_unit, currency,
    entry_count, unpriced_entry_count, voided_entry_count, quantity, amount
)
SELECT session_id, worker_id, company_id, work_date, field_id, cost_center_id, task_id, unit_id,
    contractor_id, rate_id, price_per_unit, currency,
    entry_count, 0, voided_entry_count, quantity, amount
FROM crew_day JOIN (
    SELECT session_id, worker_id,
        count(*) FILTER (WHERE status = 'active') AS entry_count,
        count(*) FILTER (WHERE status = 'voided') AS voided_entry_count,
        coalesce(sum(quantity) FILTER (WHERE status = 'active'), 0) AS quantity,
        coalesce(sum(payable_amount) FILTER (WHERE status = 'active'), 0) AS amount
    FROM yield_entry GROUP BY session_id, worker_id
) AS total USING (session_id)
ORDER BY work_date, crew_number;
