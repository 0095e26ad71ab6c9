"""The contract that the routes of all seven master records share."""

from types import SimpleNamespace

import pytest
from sqlmodel import select

from yieldband.models import AuditLog

BUILD_BODY_BY_PATH = {
    "fields": lambda factory: {"name": "North", "code": "N1"},
    "cost-centers": lambda factory: {"name": "Harvest", "code": "H1"},
    "contractors": lambda factory: {"name": "Valle Verde", "taxId": "76.123.456-7"},
    "workers": lambda factory: {"fullName": "Rosa Quispe", "employeeCode": "0042"},
    "units": lambda factory: {"name": "lb", "isWeight": True, "massUnit": "lb", "decimals": 1},
    "tasks": lambda factory: {"name": "Picking", "unitId": str(factory.unit.id)},
    "rates": lambda factory: {
        "taskId": str(factory.task.id),
        "pricePerUnit": "1.2500",
        "validFrom": "2026-01-01",
    },
}


@pytest.fixture(params=BUILD_BODY_BY_PATH)
def created(request, factory, admin_client):
    path = f"/admin/{request.param}"
    body = BUILD_BODY_BY_PATH[request.param](factory)
    record = admin_client.post(path, json=body).raise_for_status().json()
    return SimpleNamespace(path=path, url=f"{path}/{record['id']}", body=body, record=record)


def deactivate_record(client, created):
    body = {"active": False, "updatedAt": created.record["updatedAt"]}
    return client.patch(created.url, json=body)


def test_a_created_record_has_the_values_that_were_sent(admin_client, created):
    assert admin_client.get(created.url).json().items() >= created.body.items()


def test_a_created_record_is_listed(admin_client, created):
    assert admin_client.get(created.path).json() == {"items": [created.record], "totalCount": 1}


def test_an_update_changes_only_the_fields_that_were_sent(admin_client, created):
    updated = deactivate_record(admin_client, created).json()

    assert updated == {**created.record, "active": False, "updatedAt": updated["updatedAt"]}


def test_an_update_advances_updated_at(admin_client, created):
    assert (
        deactivate_record(admin_client, created).json()["updatedAt"] > created.record["updatedAt"]
    )


def test_an_update_that_changes_nothing_keeps_updated_at(admin_client, created):
    assert admin_client.patch(created.url, json=created.record).json() == created.record


def test_an_edit_of_a_stale_copy_is_refused(admin_client, created):
    deactivate_record(admin_client, created)

    response = admin_client.patch(created.url, json=created.record)

    assert (response.status_code, response.json()["code"]) == (409, "stale_record")
    assert admin_client.get(created.url).json()["active"] is False


def test_each_write_leaves_an_audit_record(admin_client, created, factory, session):
    deactivate_record(admin_client, created)

    logs = session.exec(select(AuditLog).order_by(AuditLog.created_at)).all()

    assert [(log.action, str(log.record_id), log.administrator_id) for log in logs] == [
        (action, created.record["id"], factory.administrator.id)
        for action in ("created", "updated")
    ]


def test_another_company_neither_reads_nor_changes_the_record(created, other_factory):
    other_client = other_factory.create_admin_client()

    assert other_client.get(created.path).json()["totalCount"] == 0
    assert other_client.get(created.url).status_code == 404
    assert deactivate_record(other_client, created).status_code == 404
