import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
