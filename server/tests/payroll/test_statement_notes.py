import pytest

from tests.correcting import post_correction
from tests.payroll.office import FIRST_WEEK, MONDAY, SECOND_WEEK


@pytest.fixture
def periods(office):
    office.create_rate("7")
    office.record_yield("1")
    office.record_yield("1", SECOND_WEEK[0])
    return office.create_period(FIRST_WEEK), office.create_period(SECOND_WEEK)


def correct_hours(office, hours, reason):
    day = {"workerId": office.factory.worker.id, "workDate": MONDAY, "paidSeconds": hours * 3600}
    office.post(
        "hours/corrections", days=[day | {"restSeconds": 0}], reason=reason
    ).raise_for_status()


def list_reasons(office, period):
    return [note["reason"] for note in office.read_statements(period)[0]["notes"]]


def test_correction_before_closing_is_on_that_periods_statement(office, periods):
    correct_hours(office, 8, "Paper tally")

    office.close(periods[0])

    assert [list_reasons(office, period) for period in periods] == [["Paper tally"], []]


def test_correction_after_closing_is_on_the_next_statement(office, periods):
    office.close(periods[0])

    correct_hours(office, 8, "Paper tally")

    assert [list_reasons(office, period) for period in periods] == [[], ["Paper tally"]]


def test_closed_statement_keeps_an_hours_correction_that_was_replaced(office, periods):
    correct_hours(office, 8, "Paper tally")
    office.close(periods[0])

    correct_hours(office, 9, "Recounted")

    assert [list_reasons(office, period) for period in periods] == [["Paper tally"], ["Recounted"]]


def test_closed_statement_keeps_an_exclusion_that_was_undone(office, periods):
    entry = office.record_yield("5")
    post_correction(office.client, "exclusions", [entry], reason="Entered twice")
    office.close(periods[0])

    post_correction(office.client, "restorations", [entry]).raise_for_status()

    assert list_reasons(office, periods[0]) == ["Entered twice"]
