"""The engine and the per-request session. A route commits once, before it returns."""

from collections.abc import AsyncIterator
from functools import cache
from typing import Annotated

from alembic import command
from alembic.config import Config
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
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


async def get_session() -> AsyncIterator[Session]:
    """Only rolling back an open transaction blocks, so nothing else costs a thread switch."""
    session = open_session()
    try:
        yield session
    finally:
        if session.in_transaction():
            await run_in_threadpool(session.close)
        else:
            session.close()


# Requests past the pool size wait here, without a thread, instead of timing out on the pool.
DatabaseSession = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)
]


def migrate_database() -> None:
    config = Config()
    config.set_main_option("script_location", "yieldband:migrations")
    command.upgrade(config, "head")
