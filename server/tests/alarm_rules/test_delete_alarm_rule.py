from farpanel.services.live_events import LiveTopic
from tests.support.published_events import capture_published_events


def test_deleted_rule_is_not_listed(view, owner, rule_path):
    assert owner.delete(rule_path).status_code == 204
    assert view.list_rules() == []


def test_alarm_ends_and_keeps_the_terms_of_its_deleted_rule(view, owner, rule_path):
    owner.delete(rule_path)

    [alarm] = view.list_alarms()
    assert (alarm["clearReason"], alarm["clearedByName"]) == ("ruleDeleted", "Owner")
    assert (alarm["ruleId"], alarm["condition"], alarm["threshold"]) == (None, "above", 8)


def test_second_deletion_is_not_found(owner, rule_path):
    owner.delete(rule_path)

    assert owner.delete(rule_path).status_code == 404


def test_deletion_is_published_to_live_clients(owner, rule_path, database_url):
    with capture_published_events(database_url) as ids_by_topic:
        owner.delete(rule_path)

    assert set(ids_by_topic) == {LiveTopic.ALARM_RULES, LiveTopic.ALARMS, LiveTopic.HISTORY, LiveTopic.DEVICE_STATE}
