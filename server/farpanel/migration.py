from pathlib import Path

from alembic import command
from alembic.config import Config

from farpanel.models.engine import create_database_engine

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def migrate_database(database_url: str) -> None:
    """Apply every pending migration in one transaction."""
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
    engine.dispose()
