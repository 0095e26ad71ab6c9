import pytest

from tests.correcting import build_tally_row, post_tally
from tests.factories import WORK_DATE
from tests.payroll.office import Office

KIND = "handEnteredDuplicate"


@pytest.fixture(autouse=True)
def duplicate(factory, admin_client, record_entry):
    post_tally(admin_client, [build_tally_row(factory)])
    record_entry()


@pytest.fixture
def add_duplicate(factory, admin_client, record_entry):
    def add_for_new_worker():
        worker_id = factory.create_worker().id
        post_tally(admin_client, [build_tally_row(factory, workerId=worker_id)])
        record_entry(workerId=worker_id)

    return add_for_new_worker


def test_acceptance_is_attributed(factory, accept, list_exceptions):
    accept(KIND, note="Morning on paper")

    (item,) = list_exceptions(KIND, accepted=True)
    assert (item["acceptedBy"], item["note"]) == (factory.administrator.name, "Morning on paper")


def test_accepting_one_leaves_the_others_open(accept, add_duplicate, list_exceptions):
    add_duplicate()
    first, second = list_exceptions(KIND)

    accept(KIND, keys=[first["key"]])

    assert list_exceptions(KIND) == [second]


def test_accepting_all_is_refused_when_another_has_appeared(accept, add_duplicate, list_exceptions):
    add_duplicate()

    assert accept(KIND, expectedCount=1).status_code == 409
    assert len(list_exceptions(KIND)) == 2


def test_acceptance_lapses_when_the_phone_sends_more(accept, record_entry, list_exceptions):
    accept(KIND).raise_for_status()

    record_entry()

    assert len(list_exceptions(KIND)) == 1


def test_reopened_exception_is_open_again(admin_client, accept, list_exceptions):
    (item,) = list_exceptions(KIND)
    accept(KIND).raise_for_status()

    admin_client.post("/admin/payroll-exceptions/reopen", json={"keys": [item["key"]]})

    assert list_exceptions(KIND) == [item]


def test_duplicate_blocks_closing_until_it_is_accepted(factory, admin_client, accept):
    period = Office(factory).create_period((WORK_DATE, WORK_DATE))
    path = f"/admin/pay-periods/{period['id']}/close"
    assert admin_client.post(path).json()["code"] == "review_required"

    accept(KIND)

    assert admin_client.post(path).is_success
