from farpanel.models import Base


def dump_database(engine):
    """Return every row of every table as text."""
    with engine.connect() as connection:
        return repr([tuple(row) for table in Base.metadata.sorted_tables for row in connection.execute(table.select())])
