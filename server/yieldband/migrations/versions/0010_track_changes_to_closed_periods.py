"""Track changes to the inputs of closed pay periods"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

# No statement changes the `work_date` of a row in these tables.
DATED_TABLES = ("yield_summary", "worked_time", "extra_pay")
ROW_VERSION_BY_EVENT = {"insert": "NEW", "update": "NEW", "delete": "OLD"}
TERMS_TABLES = ("wage_rule", "commission")

CREATE_FUNCTIONS = """
    CREATE FUNCTION record_pay_input_change(company uuid, dates daterange) RETURNS void
    LANGUAGE plpgsql AS $$ BEGIN
        INSERT INTO pay_input_change (period_id)
        SELECT id FROM pay_period
        WHERE company_id = company AND closed_at IS NOT NULL
            AND daterange(date_from, date_to, '[]') && dates
            AND NOT EXISTS (SELECT FROM pay_input_change WHERE period_id = pay_period.id);
    END $$;

    CREATE FUNCTION record_dated_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        PERFORM record_pay_input_change(company_id, daterange(work_date, work_date, '[]'))
        FROM (SELECT DISTINCT company_id, work_date FROM changed_row) AS day;
        RETURN NULL;
    END $$;

    CREATE FUNCTION record_terms_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        PERFORM record_pay_input_change(
            NEW.company_id, daterange(least(OLD.valid_from, NEW.valid_from), NULL)
        );
        RETURN NULL;
    END $$;

    CREATE FUNCTION record_assignment_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        PERFORM record_pay_input_change(company_id, daterange(NEW.valid_from, NULL))
        FROM worker WHERE id = NEW.worker_id;
        RETURN NULL;
    END $$;

    CREATE FUNCTION record_merge_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        PERFORM record_pay_input_change(company_id, daterange(work_date, work_date, '[]'))
        FROM extra_pay WHERE company_id = NEW.company_id AND worker_id = NEW.id;
        RETURN NULL;
    END $$
"""


def create_triggers() -> None:
    for table in DATED_TABLES:
        for event, row_version in ROW_VERSION_BY_EVENT.items():
            op.execute(f"""
                CREATE TRIGGER record_{event} AFTER {event} ON {table}
                REFERENCING {row_version} TABLE AS changed_row
                EXECUTE FUNCTION record_dated_change()
            """)
    for table in TERMS_TABLES:
        op.execute(f"""
            CREATE TRIGGER record_change AFTER INSERT OR UPDATE ON {table}
            FOR EACH ROW EXECUTE FUNCTION record_terms_change()
        """)
    # A worker's first assignment only repeats their contractor, and an assignment is deleted only
    # for one that starts no later.
    op.execute("""
        CREATE TRIGGER record_change AFTER INSERT OR UPDATE ON contractor_assignment
        FOR EACH ROW WHEN (NEW.valid_from > '0001-01-01')
        EXECUTE FUNCTION record_assignment_change()
    """)
    # A merge moves the worker's rows in the other dated tables.
    op.execute("""
        CREATE TRIGGER record_merge AFTER UPDATE OF merged_into_id ON worker
        FOR EACH ROW EXECUTE FUNCTION record_merge_change()
    """)


def upgrade() -> None:
    op.create_table(
        "pay_input_change",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column(
            "period_id",
            sa.Uuid(),
            sa.ForeignKey("pay_period.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
    )
    # Any period that is already closed may have changed.
    op.execute("""
        INSERT INTO pay_input_change (period_id)
        SELECT id FROM pay_period WHERE closed_at IS NOT NULL
    """)
    op.execute(CREATE_FUNCTIONS)
    create_triggers()


def downgrade() -> None:
    op.execute("""
        DROP FUNCTION record_dated_change, record_terms_change, record_assignment_change,
            record_merge_change, record_pay_input_change CASCADE
    """)
    op.drop_table("pay_input_change")
