from sqlalchemy import inspect

from dev.server.database import create_temporary_database
from farpanel.api.context import get_context_factory
from farpanel.factory import create_app
from tests.support.settings import create_test_settings


def test_empty_database_gets_the_schema(gateways):
    with create_temporary_database() as database_url:
        app = create_app(create_test_settings(database_url), gateways)

        app.test_cli_runner().invoke(args=["migrate"])

        engine = get_context_factory(app).engine
        assert inspect(engine).has_table("devices")
        engine.dispose()


def test_migrated_database_keeps_its_rows(run_command, owner):
    assert run_command("migrate").exit_code == 0
    assert owner.get("/me").status_code == 200


def test_missing_database_is_reported_without_a_traceback(gateways):
    with create_temporary_database() as database_url:
        app = create_app(create_test_settings(database_url), gateways)

    result = app.test_cli_runner().invoke(args=["migrate"])

    assert result.exit_code == 1
    assert result.output.startswith("Error: database at DATABASE_URL is unavailable")
