import pytest

from tests.clocking import correct_hours
from tests.payroll.office import FIRST_WEEK, MONDAY, SECOND_WEEK, THIRD_WEEK, TUESDAY
from tests.uploads import edit_record
from yieldband.pricing.contractor_history import change_worker_contractor


@pytest.fixture
def rate(office):
    return office.create_rate("7")


@pytest.fixture
def first(office, rate):
    return office.create_period(FIRST_WEEK)


@pytest.fixture
def second(office):
    return office.create_period(SECOND_WEEK)


def test_late_entry_is_a_labelled_line_of_the_next_period(office, first, second):
    office.close(first)

    office.record_yield("2")

    [line] = office.read_statements(second)[0]["lines"]
    assert (line["amount"], line["workDate"]) == ("14.00", "2026-03-09")
    assert line["sourcePeriod"] == {"dateFrom": "2026-03-09", "dateTo": "2026-03-15"}


def test_closed_statements_never_change(office, rate, first):
    office.record_yield("5")
    office.record_hours(8)
    statements = office.read_statements(first)
    office.close(first)

    office.record_yield("2")
    office.create_wage_rule()
    office.update("rates", rate, pricePerUnit="9")

    assert office.read_statements(first) == statements


def test_late_entry_takes_back_the_top_up_that_it_replaces(office, first, second):
    office.create_wage_rule()
    office.record_hours(1)
    office.close(first)

    office.record_yield("2")

    expected = [("piece", "14.00"), ("minimumWageAdjustment", "-10.00")]
    assert office.read_adjustments(second) == expected


def test_late_void_can_make_a_workers_pay_negative(office, factory, first, second):
    entry = office.record_yield("5")
    office.close(first)

    factory.upload([], [edit_record(entry, status="voided")])

    summary = office.read_summary(second)
    assert (summary["workers"][0]["pay"], summary["negativePayWorkerCount"]) == ("-35.00", 1)


def test_pay_moved_to_another_contractor_is_not_reported_as_negative(
    office, factory, first, second
):
    office.record_yield("5")
    office.close(first)

    change_worker_contractor(
        factory.session, factory.worker, factory.create_contractor().id, MONDAY
    )
    factory.session.commit()

    summary = office.read_summary(second)
    assert {row["pay"] for row in summary["workers"]} == {"-35.00", "35.00"}
    assert summary["negativePayWorkerCount"] == 0


def test_rate_change_reverses_the_old_price_and_pays_the_new(office, rate, first, second):
    office.record_yield("5")
    office.close(first)

    office.update("rates", rate, pricePerUnit="8")

    assert office.read_adjustments(second) == [("piece", "-35.00"), ("piece", "40.00")]


def test_hours_added_after_closing_are_carried(office, first, second):
    office.create_wage_rule()
    office.close(first)

    office.record_hours(8)

    assert office.read_adjustments(second) == [
        ("hours", "0.00"),
        ("minimumWageAdjustment", "80.00"),
    ]


def test_hours_removed_after_closing_are_carried(office, factory, first, second):
    office.create_wage_rule()
    correct_hours(office.client, factory.worker, 8)
    office.close(first)

    correct_hours(office.client, factory.worker, 0)

    assert office.read_summary(second)["workers"][0]["pay"] == "-80.00"


def test_wage_rule_postponed_after_closing_is_carried(office, first, second):
    wage_rule = office.create_wage_rule()
    office.record_hours(8)
    office.close(first)

    office.update("wage-rules", wage_rule, validFrom=SECOND_WEEK[0])

    assert office.read_adjustments(second) == [("minimumWageAdjustment", "-80.00")]


def test_top_up_without_yield_follows_a_change_of_contractor(office, factory, first, second):
    contractor = factory.create_contractor()
    office.create_wage_rule()
    office.record_hours(8)
    office.close(first)

    change_worker_contractor(factory.session, factory.worker, contractor.id, MONDAY)
    factory.session.commit()

    assert office.read_summary(second)["settlements"][0]["pay"] == "80.00"


def test_bonus_follows_a_merge_to_another_contractor(office, factory, first, second):
    duplicate = factory.create_worker(provisional=True)
    target = factory.create_worker(contractor_id=factory.create_contractor().id)
    office.add_bonus("20", workerId=duplicate.id)
    office.close(first)

    office.post(f"workers/{duplicate.id}/merge", targetId=target.id).raise_for_status()

    assert office.read_summary(second)["settlements"][0]["pay"] == "20.00"


def test_wage_rule_added_after_closing_is_carried(office, first, second):
    office.record_hours(8)
    office.close(first)

    office.create_wage_rule()

    assert office.read_adjustments(second) == [("minimumWageAdjustment", "80.00")]


def test_bonus_cancelled_after_closing_is_carried(office, first, second):
    bonus = office.add_bonus("20")
    office.close(first)

    office.update("extra-pay", bonus, active=False)

    assert office.read_adjustments(second) == [("bonus", "-20.00")]


def test_commission_changed_after_closing_is_carried(office, factory, first, second):
    contractor = factory.create_contractor()
    office.record_yield("10", worker=factory.create_worker(contractor_id=contractor.id))
    office.close(first)

    office.create_commission(contractor, "10")

    assert office.read_summary(second)["settlements"][0]["cost"] == "7.00"


def test_merged_worker_is_not_paid_again(office, factory, first, second):
    duplicate = factory.create_worker(provisional=True)
    office.record_yield("5", worker=duplicate)
    office.close(first)

    office.post(f"workers/{duplicate.id}/merge", targetId=factory.worker.id).raise_for_status()

    assert office.read_adjustments(second) == []


def test_difference_is_carried_once(office, first, second):
    third = office.create_period(THIRD_WEEK)
    office.close(first)
    office.record_yield("2")
    assert office.read_adjustments(third) == []
    office.close(second)

    office.record_yield("1", TUESDAY)

    assert office.read_adjustments(second) == [("piece", "14.00")]
    assert office.read_adjustments(third) == [("piece", "7.00")]


def test_difference_waits_until_a_next_period_exists(office, first):
    office.close(first)
    office.record_yield("2", MONDAY)
    assert office.read("pay-periods")["hasWaitingAdjustments"]

    second = office.create_period(SECOND_WEEK)

    assert not office.read("pay-periods")["hasWaitingAdjustments"]
    assert office.read_adjustments(second) == [("piece", "14.00")]
