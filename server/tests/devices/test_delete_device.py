from tests.support.accounts import deliver_pushes, post_invitation, register_push_token
from tests.support.published_events import capture_published_events


def test_deleted_device_is_gone_for_every_member(owner, operator, device):
    owner.delete(f"/devices/{device.id}")

    assert owner.get("/devices").json["items"] == operator.get("/devices").json["items"] == []


def test_only_the_other_members_are_notified(owner, operator, device, scheduler, gateways):
    register_push_token(owner, "owner-phone")
    register_push_token(operator, "operator-phone")

    owner.delete(f"/devices/{device.id}")

    assert deliver_pushes(scheduler, gateways) == [("operator-phone", "Cold room was deleted")]
    assert [mail.recipient for mail in gateways.mail.sent_mails] == ["operator@example.com"]


def test_deletion_switches_no_output(owner, device, webhook, scheduler, gateways):
    webhook.post_report(device, relay=[True, True, True])

    owner.delete(f"/devices/{device.id}")
    scheduler.run_due_work()

    assert gateways.relay_server.sent_commands == []


def test_deletion_is_published_to_members_and_invited_users(owner, operator, non_member, device, database_url):
    post_invitation(owner, device, non_member.user.email)

    with capture_published_events(database_url) as events:
        owner.delete(f"/devices/{device.id}")

    assert (events["access"], events["invitations"]) == ({owner.user.id, operator.user.id}, {non_member.user.id})
