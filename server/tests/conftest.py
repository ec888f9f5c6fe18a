import hypothesis
import pytest
from sqlalchemy import text

from dev.server.database import create_temporary_database
from dev.server.fakes import FakeMailGateway, FakePushGateway, FakeRelayServerGateway, LocalFileStorage
from farpanel.api.context import get_context_factory
from farpanel.factory import create_app
from farpanel.gateways import Gateways
from farpanel.migration import migrate_database
from farpanel.models import Base
from tests.support.api_client import ApiClient
from tests.support.clock import FakeClock
from tests.support.device_view import DeviceView
from tests.support.factory import Factory
from tests.support.relay_events import WebhookClient
from tests.support.scheduler import SynchronousScheduler
from tests.support.settings import create_test_settings

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    max_examples=20,
    deadline=None,
    # The examples of one test share its database, and a busy machine must not fail a test.
    suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture, hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url):
    return create_test_settings(database_url)


@pytest.fixture
def gateways(tmp_path):
    return Gateways(
        relay_server=FakeRelayServerGateway(),
        push=FakePushGateway(),
        mail=FakeMailGateway(),
        file_storage=LocalFileStorage(tmp_path, "http://localhost"),
    )


@pytest.fixture
def app(settings, gateways, clock):
    app = create_app(settings, gateways, clock)
    app.testing = True
    yield app
    engine = get_context_factory(app).engine
    with engine.begin() as connection:
        connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in Base.metadata.sorted_tables[::-1])))
    engine.dispose()


@pytest.fixture
def context_factory(app):
    return get_context_factory(app)


@pytest.fixture
def scheduler(context_factory):
    return SynchronousScheduler(context_factory)


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def webhook(app, clock):
    return WebhookClient(app, clock)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def guest(factory):
    return factory.create_guest()


@pytest.fixture
def owner(factory):
    return factory.create_account("Owner", email="owner@example.com")


@pytest.fixture
def operator(factory, device):
    client = factory.create_account("Operator", email="operator@example.com")
    factory.add_operator(device, client)
    return client


@pytest.fixture
def non_member(factory):
    return factory.create_account("Non-member", email="non-member@example.com")


@pytest.fixture
def unverified_user(factory):
    return factory.create_account("Unverified", email="unverified@example.com", email_verified=False)


@pytest.fixture
def device(factory, owner):
    return factory.create_device(owner)


@pytest.fixture
def online_device(device, webhook):
    webhook.post_report(device)
    return device


@pytest.fixture
def shared_device(factory):
    return factory.create_device(None, "Test device")


@pytest.fixture
def view(owner, device):
    return DeviceView(owner, device)
