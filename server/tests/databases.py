import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url
from sqlmodel import SQLModel

from yieldband.database import get_engine

SERVER_URL = make_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/yieldband_development")
)


def build_database_url(name):
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


def execute_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


def execute_statement(statement):
    with get_engine().begin() as connection:
        connection.exec_driver_sql(statement)


def execute_for_each_table(template, *, reverse=False):
    """A table comes after those that it refers to, or with `reverse` before them."""
    names = [table.name for table in SQLModel.metadata.sorted_tables]
    ordered_names = reversed(names) if reverse else names
    execute_statement(";".join(template.format(table=name) for name in ordered_names))


def delete_all_rows():
    execute_for_each_table('DELETE FROM "{table}"', reverse=True)


@contextmanager
def use_temporary_database():
    """Point the application at a new, empty database, and yield its address."""
    name = f"yieldband_test_{uuid4().hex}"
    url = build_database_url(name)
    execute_on_server(f"CREATE DATABASE {name}")
    execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setenv("DATABASE_URL", url)
            get_engine.cache_clear()
            yield url
            get_engine().dispose()
    finally:
        get_engine.cache_clear()
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")
