import json
import sys
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from yieldband.companies.creation import CompanyCreate, create_company
from yieldband.database import migrate_database, open_session
from yieldband.error_handlers import describe_validation_errors
from yieldband.field_types import Language

app = typer.Typer(
    help="Administer a Yieldband server. The database address is read from DATABASE_URL.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database()


@app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    # Importing every router takes about a second, which the other commands do not need.
    from yieldband.application import create_app

    typer.echo(json.dumps(create_app().openapi(), indent=2))


def read_password(from_stdin: bool) -> str:
    if from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Administrator password", hide_input=True, confirmation_prompt=True))


@app.command("create-company")
def add_company(
    code: Annotated[str, typer.Option(help="What supervisors type to sign in.")],
    name: Annotated[str, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as America/Santiago.")],
    currency: Annotated[str, typer.Option(help="An ISO 4217 code, such as USD.")],
    admin_email: Annotated[str, typer.Option()],
    admin_name: str | None = None,
    language: Language = "en",
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a company and its first administrator."""
    try:
        request = CompanyCreate(
            code=code,
            name=name,
            time_zone=time_zone,
            currency=currency.upper(),
            language=language,
            admin_name=admin_name,
            admin_email=admin_email,
            admin_password=read_password(password_stdin),
        )
        with open_session() as session, session.begin():
            company = create_company(session, request)
    except ValidationError as error:
        raise typer.BadParameter(describe_validation_errors(error.errors())) from None
    except IntegrityError:
        raise typer.BadParameter("--code or --admin-email is already in use") from None
    typer.echo(f"Created {company.name} with the company code {company.code}.")
