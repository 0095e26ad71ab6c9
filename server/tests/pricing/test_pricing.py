from datetime import date, timedelta
from decimal import Decimal

import pytest

from tests.factories import WORK_DATE
from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from yieldband.models import YieldEntry, YieldSummary
from yieldband.pricing.contractor_history import change_worker_contractor
from yieldband.pricing.repricing import preview_repricing, reprice_entries

ONE_DAY = timedelta(days=1)


@pytest.fixture
def contractor(factory):
    """Pays 1.20, where every other worker gets 1.00."""
    contractor = factory.create_contractor()
    factory.create_rate("1.00")
    factory.create_rate("1.20", contractor_id=contractor.id)
    return contractor


def record_ten(factory, work_date=WORK_DATE, **values):
    work_session = factory.build_session(date=work_date)
    factory.upload([work_session], [factory.build_entry(work_session, quantity="10", **values)])


def preview_and_reprice(factory, **filters):
    result = preview_repricing(factory.session, factory.company.id, **filters)
    reprice_entries(factory.session, factory.company.id, **filters)
    factory.session.commit()
    return result


def change_contractor(factory, contractor, valid_from):
    change_worker_contractor(factory.session, factory.worker, contractor.id, valid_from)
    factory.session.commit()


def get_amounts_by_date():
    return {row.work_date: row.amount for row in read_rows(YieldSummary)}


def test_most_specific_rate_prices_the_entry(factory, contractor):
    record_ten(factory, workerId=factory.create_worker(contractor_id=contractor.id).id)

    assert read_only_row(YieldEntry).payable_amount == 12


def test_entry_without_a_rate_is_unpriced(factory):
    record_ten(factory)

    assert read_only_row(YieldEntry).payable_amount is None
    assert read_only_row(YieldSummary).unpriced_entry_count == 1


def test_stale_amount_from_the_phone_is_kept_but_not_paid(factory):
    factory.create_rate("2.00")

    record_ten(factory, amount="10.00")

    row = read_only_row(YieldEntry)
    assert (row.amount, row.payable_amount) == (10, 20)


def test_rate_follows_the_work_date_and_not_the_capture_time(factory):
    factory.create_rate("1.00", valid_to=WORK_DATE)
    factory.create_rate("2.00", valid_from=WORK_DATE + ONE_DAY)

    record_ten(factory, capturedAt="2026-03-11T01:00:00.000Z")

    assert read_only_row(YieldEntry).payable_amount == 10


def test_new_rate_prices_stored_entries(factory):
    record_ten(factory)
    factory.create_rate("1.50")

    result = preview_and_reprice(factory)

    assert result.model_dump(mode="json") == {
        "changedEntryCount": 1,
        "amounts": [{"currency": "USD", "amountBefore": "0.00", "amountAfter": "15.00"}],
    }
    assert_summary_equals_entries()


def test_deactivated_rate_leaves_entries_unpriced(factory):
    rate = factory.create_rate()
    record_ten(factory)
    factory.update(rate, active=False)

    preview_and_reprice(factory)

    assert read_only_row(YieldSummary).unpriced_entry_count == 1


def test_change_of_currency_is_reported_per_currency(factory):
    rate = factory.create_rate()
    record_ten(factory)
    factory.update(rate, currency="EUR")

    amounts = preview_and_reprice(factory).amounts

    assert [(row.currency, row.amount_before, row.amount_after) for row in amounts] == [
        ("EUR", 0, 10),
        ("USD", 10, 0),
    ]


def test_voided_entry_is_not_reported_as_changed(factory):
    record_ten(factory, status="voided")
    factory.create_rate()

    assert preview_and_reprice(factory).changed_entry_count == 0


def test_preview_changes_no_entry(factory, session):
    rate = factory.create_rate("1.00")
    record_ten(factory)
    factory.update(rate, price_per_unit=Decimal(2))

    preview = preview_repricing(session, factory.company.id)
    session.commit()

    assert preview.changed_entry_count == 1
    assert read_only_row(YieldEntry).payable_amount == 10


def test_contractor_change_reprices_from_its_date(factory, contractor):
    record_ten(factory, WORK_DATE - ONE_DAY)
    record_ten(factory, WORK_DATE)

    change_contractor(factory, contractor, WORK_DATE)

    assert get_amounts_by_date() == {WORK_DATE - ONE_DAY: 10, WORK_DATE: 12}


def test_late_entry_belongs_to_the_contractor_of_its_work_date(factory, contractor):
    change_contractor(factory, contractor, WORK_DATE + ONE_DAY)

    record_ten(factory, WORK_DATE)

    assert read_only_row(YieldEntry).contractor_id is None


def test_backdated_contractor_change_replaces_later_ones(factory, contractor):
    change_contractor(factory, factory.create_contractor(), WORK_DATE)
    change_contractor(factory, contractor, date(2026, 1, 1))

    record_ten(factory, WORK_DATE)

    assert read_only_row(YieldEntry).contractor_id == contractor.id
