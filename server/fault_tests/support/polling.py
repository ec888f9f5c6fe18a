import time

# Longer than a notification's lease plus its longest retry delay.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


def poll_until_equal(get_value, expected):
    """Return the value as soon as it equals `expected`, or once it has not changed for `TIMEOUT_SECONDS`."""
    value, changed_at = get_value(), time.monotonic()
    while value != expected and time.monotonic() - changed_at < TIMEOUT_SECONDS:
        time.sleep(POLL_INTERVAL_SECONDS)
        if (new_value := get_value()) != value:
            value, changed_at = new_value, time.monotonic()
    return value


def wait_until(condition, description):
    if not poll_until_equal(lambda: bool(condition()), True):
        raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}")
