from decimal import Decimal

import pytest
from pydantic_core import to_jsonable_python
from sqlmodel import select

from yieldband.clock import get_current_date
from yieldband.models import YieldEntry


def list_names(client, **parameters):
    workers = client.get("/admin/workers", params=parameters).raise_for_status().json()["items"]
    return [worker["fullName"] for worker in workers]


def list_amounts(session):
    return sorted(session.exec(select(YieldEntry.payable_amount)))


@pytest.fixture
def better_paid_contractor(factory):
    """`factory.worker` earned 10.00 on 9 and on 10 March, where this contractor's get 12.00."""
    contractor = factory.create_contractor(name="Valle Verde")
    factory.create_rate("1.00")
    factory.create_rate("1.20", contractor_id=contractor.id)
    for work_date in ("2026-03-09", "2026-03-10"):
        work_session = factory.build_session(date=work_date)
        factory.upload([work_session], [factory.build_entry(work_session, quantity="10")])
    return contractor


@pytest.mark.parametrize("search", ["123456785", "e-42", "k7m4qx", "04:a1:b2:c3"])
def test_a_worker_is_found_by_any_of_their_codes(factory, admin_client, search):
    factory.create_worker()
    factory.create_worker(
        full_name="Rosa",
        national_id="12.345.678-5",
        employee_code="E42",
        card_code="K7M4QX",
        nfc_uid="04A1B2C3",
    )

    assert list_names(admin_client, search=search) == ["Rosa"]


def test_the_own_workers_filter_excludes_contractors(factory, admin_client):
    factory.create_worker(full_name="Rosa")
    factory.create_worker(contractor_id=factory.create_contractor().id)

    assert list_names(admin_client, contractorId="own") == ["Rosa"]


def test_workers_are_filtered_by_missing_tags(factory, admin_client):
    factory.create_worker(full_name="Rosa")
    factory.create_worker(nfc_uid="04A1B2C3")
    factory.create_worker(qr_code="card")

    assert list_names(admin_client, missingTag="both") == ["Rosa"]


@pytest.mark.parametrize("national_id", ["12.345.678-K", "12345678k", "12 345 678/K"])
def test_a_national_id_in_use_is_refused_however_it_is_written(factory, patch_worker, national_id):
    factory.create_worker(national_id="12.345.678-K")

    response = patch_worker(factory.worker, nationalId=national_id)

    assert response.json()["fields"] == {"nationalId": "duplicate_value"}


def test_a_merged_worker_cannot_be_reactivated(factory, patch_worker):
    merged = factory.create_worker(active=False, merged_into_id=factory.worker.id)

    assert patch_worker(merged, active=True).status_code == 422


def test_a_change_of_contractor_reprices_from_its_date(
    factory, patch_worker, session, better_paid_contractor
):
    patch_worker(
        factory.worker, contractorId=better_paid_contractor.id, contractorValidFrom="2026-03-10"
    )

    assert list_amounts(session) == [Decimal("10.00"), Decimal("12.00")]


def test_a_change_of_contractor_can_be_previewed_without_saving(
    factory, admin_client, session, better_paid_contractor
):
    body = {
        "updatedAt": factory.worker.updated_at,
        "contractorId": better_paid_contractor.id,
        "contractorValidFrom": "2026-03-01",
    }

    url = f"/admin/workers/{factory.worker.id}/preview"
    preview = admin_client.post(url, json=to_jsonable_python(body)).json()

    assert preview["changedEntryCount"] == 2
    assert list_amounts(session) == [Decimal("10.00"), Decimal("10.00")]


def test_a_change_of_contractor_applies_from_today_by_default(factory, patch_worker, read_history):
    patch_worker(factory.worker, contractorId=factory.create_contractor(name="Agro").id)

    assert read_history(factory.worker)["contractors"] == [
        {"validFrom": str(get_current_date("UTC")), "contractorName": "Agro"},
        {"validFrom": None, "contractorName": None},
    ]


def test_a_change_of_contractor_cannot_be_dated_in_the_future(factory, patch_worker):
    contractor = factory.create_contractor()

    response = patch_worker(
        factory.worker, contractorId=contractor.id, contractorValidFrom="2199-01-01"
    )

    assert response.json()["fields"] == {"contractorValidFrom": "future_date"}


def test_the_contractor_of_another_company_is_refused(factory, other_factory, patch_worker):
    response = patch_worker(factory.worker, contractorId=other_factory.create_contractor().id)

    assert response.json()["fields"] == {"contractorId": "unknown_reference"}
