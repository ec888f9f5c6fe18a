import pytest

from farpanel.gateways.relay_server import UnknownOutcomeError
from farpanel.services.devices.claim_releases import lease_due_claim_releases, run_claim_release


@pytest.fixture(autouse=True)
def delete_device(owner, device, gateways):
    gateways.relay_server.add_module(device.serial, "123456")
    owner.delete(f"/devices/{device.id}")


def claim_again(client, device):
    assert client.post("/devices", {"serial": device.serial, "pairingCode": "123456"}).status_code == 201


def test_claim_is_released_once(device, scheduler, gateways):
    scheduler.run_due_work()
    scheduler.advance_clock(hours=2)

    assert gateways.relay_server.released_serials == [device.serial]


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_failed_release_is_retried_after_30_seconds(scheduler, gateways, elapsed_seconds, expected_count):
    gateways.relay_server.error = UnknownOutcomeError("timed out")
    scheduler.run_due_work()
    gateways.relay_server.error = None

    scheduler.advance_clock(seconds=elapsed_seconds)

    assert len(gateways.relay_server.released_serials) == expected_count


def test_release_is_retried_after_its_job_was_lost(device, context_factory, scheduler, gateways):
    with context_factory.open_context() as context:
        lease_due_claim_releases(context)

    scheduler.advance_clock(seconds=30)

    assert gateways.relay_server.released_serials == [device.serial]


def test_pending_release_does_not_undo_a_new_claim(non_member, device, scheduler, gateways):
    claim_again(non_member, device)

    scheduler.run_due_work()

    assert gateways.relay_server.released_serials == []


def test_queued_job_does_not_undo_a_new_claim(non_member, device, context_factory, gateways):
    with context_factory.open_context() as context:
        [serial] = lease_due_claim_releases(context)
        claim_again(non_member, device)

        run_claim_release(context, serial)

    assert gateways.relay_server.released_serials == []


def test_failed_claim_keeps_the_release(non_member, device, scheduler, gateways):
    non_member.post("/devices", {"serial": device.serial, "pairingCode": "999999"})

    scheduler.run_due_work()

    assert gateways.relay_server.released_serials == [device.serial]
