import pytest

from tests.support.channels import get_channel
from tests.support.factory import get_channel_id
from tests.support.responses import get_error

GUARDED_CHANGES = [
    ("adc", {"scaleMin": -5}),
    ("adc", {"scaleMax": 200}),
    ("ir", {"linkedCtIndex": 1}),
    ("ir", {"linkedCtIndex": None}),
    ("ir", {"ctThreshold": 2}),
]


def create_channel_with_rule(view, kind):
    channel_id = view.create_ir_entry() if kind == "ir" else get_channel_id(view.device, kind)
    terms = {"condition": "above", "threshold": 50} if kind == "adc" else {"condition": "on", "threshold": None}
    view.create_rule(channelId=channel_id, **terms)
    return channel_id


@pytest.mark.parametrize(("kind", "fields"), GUARDED_CHANGES)
def test_operator_cannot_alter_what_a_rule_means(operator, kind, fields, view):
    channel_id = create_channel_with_rule(view, kind)

    assert operator.patch(f"/channels/{channel_id}", fields | {"confirmRuleChange": True}).status_code == 403


@pytest.mark.parametrize(("kind", "fields"), GUARDED_CHANGES)
def test_unconfirmed_change_is_refused_and_changes_nothing(owner, kind, fields, view):
    channel = get_channel(view, create_channel_with_rule(view, kind))

    response = owner.patch(f"/channels/{channel['id']}", fields | {"name": "Renamed"})

    assert get_error(response) == (409, "ruleChangeUnconfirmed")
    assert get_channel(view, channel["id"]) == channel


@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("adc", {"name": "Tank", "scaleMin": 0, "scaleMax": 100}),
        ("ir", {"onText": "Cooling", "linkedCtIndex": 0, "ctThreshold": 0.1}),
        ("relay", {"linkedCtIndex": 1}),
    ],
)
def test_operator_can_make_a_change_that_keeps_the_meaning(operator, kind, fields, view):
    channel_id = create_channel_with_rule(view, kind)

    assert operator.patch(f"/channels/{channel_id}", fields).status_code == 200


def test_threshold_keeps_its_number_after_a_confirmed_rescale(owner, view):
    channel_id = create_channel_with_rule(view, "adc")

    response = owner.patch(f"/channels/{channel_id}", {"scaleMax": 1000, "confirmRuleChange": True})

    assert (response.json["scaleMax"], [rule["threshold"] for rule in view.list_rules()]) == (1000, [50])


def test_rule_is_evaluated_on_the_new_scale_at_once(owner, device, webhook, view):
    webhook.post_report(device, adc=[819, 0])
    channel_id = create_channel_with_rule(view, "adc")

    response = owner.patch(f"/channels/{channel_id}", {"scaleMax": 1000, "confirmRuleChange": True})

    assert (response.json["state"]["value"], response.json["state"]["inAlarm"]) == (200, True)


def test_operator_cannot_delete_an_entry_that_has_a_rule(operator, view):
    channel_id = create_channel_with_rule(view, "ir")

    assert operator.delete(f"/channels/{channel_id}", confirmRuleChange="true").status_code == 403


def test_unconfirmed_deletion_keeps_the_rule(owner, view):
    channel_id = create_channel_with_rule(view, "ir")

    response = owner.delete(f"/channels/{channel_id}")

    assert (response.json["code"], len(view.list_rules())) == ("ruleChangeUnconfirmed", 1)


def test_confirmed_deletion_deletes_the_rule(owner, view):
    channel_id = create_channel_with_rule(view, "ir")

    response = owner.delete(f"/channels/{channel_id}", confirmRuleChange="true")

    assert (response.status_code, view.list_rules()) == (204, [])
