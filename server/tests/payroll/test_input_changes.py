"""Which closed periods a request has to check."""

import pytest

from tests.payroll.office import FIRST_WEEK, SECOND_WEEK
from tests.queries import read_rows
from yieldband.models import PayInputChange
from yieldband.pricing.contractor_history import change_worker_contractor


@pytest.fixture
def closed_period(office):
    office.create_rate("7")
    office.record_yield("5")
    return office.close(office.create_period(FIRST_WEEK))


def list_recorded_period_ids():
    return [str(change.period_id) for change in read_rows(PayInputChange)]


def test_late_entries_record_their_period_once(office, closed_period):
    office.record_yield("1")
    office.record_yield("2")

    assert list_recorded_period_ids() == [closed_period["id"]]


def test_changes_to_later_dates_record_nothing(office, factory, closed_period):
    day = SECOND_WEEK[0]

    office.record_yield("1", day)
    office.record_hours(8, day)
    office.create_wage_rule(validFrom=day)
    change_worker_contractor(factory.session, factory.worker, factory.create_contractor().id, day)
    factory.session.commit()

    assert list_recorded_period_ids() == []


def test_closing_the_next_period_clears_the_record(office, closed_period):
    office.record_yield("1")

    office.close(office.create_period(SECOND_WEEK))

    assert list_recorded_period_ids() == []
