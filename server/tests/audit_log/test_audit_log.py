def add_field(admin_client, name):
    return admin_client.post("/admin/fields", json={"name": name, "code": name}).json()


def list_audit_records(admin_client, **parameters):
    return admin_client.get("/admin/audit-log", params=parameters).json()["items"]


def list_record_names(admin_client, **parameters):
    return [item["recordName"] for item in list_audit_records(admin_client, **parameters)]


def test_an_edit_shows_who_changed_what(admin_client, factory):
    request = {"updatedAt": factory.field.updated_at.isoformat(), "name": "North"}
    admin_client.patch(f"/admin/fields/{factory.field.id}", json=request)

    [record] = list_audit_records(admin_client)

    assert (record["actorName"], record["changes"]) == (
        factory.administrator.name,
        {"name": {"before": factory.field.name, "after": "North"}},
    )


def test_pages_run_from_newest_to_oldest(admin_client):
    for name in ("First", "Second", "Third"):
        add_field(admin_client, name)

    assert list_record_names(admin_client, limit=2, offset=1) == ["Second", "First"]


def test_the_log_filters_by_record_type(admin_client):
    add_field(admin_client, "North")
    admin_client.post("/admin/contractors", json={"name": "Valle Verde"})

    assert list_record_names(admin_client, recordType="contractor") == ["Valle Verde"]


def test_the_log_filters_by_record(admin_client):
    field = add_field(admin_client, "North")
    add_field(admin_client, "South")

    assert list_record_names(admin_client, recordId=field["id"]) == ["North"]


def test_search_matches_the_name_of_the_actor(admin_client, factory):
    add_field(admin_client, "North")
    add_field(factory.create_admin_client(factory.create_administrator(name="Andrés")), "South")

    assert list_record_names(admin_client, search="andres") == ["South"]


def test_a_password_is_logged_without_its_value(admin_client, factory):
    request = {"updatedAt": factory.supervisor.updated_at.isoformat(), "password": "a new password"}
    admin_client.patch(f"/admin/supervisors/{factory.supervisor.id}", json=request)

    [record] = list_audit_records(admin_client)

    assert record["changes"] == {"password": {"before": None, "after": None}}


def test_the_changes_of_another_company_are_hidden(admin_client, other_factory):
    add_field(other_factory.create_admin_client(), "North")

    assert list_audit_records(admin_client) == []
