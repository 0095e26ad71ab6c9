"""The engine and the per-request session. A route commits once, before it returns."""

from collections.abc import Iterator
from functools import cache
from typing import Annotated

from alembic import command
from alembic.config import Config
from fastapi import Depends
from sqlalchemy import Engine
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlmodel import Session, create_engine

from yieldband.settings import DatabaseSettings

POOL_SIZE = 10


def disable_jit(connection: DBAPIConnection, _record: object) -> None:
    """PostgreSQL would spend longer compiling the larger queries than they take to run."""
    connection.cursor().execute("SET jit = off")
    connection.commit()


@cache
def get_engine() -> Engine:
    return create_engine(
        DatabaseSettings().database_url,
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        pool_events=[(disable_jit, "connect")],
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )


def open_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


def begin_snapshot(session: Session) -> None:
    """End the current transaction, and begin one whose statements all see the same data."""
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def get_session() -> Iterator[Session]:
    with open_session() as session:
        yield session


# Requests past the pool size wait here, without a thread, instead of timing out on the pool.
DatabaseSession = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)
]


def migrate_database() -> None:
    config = Config()
    config.set_main_option("script_location", "yieldband:migrations")
    command.upgrade(config, "head")
