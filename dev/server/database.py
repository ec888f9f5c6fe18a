"""Creation and removal of development databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from dev.server.environment import load_dev_settings
from dev.server.errors import DevServerError

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_missing(database_url: str) -> None:
    url = _parse_url(database_url)
    if not url.database:
        raise DevServerError(f"DATABASE_URL names no database: {url}")
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [url.database]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(url.database)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it on exit."""
    database_name = f"farpanel_temporary_{uuid4().hex}"
    url = _parse_url(load_dev_settings().database_url).set(database=database_name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))


def _parse_url(database_url: str) -> URL:
    try:
        return make_url(database_url)
    except (ArgumentError, ValueError):
        raise DevServerError("DATABASE_URL must have the form postgresql://user@host:port/database") from None


@contextmanager
def connect_to_server(url: URL) -> Iterator[psycopg.Connection]:
    conninfo = url.set(drivername="postgresql", database=MAINTENANCE_DATABASE).render_as_string(hide_password=False)
    try:
        with psycopg.connect(conninfo, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS) as connection:
            yield connection
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise DevServerError(f"Cannot use PostgreSQL at {url} ({reason}). Start it, or set DATABASE_URL.") from None
