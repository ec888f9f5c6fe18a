import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, text

from farpanel.models import Base
from farpanel.models.engine import create_database_engine

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/farpanel_dev"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    database_name = f"farpanel_test_{uuid4().hex}"
    engine = create_database_engine(server_url.set(database="postgres").render_as_string(hide_password=False))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0"))
        try:
            yield server_url.set(database=database_name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
    engine.dispose()


def dump_database(engine):
    """Return every row of every table as text."""
    with engine.connect() as connection:
        return repr([tuple(row) for table in Base.metadata.sorted_tables for row in connection.execute(table.select())])
