import pytest
from sqlalchemy import text

from farpanel.api.live.listener import APPLICATION_NAME

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND pid <> pg_backend_pid() AND application_name = :application_name"
)


@pytest.fixture
def terminate_connections(context_factory):
    def terminate_backends(application_name):
        with context_factory.engine.connect() as connection:
            connection.execute(TERMINATE_CONNECTIONS, {"application_name": application_name})

    return terminate_backends


def test_killed_listen_connection_leads_to_invalidate_all_and_new_events(
    subscribe_user, owner, device, webhook, terminate_connections
):
    client = subscribe_user(owner)

    terminate_connections(APPLICATION_NAME)
    client.wait_for_event("invalidate", resource="all")
    webhook.post_report(device, temp=7)

    assert client.wait_for_event("deviceState")["status"]["temperature"] == 7


def test_event_lost_with_the_read_connection_leads_to_invalidate_all(
    subscribe_user, owner, device, webhook, terminate_connections
):
    client = subscribe_user(owner)

    terminate_connections("")
    webhook.post_report(device)

    assert client.wait_for_event("invalidate", resource="all")["deviceId"] is None
