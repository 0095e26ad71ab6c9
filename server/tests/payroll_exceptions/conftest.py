import pytest

from tests.factories import WORK_DATE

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
