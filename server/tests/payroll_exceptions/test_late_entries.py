"""An open period reviews the entries that reach closed dates after their period was closed."""

from uuid import uuid4

import pytest

from tests.clocking import correct_hours
from tests.factories import WORK_DATE
from tests.payroll.office import Office
from tests.payroll_exceptions.late_work import NEXT_DATE, THIRD_DATE, upload_across_closing
from tests.uploads import post_upload

WRISTBAND = "04A9DBA2"


class TestNoRate:
    def test_late_entry_is_listed(self, close_date, record_entry, list_dates):
        close_date(WORK_DATE)

        record_entry()

        assert list_dates("noRate") == [str(WORK_DATE)]

    def test_closed_period_has_its_own_row(self, close_date, record_entry, list_dates):
        close_date(WORK_DATE)

        record_entry()
        record_entry(date=NEXT_DATE)

        assert list_dates("noRate") == [str(WORK_DATE), str(NEXT_DATE)]

    def test_row_stays_open_after_another_closing(self, close_date, record_entry, list_dates):
        close_date(WORK_DATE)
        record_entry()

        close_date(NEXT_DATE)

        assert list_dates("noRate", THIRD_DATE) == [str(WORK_DATE)]

    def test_acceptance_outlasts_the_closing(self, close_date, record_entry, accept, list_dates):
        record_entry()
        accept("noRate").raise_for_status()

        close_date(WORK_DATE)

        assert list_dates("noRate") == []

    def test_late_entry_ends_the_acceptance(self, close_date, record_entry, accept, list_dates):
        record_entry()
        accept("noRate").raise_for_status()
        close_date(WORK_DATE)

        record_entry()

        assert list_dates("noRate") == [str(WORK_DATE)]

    def test_rate_resolves_it(self, factory, close_date, record_entry, list_dates):
        close_date(WORK_DATE)
        record_entry()

        Office(factory).create_rate("7")

        assert list_dates("noRate") == []


class TestYieldWithoutHours:
    @pytest.fixture(autouse=True)
    def wage_rule(self, factory):
        Office(factory).create_wage_rule()

    def test_late_entry_is_listed(self, close_date, record_entry, list_dates):
        close_date(WORK_DATE)

        record_entry()

        assert list_dates("yieldWithoutHours") == [str(WORK_DATE)]

    def test_day_from_before_the_closing_is_not_listed_again(
        self, factory, close_date, record_entry, list_dates
    ):
        record_entry()
        close_date(WORK_DATE)

        Office(factory).add_bonus("5", workDate=WORK_DATE)

        assert list_dates("yieldWithoutHours") == []

    def test_late_entry_ends_the_acceptance(self, close_date, record_entry, accept, list_dates):
        record_entry()
        accept("yieldWithoutHours").raise_for_status()
        close_date(WORK_DATE)

        record_entry()

        assert list_dates("yieldWithoutHours") == [str(WORK_DATE)]

    def test_late_entry_is_listed_by_one_period_only(self, close_date, record_entry, list_dates):
        close_date(WORK_DATE)
        record_entry()

        close_date(NEXT_DATE)

        assert list_dates("yieldWithoutHours", THIRD_DATE) == []

    def test_earlier_open_period_is_left_out(self, close_date, record_entry, list_dates):
        close_date(WORK_DATE)

        record_entry()
        record_entry(date=NEXT_DATE)

        assert list_dates("yieldWithoutHours", THIRD_DATE) == [str(WORK_DATE)]

    def test_hours_resolve_it(self, factory, admin_client, close_date, record_entry, list_dates):
        close_date(WORK_DATE)
        record_entry()

        correct_hours(admin_client, factory.worker, 8)

        assert list_dates("yieldWithoutHours") == []

    def test_upload_that_waited_for_the_closing_is_late(self, factory, close_date, list_dates):
        work_session = factory.build_session()
        entry = factory.build_entry(work_session)

        with upload_across_closing(factory, sessions=[work_session], entries=[entry]):
            close_date(WORK_DATE)

        assert list_dates("yieldWithoutHours") == [str(WORK_DATE)]


@pytest.mark.parametrize("late_time", ["11:59:50", "12:00:10"])
def test_late_phone_with_the_same_worker_is_listed(
    factory, close_date, record_entry, list_dates, late_time
):
    record_entry(capturedAt=f"{WORK_DATE}T12:00:00Z")
    close_date(WORK_DATE)
    work_session = factory.build_session()
    entry = factory.build_entry(work_session, capturedAt=f"{WORK_DATE}T{late_time}Z")

    post_upload(factory.create_phone_client(device_id="phone-2"), [work_session], [entry])

    assert list_dates("twoDevices") == [str(WORK_DATE)]


def test_only_the_late_edited_weight_is_listed(factory, close_date, record_entry, list_dates):
    unit = factory.create_unit(name="kg", is_weight=True, mass_unit="kg")
    weighing = {"taskId": factory.create_task(unit_id=unit.id).id, "source": "scale"}
    record_entry("12", originalQuantity="9.5", **weighing)
    close_date(WORK_DATE)

    record_entry("14", originalQuantity="9.5", **weighing)

    assert list_dates("editedWeight") == [str(WORK_DATE)]


def test_only_the_late_use_of_a_moved_tag_is_listed(factory, close_date, record_entry, list_dates):
    def link_tag(worker, time, holder_id):
        link = {"id": str(uuid4()), "workerId": str(worker.id), "kind": "nfc", "value": WRISTBAND}
        link |= {"linkedAt": f"{WORK_DATE}T{time}Z", "expectedHolderId": holder_id}
        factory.phone_client.post("/tags/link", json=link).raise_for_status()

    link_tag(factory.worker, "08:00:00", None)
    link_tag(factory.create_worker(), "11:00:00", str(factory.worker.id))
    record_entry(tagValue=WRISTBAND)
    close_date(WORK_DATE)

    record_entry(tagValue=WRISTBAND)

    assert list_dates("movedTag") == [str(WORK_DATE)]
