def test_health_fails_before_a_scheduler_has_run(anonymous):
    response = anonymous.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "serviceUnavailable")


def test_health_succeeds_while_a_scheduler_runs(anonymous, scheduler):
    scheduler.run_due_work()
    scheduler.advance_clock(minutes=1)

    response = anonymous.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_fails_after_15_seconds_without_a_heartbeat(anonymous, scheduler, clock):
    scheduler.run_due_work()

    clock.advance(seconds=16)

    assert anonymous.get("/health").status_code == 503
