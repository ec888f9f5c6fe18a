import pytest

from tests.support.commands import press_ir_button

ON_PAYLOAD = "AP8C/Q=="
ON_OFF_OPTIONS = ("--on", ON_PAYLOAD, "--off", "AP+YZw==")
TOGGLE_OPTIONS = ("--toggle", "AP+iXQ==")


def list_ir_entries(client, device):
    return [channel for channel in client.get(f"/devices/{device.id}").json["channels"] if channel["kind"] == "ir"]


def test_guest_can_send_the_code(run_command, guest, shared_device, webhook, gateways):
    webhook.post_report(shared_device)
    run_command("set-test-device-ir", "--ct-index", "1", *ON_OFF_OPTIONS)
    [entry] = list_ir_entries(guest, shared_device)

    press_ir_button(guest, entry, "on")

    assert [sent.command.payload for sent in gateways.relay_server.sent_commands] == [ON_PAYLOAD]


def test_state_follows_the_linked_ct(run_command, guest, shared_device, webhook, scheduler):
    webhook.post_report(shared_device, ct=[0, 0.5])

    run_command("set-test-device-ir", "--ct-index", "1", *TOGGLE_OPTIONS)
    scheduler.advance_clock(seconds=3)

    assert list_ir_entries(guest, shared_device)[0]["state"]["on"] is True


def test_second_run_replaces_the_settings_and_the_codes(run_command, guest, shared_device):
    run_command("set-test-device-ir", "--ct-index", "1", *ON_OFF_OPTIONS)

    run_command("set-test-device-ir", "--ct-index", "0", "--ct-threshold", "0.3", "--name", "Fan", *TOGGLE_OPTIONS)

    [entry] = list_ir_entries(guest, shared_device)
    assert (entry["name"], entry["linkedCtIndex"], entry["ctThreshold"]) == ("Fan", 0, 0.3)
    assert [code["slot"] for code in entry["irCodes"]] == ["toggle"]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (("--ct-index", "2", *TOGGLE_OPTIONS), "Invalid value for '--ct-index'"),
        (("--ct-index", "0", "--toggle", "not base64"), "Invalid value for '--toggle'"),
        (("--ct-index", "0", "--on", ON_PAYLOAD), "needs a toggle payload, or an on and an off payload"),
    ],
)
def test_refusal_names_its_cause(run_command, guest, shared_device, options, expected_message):
    assert expected_message in run_command("set-test-device-ir", *options).output
    assert list_ir_entries(guest, shared_device) == []
