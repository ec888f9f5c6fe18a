import pytest

from tests.support.factory import get_channel_id


@pytest.fixture
def rescale_adc(owner, device):
    path = f"/channels/{get_channel_id(device, 'adc')}"
    return lambda scale_max: owner.patch(path, {"scaleMax": scale_max, "confirmRuleChange": True})


def test_rescaling_ends_an_alarm_as_a_rule_change(view, webhook, device, rescale_adc):
    view.create_rule("adc", threshold=50)
    webhook.post_report(device, adc=[4095, 0])

    rescale_adc(10)

    assert [(alarm["clearReason"], alarm["peakValue"]) for alarm in view.list_alarms()] == [("ruleChanged", 100)]


def test_rescaled_value_is_evaluated_at_once(view, webhook, device, rescale_adc):
    view.create_rule("adc", threshold=50)
    webhook.post_report(device, adc=[1638, 0])

    rescale_adc(200)

    assert [alarm["peakValue"] for alarm in view.list_alarms()] == [80]


def test_new_scale_applies_to_the_next_report(view, webhook, device, rescale_adc):
    view.create_rule("adc", threshold=50)
    webhook.post_report(device)
    rescale_adc(200)

    webhook.post_report_after(device, 30, adc=[1638, 0])

    assert view.list_alarm_periods() == [(30, None)]


def test_deleting_an_ir_entry_deletes_its_rules_and_ends_their_alarms(view, owner, webhook, device):
    channel_id = view.create_ir_entry()
    view.create_rule(channelId=channel_id, condition="off")
    view.create_rule(channelId=channel_id, condition="on")
    webhook.post_report(device)

    owner.delete(f"/channels/{channel_id}", confirmRuleChange="true")

    assert (view.list_rules(), [alarm["clearReason"] for alarm in view.list_alarms()]) == ([], ["ruleDeleted"])
