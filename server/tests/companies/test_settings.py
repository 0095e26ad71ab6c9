import pytest


def update_company(admin_client, company, **values):
    request = {"updatedAt": company.updated_at.isoformat(), **values}
    return admin_client.patch("/admin/company", json=request)


def test_changed_settings_reach_a_phone_on_its_next_download(admin_client, phone_client, factory):
    since = phone_client.get("/sync/master").json()["nextSince"]
    settings = {"name": "Fundo", "timeZone": "America/Lima", "currency": "PEN", "language": "es"}

    update_company(admin_client, factory.company, **settings)

    company = phone_client.get("/sync/master", params={"since": since}).json()["company"]
    assert company.items() >= settings.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("timeZone", "Mars/Olympus"), ("currency", "dollars"), ("language", "fr")],
)
def test_an_invalid_setting_is_refused_by_name(admin_client, factory, field, value):
    response = update_company(admin_client, factory.company, **{field: value})

    assert list(response.json()["fields"]) == [field]


def test_the_company_code_cannot_change(admin_client, factory):
    response = update_company(admin_client, factory.company, code="another")

    assert response.json()["code"] == factory.company.code


def test_an_edit_of_stale_settings_is_refused(admin_client, factory):
    update_company(admin_client, factory.company, name="First")

    response = update_company(admin_client, factory.company, name="Second")

    assert response.json()["code"] == "stale_record"
