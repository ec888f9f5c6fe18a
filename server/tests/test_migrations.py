from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from farpanel.models import Base


def test_migrations_build_the_schema_of_the_models(context_factory):
    with context_factory.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
