from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def capture_statements(engine):
    """Yield a list that receives each SQL statement that `engine` executes in the block."""
    statements = []

    def append_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(engine, "after_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "after_cursor_execute", append_statement)
