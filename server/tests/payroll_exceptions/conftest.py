import pytest

from tests.factories import WORK_DATE
from tests.payroll.office import Office
from tests.payroll_exceptions.late_work import NEXT_DATE

DATES = {"dateFrom": str(WORK_DATE), "dateTo": str(WORK_DATE)}


@pytest.fixture
def list_exceptions(admin_client):
    def get_items(kind, **parameters):
        query = {**DATES, "kind": kind, **parameters}
        response = admin_client.get("/admin/payroll-exceptions", params=query)
        return response.raise_for_status().json()["items"]

    return get_items


@pytest.fixture
def accept(admin_client):
    def post_acceptance(kind, **values):
        request = {**DATES, "kind": kind, "expectedCount": 1, **values}
        return admin_client.post("/admin/payroll-exceptions/accept", json=request)

    return post_acceptance


@pytest.fixture
def close_date(factory):
    office = Office(factory)
    return lambda day: office.close(office.create_period((day, day)))


@pytest.fixture
def list_dates(list_exceptions):
    """List the dates of the exceptions that the review of `reviewed_date` shows."""

    def get_dates(kind, reviewed_date=NEXT_DATE):
        items = list_exceptions(kind, dateFrom=reviewed_date, dateTo=reviewed_date)
        return [item["date"] for item in items]

    return get_dates
