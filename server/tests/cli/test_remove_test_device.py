def test_device_is_deleted_and_released(run_command, guest, shared_device, scheduler, gateways):
    run_command("remove-test-device")
    scheduler.run_due_work()

    assert guest.get("/devices").json["items"] == []
    assert gateways.relay_server.released_serials == [shared_device.serial]


def test_missing_test_device_is_reported(run_command):
    assert run_command("remove-test-device").output == "Error: test device is not registered\n"
