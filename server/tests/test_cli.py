import json

import pytest
from typer.testing import CliRunner

from tests.factories import PASSWORD
from tests.queries import read_rows
from yieldband import cli
from yieldband.models import Company, Unit

pytestmark = pytest.mark.usefixtures("session")

OPTIONS = {
    "--code": "Sunrise",
    "--name": "Sunrise Orchards",
    "--time-zone": "America/Santiago",
    "--currency": "CLP",
    "--admin-email": "owner@example.com",
}


def create_company(overrides=None, flags=("--password-stdin",), stdin=f"{PASSWORD}\n"):
    options = [f"{name}={value}" for name, value in {**OPTIONS, **(overrides or {})}.items()]
    return CliRunner().invoke(cli.app, ["create-company", *options, *flags], input=stdin)


def test_first_administrator_can_sign_in(client):
    create_company()

    login = {"email": "owner@example.com", "password": PASSWORD}
    assert client.post("/admin/login", json=login).json()["company"]["code"] == "sunrise"


def test_new_company_has_the_default_units():
    create_company()

    assert {unit.name for unit in read_rows(Unit)} == {"kg", "box", "hour"}


def test_password_is_prompted_for_twice():
    assert create_company(flags=(), stdin=f"{PASSWORD}\n" * 2).exit_code == 0


@pytest.mark.parametrize("option", ["--time-zone", "--currency", "--admin-email"])
def test_invalid_option_creates_nothing(option):
    assert create_company({option: "invalid"}).exit_code == 2
    assert read_rows(Company) == []


def test_code_in_use_is_refused():
    create_company()

    assert "already in use" in create_company({"--admin-email": "other@example.com"}).output


def test_openapi_needs_no_settings():
    result = CliRunner().invoke(cli.app, ["openapi"], env={"DATABASE_URL": "", "SECRET_KEY": ""})

    assert "/sync/entries" in json.loads(result.stdout)["paths"]
