import os

from alembic import context
from sqlalchemy import Connection

from farpanel.models import Base
from farpanel.models.engine import create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


# `migrate_database` passes its connection; the `alembic` command reads DATABASE_URL.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(os.environ["DATABASE_URL"]).begin() as new_connection:
        run_migrations(new_connection)
