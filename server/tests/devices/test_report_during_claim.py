from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

from farpanel.services.devices.claims import add_claimed_device

SERIAL = "A4CF12B03E7D"
COUNT_BLOCKED_LOCKS = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def test_report_that_arrives_before_the_claim_commits_is_stored(owner, factory, gateways, webhook):
    gateways.relay_server.add_module(SERIAL, "012345")

    with ThreadPoolExecutor() as executor, factory.open_context() as context:
        device = add_claimed_device(context, SERIAL, "012345", "Cold room", owner.user)
        request = executor.submit(webhook.post_report, device, temp=7)
        while not request.done() and not context.session.scalar(COUNT_BLOCKED_LOCKS):
            wait([request], timeout=0.01)
        context.session.commit()

    assert owner.get(f"/devices/{device.id}").json["temperature"] == 7
