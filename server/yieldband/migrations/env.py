from alembic import context
from sqlmodel import SQLModel

import yieldband.models  # noqa: F401  (registers the tables)
from yieldband.database import get_engine

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
