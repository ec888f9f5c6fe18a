from sqlalchemy import Engine, create_engine, make_url


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    """Create an engine for a plain `postgresql://` URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Statement parameters include push tokens and e-mail addresses, which must not reach a log.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )
