import psycopg
from sqlalchemy import Engine, ExceptionContext, create_engine, event, make_url

_CONNECT_ARGUMENTS = {
    "connect_timeout": 5,
    # PostgreSQL would otherwise keep the device locks of a host that lost power or its network for about two hours.
    "options": "-c timezone=UTC -c idle_in_transaction_session_timeout=30s",
    # These end a connection to a database host that has vanished after about 30 s.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    """Create an engine for a plain `postgresql://` URL."""
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Statement parameters include push tokens and e-mail addresses, which must not reach a log.
        hide_parameters=True,
        connect_args=_CONNECT_ARGUMENTS,
    )
    event.listen(engine, "handle_error", _remove_error_details)
    return engine


def _remove_error_details(context: ExceptionContext) -> None:
    """Keep the first line of the message, because PostgreSQL's DETAIL and CONTEXT lines quote the refused values."""
    if isinstance(context.original_exception, psycopg.DataError | psycopg.IntegrityError):
        for error in filter(None, (context.original_exception, context.sqlalchemy_exception)):
            error.args = (str(error).partition("\n")[0],)
