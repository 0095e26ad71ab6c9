import pytest


@pytest.fixture
def list_names(admin_client):
    def list_names(**parameters):
        response = admin_client.get("/admin/fields", params=parameters).raise_for_status()
        return [field["name"] for field in response.json()["items"]]

    return list_names


def create_fields(factory, *names):
    for name in names:
        factory.create_field(name=name)


def test_names_sort_as_people_read_them(factory, list_names):
    create_fields(factory, "Block 10", "block 2", "Zarza", "Álamo")

    assert list_names() == ["Álamo", "block 2", "Block 10", "Zarza"]


def test_a_list_sorts_by_the_requested_field_and_direction(factory, list_names):
    factory.create_field(name="East", code="A")
    factory.create_field(name="West", code="B")

    assert list_names(sort="code", direction="desc") == ["West", "East"]


def test_sorting_by_an_unknown_field_is_refused(admin_client):
    response = admin_client.get("/admin/fields", params={"sort": "passwordHash"})

    assert (response.status_code, response.json()["fields"]) == (422, {"sort": "literal_error"})


@pytest.mark.parametrize("search", ["vina", "VIÑA", "norte viñ", "v07"])
def test_search_ignores_accents_case_punctuation_and_word_order(factory, list_names, search):
    factory.create_field(name="Viña Norte", code="V-07")
    factory.create_field(name="Huerto Norte", code="H-01")

    assert list_names(search=search) == ["Viña Norte"]


def test_search_has_no_wildcards(factory, list_names):
    create_fields(factory, "North", "100% organic")

    assert list_names(search="%") == ["100% organic"]


def test_the_active_filter_selects_by_state(factory, list_names):
    factory.create_field(name="Current")
    factory.create_field(name="Former", active=False)

    assert list_names(active=False) == ["Former"]


def test_a_page_reports_the_count_of_all_matches(factory, admin_client):
    create_fields(factory, "A", "B", "C")

    page = admin_client.get("/admin/fields", params={"limit": 1, "offset": 1}).json()

    assert ([field["name"] for field in page["items"]], page["totalCount"]) == (["B"], 3)
