from datetime import date
from decimal import Decimal

import pytest
from pydantic_core import to_jsonable_python
from sqlmodel import select

from yieldband.models import AuditLog, Rate, YieldEntry


def build_rate(factory, **values):
    defaults = {"taskId": factory.task.id, "pricePerUnit": "1.50", "validFrom": "2026-01-01"}
    return to_jsonable_python({**defaults, **values})


def build_update(rate, **values):
    return to_jsonable_python({"updatedAt": rate.updated_at, **values})


def upload_ten_boxes(factory, work_date="2026-03-10"):
    work_session = factory.build_session(date=work_date)
    factory.upload([work_session], [factory.build_entry(work_session, quantity="10")])


def list_amounts(session):
    return session.exec(select(YieldEntry.payable_amount).order_by(YieldEntry.payable_amount)).all()


def list_prices_and_dates(client):
    rates = client.get("/admin/rates").json()["items"]
    return [(rate["pricePerUnit"], rate["validFrom"], rate["validTo"]) for rate in rates]


def test_a_rate_defaults_to_the_company_currency(factory, admin_client):
    assert admin_client.post("/admin/rates", json=build_rate(factory)).json()["currency"] == "USD"


def test_a_rate_cannot_end_before_it_starts(factory, admin_client):
    response = admin_client.post("/admin/rates", json=build_rate(factory, validTo="2025-12-31"))

    assert response.json()["fields"] == {"validTo": "before_start"}


def test_an_overlap_of_one_day_is_refused_and_names_the_other_rate(factory, admin_client):
    other = factory.create_rate(valid_from=date(2025, 1, 1), valid_to=date(2026, 1, 1))

    response = admin_client.post("/admin/rates", json=build_rate(factory))

    assert (response.status_code, response.json()["code"]) == (409, "rate_overlap")
    assert response.json()["otherRate"]["id"] == str(other.id)


@pytest.mark.parametrize(
    "build_other_values",
    [
        lambda factory: {"valid_from": date(2025, 1, 1), "valid_to": date(2025, 12, 31)},
        lambda factory: {"field_id": factory.field.id},
        lambda factory: {"active": False},
    ],
    ids=["adjacent", "more specific", "inactive"],
)
def test_a_rate_that_does_not_overlap_is_accepted(factory, admin_client, build_other_values):
    factory.create_rate(**build_other_values(factory))

    assert admin_client.post("/admin/rates", json=build_rate(factory)).status_code == 201


def test_reactivating_into_an_overlap_is_refused(factory, admin_client):
    factory.create_rate()
    rate = factory.create_rate(active=False)

    response = admin_client.patch(f"/admin/rates/{rate.id}", json=build_update(rate, active=True))

    assert response.json()["code"] == "rate_overlap"


def test_a_new_rate_prices_the_entries_that_had_none(factory, admin_client, session):
    upload_ten_boxes(factory)

    admin_client.post("/admin/rates", json=build_rate(factory))

    assert list_amounts(session) == [Decimal("15.00")]


@pytest.mark.parametrize(
    "values", [{"active": False}, {"validTo": "2026-03-09"}, {"validFrom": "2026-03-11"}]
)
def test_entries_that_a_rate_no_longer_covers_lose_its_price(
    factory, admin_client, session, values
):
    rate = factory.create_rate()
    upload_ten_boxes(factory)

    admin_client.patch(f"/admin/rates/{rate.id}", json=build_update(rate, **values))

    assert list_amounts(session) == [None]


def test_a_preview_reports_the_amounts_before_and_after(factory, admin_client):
    rate = factory.create_rate("1.00")
    upload_ten_boxes(factory)

    update = build_update(rate, pricePerUnit="1.25")
    preview = admin_client.post(f"/admin/rates/{rate.id}/preview", json=update).json()

    assert preview == {
        "changedEntryCount": 1,
        "amounts": [{"currency": "USD", "amountBefore": "10.00", "amountAfter": "12.50"}],
        "overridingRates": [],
    }


def test_a_preview_saves_nothing(factory, admin_client, session):
    upload_ten_boxes(factory)

    admin_client.post("/admin/rates/preview", json=build_rate(factory)).raise_for_status()

    assert session.exec(select(Rate)).all() == session.exec(select(AuditLog)).all() == []
    assert list_amounts(session) == [None]


def test_a_preview_names_only_the_rates_that_override(factory, admin_client):
    contractor = factory.create_contractor()
    overriding = factory.create_rate(contractor_id=contractor.id)
    factory.create_rate()
    factory.create_rate(contractor_id=contractor.id, field_id=factory.create_field().id)

    body = build_rate(factory, fieldId=factory.field.id)
    preview = admin_client.post("/admin/rates/preview", json=body).json()

    assert [rate["id"] for rate in preview["overridingRates"]] == [str(overriding.id)]


def change_price(client, rate, valid_from):
    body = build_update(rate, pricePerUnit="2.00", validFrom=valid_from)
    return client.post(f"/admin/rates/{rate.id}/price-change", json=body)


def test_a_price_change_ends_one_rate_and_starts_the_next(factory, admin_client):
    change_price(admin_client, factory.create_rate(valid_to=date(2026, 12, 31)), "2026-03-01")

    assert list_prices_and_dates(admin_client) == [
        ("1.0000", "2026-01-01", "2026-02-28"),
        ("2.0000", "2026-03-01", "2026-12-31"),
    ]


def test_a_price_change_reprices_only_from_its_date(factory, admin_client, session):
    rate = factory.create_rate("1.00")
    upload_ten_boxes(factory, "2026-03-09")
    upload_ten_boxes(factory, "2026-03-10")

    change_price(admin_client, rate, "2026-03-10")

    assert list_amounts(session) == [Decimal("10.00"), Decimal("20.00")]


def test_a_price_change_from_the_first_day_replaces_the_price(factory, admin_client):
    change_price(admin_client, factory.create_rate(), "2026-01-01")

    assert list_prices_and_dates(admin_client) == [("2.0000", "2026-01-01", None)]


@pytest.mark.parametrize("valid_from", ["2025-12-31", "2027-01-01"])
def test_a_price_change_outside_the_rate_is_refused(factory, admin_client, valid_from):
    rate = factory.create_rate(valid_to=date(2026, 12, 31))

    response = change_price(admin_client, rate, valid_from)

    assert response.json()["fields"] == {"validFrom": "outside_rate"}
