import pytest

from tests.correcting import post_correction
from tests.payroll.office import FIRST_WEEK, MONDAY, SECOND_WEEK, THIRD_WEEK


@pytest.fixture
def periods(office):
    office.create_rate("7")
    office.record_yield("1")
    office.record_yield("1", SECOND_WEEK[0])
    return office.create_period(FIRST_WEEK), office.create_period(SECOND_WEEK)


def correct_hours(office, hours, reason):
    paid_seconds = None if hours is None else hours * 3600
    day = {"workerId": office.factory.worker.id, "workDate": MONDAY, "paidSeconds": paid_seconds}
    office.post("hours/corrections", days=[day], reason=reason).raise_for_status()


def read_notes(office, period, worker=None):
    [statement] = office.read_statements(period, workerId=(worker or office.factory.worker).id)
    return statement["notes"]


def list_reasons(office, period):
    return [note["reason"] for note in read_notes(office, period)]


def list_effects(office, period, worker=None):
    return [(note["kind"], note["quantity"]) for note in read_notes(office, period, worker)]


def test_note_names_the_administrator(office, factory, periods):
    correct_hours(office, 8, "Paper tally")

    [note] = read_notes(office, periods[0])

    assert note["administratorName"] == factory.administrator.name


def test_each_worker_sees_their_side_of_a_replacement(office, factory, periods):
    entry, worker = office.record_yield("5"), factory.create_worker()

    post_correction(office.client, "replacements", [entry], changes={"workerId": worker.id})

    assert list_effects(office, periods[0]) == [("entriesExcluded", "5.000")]
    assert list_effects(office, periods[0], worker) == [("entriesAdded", "5.000")]


def test_replacement_undone_before_closing_has_no_note(office, periods):
    entry = office.record_yield("5")
    post_correction(office.client, "replacements", [entry], changes={"quantity": "4"})

    post_correction(office.client, "restorations", [entry])

    assert list_effects(office, periods[0]) == []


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


def test_replacement_undone_after_closing_is_on_the_next_statement(office, periods):
    entry = office.record_yield("5")
    post_correction(office.client, "replacements", [entry], changes={"quantity": "4"})
    office.close(periods[0])

    post_correction(office.client, "restorations", [entry])

    expected = [("entriesExcluded", "4.000"), ("entriesRestored", "5.000")]
    assert list_effects(office, periods[1]) == expected


def test_hours_correction_undone_after_closing_is_on_the_next_statement(office, periods):
    correct_hours(office, 8, "Paper tally")
    office.close(periods[0])

    correct_hours(office, None, "Wrong worker")

    assert list_effects(office, periods[1]) == [("hoursRestored", None)]


def test_undoing_a_correction_that_was_never_paid_has_no_note(office, periods):
    office.close(periods[0])
    entry = office.record_yield("5")
    post_correction(office.client, "exclusions", [entry])

    post_correction(office.client, "restorations", [entry])

    assert list_effects(office, periods[1]) == []


def test_late_correction_is_on_one_statement_only(office, periods):
    office.close(periods[0])
    correct_hours(office, 8, "Paper tally")
    office.close(periods[1])

    office.record_yield("5")

    assert list_reasons(office, office.create_period(THIRD_WEEK)) == []


def test_closed_statement_keeps_its_notes_when_a_gap_is_closed_later(office):
    office.close(office.create_period(FIRST_WEEK))
    correct_hours(office, 8, "Paper tally")
    third_period = office.close(office.create_period(THIRD_WEEK))

    office.close(office.create_period(SECOND_WEEK))

    assert list_reasons(office, third_period) == ["Paper tally"]
