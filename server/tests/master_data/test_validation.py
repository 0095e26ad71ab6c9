import pytest

from yieldband.field_types import format_timestamp


@pytest.fixture
def weight_unit(factory):
    return factory.create_unit(name="kg", is_weight=True, mass_unit="kg", decimals=2)


def post_task(client, unit, **values):
    return client.post("/admin/tasks", json={"name": "Picking", "unitId": str(unit.id), **values})


def patch_record(client, path, record, **values):
    body = {"updatedAt": format_timestamp(record.updated_at), **values}
    return client.patch(f"/admin/{path}/{record.id}", json=body)


def test_a_blank_name_is_refused(admin_client):
    response = admin_client.post("/admin/fields", json={"name": " ", "code": "N1"})

    assert response.json()["fields"] == {"name": "string_too_short"}


def test_an_update_cannot_set_a_required_field_to_null(factory, admin_client):
    response = patch_record(admin_client, "fields", factory.field, name=None)

    assert response.json()["fields"] == {"name": "string_type"}


def test_an_update_applies_the_limits_of_a_create(factory, admin_client):
    response = patch_record(admin_client, "units", factory.unit, decimals=4)

    assert response.json()["fields"] == {"decimals": "less_than_equal"}


def test_a_code_in_use_is_refused_at_its_field(factory, admin_client):
    response = admin_client.post("/admin/fields", json={"name": "A", "code": factory.field.code})

    assert (response.status_code, response.json()["fields"]) == (409, {"code": "duplicate_value"})


def test_a_blank_optional_code_is_stored_as_null(admin_client):
    response = admin_client.post("/admin/contractors", json={"name": "Agro", "taxId": " "})

    assert response.json()["taxId"] is None


def test_a_reference_to_another_company_is_refused(admin_client, other_factory):
    response = post_task(admin_client, other_factory.unit)

    assert response.json()["fields"] == {"unitId": "unknown_reference"}


def test_a_weight_unit_needs_a_mass_unit(admin_client):
    response = admin_client.post("/admin/units", json={"name": "kilo", "isWeight": True})

    assert response.json()["fields"] == {"massUnit": "missing"}


def test_the_mass_unit_of_a_unit_cannot_change(admin_client, weight_unit):
    response = patch_record(admin_client, "units", weight_unit, massUnit="lb")

    assert response.json()["fields"] == {"massUnit": "immutable"}


def test_the_unit_of_a_task_cannot_change(factory, admin_client, weight_unit):
    response = patch_record(admin_client, "tasks", factory.task, unitId=str(weight_unit.id))

    assert response.json()["fields"] == {"unitId": "immutable"}


def test_capture_settings_reach_the_phone(admin_client, phone_client, weight_unit):
    settings = {
        "captureMode": "weigh",
        "containerTare": "0.450",
        "minimumQuantity": "2.000",
        "maximumQuantity": "25.000",
        "duplicateWindowSeconds": 10,
    }
    post_task(admin_client, weight_unit, **settings)

    [task] = phone_client.get("/sync/master").json()["tasks"]

    assert task.items() >= settings.items()


@pytest.mark.parametrize(
    ("settings", "expected_fields"),
    [
        ({"captureMode": "fixed"}, {"fixedQuantity": "missing"}),
        ({"captureMode": "weigh"}, {"captureMode": "weight_unit_required"}),
        ({"containerTare": "0.5"}, {"containerTare": "weight_unit_required"}),
        ({"fixedQuantity": "1.5"}, {"fixedQuantity": "decimal_max_places"}),
        ({"minimumQuantity": "5", "maximumQuantity": "4"}, {"maximumQuantity": "below_minimum"}),
        (
            {"fixedQuantity": "5", "maximumQuantity": "4"},
            {"fixedQuantity": "outside_plausible_range"},
        ),
    ],
)
def test_contradictory_capture_settings_are_refused(
    factory, admin_client, settings, expected_fields
):
    assert post_task(admin_client, factory.unit, **settings).json()["fields"] == expected_fields


def test_a_refused_update_changes_nothing(factory, admin_client):
    patch_record(admin_client, "tasks", factory.task, name="Renamed", captureMode="fixed")

    assert admin_client.get(f"/admin/tasks/{factory.task.id}").json()["name"] == factory.task.name
