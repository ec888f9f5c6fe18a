from uuid import uuid4

from tests.support.records import save_report


def test_finished_export_has_a_link(factory, owner, device, export_id, scheduler):
    save_report(factory, device, temp0=4)
    scheduler.run_due_work()

    body = owner.get(f"/exports/{export_id}").json

    assert (body["status"], body["progress"], body["rowCount"]) == ("done", 1, 1)
    assert body["downloadUrl"].startswith("http://localhost/")


def test_non_member_gets_404(non_member, export_id):
    assert non_member.get(f"/exports/{export_id}").status_code == 404


def test_removed_member_loses_their_own_export(owner, operator, device, post_export, scheduler):
    export_id = post_export(client=operator).json["id"]
    scheduler.run_due_work()
    owner.delete(f"/devices/{device.id}/members/{operator.user.id}")

    assert operator.get(f"/exports/{export_id}").status_code == 404


def test_unknown_export_is_404(owner):
    assert owner.get(f"/exports/{uuid4()}").status_code == 404


def test_expired_export_has_no_link_even_before_its_cleanup(owner, export_id, scheduler, clock):
    scheduler.run_due_work()
    clock.advance(hours=24)

    body = owner.get(f"/exports/{export_id}").json

    assert (body["status"], body["downloadUrl"]) == ("expired", None)
