IR_PAYLOADS = {"on": "AP8C/Q==", "off": "AP+YZw==", "toggle": "AP+iXQ=="}


def get_channel(view, channel_id):
    return next(channel for channel in view.get_device()["channels"] if channel["id"] == channel_id)


def prepare_ir_entry(view, slots=(), **fields):
    """Return a new IR entry that has a code in each of `slots`."""
    channel_id = view.create_ir_entry(**fields)
    for slot in slots:
        view.client.put(f"/channels/{channel_id}/ir-codes/{slot}", {"payload": IR_PAYLOADS[slot]})
    return get_channel(view, channel_id)
